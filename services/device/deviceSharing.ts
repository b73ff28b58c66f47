import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile, Sharing } from '@/services/sharing';

import { createEmptyCacheDirectory } from './createEmptyCacheDirectory';

const DIRECTORY_NAME = 'export';
const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

export const deviceSharing: Sharing = {
  async shareFile({ fileName, mimeType, writeContent }) {
    // The file stays until the next export: on Android the receiving app may read it after the sheet closes.
    const file = new File(createEmptyCacheDirectory(DIRECTORY_NAME), fileName);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    const encoder = new TextEncoder();
    try {
      await writeContent((text) => handle.writeBytes(encoder.encode(text)));
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType], dialogTitle: fileName });
  },
  async deleteSharedFiles() {
    createEmptyCacheDirectory(DIRECTORY_NAME);
  },
};

import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { DocumentPicker } from '@/services/documentPicker';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Neither platform has a MIME type for .apkg, so a type filter would hide those files.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;

    const [asset] = result.assets;
    const cachedCopy = new File(asset.uri);
    const handle = cachedCopy.open(FileMode.ReadOnly);
    return {
      fileName: asset.name,
      sizeBytes: cachedCopy.size,
      async readRange(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      readText: () => cachedCopy.text(),
      async close() {
        handle.close();
        cachedCopy.delete();
      },
    };
  },
};

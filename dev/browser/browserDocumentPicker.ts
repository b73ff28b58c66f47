import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/services/documentPicker';

/** Reads ranges from the browser's File object, because expo-file-system has no web implementation. */
export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    if (!file) return null;
    return {
      fileName: file.name,
      sizeBytes: file.size,
      readRange: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      readText: () => file.text(),
      close: () => Promise.resolve(),
    };
  },
};

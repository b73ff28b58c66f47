import type { Sharing } from '@/services/sharing';

/** Saves the file as a download instead of opening a share sheet. */
export const browserSharing: Sharing = {
  async shareFile({ fileName, mimeType, writeContent }) {
    const chunks: string[] = [];
    await writeContent((text) => chunks.push(text));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteSharedFiles: () => Promise.resolve(),
};

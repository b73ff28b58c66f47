import type { SharedFile, Sharing } from '@/services/sharing';

export class FakeSharing implements Sharing {
  readonly sharedFiles: { fileName: string; mimeType: string; text: string }[] = [];

  async shareFile({ fileName, mimeType, writeContent }: SharedFile): Promise<void> {
    const chunks: string[] = [];
    await writeContent((text) => chunks.push(text));
    this.sharedFiles.push({ fileName, mimeType, text: chunks.join('') });
  }

  async deleteSharedFiles(): Promise<void> {
    this.sharedFiles.length = 0;
  }
}

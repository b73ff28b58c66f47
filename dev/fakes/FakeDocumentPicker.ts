import type { DocumentPicker, PickedDocument } from '@/services/documentPicker';

import { createMemoryDocument } from './createMemoryDocument';

/** Returns the queued files in order, and behaves like a cancelled picker when the queue is empty. */
export class FakeDocumentPicker implements DocumentPicker {
  openDocumentCount = 0;
  private readonly queuedFiles: { fileName: string; bytes: Uint8Array }[] = [];

  queueFile(fileName: string, content: string | Uint8Array): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.queuedFiles.push({ fileName, bytes });
  }

  async pickDocument(): Promise<PickedDocument | null> {
    const file = this.queuedFiles.shift();
    if (!file) return null;
    this.openDocumentCount += 1;
    return {
      ...createMemoryDocument(file.bytes),
      fileName: file.fileName,
      close: async () => {
        this.openDocumentCount -= 1;
      },
    };
  }
}

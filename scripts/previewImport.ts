import { open, readFile } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { ImportError } from '@/data/import/ImportError';
import type { ImportPreview } from '@/data/import/importPreview';
import { ImportTask } from '@/data/import/ImportTask';
import { readImportFile } from '@/data/import/readImportSource';
import { nodeSqlite } from '@/dev/fakes/nodeSqlite';
import type { DocumentContent } from '@/services/documentPicker';

async function previewFile(filePath: string): Promise<ImportPreview> {
  const handle = await open(filePath);
  try {
    const file: DocumentContent = {
      sizeBytes: (await handle.stat()).size,
      async readRange(offset, length) {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      },
      readText: () => readFile(filePath, 'utf8'),
    };
    const task = new ImportTask({ getTime: Date.now, yieldToEventLoop: () => setImmediate() });
    return (await readImportFile(file, nodeSqlite, task)).preview;
  } finally {
    await handle.close();
  }
}

async function printPreview(filePaths: readonly string[]): Promise<void> {
  if (filePaths.length !== 1) throw new Error('Usage: npm run -s import:preview -- FILE');
  // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
  const preview = await previewFile(path.resolve(process.env.INIT_CWD ?? '.', filePaths[0]));
  if (preview.cards.length === 0) {
    const [{ rowNumber, reason }] = preview.skippedRows;
    throw new ImportError('no_cards', `No row can be imported. Row ${rowNumber} is skipped as ${reason}.`);
  }
  console.log(JSON.stringify(preview, null, 2));
}

printPreview(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof ImportError ? `${error.code}: ${error.message}` : error.message);
  process.exitCode = 1;
});

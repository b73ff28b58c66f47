import { ImportTask } from '@/data/import/ImportTask';
import { readImportFile, readImportText } from '@/data/import/readImportSource';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { createMemoryDocument } from '@/dev/fakes/createMemoryDocument';
import { nodeSqlite } from '@/dev/fakes/nodeSqlite';

export function createTask(options = {}) {
  return new ImportTask(new FakeClock(0), options);
}

/** Each reading advances this clock, so a task's time slices end after a fixed number of rows. */
export class SteppingClock extends FakeClock {
  getTime() {
    this.setTime(super.getTime() + 1);
    return super.getTime();
  }
}

export async function previewFile(content, task = createTask()) {
  return (await readImportFile(createMemoryDocument(Buffer.from(content)), nodeSqlite, task)).preview;
}

export async function previewText(text, options = {}) {
  return (await readImportText(text, options, createTask())).preview;
}

export function listSides({ cards }) {
  return cards.map(({ front, back }) => [front, back]);
}

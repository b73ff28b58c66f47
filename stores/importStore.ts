import { createStore, type StoreApi } from 'zustand/vanilla';

import { ImportError, type ImportErrorCode } from '@/data/import/ImportError';
import { type ImportProgress, ImportTask } from '@/data/import/ImportTask';
import { type ImportSource, readImportFile, readImportText } from '@/data/import/readImportSource';
import { type ImportDestination, type ImportResult, saveImport } from '@/data/import/saveImport';
import { convertTable } from '@/data/import/text/convertTable';
import type { ColumnRole, TextOptions } from '@/data/import/text/textTable';
import type { UserDatabase } from '@/data/userDatabase';
import { getStorageErrorCode, UserDatabaseError } from '@/data/userDatabaseError';
import type { Services } from '@/services/services';

export type ImportActivity = 'picking' | 'reading' | 'updating' | 'saving';

export interface ImportFailure {
  readonly code:
    | Exclude<ImportErrorCode, 'cancelled'>
    | 'storage_full'
    | 'card_limit_exceeded'
    | 'not_found'
    | 'read_failed'
    | 'save_failed';
  readonly rowNumber?: number;
}

interface ImportData {
  readonly activity: ImportActivity | null;
  readonly progress: ImportProgress | null;
  /** Null for pasted text. */
  readonly fileName: string | null;
  readonly source: ImportSource | null;
  readonly result: ImportResult | null;
  readonly failure: ImportFailure | null;
}

/** The actions never reject: they record a problem in `failure`. */
export interface ImportState extends ImportData {
  pickFile(): Promise<void>;
  readText(text: string): Promise<void>;
  setTextOptions(options: TextOptions): Promise<void>;
  setColumnRoles(columnRoles: readonly ColumnRole[]): Promise<void>;
  saveCards(destination: ImportDestination): Promise<void>;
  cancelActivity(): void;
  discardSource(): void;
}

type ImportStoreDependencies = Pick<Services, 'clock' | 'documentPicker' | 'sqlite'> & {
  readonly database: UserDatabase;
};

const INITIAL_DATA: ImportData = {
  activity: null,
  progress: null,
  fileName: null,
  source: null,
  result: null,
  failure: null,
};

function toImportFailure(error: unknown, activity: ImportActivity): ImportFailure | null {
  if (error instanceof ImportError) {
    return error.code === 'cancelled' ? null : { code: error.code, rowNumber: error.rowNumber };
  }
  const code = error instanceof UserDatabaseError ? error.code : getStorageErrorCode(error);
  if (code === 'storage_full' || code === 'card_limit_exceeded' || code === 'not_found') return { code };
  return { code: activity === 'saving' ? 'save_failed' : 'read_failed' };
}

/** Holds one visit to the import screen, from choosing a source to the result. One activity runs at a time. */
export function createImportStore({
  clock,
  database,
  documentPicker,
  sqlite,
}: ImportStoreDependencies): StoreApi<ImportState> {
  return createStore<ImportState>()((set, get) => {
    let abortController: AbortController | undefined;

    async function runActivity(
      activity: ImportActivity,
      runTask: (task: ImportTask) => Promise<Partial<ImportData>>,
    ): Promise<void> {
      if (get().activity !== null) return;
      abortController = new AbortController();
      const task = new ImportTask(clock, {
        signal: abortController.signal,
        onProgress: (progress) => set({ progress }),
      });
      set({ activity, progress: null, failure: null });
      try {
        set({ ...(await runTask(task)), activity: null });
      } catch (error) {
        set({ failure: toImportFailure(error, activity), activity: null });
      }
    }

    return {
      ...INITIAL_DATA,
      pickFile: () =>
        runActivity('picking', async (task) => {
          const file = await documentPicker.pickDocument();
          if (!file) return {};
          try {
            set({ activity: 'reading', fileName: file.fileName });
            return { source: await readImportFile(file, sqlite, task) };
          } finally {
            await file.close();
          }
        }),
      readText: (text) =>
        runActivity('reading', async (task) => {
          set({ fileName: null });
          return { source: await readImportText(text, {}, task) };
        }),
      async setTextOptions(options) {
        const { source } = get();
        if (source?.format !== 'text') return;
        await runActivity('updating', async (task) => ({
          source: await readImportText(source.text, options, task),
        }));
      },
      async setColumnRoles(columnRoles) {
        const { source } = get();
        if (source?.format !== 'text') return;
        await runActivity('updating', async (task) => ({
          source: { ...source, columnRoles, preview: await convertTable(source.table, columnRoles, task) },
        }));
      },
      async saveCards(destination) {
        const { source } = get();
        if (!source) return;
        await runActivity('saving', async (task) => ({
          result: await saveImport(database, destination, source.preview.cards, task),
          source: null,
        }));
      },
      cancelActivity: () => abortController?.abort(),
      discardSource: () => set(INITIAL_DATA),
    };
  });
}

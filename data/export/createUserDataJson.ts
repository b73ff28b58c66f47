import type { UserDatabase } from '@/data/userDatabase';
import { getLocalDate } from '@/domain/localDate';
import type { Clock } from '@/services/clock';
import type { SharedFile } from '@/services/sharing';
import type { UserDocument, UserDocuments } from '@/services/userDocuments';

import { JsonObjectWriter } from './JsonObjectWriter';

export interface UserDataExportOptions {
  readonly database: UserDatabase;
  readonly clock: Clock;
  readonly account: { readonly email: string | null; readonly phoneNumber: string | null } | null;
  /** Null limits the export to what the device stores. */
  readonly userDocuments: UserDocuments | null;
}

const FORMAT_VERSION = 1;

async function writeDeviceData(writer: JsonObjectWriter, database: UserDatabase): Promise<void> {
  const { profile, entitlements, courses, activeDates } = database.getSnapshot();
  writer.writeProperties({ profile, entitlements });
  await writer.writeArray('courses', (appendItems) => appendItems(courses));
  await writer.writeArray('cards', async (appendItems) => {
    for (const course of courses.filter(({ kind }) => kind === 'own')) {
      await appendItems(await database.listCardsWithoutItems(course.id));
    }
  });
  await writer.writeArray('reviewItems', async (appendItems) =>
    appendItems(await database.listReviewItems()),
  );
  await writer.writeArray('dailyStats', async (appendItems) => {
    const dates = [...activeDates].sort();
    if (dates.length === 0) return;
    await appendItems(
      await database.listDailyStats({ startDate: dates[0], endDate: dates[dates.length - 1] }),
    );
  });
}

async function writeServerData(
  writer: JsonObjectWriter,
  { database, userDocuments }: UserDataExportOptions,
): Promise<void> {
  async function readCollection(
    collectionPath: string,
    handlePage: (documents: readonly UserDocument[]) => Promise<void>,
  ): Promise<void> {
    if (!userDocuments) return;
    let cursor: string | null = null;
    do {
      const page = await userDocuments.listDocuments(database.getSnapshot().userId, collectionPath, cursor);
      await handlePage(page.documents);
      cursor = page.nextCursor;
    } while (cursor !== null);
  }

  await writer.writeArray('reviewLogs', async (appendItems) => {
    // A queued log may reach the server while its pages are read, so the queue is read first.
    const queuedLogs = database.listQueuedLogs();
    const queuedLogIds = new Set(queuedLogs.map(({ id }) => id));
    await appendItems(queuedLogs.map((log) => ({ ...log, isVoided: false })));
    await readCollection('reviewLogs', (logs) => appendItems(logs.filter(({ id }) => !queuedLogIds.has(id))));
  });
  await writer.writeArray('chatThreads', (appendItems) =>
    readCollection('chatThreads', async (threads) => {
      for (const thread of threads) {
        const messages: UserDocument[] = [];
        await readCollection(
          `chatThreads/${thread.id}/messages`,
          async (page) => void messages.push(...page),
        );
        messages.sort((first, second) => Number(first.createdAt) - Number(second.createdAt));
        await appendItems([{ ...thread, messages }]);
      }
    }),
  );
  for (const collectionName of ['translations', 'aiUsage']) {
    await writer.writeArray(collectionName, (appendItems) => readCollection(collectionName, appendItems));
  }
}

/** Describes the file with all of a user's data. Writing it rejects with a BackendError if a server read fails. */
export function createUserDataJson(options: UserDataExportOptions): SharedFile {
  const { database, clock, account, userDocuments } = options;
  const exportedAt = clock.getTime();
  return {
    fileName: `wordtide-${getLocalDate(exportedAt, clock.getTimeZone())}.json`,
    mimeType: 'application/json',
    async writeContent(appendText) {
      const writer = new JsonObjectWriter(appendText, clock);
      writer.writeProperties({
        formatVersion: FORMAT_VERSION,
        exportedAt,
        includesServerData: userDocuments !== null,
        account,
      });
      await writeDeviceData(writer, database);
      await writeServerData(writer, options);
      writer.endObject();
    },
  };
}

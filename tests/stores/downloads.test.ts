import { MAX_PARALLEL_DOWNLOADS, RESERVED_FREE_BYTES } from '@/data/downloads/downloadMedia';
import { createDevice, createWords, openDownloads } from '@/tests/support/downloadsFixture';
import { flushPromises } from '@/tests/support/flushPromises';

let app;
let course;

beforeEach(async () => {
  app = await openDownloads();
  course = app.catalog.publishWords(['cat', 'dog', 'fox', 'owl']);
});

async function startStalledDownload(stalledFileName) {
  app.fileStorage.stallFile(stalledFileName);
  void app.actions.downloadCourse(course);
  await flushPromises();
}

describe('a first download', () => {
  test('enrolls, stores every file and reports the real size', async () => {
    await app.actions.downloadCourse(course);

    expect(app.fileStorage.listMediaFileNames()).toEqual(['cat.mp3', 'dog.mp3', 'fox.mp3', 'owl.mp3']);
    expect(app.getDownload()).toMatchObject({
      state: 'ready',
      downloadedVersion: 1,
      sizeBytes: 4000 + app.getCourse().storedSizeBytes,
    });
  });

  test('reports progress, and its cards can be studied meanwhile', async () => {
    await startStalledDownload('owl.mp3');

    expect(app.getDownload()).toMatchObject({ state: 'downloading', progress: 0.75, sizeBytes: 3000 });
    expect(await app.listCards()).toHaveLength(4);
    expect(app.store.getState().loadingCourseIds.size).toBe(0);
  });

  test('runs a limited number of transfers in parallel', async () => {
    app.fileStorage.beforeTransfer = () => new Promise(() => undefined);
    void app.actions.downloadCourse(app.catalog.publishWords(createWords(50)));
    await flushPromises();

    expect(app.fileStorage.requestedFileNames).toHaveLength(MAX_PARALLEL_DOWNLOADS);
  });

  test('requested twice fetches the text and each file once', async () => {
    await Promise.all([app.actions.downloadCourse(course), app.actions.downloadCourse(course)]);
    await flushPromises();

    expect(app.catalog.pageRequests).toHaveLength(1);
    expect(app.fileStorage.requestedFileNames).toHaveLength(4);
  });

  test('survives one failed transfer', async () => {
    app.fileStorage.beforeTransfer = jest.fn().mockRejectedValueOnce(new Error('Connection reset'));
    await app.actions.downloadCourse(course);

    expect(app.getDownload().state).toBe('ready');
  });

  test('that failed is retried without its finished files', async () => {
    app.fileStorage.failFile('fox.mp3');
    await app.actions.downloadCourse(course);
    expect(app.getDownload()).toMatchObject({ state: 'failed', errorCode: 'network' });

    app.fileStorage.resetTransfers();
    await app.actions.downloadCourse(course);

    expect(app.getDownload().state).toBe('ready');
    expect(app.fileStorage.requestedFileNames).toEqual(['fox.mp3']);
  });

  test('is refused before any transfer if it would use the reserved space', async () => {
    app.fileStorage.freeBytes = RESERVED_FREE_BYTES + 3999;
    await app.actions.downloadCourse(course);

    expect(app.getDownload()).toMatchObject({ state: 'failed', errorCode: 'storage_full' });
    expect(app.fileStorage.requestedFileNames).toEqual([]);
  });

  test('reports a disk that fills up midway', async () => {
    app.fileStorage.beforeTransfer = () => void (app.fileStorage.freeBytes = 0);
    await app.actions.downloadCourse(course);

    expect(app.getDownload()).toMatchObject({ state: 'failed', errorCode: 'storage_full' });
  });

  test.each([
    ['permission-denied', 'locked'],
    ['not-found', 'withdrawn'],
    ['deadline-exceeded', 'network'],
  ])('reports the server error %s as %s', async (backendErrorCode, errorCode) => {
    app.catalog.errorCode = backendErrorCode;
    await app.actions.downloadCourse(course);

    expect(app.getDownload()).toMatchObject({ state: 'failed', errorCode });
  });

  test('that is cancelled leaves no files', async () => {
    await startStalledDownload('owl.mp3');
    await app.actions.cancelDownload(course.id);

    expect(app.getDownload()).toBeUndefined();
    expect(app.fileStorage.listMediaFileNames()).toEqual([]);
  });

  test('can be cancelled while the server does not answer', async () => {
    app.catalog.beforePageResponse = () => new Promise(() => undefined);
    void app.actions.downloadCourse(course);
    await flushPromises();

    await app.actions.cancelDownload(course.id);

    expect(app.getDownload()).toBeUndefined();
  });

  test('that a sign-out ended reads as interrupted at the next start', async () => {
    await startStalledDownload('owl.mp3');
    app.signOut();

    const restartedApp = await openDownloads(app.device);

    expect(restartedApp.getDownload()).toMatchObject({
      state: 'failed',
      errorCode: 'interrupted',
      sizeBytes: 3000,
    });
  });
});

describe('a downloaded course', () => {
  beforeEach(async () => {
    await app.actions.downloadCourse(course);
    await app.gradeCard('dog');
  });

  test('is still downloaded after a restart', async () => {
    const { sizeBytes } = app.getDownload();

    expect((await openDownloads(app.device)).getDownload()).toMatchObject({ state: 'ready', sizeBytes });
  });

  test('keeps its text and progress when the download is deleted', async () => {
    await app.actions.deleteDownload(course.id);

    expect(app.fileStorage.listMediaFileNames()).toEqual([]);
    expect((await app.listCards()).map(({ reviewItem }) => reviewItem !== null)).toEqual([
      false,
      true,
      false,
      false,
    ]);
  });

  test('loses its files when the user leaves, and regains its progress when started again', async () => {
    await app.actions.leaveCourse(course.id);
    expect(app.getCourse()).toBeUndefined();
    expect(app.fileStorage.listMediaFileNames()).toEqual([]);

    await app.actions.startCourse(course);
    expect(await app.database.listReviewItems()).toMatchObject([{ cardId: 'dog' }]);
  });

  test('loses its files after the user leaves it on another device', async () => {
    await app.database.sync();
    const otherApp = await openDownloads(
      createDevice({ syncBackend: app.syncBackend, catalog: app.catalog }),
    );
    await otherApp.actions.leaveCourse(course.id);
    await otherApp.database.sync();

    await app.database.sync();
    await flushPromises();

    expect(app.fileStorage.listMediaFileNames()).toEqual([]);
  });

  describe('with a newer version', () => {
    beforeEach(async () => {
      course = app.catalog.publishWords(['bee', 'dog', 'elk']);
      await app.actions.refreshEntry(course.id);
      await flushPromises();
      app.fileStorage.resetTransfers();
    });

    test('stays at its version until the user updates it', () => {
      expect(app.getCourse()).toMatchObject({ version: 2, storedVersion: 1 });
    });

    test('fetches only new files, deletes unused ones and keeps the progress of remaining cards', async () => {
      await app.actions.downloadCourse(course);

      expect(app.fileStorage.requestedFileNames).toEqual(['bee.mp3', 'elk.mp3']);
      expect(app.fileStorage.listMediaFileNames()).toEqual(['bee.mp3', 'dog.mp3', 'elk.mp3']);
      expect(await app.listFronts()).toEqual(['bee', 'dog', 'elk']);
      expect(await app.database.listReviewItems()).toMatchObject([{ cardId: 'dog' }]);
    });

    test.each(['stallFile', 'failFile'])('is intact after a restart that follows %s', async (injectFault) => {
      app.fileStorage[injectFault]('elk.mp3');
      void app.actions.downloadCourse(course);
      await flushPromises();

      const restartedApp = await openDownloads(app.device);

      expect(restartedApp.getDownload()).toMatchObject({ state: 'failed', downloadedVersion: 1 });
      expect(await restartedApp.listFronts()).toEqual(['cat', 'dog', 'fox', 'owl']);
      expect(app.fileStorage.listMediaFileNames()).toEqual([
        'bee.mp3',
        'cat.mp3',
        'dog.mp3',
        'fox.mp3',
        'owl.mp3',
      ]);
    });

    test('returns to its version when the update is cancelled', async () => {
      await startStalledDownload('elk.mp3');
      await app.actions.cancelDownload(course.id);

      expect(app.getDownload()).toMatchObject({ state: 'ready', downloadedVersion: 1 });
      expect(app.fileStorage.listMediaFileNames()).toEqual(['cat.mp3', 'dog.mp3', 'fox.mp3', 'owl.mp3']);
    });
  });
});

import { DAY_MS, HOUR_MS } from '@/domain/localDate';
import { createDevice, createWords, openDownloads } from '@/tests/support/downloadsFixture';
import { flushPromises } from '@/tests/support/flushPromises';

let app;

beforeEach(async () => {
  app = await openDownloads();
});

async function startCourse(words, fields) {
  await app.actions.startCourse(app.catalog.publishWords(words, fields));
  await flushPromises();
}

async function syncAfter(elapsedMs) {
  app.clock.advanceTime(elapsedMs);
  await app.database.sync();
  await flushPromises();
}

async function resolveAudioUri(cardId) {
  const { card } = await app.database.getCard({ courseId: 'course-1', cardId });
  return (await app.actions.resolveCardMedia(card)).audioUri;
}

describe('the text of a started course', () => {
  test('is ready to study after one page', async () => {
    app.catalog.beforePageResponse = (pageIndex) => pageIndex > 0 && new Promise(() => undefined);
    await startCourse(createWords(1250));

    expect(app.getCourse().storedCardCount).toBe(100);
    expect([...app.store.getState().loadingCourseIds]).toEqual(['course-1']);
  });

  test('is completed in the background, ten pages a request', async () => {
    await startCourse(createWords(1250));

    expect(await app.listFronts()).toEqual(createWords(1250));
    expect(app.catalog.pageRequests.map(({ pageIndex }) => pageIndex)).toEqual([0, 1, 11]);
    expect(app.store.getState().loadingCourseIds.size).toBe(0);
  });

  test('holds no signed URL', async () => {
    await startCourse(['cat']);

    expect(JSON.stringify(await app.listCards())).not.toContain('signed:');
  });

  test('that cannot be fetched leaves no enrollment', async () => {
    app.catalog.errorCode = 'unavailable';

    await expect(startCourse(['cat'])).rejects.toMatchObject({ code: 'unavailable' });
    expect(app.getCourse()).toBeUndefined();
  });

  test('resumes at the missing page when the connection returns', async () => {
    app.catalog.beforePageResponse = (pageIndex) =>
      pageIndex > 0 && Promise.reject(new Error('Connection lost'));
    await startCourse(createWords(250));
    app.network.setOnline(false);

    app.catalog.beforePageResponse = () => undefined;
    app.network.setOnline(true);
    await flushPromises();

    expect(app.getCourse().storedCardCount).toBe(250);
    expect(app.catalog.pageRequests.map(({ pageIndex }) => pageIndex)).toEqual([0, 1, 1]);
  });

  test('never mixes two versions', async () => {
    const newWords = createWords(150).reverse();
    app.catalog.beforePageResponse = (pageIndex) => pageIndex === 1 && app.catalog.publishWords(newWords);
    await startCourse(createWords(250));

    expect(await app.listFronts()).toEqual(newWords);
    expect(app.getCourse()).toMatchObject({ version: 2, storedVersion: 2, cardCount: 150 });
  });

  test('arrives by itself on a new device', async () => {
    await startCourse(['cat', 'dog']);
    await app.database.sync();

    const otherApp = await openDownloads(
      createDevice({ syncBackend: app.syncBackend, catalog: app.catalog }),
    );

    expect(await otherApp.listFronts()).toEqual(['cat', 'dog']);
  });

  test('follows a new version, which is looked for once an hour', async () => {
    await startCourse(['cat']);
    await syncAfter(0);
    app.catalog.publishWords(['cat', 'dog']);

    await syncAfter(HOUR_MS - 1);
    expect(await app.listFronts()).toEqual(['cat']);
    await syncAfter(1);
    expect(await app.listFronts()).toEqual(['cat', 'dog']);
  });

  test('stays on the device after the course is withdrawn', async () => {
    await startCourse(['cat']);
    app.catalog.entry = null;
    await syncAfter(HOUR_MS);

    expect(app.store.getState().entries.get('course-1')).toBeNull();
    expect(await app.listFronts()).toEqual(['cat']);
  });
});

describe("a card's media", () => {
  test('is its downloaded file, offline too', async () => {
    await app.actions.downloadCourse(app.catalog.publishWords(['cat']));
    app.network.setOnline(false);

    expect(await resolveAudioUri('cat')).toMatch(/^file:.*\/cat\.mp3$/);
  });

  test('is the URL that came with the text while that URL is fresh', async () => {
    await startCourse(['cat']);

    expect(await resolveAudioUri('cat')).toBe('signed:cat.mp3?request=1');
  });

  test('gets a new URL from one request for its page after an hour', async () => {
    await startCourse(createWords(250));
    app.clock.advanceTime(HOUR_MS);

    const uris = await Promise.all(['word210', 'word211'].map(resolveAudioUri));

    expect(uris).toEqual(['signed:word210.mp3?request=3', 'signed:word211.mp3?request=3']);
    expect(app.catalog.pageRequests.slice(2)).toEqual([{ pageIndex: 2, pageLimit: 1 }]);
  });

  test('is unavailable offline without a download', async () => {
    await startCourse(['cat']);
    app.network.setOnline(false);

    expect(await resolveAudioUri('cat')).toBeNull();
  });

  test('is unavailable once the course is locked, although the download stays', async () => {
    await app.actions.downloadCourse(app.catalog.publishWords(['cat'], { premium: true }));
    await syncAfter(3 * DAY_MS);

    expect(await resolveAudioUri('cat')).toBeNull();
    expect(app.getDownload().state).toBe('ready');
  });
});

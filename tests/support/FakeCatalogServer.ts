import { CARDS_PER_PAGE } from '@/domain/catalog/courseCards';
import { BackendError } from '@/services/backend';

export const MEDIA_FILE_BYTES = 1000;

/** One catalog course in memory. Each card is a word, and has the audio file `${word}.mp3`. */
export class FakeCatalogServer {
  entry = null;
  words = [];
  /** When set, every call fails with this BackendError code. */
  errorCode = null;
  pageRequests = [];
  beforePageResponse = () => undefined;

  publishWords(words, fields = {}) {
    this.words = words;
    this.entry = {
      id: 'course-1',
      title: 'Words',
      langFrom: 'pl',
      langTo: 'en',
      level: 'A1',
      series: 'comprehensive',
      cardKind: 'text',
      premium: false,
      ownerId: null,
      version: (this.entry?.version ?? 0) + 1,
      cardCount: words.length,
      sizeBytes: words.length * MEDIA_FILE_BYTES,
      ...fields,
    };
    return this.entry;
  }

  async getEntry() {
    if (this.errorCode) throw new BackendError(this.errorCode, 'Injected failure');
    return this.entry;
  }

  async callFunction(_contract, { courseId, pageIndex, pageLimit }) {
    const requestNumber = this.pageRequests.push({ pageIndex, pageLimit });
    await this.beforePageResponse(pageIndex);
    if (!(await this.getEntry())) throw new BackendError('not-found', 'The course is not published');

    const cards = this.words.map((word, position) => ({
      id: word,
      courseId,
      position,
      front: word,
      back: `meaning of ${word}`,
      example: '',
      note: '',
      audioId: `${word}.mp3`,
      audioUrl: `signed:${word}.mp3?request=${requestNumber}`,
    }));
    const { version, cardCount, sizeBytes } = this.entry;
    return {
      cards: cards.slice(pageIndex * CARDS_PER_PAGE, (pageIndex + pageLimit) * CARDS_PER_PAGE),
      pageCount: Math.ceil(cardCount / CARDS_PER_PAGE),
      version,
      cardCount,
      sizeBytes,
    };
  }
}

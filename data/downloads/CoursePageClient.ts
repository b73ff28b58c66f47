import type { ResponseOf } from '@/domain/callable';
import type { Card } from '@/domain/card';
import { getCourseCardsContract, getPageIndex, MAX_PAGES_PER_REQUEST } from '@/domain/catalog/courseCards';
import { MEDIA_KINDS, MEDIA_URL_LIFETIME_MS } from '@/domain/catalog/media';
import { MINUTE_MS } from '@/domain/localDate';
import type { Backend } from '@/services/backend';
import type { Clock } from '@/services/clock';

import { awaitUnlessAborted } from './downloadError';

/** Leaves time for a card to stay on screen after its URLs were resolved. */
const MAX_URL_AGE_MS = MEDIA_URL_LIFETIME_MS - 15 * MINUTE_MS;

export interface CoursePages extends Omit<ResponseOf<typeof getCourseCardsContract>, 'cards'> {
  readonly courseId: string;
  readonly cards: readonly Card[];
}

/** Fetches cards. Their signed URLs expire, so they stay in this object and never reach the stored cards. */
export class CoursePageClient {
  private readonly backend: Backend;
  private readonly clock: Clock;
  private readonly urlsByMediaId = new Map<string, { url: string; requestedAt: number }>();
  private readonly urlRequestsByPage = new Map<string, Promise<unknown>>();

  constructor({ backend, clock }: { readonly backend: Backend; readonly clock: Clock }) {
    this.backend = backend;
    this.clock = clock;
  }

  async fetchPages(courseId: string, pageIndex: number, pageLimit: number): Promise<CoursePages> {
    const requestedAt = this.clock.getTime();
    const response = await this.backend.callFunction(getCourseCardsContract, {
      courseId,
      pageIndex,
      pageLimit,
    });
    for (const card of response.cards) {
      for (const kind of MEDIA_KINDS) {
        const mediaId = card[`${kind}Id`];
        const url = card[`${kind}Url`];
        if (mediaId && url) this.urlsByMediaId.set(mediaId, { url, requestedAt });
      }
    }
    const cards = response.cards.map(({ audioUrl, imageUrl, videoUrl, ...card }) => card);
    return { ...response, courseId, cards };
  }

  /** Resolves to every card of one version. If a version is published meanwhile, it starts again. */
  async fetchAllPages(courseId: string, signal: AbortSignal): Promise<CoursePages> {
    const fetchFromPage = (pageIndex: number): Promise<CoursePages> =>
      awaitUnlessAborted(() => this.fetchPages(courseId, pageIndex, MAX_PAGES_PER_REQUEST), signal);

    const firstPages = await fetchFromPage(0);
    const cards = [...firstPages.cards];
    for (let index = MAX_PAGES_PER_REQUEST; index < firstPages.pageCount; index += MAX_PAGES_PER_REQUEST) {
      const pages = await fetchFromPage(index);
      if (pages.version !== firstPages.version) return this.fetchAllPages(courseId, signal);
      cards.push(...pages.cards);
    }
    return { ...firstPages, cards };
  }

  /** Resolves to null if the page of `card` no longer has `mediaId`, because the course has a newer version. */
  async getMediaUrl({ courseId, position }: Card, mediaId: string): Promise<string | null> {
    const cachedUrl = this.findFreshUrl(mediaId);
    if (cachedUrl) return cachedUrl;

    const pageIndex = getPageIndex(position);
    const pageKey = `${courseId}/${pageIndex}`;
    if (!this.urlRequestsByPage.has(pageKey)) {
      const request = this.fetchPages(courseId, pageIndex, 1).finally(() =>
        this.urlRequestsByPage.delete(pageKey),
      );
      this.urlRequestsByPage.set(pageKey, request);
    }
    await this.urlRequestsByPage.get(pageKey);
    return this.findFreshUrl(mediaId);
  }

  private findFreshUrl(mediaId: string): string | null {
    const signedUrl = this.urlsByMediaId.get(mediaId);
    // The absolute value also expires a URL after the device's clock is set back.
    const isFresh = signedUrl && Math.abs(this.clock.getTime() - signedUrl.requestedAt) < MAX_URL_AGE_MS;
    return isFresh ? signedUrl.url : null;
  }
}

import { z } from 'zod';

import { forEachSlice, getOrCreate } from '@/data/collections';
import { type DatabaseStorage, type FileReference, parseStoredJson } from '@/data/DatabaseStorage';
import type { CardDocument, OwnCard } from '@/domain/sync/documents';
import type { Clock } from '@/services/clock';

import { mergeSortedCards, sortLiveCards } from './mergeSortedCards';

export const CARD_DIRECTORY = 'cards';

const CARDS_PER_FILE = 500;
const CARDS_PER_SLICE = 4000;

// Validating every card would cost ten times the parse. The file's length is checked instead.
const cardFileSchema = z.custom<CardDocument[]>(
  (value) => Array.isArray(value) && value.every((card) => typeof card?.id === 'string'),
);

interface LoadedCards {
  /** The cards of each file, by id. */
  readonly chunks: readonly ReadonlyMap<string, CardDocument>[];
  readonly chunkIndexByCardId: ReadonlyMap<string, number>;
}

/** The cards and tombstones of one course, in files that are read on first use. Immutable. */
export class CardTable {
  private loadedCards: LoadedCards | null;
  private sortedCards: readonly OwnCard[] | null = null;

  constructor(
    private readonly storage: DatabaseStorage,
    private readonly clock: Clock,
    readonly files: readonly FileReference[] = [],
    /** Tombstones excluded. */
    readonly cardCount: number = 0,
  ) {
    this.loadedCards = files.length === 0 ? { chunks: [], chunkIndexByCardId: new Map() } : null;
  }

  get isLoaded(): boolean {
    return this.loadedCards !== null;
  }

  async loadCards(): Promise<void> {
    if (this.loadedCards) return;
    const chunks: Map<string, CardDocument>[] = [];
    const chunkIndexByCardId = new Map<string, number>();
    for (const file of this.files) {
      if (chunks.length > 0) await this.clock.yieldToEventLoop();
      const chunk = new Map<string, CardDocument>();
      for (const card of parseStoredJson(await this.storage.readFile(file), cardFileSchema, file.path)) {
        chunk.set(card.id, card);
        chunkIndexByCardId.set(card.id, chunks.length);
      }
      chunks.push(chunk);
    }
    this.loadedCards ??= { chunks, chunkIndexByCardId };
  }

  getCard(cardId: string): CardDocument | undefined {
    const { chunks, chunkIndexByCardId } = this.getLoadedCards();
    const chunkIndex = chunkIndexByCardId.get(cardId);
    return chunkIndex === undefined ? undefined : chunks[chunkIndex].get(cardId);
  }

  hasLiveCard(cardId: string): boolean {
    return this.getCard(cardId)?.isDeleted === false;
  }

  /** In the course's order, without tombstones. */
  listCards(): readonly OwnCard[] {
    this.sortedCards ??= sortLiveCards(this.getLoadedCards().chunks.flatMap((chunk) => [...chunk.values()]));
    return this.sortedCards;
  }

  /** Writes the changed chunks to new files. The returned table becomes current when the metadata names them. */
  async writeCards(cards: readonly CardDocument[]): Promise<CardTable> {
    await this.loadCards();
    if (cards.length === 0) return this;

    const chunks = [...this.getLoadedCards().chunks];
    const chunkIndexByCardId = new Map(this.getLoadedCards().chunkIndexByCardId);
    const changedChunks = new Map<number, Map<string, CardDocument>>();
    let cardCount = this.cardCount;
    await forEachSlice(this.clock, cards, CARDS_PER_SLICE, (slice) => {
      for (const card of slice) {
        const index = chunkIndexByCardId.get(card.id) ?? Math.floor(chunkIndexByCardId.size / CARDS_PER_FILE);
        const chunk = getOrCreate(changedChunks, index, () => new Map(chunks[index]));
        cardCount += Number(!card.isDeleted) - Number(chunk.get(card.id)?.isDeleted === false);
        chunks[index] = chunk.set(card.id, card);
        chunkIndexByCardId.set(card.id, index);
      }
    });

    const files = [...this.files];
    for (const [index, chunk] of changedChunks) {
      files[index] = await this.storage.createFile(CARD_DIRECTORY, JSON.stringify([...chunk.values()]));
      await this.clock.yieldToEventLoop();
    }
    const table = new CardTable(this.storage, this.clock, files, cardCount);
    table.loadedCards = { chunks, chunkIndexByCardId };
    if (this.sortedCards) {
      table.sortedCards = mergeSortedCards(this.sortedCards, new Map(cards.map((card) => [card.id, card])));
    }
    return table;
  }

  private getLoadedCards(): LoadedCards {
    if (!this.loadedCards) throw new Error('loadCards must resolve before a CardTable is read');
    return this.loadedCards;
  }
}

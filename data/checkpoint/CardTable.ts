import { z } from 'zod';

import { forEachSlice, getOrCreate } from '@/data/collections';
import { type FileReference, fileReferenceSchema, parseStoredJson } from '@/data/DatabaseStorage';
import type { CardDocument, OwnCard } from '@/domain/sync/documents';

import type { CheckpointServices } from './checkpoint';
import { mergeSortedCards, sortLiveCards } from './mergeSortedCards';

export const CARD_DIRECTORY = 'cards';

const CARDS_PER_FILE = 500;
const CARDS_PER_SLICE = 4000;

export const cardLayoutSchema = z.object({
  files: z.array(fileReferenceSchema).readonly(),
  /** A line for each of `files`, with its card ids as JSON. Null if there is at most one file. */
  indexFile: fileReferenceSchema.nullable(),
  /** Tombstones excluded. */
  cardCount: z.int().min(0),
});

type CardLayout = Readonly<z.infer<typeof cardLayoutSchema>>;
/** The cards of one file, by id. */
type CardChunk = ReadonlyMap<string, CardDocument>;

// Validating every card would cost ten times the parse. The file's length is checked instead.
const cardFileSchema = z.custom<CardDocument[]>(
  (value) => Array.isArray(value) && value.every((card) => typeof card?.id === 'string'),
);

function formatIndex(chunks: readonly CardChunk[]): string {
  return chunks.map((chunk) => JSON.stringify([...chunk.keys()])).join('\n');
}

/** The cards and tombstones of one course, in files that are read on first use. Immutable. */
export class CardTable {
  /** Whether every file has been read. */
  isLoaded: boolean;
  /** Has a gap for each file that has not been read. */
  private chunks: CardChunk[] = [];
  private chunkIndexByCardId = new Map<string, number>();
  private indexLines: readonly string[] | null = null;
  private sortedCards: readonly OwnCard[] | null = null;

  constructor(
    private readonly services: CheckpointServices,
    readonly layout: CardLayout = { files: [], indexFile: null, cardCount: 0 },
  ) {
    this.isLoaded = layout.files.length === 0;
  }

  async loadCards(): Promise<void> {
    if (this.isLoaded) return;
    for (const index of this.layout.files.keys()) {
      if (index > 0) await this.services.clock.yieldToEventLoop();
      await this.loadChunk(index);
    }
    this.isLoaded = true;
  }

  /** Reads only the file that holds the card. */
  async loadCard(cardId: string): Promise<CardDocument | undefined> {
    const { indexFile } = this.layout;
    if (!indexFile) {
      await this.loadCards();
    } else if (!this.isLoaded && !this.chunkIndexByCardId.has(cardId)) {
      this.indexLines ??= (await this.services.storage.readFile(indexFile)).split('\n');
      const quotedId = JSON.stringify(cardId);
      const index = this.indexLines.findIndex((line) => line.includes(quotedId));
      if (index >= 0) await this.loadChunk(index);
    }
    return this.findLoadedCard(cardId);
  }

  getCard(cardId: string): CardDocument | undefined {
    this.assertLoaded();
    return this.findLoadedCard(cardId);
  }

  hasLiveCard(cardId: string): boolean {
    return this.getCard(cardId)?.isDeleted === false;
  }

  /** In the course's order, without tombstones. */
  listCards(): readonly OwnCard[] {
    this.assertLoaded();
    this.sortedCards ??= sortLiveCards(this.chunks.flatMap((chunk) => [...chunk.values()]));
    return this.sortedCards;
  }

  listFiles(): FileReference[] {
    return this.layout.files.concat(this.layout.indexFile ?? []);
  }

  /** Writes the changed chunks to new files. The returned table becomes current when the metadata names them. */
  async writeCards(cards: readonly CardDocument[]): Promise<CardTable> {
    const { storage, clock } = this.services;
    await this.loadCards();
    if (cards.length === 0) return this;

    const chunks = [...this.chunks];
    const chunkIndexByCardId = new Map(this.chunkIndexByCardId);
    const changedChunks = new Map<number, Map<string, CardDocument>>();
    let { cardCount, indexFile } = this.layout;
    await forEachSlice(clock, cards, CARDS_PER_SLICE, (slice) => {
      for (const card of slice) {
        const index = chunkIndexByCardId.get(card.id) ?? Math.floor(chunkIndexByCardId.size / CARDS_PER_FILE);
        const chunk = getOrCreate(changedChunks, index, () => new Map(chunks[index]));
        cardCount += Number(!card.isDeleted) - Number(chunk.get(card.id)?.isDeleted === false);
        chunks[index] = chunk.set(card.id, card);
        chunkIndexByCardId.set(card.id, index);
      }
    });

    const files = [...this.layout.files];
    for (const [index, chunk] of changedChunks) {
      files[index] = await storage.createFile(CARD_DIRECTORY, JSON.stringify([...chunk.values()]));
      await clock.yieldToEventLoop();
    }
    if (files.length > 1 && chunkIndexByCardId.size > this.chunkIndexByCardId.size) {
      indexFile = await storage.createFile(CARD_DIRECTORY, formatIndex(chunks));
    }

    const table = new CardTable(this.services, { files, indexFile, cardCount });
    table.isLoaded = true;
    table.chunks = chunks;
    table.chunkIndexByCardId = chunkIndexByCardId;
    if (this.sortedCards) {
      table.sortedCards = mergeSortedCards(this.sortedCards, new Map(cards.map((card) => [card.id, card])));
    }
    return table;
  }

  private async loadChunk(index: number): Promise<void> {
    if (this.chunks[index]) return;
    const file = this.layout.files[index];
    const chunk = new Map<string, CardDocument>();
    for (const card of parseStoredJson(
      await this.services.storage.readFile(file),
      cardFileSchema,
      file.path,
    )) {
      chunk.set(card.id, card);
      this.chunkIndexByCardId.set(card.id, index);
    }
    // A concurrent call may have loaded the chunk, and its cards keep their identity.
    this.chunks[index] ??= chunk;
  }

  private findLoadedCard(cardId: string): CardDocument | undefined {
    const index = this.chunkIndexByCardId.get(cardId);
    return index === undefined ? undefined : this.chunks[index].get(cardId);
  }

  private assertLoaded(): void {
    if (!this.isLoaded) throw new Error('loadCards must resolve before a CardTable is read');
  }
}

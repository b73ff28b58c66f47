import { forEachSlice, getOrCreate } from '@/data/collections';
import type { DatabaseStorage } from '@/data/DatabaseStorage';
import type { ScheduledCard } from '@/data/userDatabase';
import type { ReviewItem } from '@/domain/reviewItem';
import type { Maturity } from '@/domain/statistics/cardStatistics';
import type { Clock } from '@/services/clock';

import type { CheckpointServices } from './checkpoint';
import { getHashIndex } from './getHashIndex';
import { type DueKey, encodeDueKey } from './progressCells';
import { type ItemUpdates, ProgressShard } from './ProgressShard';

const KEY_PREFIX = 'items/';
/** About 4 kB, which is what one pulled item then costs to store. */
const MIN_SHARD_CAPACITY = 64;
/** Start-up reads every shard, so a shard may grow to this share of all the account's items. */
const MAX_SHARD_SHARE = 1 / 128;
const ITEMS_PER_SLICE = 1000;
/** Lower keys belong to items that cannot fall due. */
const FIRST_SCHEDULED_KEY = encodeDueKey(0);

export interface TableLayout {
  readonly courseId: string;
  readonly shardCount: number;
}

export interface ScheduleFilter {
  readonly maxDueAt: number;
  readonly minLapses: number;
  /** Lets the search stop early. The result holds at least this many of the earliest matches. */
  readonly requiredCount: number;
  readonly sampleStep: number;
}

function listShardKeys({ courseId, shardCount }: TableLayout): string[] {
  return Array.from({ length: shardCount }, (_, index) => `${KEY_PREFIX}${courseId}/${shardCount}/${index}`);
}

function getRequiredShardCount(itemCount: number, accountItemCount: number): number {
  const shardCapacity = Math.max(MIN_SHARD_CAPACITY, accountItemCount * MAX_SHARD_SHARE);
  let shardCount = Math.min(itemCount, 1);
  while (shardCount * shardCapacity < itemCount) shardCount *= 2;
  return shardCount;
}

/** Reads the shards of all `layouts` in one request. */
export async function loadProgressTables(
  storage: DatabaseStorage,
  layouts: readonly TableLayout[],
): Promise<ProgressTable[]> {
  const texts = await storage.readValues(layouts.flatMap(listShardKeys));
  return layouts.map(({ courseId, shardCount }) => {
    const shards = texts.splice(0, shardCount).map((text) => ProgressShard.decodeShard(courseId, text));
    return new ProgressTable(courseId, shards);
  });
}

export async function removeOtherShards(
  storage: DatabaseStorage,
  layouts: readonly TableLayout[],
): Promise<void> {
  const usedKeys = new Set(layouts.flatMap(listShardKeys));
  await storage.removeValues((await storage.listKeys(KEY_PREFIX)).filter((key) => !usedKeys.has(key)));
}

/** The pulled review items of one course, spread over shards by card id. Each shard is one key. Immutable. */
export class ProgressTable implements TableLayout {
  readonly shardCount: number;
  readonly itemCount: number;
  private earliestDueTime: number | undefined;
  private itemsByCardId: ReadonlyMap<string, ReviewItem> | undefined;

  constructor(
    readonly courseId: string,
    private readonly shards: readonly ProgressShard[] = [],
  ) {
    this.shardCount = shards.length;
    this.itemCount = shards.reduce((sum, shard) => sum + shard.itemCount, 0);
  }

  getItem(cardId: string): ReviewItem | undefined {
    if (this.shardCount === 0) return undefined;
    return this.shards[getHashIndex(cardId, this.shardCount)].getItem(cardId);
  }

  /** Decodes every item, which none of the other queries does. */
  async loadItems(clock: Clock): Promise<ReadonlyMap<string, ReviewItem>> {
    if (this.itemsByCardId) return this.itemsByCardId;
    const itemsByCardId = new Map<string, ReviewItem>();
    const shardsPerSlice = Math.ceil((ITEMS_PER_SLICE * this.shardCount) / this.itemCount);
    await forEachSlice(clock, this.shards, shardsPerSlice, (shards) => {
      for (const shard of shards) for (const item of shard.listItems()) itemsByCardId.set(item.cardId, item);
    });
    this.itemsByCardId = itemsByCardId;
    return itemsByCardId;
  }

  countItemsBefore(dueKey: DueKey): number {
    const encodedKey = encodeDueKey(dueKey);
    return this.shards.reduce((sum, shard) => sum + shard.countItemsBefore(encodedKey), 0);
  }

  countItemsOfMaturity(maturity: Maturity): number {
    return this.shards.reduce((sum, shard) => sum + shard.countItemsOfMaturity(maturity), 0);
  }

  /** Infinity if no item can fall due. */
  getEarliestDueTime(): number {
    this.earliestDueTime ??= this.shards.reduce((earliestTime, shard) => {
      const index = shard.countItemsBefore(FIRST_SCHEDULED_KEY);
      return index < shard.itemCount ? Math.min(earliestTime, shard.getDueKey(index)) : earliestTime;
    }, Infinity);
    return this.earliestDueTime;
  }

  /** `endKey` is exclusive. */
  listDueKeys(startKey: DueKey, endKey: DueKey): DueKey[] {
    const encodedKeys = [startKey, endKey].map(encodeDueKey);
    return this.shards.flatMap((shard) => {
      const [startIndex, endIndex] = encodedKeys.map((encodedKey) => shard.countItemsBefore(encodedKey));
      return Array.from({ length: endIndex - startIndex }, (_, offset) =>
        shard.getDueKey(startIndex + offset),
      );
    });
  }

  listCardIds(minDueKey: DueKey): string[] {
    const encodedKey = encodeDueKey(minDueKey);
    return this.shards.flatMap((shard) => shard.listCardIds().slice(shard.countItemsBefore(encodedKey)));
  }

  listScheduledCards(
    { maxDueAt, minLapses, requiredCount, sampleStep }: ScheduleFilter,
    isIncluded: (cardId: string) => boolean,
  ): ScheduledCard[] {
    const { courseId } = this;
    const endKey = encodeDueKey(maxDueAt + 1);
    const cards: ScheduledCard[] = [];
    // The offset differs among courses and shards, so that a sample does not favour each one's oldest card.
    let sampleOffset = getHashIndex(courseId, sampleStep);
    for (const shard of this.shards) {
      if (minLapses > 0 && shard.getMaxLapses() < minLapses) continue;
      const startIndex = shard.countItemsBefore(FIRST_SCHEDULED_KEY) + Math.floor(sampleOffset);
      const endIndex = shard.countItemsBefore(endKey);
      sampleOffset = (sampleOffset + sampleStep / this.shardCount) % sampleStep;
      const maxLength = cards.length + requiredCount;
      for (let index = startIndex; index < endIndex && cards.length < maxLength; index += sampleStep) {
        const lapses = shard.getLapses(index);
        if (lapses < minLapses) continue;
        const cardId = shard.listCardIds()[index];
        if (isIncluded(cardId)) cards.push({ courseId, cardId, dueAt: shard.getDueKey(index), lapses });
      }
    }
    return cards;
  }

  /**
   * Overwrites the shards that `updates` change. If the items need more shards, it writes all of them under other
   * keys, which become current when the metadata names their count. `accountItemCount` includes `updates`.
   */
  async writeUpdates(
    { storage, clock }: CheckpointServices,
    updates: ItemUpdates,
    accountItemCount: number,
  ): Promise<ProgressTable> {
    const { courseId } = this;
    const maxItemCount = this.itemCount + [...updates.values()].filter(Boolean).length;

    const shardCount = Math.max(this.shardCount, getRequiredShardCount(maxItemCount, accountItemCount));
    if (updates.size === 0 || shardCount === 0) return this;
    const isResized = shardCount > this.shardCount;

    const entries = isResized ? [...(await this.loadItems(clock)), ...updates] : [...updates];
    const updatesByShard = new Map<number, Map<string, ReviewItem | null>>();
    await forEachSlice(clock, entries, ITEMS_PER_SLICE, (slice) => {
      for (const [cardId, item] of slice) {
        getOrCreate(updatesByShard, getHashIndex(cardId, shardCount), () => new Map()).set(cardId, item);
      }
    });

    const shards = isResized ? [] : [...this.shards];
    for (const [index, key] of listShardKeys({ courseId, shardCount }).entries()) {
      const shardUpdates = updatesByShard.get(index);
      if (!shardUpdates && !isResized) continue;
      shards[index] = (shards[index] ?? new ProgressShard(courseId)).applyUpdates(shardUpdates ?? new Map());
      await storage.writeValue(key, shards[index].encodeShard());
      await clock.yieldToEventLoop();
    }
    return new ProgressTable(courseId, shards);
  }
}

import { forEachSlice, getOrCreate } from '@/data/collections';
import type { DatabaseStorage } from '@/data/DatabaseStorage';
import type { CardReference } from '@/domain/card';
import type { ReviewItem } from '@/domain/reviewItem';
import type { Clock } from '@/services/clock';

import type { ProgressSection } from './ProgressSection';
import { decodeShard, encodeShard, type ItemUpdate, type ProgressShard, updateShard } from './progressShard';

const KEY_PREFIX = 'items/';
/** About 4 kB, which is what one pulled item costs to store. */
const TARGET_ITEMS_PER_SHARD = 64;
/** Start-up reads every shard. At this count a shard stays under Android's 2 MB limit up to 3 million items. */
const MAX_SHARD_COUNT = 128;
const UPDATES_PER_SLICE = 2000;

function getShardKey(shardCount: number, index: number): string {
  return `${KEY_PREFIX}${shardCount}/${index}`;
}

function listShardKeys(shardCount: number): string[] {
  return Array.from({ length: shardCount }, (_, index) => getShardKey(shardCount, index));
}

/** Part of the storage format. */
function getShardIndex(cardId: string, shardCount: number): number {
  let hash = 0;
  for (let index = 0; index < cardId.length; index++) hash = (hash * 31 + cardId.charCodeAt(index)) % 65_521;
  return hash % shardCount;
}

function getRequiredShardCount(itemCount: number): number {
  let shardCount = Math.min(itemCount, 1);
  while (shardCount < MAX_SHARD_COUNT && shardCount * TARGET_ITEMS_PER_SHARD < itemCount) shardCount *= 2;
  return shardCount;
}

export function toItemUpdate(item: ReviewItem): ItemUpdate {
  return { courseId: item.courseId, cardId: item.cardId, item };
}

/** The pulled review items, spread over shards by card id. Each shard is one key. */
export class ProgressTable {
  constructor(
    private readonly storage: DatabaseStorage,
    private readonly clock: Clock,
    private readonly shards: ProgressShard[] = [],
  ) {}

  static async loadTable(storage: DatabaseStorage, clock: Clock, shardCount: number): Promise<ProgressTable> {
    const keys = listShardKeys(shardCount);
    const texts = await storage.readValues(keys);
    return new ProgressTable(
      storage,
      clock,
      texts.map((text, index) => decodeShard(text, keys[index])),
    );
  }

  get shardCount(): number {
    return this.shards.length;
  }

  getItem({ courseId, cardId }: CardReference): ReviewItem | undefined {
    if (this.shardCount === 0) return undefined;
    return this.shards[getShardIndex(cardId, this.shardCount)].get(courseId)?.getItem(cardId);
  }

  listSections(courseId: string): ProgressSection[] {
    return this.shards.map((shard) => shard.get(courseId)).filter((section) => section !== undefined);
  }

  /**
   * Stores `updates` in this table and resolves to it. If the items need more shards, it leaves this table alone
   * and resolves to a new one under other keys, which becomes current when the metadata names its shard count.
   */
  async writeUpdates(
    updates: readonly ItemUpdate[],
    deletedCourseIds: readonly string[],
  ): Promise<ProgressTable> {
    const sections = this.shards.flatMap((shard) => [...shard.values()]);
    const maxItemCount = sections.reduce((sum, section) => sum + section.itemCount, updates.length);
    const shardCount = getRequiredShardCount(maxItemCount);
    if (shardCount <= this.shardCount) {
      await this.writeShards(updates, deletedCourseIds, { includeUnchanged: false });
      return this;
    }

    const existingItems: ItemUpdate[] = [];
    for (const shard of this.shards) {
      for (const section of shard.values()) existingItems.push(...section.listItems().map(toItemUpdate));
      await this.clock.yieldToEventLoop();
    }
    const emptyShards = Array.from({ length: shardCount }, (): ProgressShard => new Map());
    const table = new ProgressTable(this.storage, this.clock, emptyShards);
    await table.writeShards([...existingItems, ...updates], deletedCourseIds, { includeUnchanged: true });
    return table;
  }

  async removeOtherTables(): Promise<void> {
    const ownKeys = new Set(listShardKeys(this.shardCount));
    const keys = await this.storage.listKeys(KEY_PREFIX);
    await this.storage.removeValues(keys.filter((key) => !ownKeys.has(key)));
  }

  private async writeShards(
    updates: readonly ItemUpdate[],
    deletedCourseIds: readonly string[],
    { includeUnchanged }: { includeUnchanged: boolean },
  ): Promise<void> {
    const updatesByShard = new Map<number, ItemUpdate[]>();
    await forEachSlice(this.clock, updates, UPDATES_PER_SLICE, (slice) => {
      for (const update of slice) {
        getOrCreate(updatesByShard, getShardIndex(update.cardId, this.shardCount), () => []).push(update);
      }
    });

    for (const [index, shard] of this.shards.entries()) {
      const isChanged = updatesByShard.has(index) || deletedCourseIds.some((courseId) => shard.has(courseId));
      if (!isChanged && !includeUnchanged) continue;
      const updatedShard = updateShard(shard, updatesByShard.get(index) ?? [], deletedCourseIds);
      await this.storage.writeValue(getShardKey(this.shardCount, index), encodeShard(updatedShard));
      this.shards[index] = updatedShard;
      await this.clock.yieldToEventLoop();
    }
  }
}

/** Maps `id` to an index below `indexCount`. It chooses a card's shard, so it is part of the storage format. */
export function getHashIndex(id: string, indexCount: number): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  return hash % indexCount;
}

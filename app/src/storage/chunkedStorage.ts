import { range } from 'es-toolkit/math/range';
import { accountStorage } from './accountStorage';

type StorageEntry = [key: string, value: string];

interface ChunkedStorageOptions<Item> {
  name: string;
  /** Part of the stored format: it decides which row holds an item. */
  bucketCount: number;
  /** Must return a single line. The default is JSON. */
  serialize?: (item: Item) => string;
  /** Throws for a line that is corrupt or in an earlier format. */
  deserialize?: (line: string) => Item;
}

interface Bucket {
  key: string;
  lineById: Map<string, string>;
}

const textEncoder = new TextEncoder();

/** Returns the UTF-8 size of `line` with its line break. */
function measureLine(line: string | undefined): number {
  return line === undefined ? 0 : textEncoder.encode(line).length + 1;
}

function hashId(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) >>> 0;
  return hash;
}

/**
 * Stores items in a fixed number of account storage rows, one item a line. No row approaches
 * Android's 2 MB limit, and saving a change rewrites only the row that holds the item.
 */
export class ChunkedStorage<Item extends { id: string }> {
  private readonly buckets: Bucket[];
  private readonly changedBuckets = new Set<Bucket>();
  private readonly serialize: (item: Item) => string;
  private readonly deserialize: (line: string) => Item;
  private totalByteCount = 0;
  private unreadableLineCount = 0;

  constructor({ name, bucketCount, serialize, deserialize }: ChunkedStorageOptions<Item>) {
    this.buckets = range(bucketCount).map((index) => ({
      key: `${name}/${index}`,
      lineById: new Map(),
    }));
    this.serialize = serialize ?? JSON.stringify;
    this.deserialize = deserialize ?? JSON.parse;
  }

  /** UTF-8 size of the rows, including the changes that are not saved yet. */
  get byteCount(): number {
    return this.totalByteCount;
  }

  /** True when `load` has skipped a line, so a cache must download its items again. */
  get hasUnreadableItems(): boolean {
    return this.unreadableLineCount > 0;
  }

  /** Returns the readable items in no particular order. Call it once, before any change. */
  async load(): Promise<Item[]> {
    const rows = await accountStorage.getItems(this.buckets.map((bucket) => bucket.key));
    const items: Item[] = [];
    for (const [index, bucket] of this.buckets.entries()) {
      const row = rows[index];
      if (!row) continue;
      this.totalByteCount += measureLine(row);
      for (const line of row.split('\n')) {
        try {
          const item = this.deserialize(line);
          bucket.lineById.set(item.id, line);
          items.push(item);
        } catch {
          this.unreadableLineCount += 1;
          this.totalByteCount -= measureLine(line);
          this.changedBuckets.add(bucket);
        }
      }
    }
    return items;
  }

  set(item: Item): void {
    const bucket = this.getBucket(item.id);
    const line = this.serialize(item);
    const previousLine = bucket.lineById.get(item.id);
    if (line === previousLine) return;
    bucket.lineById.set(item.id, line);
    this.totalByteCount += measureLine(line) - measureLine(previousLine);
    this.changedBuckets.add(bucket);
  }

  delete(id: string): void {
    const bucket = this.getBucket(id);
    this.totalByteCount -= measureLine(bucket.lineById.get(id));
    if (bucket.lineById.delete(id)) this.changedBuckets.add(bucket);
  }

  /** Removes every item, including those that were never loaded. */
  clear(): void {
    for (const bucket of this.buckets) bucket.lineById.clear();
    this.totalByteCount = 0;
    this.markAllChanged();
  }

  /** For `saveChunkedStorages`: returns the rows that changed since the previous call. */
  takeChangedEntries(): StorageEntry[] {
    const entries = [...this.changedBuckets].map(({ key, lineById }): StorageEntry => [
      key,
      [...lineById.values()].join('\n'),
    ]);
    this.changedBuckets.clear();
    return entries;
  }

  markAllChanged(): void {
    for (const bucket of this.buckets) this.changedBuckets.add(bucket);
  }

  private getBucket(id: string): Bucket {
    return this.buckets[hashId(id) % this.buckets.length] as Bucket;
  }
}

/**
 * Writes the changes of `storages`, then `extraEntries`, in one native call. After a failure, the
 * next save writes every row again.
 */
export async function saveChunkedStorages(
  storages: Pick<ChunkedStorage<never>, 'takeChangedEntries' | 'markAllChanged'>[],
  extraEntries: StorageEntry[] = [],
): Promise<void> {
  const entries = [...storages.flatMap((storage) => storage.takeChangedEntries()), ...extraEntries];
  if (entries.length === 0) return;
  try {
    await accountStorage.setItems(entries);
  } catch (error) {
    for (const storage of storages) storage.markAllChanged();
    throw error;
  }
}

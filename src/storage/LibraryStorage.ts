import * as v from 'valibot';
import { COLLECTION_KEYS, FORMAT_VERSION, hasNewerFormatVersion } from '../domain/schema';
import type { CollectionKey, Library } from '../domain/types';
import { logError } from '../services/logError';
import type { KeyValueStore } from '../services/types';
import { ChunkStore, type ChunkIds } from './ChunkStore';
import { assembleCollection, getRecordLists, type StoredCollection } from './collections';
import { readSegments, writeSegments } from './segments';

const ChunkIdsSchema = v.array(v.number());
const RootSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  revision: v.string(),
  manifestChunkIds: ChunkIdsSchema,
});
const ManifestSchema = v.record(v.string(), v.array(ChunkIdsSchema));

/** The chunk ids of each segment, by collection key. */
type Manifest = Record<string, ChunkIds[]>;
type StoredCollections = Map<CollectionKey, StoredCollection>;
type Save = <Key extends CollectionKey>(key: Key, value: Library[Key]) => Promise<void>;

/** What one commit stored. */
interface Generation {
  root: v.InferOutput<typeof RootSchema>;
  manifest: Manifest;
}

/** Its root is written before the first chunk, so that chunks without a root always mean damage. */
const EMPTY_GENERATION: Generation = {
  root: { formatVersion: FORMAT_VERSION, revision: '', manifestChunkIds: [] },
  manifest: {},
};

function buildManifest(collections: StoredCollections): Manifest {
  const manifest: Manifest = {};
  for (const key of COLLECTION_KEYS) {
    const collection = collections.get(key);
    if (!collection) throw new Error(`The collection ${key} was neither loaded nor saved before the commit`);
    manifest[key] = [...collection.segmentsByList.values()].flat().map((segment) => segment.chunkIds);
  }
  return manifest;
}

function listChunkIds({ root, manifest }: Generation): ChunkIds {
  return root.manifestChunkIds.concat(Object.values(manifest).flat(2));
}

/** Loads and saves collections by key. Calls must not overlap. See docs/storage.md for the layout. */
export class LibraryStorage {
  private readonly keyValueStore: KeyValueStore;
  private chunkStore: ChunkStore | undefined;
  private generation: Generation | undefined;
  private collections: StoredCollections = new Map();

  constructor(keyValueStore: KeyValueStore) {
    this.keyValueStore = keyValueStore;
  }

  /** Reads the manifest, which `load` needs. Writes nothing. Rejects if the data is unreadable. */
  async open(): Promise<'empty' | 'found' | 'newer_version'> {
    this.chunkStore = undefined;
    this.generation = undefined;
    this.collections = new Map();
    const chunkStore = await this.getChunkStore();
    const rootText = await chunkStore.readRoot();
    if (rootText === null && chunkStore.hasUnreferencedChunks([]))
      throw new Error('Chunks exist, but the root is missing');
    if (rootText === null || rootText === JSON.stringify(EMPTY_GENERATION.root)) {
      this.generation = EMPTY_GENERATION;
      return 'empty';
    }
    const rootJson: unknown = JSON.parse(rootText);
    if (hasNewerFormatVersion(rootJson)) return 'newer_version';

    const root = v.parse(RootSchema, rootJson);
    const [manifestText = ''] = await chunkStore.readTexts([root.manifestChunkIds]);
    this.generation = { root, manifest: v.parse(ManifestSchema, JSON.parse(manifestText)) };
    return 'found';
  }

  async load<Key extends CollectionKey>(key: Key): Promise<Library[Key]> {
    const chunkIdLists = this.generation?.manifest[key];
    if (!chunkIdLists) throw new Error(`The manifest has no collection ${key}`);
    const collection = assembleCollection(key, await readSegments(await this.getChunkStore(), chunkIdLists));
    this.collections.set(key, collection);
    return collection.value;
  }

  /** Runs `transaction`, and stores all of its `save(key, value)` calls or none. `revision` identifies the commit. */
  async commit(revision: string, transaction: (save: Save) => Promise<void>): Promise<void> {
    const chunkStore = await this.getChunkStore();
    const collections = new Map(this.collections);
    try {
      if (this.generation === EMPTY_GENERATION) await this.switchGeneration(EMPTY_GENERATION);
      await transaction(async (key, value) => {
        const stored = collections.get(key);
        if (stored?.value === value) return;
        const segmentsByList = await writeSegments(
          chunkStore,
          getRecordLists(key, value),
          stored?.segmentsByList,
        );
        collections.set(key, { value, segmentsByList });
      });
      const manifest = buildManifest(collections);
      const [manifestChunkIds = []] = await chunkStore.writeTexts([JSON.stringify(manifest)]);
      await this.switchGeneration({
        root: { formatVersion: FORMAT_VERSION, revision, manifestChunkIds },
        manifest,
      });
      this.collections = collections;
    } catch (error) {
      await chunkStore.removePendingChunks();
      await this.cleanUpInterruptedCommit().catch((rollbackError) => logError('rollback', rollbackError));
      throw error;
    }
  }

  async hasUnreferencedChunks(): Promise<boolean> {
    const chunkStore = await this.getChunkStore();
    return this.generation !== undefined && chunkStore.hasUnreferencedChunks(listChunkIds(this.generation));
  }

  /**
   * Writes the current root again, in case a rejected root write took effect on disk or in the read cache of
   * iOS, and then removes the chunks that it does not refer to.
   */
  async cleanUpInterruptedCommit(): Promise<void> {
    if (this.generation && (await this.hasUnreferencedChunks())) await this.switchGeneration(this.generation);
  }

  /** The revision of the last commit, or an empty string if nothing is stored. */
  getRevision(): string {
    return this.generation?.root.revision ?? '';
  }

  private async switchGeneration(generation: Generation): Promise<void> {
    const chunkStore = await this.getChunkStore();
    await chunkStore.writeRoot(JSON.stringify(generation.root), listChunkIds(generation));
    this.generation = generation;
  }

  private async getChunkStore(): Promise<ChunkStore> {
    this.chunkStore ??= await ChunkStore.open(this.keyValueStore);
    return this.chunkStore;
  }
}

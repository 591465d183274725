// Each write is interrupted at each of its disk operations in turn, with each kind of fault, and the app is relaunched.
import { DEFAULT_IMPORT_OPTIONS } from '../../src/domain/import/plan/types';
import {
  addBookIfMissing,
  deleteBook,
  mergeBooks,
  renameBook,
  setBookTopics,
} from '../../src/domain/library/books';
import { addCard, changeCardTags, deleteCards, editCard } from '../../src/domain/library/cards';
import { EMPTY_LIBRARY } from '../../src/domain/library/emptyLibrary';
import { deleteLabel, renameLabel } from '../../src/domain/library/labels';
import { updateSettings } from '../../src/domain/library/settings';
import { answerCard } from '../../src/domain/review/answers';
import { restoreBackup } from '../../src/store/backups';
import { deleteAllData } from '../../src/store/deleteAllData';
import { deleteExport, exportScope } from '../../src/store/exports';
import { confirmImport, previewImport } from '../../src/store/imports';
import { readSnapshot, updateSnapshot } from '../../src/store/snapshots';
import type { AppStore } from '../../src/store/types';
import { undoWrite, writeLibrary, type LibraryChange } from '../../src/store/write';
import {
  buildBook,
  buildCard,
  buildCardInput,
  buildCards,
  buildExportOptions,
  buildLabel,
  buildLibrary,
} from '../builders';
import { parseContent, THREE_BLOCKS } from '../clippings';
import { FAULT_KINDS, type FaultKind } from '../fakes/FakeDisk';
import { launchStore, launchStoreWith, readStoredLibrary } from '../launchStore';
import { allowConsoleOutput } from '../setup/guards';

const cards = buildCards(120, { tagIds: ['time'] });
const LIBRARY = buildLibrary({
  books: [buildBook(), buildBook({ id: 'book-2', title: 'Almanac' })],
  tags: [buildLabel('time')],
  cards: [...cards, buildCard({ id: 'other', bookId: 'book-2' })],
});

type Write = (store: AppStore) => Promise<unknown>;

const writeChange =
  (change: LibraryChange): Write =>
  (store) =>
    store.dispatch(writeLibrary(change));
const exportBook: Write = (store) =>
  store.dispatch(exportScope({ type: 'book', id: 'book-1' }, buildExportOptions()));

const WRITES: Record<string, Write> = {
  'an import': async (store) => {
    const source = { fileName: 'My Clippings.txt', byteCount: 1, parsedFile: parseContent(THREE_BLOCKS) };
    await store.dispatch(
      confirmImport(await store.dispatch(previewImport(source, DEFAULT_IMPORT_OPTIONS)), new Set()),
    );
  },
  'a new card': writeChange((library, context) => addCard(library, 'book-2', buildCardInput(), context)),
  'a card edit with a new tag': writeChange((library, context) =>
    editCard(library, cards[0], buildCardInput({ tagNames: ['ethics'] }), context),
  ),
  'bulk tagging': writeChange((library, context) =>
    changeCardTags(library, cards, { addedNames: ['thesis'], removedNames: [] }, context),
  ),
  'a card deletion': writeChange((library) => deleteCards(library, [cards[0]])),
  'a review answer': writeChange((library, context) => answerCard(library, cards[0], 'again', context)),
  'a new book': writeChange((library, context) =>
    addBookIfMissing(library, { title: 'Paper', author: '' }, context),
  ),
  'a book rename': writeChange((library, context) =>
    renameBook(library, 'book-1', { title: 'Orchard', author: '' }, context),
  ),
  'new topics': writeChange((library, context) => setBookTopics(library, 'book-1', ['Nature'], context)),
  'a book merge': writeChange((library, context) => mergeBooks(library, 'book-1', 'book-2', context)),
  'a book deletion': writeChange((library) => deleteBook(library, 'book-1')),
  'a tag rename': writeChange((library) => renameLabel(library, 'tags', 'time', 'seasons')),
  'a tag deletion': writeChange((library, context) => deleteLabel(library, 'tags', 'time', context)),
  'a settings change': writeChange((library) => updateSettings(library, { appearance: 'dark' })),
  'an undo': (store) => {
    const after = store.getState().library;
    return store.dispatch(undoWrite({ before: deleteBook(after, 'book-2'), after }));
  },
  'an export': exportBook,
  'an export deletion': (store) => store.dispatch(deleteExport(store.getState().library.exportRecords[0])),
  'a restore': (store) =>
    store.dispatch(restoreBackup({ createdAt: '', library: buildLibrary({ cards: buildCards(70) }) })),
  'deleting all data': (store) => store.dispatch(deleteAllData()),
};

async function prepareStore() {
  const { store, services } = await launchStoreWith(LIBRARY);
  await exportBook(store);
  return { store, services, before: store.getState().library };
}

/** Runs `write` without faults, for the states to compare with and the number of operations to interrupt. */
async function recordWrite(write: Write) {
  const { store, services, before } = await prepareStore();
  const beforeState = {
    library: before,
    keyCount: services.keyValueStore.values.size,
    paths: services.files.getPaths(),
  };
  const firstOperationIndex = services.disk.operationCount;
  await write(store);
  const afterState = {
    library: store.getState().library,
    keyCount: services.keyValueStore.values.size,
    paths: services.files.getPaths(),
  };
  return { beforeState, afterState, operationCount: services.disk.operationCount - firstOperationIndex };
}

async function interruptWrite(write: Write, kind: FaultKind, offset: number) {
  const { store, services } = await prepareStore();
  services.disk.injectFault(kind, offset);
  await write(store).catch(() => undefined);
  services.disk.clearFault();
  return { store, services };
}

beforeEach(() => {
  allowConsoleOutput(/^\w+ failed: Error$/);
  jest.useFakeTimers({ now: Date.parse('2027-01-09T12:00:00Z') });
});

describe.each(Object.entries(WRITES))('%s', (_name, write) => {
  it.each(FAULT_KINDS)(
    'relaunches to the state before or after, with no stray chunk or file, after a %s fault',
    async (kind) => {
      const { beforeState, afterState, operationCount } = await recordWrite(write);
      expect(afterState.library).not.toEqual(beforeState.library);

      for (let offset = 0; offset < operationCount; offset += 1) {
        const { services } = await interruptWrite(write, kind, offset);

        const { loadStatus, library } = (await launchStore(services)).getState();

        expect(loadStatus).toBe('ready');
        expect([beforeState, afterState]).toContainEqual({
          library,
          keyCount: services.keyValueStore.values.size,
          paths: services.files.getPaths(),
        });
      }
    },
  );

  it.each(['reject', 'partial'] as const)(
    'stores what the screen shows on the next write after a %s fault',
    async (kind) => {
      const { operationCount } = await recordWrite(write);

      for (let offset = 0; offset < operationCount; offset += 1) {
        const { store, services } = await interruptWrite(write, kind, offset);

        await store.dispatch(
          writeLibrary((library) => updateSettings(library, { reviewPool: 'review_list' })),
        );

        expect(await readStoredLibrary(services)).toEqual(store.getState().library);
      }
    },
  );
});

describe('the first write', () => {
  const FIRST_WRITE_OPERATION_COUNT = 7;

  it.each(FAULT_KINDS)('relaunches to an empty or a whole library after a %s fault', async (kind) => {
    for (let offset = 0; offset < FIRST_WRITE_OPERATION_COUNT; offset += 1) {
      const { store, services } = await launchStoreWith(EMPTY_LIBRARY);
      services.disk.injectFault(kind, offset);
      await expect(store.dispatch(writeLibrary(() => LIBRARY))).rejects.toThrow('Injected');
      services.disk.clearFault();

      expect([EMPTY_LIBRARY, LIBRARY]).toContainEqual(await readStoredLibrary(services));
    }
  });
});

describe('a snapshot', () => {
  const SNAPSHOT_OPERATION_COUNT = 4;

  it.each(FAULT_KINDS)('stays readable after a %s fault', async (kind) => {
    for (let offset = 0; offset < SNAPSHOT_OPERATION_COUNT; offset += 1) {
      const { store, services } = await launchStoreWith(LIBRARY);
      await store.dispatch(updateSnapshot());
      const { before, after } = await store.dispatch(
        writeLibrary((library) => deleteBook(library, 'book-1')),
      );
      services.disk.injectFault(kind, offset);

      await store.dispatch(updateSnapshot());

      expect([before, after]).toContainEqual((await store.dispatch(readSnapshot()))?.library);
    }
  });
});

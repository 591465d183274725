import { DEFAULT_IMPORT_OPTIONS } from '../../src/domain/import/plan/types';
import { EMPTY_LIBRARY } from '../../src/domain/library/emptyLibrary';
import { ensureLabels } from '../../src/domain/library/labels';
import { exportScope } from '../../src/store/exports';
import { confirmImport, previewImport, readImportFile } from '../../src/store/imports';
import { undoWrite, writeLibrary } from '../../src/store/write';
import { buildCard, buildCards, buildExportOptions, buildLibrary } from '../builders';
import { buildBlock } from '../clippings';
import type { FakeServices } from '../fakes/createFakeServices';
import { ANDROID_DEFAULT_DATABASE_BYTES } from '../fakes/FakeKeyValueStore';
import { launchStoreWith, readStoredCards, readStoredLibrary } from '../launchStore';

const createTag = (name: string) =>
  writeLibrary((library, context) => ensureLabels(library, 'tags', [name], context).library);

async function readTagNames(services: FakeServices) {
  return (await readStoredLibrary(services)).tags.map((tag) => tag.name);
}

it('applies overlapping writes in order', async () => {
  const { store, services } = await launchStoreWith(buildLibrary());

  await Promise.all(['a', 'b', 'c'].map((name) => store.dispatch(createTag(name))));

  expect(await readTagNames(services)).toEqual(['a', 'b', 'c']);
});

it('applies the writes queued behind one that fails', async () => {
  const { store, services } = await launchStoreWith(buildLibrary());
  services.disk.injectFault('reject', 0);

  await Promise.allSettled(['a', 'b'].map((name) => store.dispatch(createTag(name))));

  expect(await readTagNames(services)).toEqual(['b']);
});

it('does not publish a change that was not stored', async () => {
  const { store, services } = await launchStoreWith(buildLibrary());
  services.disk.isFull = true;

  await expect(store.dispatch(createTag('a'))).rejects.toThrow('The disk is full');

  expect(store.getState().library.tags).toEqual([]);
});

it('frees the space of a write that overflows the database', async () => {
  const { store, services } = await launchStoreWith(buildLibrary());
  const originalValues = new Map(services.keyValueStore.values);
  services.keyValueStore.maxDatabaseBytes = ANDROID_DEFAULT_DATABASE_BYTES;

  await expect(
    store.dispatch(writeLibrary(() => buildLibrary({ cards: buildCards(20_000) }))),
  ).rejects.toThrow('The database is full');

  expect(services.keyValueStore.values).toEqual(originalValues);
});

it('does not undo a write that a later write has followed', async () => {
  const { store, services } = await launchStoreWith(buildLibrary());
  const firstWrite = await store.dispatch(createTag('a'));
  await store.dispatch(createTag('b'));

  await store.dispatch(undoWrite(firstWrite));

  expect(await readTagNames(services)).toEqual(['a', 'b']);
});

it('keeps a change made between an import preview and its confirmation', async () => {
  const { store, services } = await launchStoreWith(EMPTY_LIBRARY);
  const source = await store.dispatch(readImportFile(services.incomingFiles.addCopy(buildBlock())));
  const preview = await store.dispatch(previewImport(source, DEFAULT_IMPORT_OPTIONS));
  await store.dispatch(
    writeLibrary(() => buildLibrary({ cards: [buildCard({ comment: 'Typed meanwhile' })] })),
  );

  await store.dispatch(confirmImport(preview, new Set()));

  expect(await readStoredCards(services)).toMatchObject([{ comment: 'Typed meanwhile' }]);
});

it.each([
  ['the file', 1],
  ['the record', 3],
])('leaves neither a file nor a record when writing %s of an export fails', async (_part, offset) => {
  const { store, services } = await launchStoreWith(buildLibrary({ cards: buildCards(2) }));
  services.disk.injectFault('partial', offset);

  await expect(
    store.dispatch(exportScope({ type: 'book', id: 'book-1' }, buildExportOptions())),
  ).rejects.toThrow('Injected');

  expect(services.files.getPaths()).toEqual([]);
  expect((await readStoredLibrary(services)).exportRecords).toEqual([]);
});

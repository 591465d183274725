import { deleteCards } from '../../src/domain/library/cards';
import { EMPTY_LIBRARY } from '../../src/domain/library/emptyLibrary';
import { logError } from '../../src/services/logError';
import { writeBackupFile } from '../../src/store/backups';
import { deleteAllData } from '../../src/store/deleteAllData';
import { exportScope } from '../../src/store/exports';
import { readImportFile } from '../../src/store/imports';
import { updateSnapshot } from '../../src/store/snapshots';
import { writeLibrary } from '../../src/store/write';
import { buildCard, buildCards, buildExportOptions, buildLibrary } from '../builders';
import { importText, THREE_BLOCKS } from '../clippings';
import { launchStore, launchStoreWith, readStoredLibrary } from '../launchStore';
import { allowConsoleOutput } from '../setup/guards';

it.each([
  ['imported', THREE_BLOCKS],
  ['refused', 'No clippings here'],
])('deletes the copy of a file that was %s', async (_outcome, text) => {
  const { store, services } = await launchStoreWith(EMPTY_LIBRARY);

  await Promise.allSettled([store.dispatch(readImportFile(services.incomingFiles.addCopy(text)))]);

  expect(services.incomingFiles.copies.size).toBe(0);
});

it('deletes the temporary backup file at the next launch', async () => {
  const { store, services } = await launchStoreWith(buildLibrary());
  await store.dispatch(writeBackupFile());

  await launchStore(services);

  expect(services.files.getPaths()).toEqual([]);
});

it('removes a deleted card from the snapshot', async () => {
  const { store, services } = await launchStoreWith(buildLibrary({ cards: [buildCard()] }));
  await store.dispatch(updateSnapshot());

  await store.dispatch(writeLibrary((library) => deleteCards(library, [buildCard()])));
  await store.dispatch(updateSnapshot());

  expect([...services.files.texts.values()]).toEqual([expect.not.stringContaining('winters')]);
});

it('leaves no text and no file after Delete all data', async () => {
  const { library } = importText(THREE_BLOCKS);
  const { store, services } = await launchStoreWith(library);
  await store.dispatch(exportScope({ type: 'book', id: library.books[0].id }, buildExportOptions()));
  await store.dispatch(updateSnapshot());
  await store.dispatch(writeBackupFile());
  services.incomingFiles.addCopy(THREE_BLOCKS);

  await store.dispatch(deleteAllData());

  expect(services.keyValueStore.getAllText()).not.toMatch(/Orchard|winters|Clippings/);
  expect([...services.files.getPaths(), ...services.incomingFiles.copies.keys()]).toEqual([]);
});

it('leaves no snapshot when Delete all data overlaps the writing of one', async () => {
  const { store, services } = await launchStoreWith(buildLibrary({ cards: buildCards(2_000) }));

  await Promise.all([store.dispatch(updateSnapshot()), store.dispatch(deleteAllData())]);

  expect(services.files.getPaths()).toEqual([]);
});

it('logs the class of an error and not its message', () => {
  const messages = allowConsoleOutput(/failed/);

  logError('load', new SyntaxError('Unexpected token in "Trees remember"'));

  expect(messages).toEqual(['load failed: SyntaxError']);
});

it('deletes all data on a disk that is full until the snapshot is gone', async () => {
  const { store, services } = await launchStoreWith(buildLibrary());
  await store.dispatch(updateSnapshot());
  Object.defineProperty(services.disk, 'isFull', { get: () => services.files.getPaths().length > 0 });

  await store.dispatch(deleteAllData());

  expect(await readStoredLibrary(services)).toEqual(EMPTY_LIBRARY);
});

it('does not report success for Delete all data while old chunks remain', async () => {
  allowConsoleOutput(/^removeChunks failed/);
  const { store, services } = await launchStoreWith(buildLibrary());
  jest.spyOn(services.keyValueStore, 'multiRemove').mockRejectedValue(new Error('Refused'));

  await expect(store.dispatch(deleteAllData())).rejects.toThrow('could not be removed');
});

it('removes an old snapshot that an interruption left beside the current one', async () => {
  const { store, services } = await launchStoreWith(buildLibrary());
  await store.dispatch(updateSnapshot());
  const currentPaths = services.files.getPaths();
  services.files.texts.set('snapshots/0-old.json', 'Deleted text');

  await (await launchStore(services)).dispatch(updateSnapshot());

  expect(services.files.getPaths()).toEqual(currentPaths);
});

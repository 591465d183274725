import { generateClippings } from '../../dev/generator/generateClippings';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { deleteCards, editCard, updateCards } from '../../src/domain/library/cards';
import { EMPTY_LIBRARY } from '../../src/domain/library/emptyLibrary';
import { countCards } from '../../src/domain/library/queries';
import { updateSettings } from '../../src/domain/library/settings';
import { MAX_IMPORT_BYTES } from '../../src/domain/limits';
import { runTaskSync } from '../../src/domain/task';
import { readBackupFile, restoreBackup, writeBackupFile } from '../../src/store/backups';
import { deleteAllData } from '../../src/store/deleteAllData';
import { exportScope } from '../../src/store/exports';
import { readSnapshot, updateSnapshot } from '../../src/store/snapshots';
import { writeLibrary } from '../../src/store/write';
import { buildCard, buildCardInput, buildCards, buildExportOptions, buildLibrary, LISTED } from '../builders';
import { importText, THREE_BLOCKS } from '../clippings';
import { buildBackupText, launchStore, launchStoreWith, readStoredLibrary } from '../launchStore';
import { allowConsoleOutput } from '../setup/guards';

const BACKUP_TEXT = buildBackupText(buildLibrary({ cards: buildCards(2) }));

it('brings back an edited library of 20,000 cards after backup, Delete all data and restore', async () => {
  const { library, cards } = importText(generateClippings({ highlightCount: 20_001 }));
  const { store, services } = await launchStoreWith(library);
  const longComment = { comment: 'Für später 🌳 '.repeat(30) };
  await store.dispatch(
    writeLibrary((current, context) =>
      updateCards(current, cards.slice(0, 10_000), () => longComment, context),
    ),
  );
  await store.dispatch(
    writeLibrary((current, context) =>
      editCard(current, cards[7], buildCardInput({ ...LISTED, tagNames: ['thesis'] }), context),
    ),
  );
  await store.dispatch(writeLibrary((current) => deleteCards(current, [cards[9]])));
  const { path, createdAt } = await store.dispatch(writeBackupFile());
  const expectedLibrary = updateSettings(store.getState().library, { lastBackupAt: createdAt });
  const backupText = services.files.getText(path);

  await store.dispatch(deleteAllData());
  const file = services.incomingFiles.addCopy(backupText);
  await store.dispatch(restoreBackup(await store.dispatch(readBackupFile(file))));

  expect(countCards(expectedLibrary)).toBe(20_000);
  expect(file.byteCount).toBeGreaterThan(MAX_IMPORT_BYTES);
  expect(await readStoredLibrary(services)).toEqual(expectedLibrary);
});

it.each([
  ['a clippings file', THREE_BLOCKS, 'foreign'],
  ['JSON from another app', '{"format":"other","cards":[]}', 'foreign'],
  ['a truncated backup', BACKUP_TEXT.slice(0, -1), 'truncated'],
  ['a newer backup', BACKUP_TEXT.replace('"formatVersion":1', '"formatVersion":2'), 'newer_version'],
  ['a card without an excerpt', BACKUP_TEXT.replace('"excerpt"', '"text"'), 'inconsistent'],
  ['a card without its book', BACKUP_TEXT.replace('"id":"book-1"', '"id":"book-2"'), 'inconsistent'],
  ['a card with an unknown tag', BACKUP_TEXT.replace('"tagIds":[]', '"tagIds":["x"]'), 'inconsistent'],
  [
    'a card with an invalid date',
    BACKUP_TEXT.replace('"clippedAt":null', '"clippedAt":"soon"'),
    'inconsistent',
  ],
  ['two cards with one id', BACKUP_TEXT.replace('card-2', 'card-1'), 'inconsistent'],
  [
    'an export path outside the exports directory',
    buildBackupText(
      buildLibrary({
        exportRecords: [
          {
            id: 'a',
            scopeType: 'book',
            scopeId: 'b',
            format: 'md',
            filePath: 'exports/../a.md',
            cardCount: 1,
            at: '2027-01-09T12:00:00.000Z',
          },
        ],
      }),
    ),
    'inconsistent',
  ],
])('refuses to restore %s', async (_description, text, code) => {
  const { store, services } = await launchStoreWith(EMPTY_LIBRARY);

  await expect(store.dispatch(readBackupFile(services.incomingFiles.addCopy(text)))).rejects.toMatchObject({
    code,
  });
});

it('reads a backup that an editor has indented and given a byte order mark', () => {
  const text = `\ufeff${JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2).replaceAll('\n', '\r\n')}`;

  expect(countCards(runTaskSync(parseBackup(Buffer.from(text))).library)).toBe(2);
});

it('does not rewrite a snapshot that is current', async () => {
  const { store, services } = await launchStoreWith(buildLibrary());
  await store.dispatch(updateSnapshot());
  const originalPaths = services.files.getPaths();

  await (await launchStore(services)).dispatch(updateSnapshot());

  expect(services.files.getPaths()).toEqual(originalPaths);
});

it('keeps an export that is newer than the snapshot through a recovery', async () => {
  const { store, services } = await launchStoreWith(buildLibrary({ cards: buildCards(1) }));
  await store.dispatch(updateSnapshot());
  const { filePath } = await store.dispatch(
    exportScope({ type: 'book', id: 'book-1' }, buildExportOptions()),
  );
  services.keyValueStore.values.clear();

  const recoveringStore = await launchStore(services);
  await recoveringStore.dispatch(restoreBackup((await recoveringStore.dispatch(readSnapshot()))!));
  await launchStore(services);

  expect(await services.files.listFiles('exports')).toEqual([filePath]);
});

it('does not replace a good snapshot with one that could not be restored', async () => {
  allowConsoleOutput(/^writeSnapshot failed/);
  const { store } = await launchStoreWith(buildLibrary());
  await store.dispatch(updateSnapshot());

  await store.dispatch(writeLibrary(() => buildLibrary({ cards: [buildCard({ tagIds: ['missing'] })] })));
  await store.dispatch(updateSnapshot());

  expect((await store.dispatch(readSnapshot()))?.library).toEqual(buildLibrary());
});

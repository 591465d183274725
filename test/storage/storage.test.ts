import { readFileSync } from 'node:fs';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { deleteCards } from '../../src/domain/library/cards';
import { EMPTY_LIBRARY } from '../../src/domain/library/emptyLibrary';
import { updateSettings } from '../../src/domain/library/settings';
import { answerCard } from '../../src/domain/review/answers';
import { runTaskSync } from '../../src/domain/task';
import { loadLibrary } from '../../src/store/launch';
import { writeLibrary } from '../../src/store/write';
import { buildCard, buildCards, buildLibrary } from '../builders';
import { importText } from '../clippings';
import { createFakeServices } from '../fakes/createFakeServices';
import { launchStore, launchStoreWith, readStoredCards, readStoredLibrary } from '../launchStore';
import { allowConsoleOutput } from '../setup/guards';

describe('a stored library', () => {
  it.each([
    ['5,000 cards', buildCards(5_000)],
    [
      'cards of the greatest length',
      buildCards(60, { excerpt: '冬'.repeat(20_000), comment: '\u0001'.repeat(5_000) }),
    ],
    ['surrogate pairs at chunk boundaries', buildCards(200, { excerpt: '🌳'.repeat(10_000) })],
  ])('loads whole with %s', async (_description, cards) => {
    const library = buildLibrary({ cards });

    const { services } = await launchStoreWith(library);

    expect(await readStoredLibrary(services)).toEqual(library);
  });

  it('rewrites a small part of a large book for one edit', async () => {
    const { services } = await launchStoreWith(buildLibrary({ cards: buildCards(5_000) }));
    const store = await launchStore(services);
    services.keyValueStore.writtenLength = 0;

    await store.dispatch(
      writeLibrary((library, context) => answerCard(library, buildCard(), 'again', context)),
    );

    expect(services.keyValueStore.writtenLength).toBeLessThan(30_000);
  });

  it('keeps no text of a deleted card', async () => {
    const { store, services } = await launchStoreWith(buildLibrary({ cards: [buildCard()] }));

    await store.dispatch(writeLibrary((library) => deleteCards(library, [buildCard()])));

    expect(services.keyValueStore.getAllText()).not.toMatch(/winters/);
  });
});

it('does not start an empty library over chunks whose root is missing', async () => {
  allowConsoleOutput(/^readLibrary failed/);
  const { services } = await launchStoreWith(buildLibrary());
  services.keyValueStore.values.delete('quotefold/root');

  expect((await launchStore(services)).getState().loadStatus).toBe('unreadable');
});

it('overwrites no chunk of a library that appears only on a second load', async () => {
  const { services: filledServices } = await launchStoreWith(buildLibrary({ cards: buildCards(2) }));
  const { store, services } = await launchStoreWith(EMPTY_LIBRARY);
  services.keyValueStore.values = filledServices.keyValueStore.values;

  await store.dispatch(loadLibrary());
  await store.dispatch(writeLibrary((library) => updateSettings(library, { appearance: 'dark' })));

  expect(await readStoredCards(services)).toHaveLength(2);
});

describe.each([
  ['invalid JSON', '"excerpt":', '', 'unreadable'],
  ['a card with an unknown status', '"status":"new"', '"status":"lost"', 'unreadable'],
  ['a card without its book', '"id":"book-1"', '"id":"book-2"', 'unreadable'],
  ['a missing chunk', '"cards":[[', '"cards":[[99', 'unreadable'],
  ['a newer format version', '"formatVersion":1', '"formatVersion":2', 'newer_version'],
])('stored data with %s', (_description, pattern, replacement, loadStatus) => {
  async function launchDamagedStore() {
    allowConsoleOutput(/^readLibrary failed/);
    const { services } = await launchStoreWith(buildLibrary({ cards: [buildCard()] }));
    services.keyValueStore.replaceText(pattern, replacement);
    const damagedValues = new Map(services.keyValueStore.values);
    return { store: await launchStore(services), services, damagedValues };
  }

  it(`loads as ${loadStatus}`, async () => {
    const { store } = await launchDamagedStore();

    expect(store.getState().loadStatus).toBe(loadStatus);
  });

  it('is not overwritten', async () => {
    const { store, services, damagedValues } = await launchDamagedStore();

    await expect(store.dispatch(writeLibrary(() => buildLibrary()))).rejects.toThrow('Writes are blocked');

    expect(services.keyValueStore.values).toEqual(damagedValues);
  });
});

describe('format version 1', () => {
  const backupBytes = readFileSync('test/fixtures/formats/backup-v1.json');
  const expectedLibrary = JSON.parse(backupBytes.toString()).library;

  it('opens from storage', async () => {
    const services = createFakeServices();
    services.keyValueStore.values = new Map(
      Object.entries(JSON.parse(readFileSync('test/fixtures/formats/storage-v1.json', 'utf8'))),
    );

    expect(await readStoredLibrary(services)).toEqual(expectedLibrary);
  });

  it('opens from a backup', () => {
    expect(runTaskSync(parseBackup(backupBytes)).library).toEqual(expectedLibrary);
  });

  it('has hashes that still recognise its renamed and deleted clippings', () => {
    const { summary } = importText(
      readFileSync('test/fixtures/formats/clippings-v1.txt', 'utf8'),
      expectedLibrary,
    );

    expect(summary).toMatchObject({
      addedCount: 0,
      attachedNoteCount: 0,
      duplicateCount: 2,
      leftOutCount: 2,
    });
  });
});

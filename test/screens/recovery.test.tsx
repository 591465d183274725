import { screen } from '@testing-library/react-native';
import { advanceTime, expectText, launchApp, pickFile, pressButtons, renderApp } from '../appDriver';
import { buildCards, buildLibrary } from '../builders';
import type { FakeServices } from '../fakes/createFakeServices';
import { buildBackupText } from '../launchStore';
import { allowConsoleOutput } from '../setup/guards';

const SNAPSHOT_WAIT_MS = 11_000;
let services: FakeServices;

beforeEach(async () => {
  allowConsoleOutput(/^readLibrary failed/);
  services = await launchApp(buildLibrary({ cards: buildCards(2) }));
  await advanceTime(SNAPSHOT_WAIT_MS);
  await screen.unmount();
});

it('opens the library on Retry once storage is readable again', async () => {
  services.keyValueStore.isReadable = false;
  await renderApp(services);
  expectText('Your library could not be opened');

  services.keyValueStore.isReadable = true;
  await pressButtons('Retry');

  expectText('1 book · 2 cards');
});

it('recovers from the snapshot when the database has been deleted', async () => {
  services.keyValueStore.values.clear();
  await renderApp(services);

  await pressButtons('Recover from this copy', 'Replace');

  expectText('1 book · 2 cards');
});

it('recovers from a backup file when stored data is damaged', async () => {
  services.keyValueStore.replaceText('"excerpt"', '');
  await renderApp(services);

  await pickFile(
    services,
    buildBackupText(buildLibrary({ cards: buildCards(5) })),
    'Restore from a backup file',
  );
  await pressButtons('Restore this backup', 'Replace');

  expectText('1 book · 5 cards');
});

it('leaves the snapshot alone while it waits for a decision', async () => {
  const originalFiles = new Map(services.files.texts);
  services.keyValueStore.values.clear();

  await renderApp(services);
  await advanceTime(SNAPSHOT_WAIT_MS);

  expect(services.files.texts).toEqual(originalFiles);
});

it('offers no way to overwrite data from a newer version', async () => {
  services.keyValueStore.replaceText('"formatVersion":1', '"formatVersion":2');

  await renderApp(services);

  expectText('Update Quotefold to open your library');
  expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
});

it('offers a way back from a screen that fails to render', async () => {
  allowConsoleOutput(/Invalid time value|^render failed/);
  services.keyValueStore.replaceText('"clippedAt":null', '"clippedAt":"invalid"');
  await renderApp(services);
  await pressButtons(/^The Quiet Orchard/, /Passage 1/);
  expectText('Something went wrong');

  await pressButtons('Back');

  expectText('Passage 2');
});

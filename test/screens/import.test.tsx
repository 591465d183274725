import { screen } from '@testing-library/react-native';
import { deleteCards } from '../../src/domain/library/cards';
import { MAX_IMPORT_BYTES } from '../../src/domain/limits';
import {
  advanceTime,
  expectLabel,
  expectText,
  fillDisk,
  fillField,
  getControl,
  importFile,
  launchApp,
  pressButtons,
  pressControl,
  pressTwice,
  previewFile,
} from '../appDriver';
import { buildLibrary } from '../builders';
import { buildBlock, importText, THREE_BLOCKS } from '../clippings';
import { buildBackupText, readStoredLibrary } from '../launchStore';
import { allowConsoleOutput } from '../setup/guards';

describe('choosing a source', () => {
  it('previews pasted text that has no separator', async () => {
    await launchApp();
    await pressButtons('Import');

    await fillField('Or paste clippings', buildBlock().replace('==========', ''));
    await pressButtons('Preview pasted text');

    expectLabel('1 parsed');
  });

  it('stays on the first step when the picker is cancelled', async () => {
    await launchApp();

    await pressButtons('Import', 'Choose a file');

    expectText('From your e-reader');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['over 20 MB', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'), 'This file is larger than 20 MB'],
    ['not UTF-8', Buffer.from(buildBlock({ text: 'café' }), 'latin1'), 'This file is not UTF-8 text'],
    ['a PDF', Buffer.from('%PDF-1.7\n%âãÏÓ', 'latin1'), /^Quotefold takes/],
  ])('explains why it refuses a file that is %s', async (_description, content, message) => {
    await previewFile(await launchApp(), content);

    expectText(message);
  });

  it('reports an unreadable file', async () => {
    allowConsoleOutput(/^readImportFile failed/);
    const { incomingFiles } = await launchApp();
    incomingFiles.pickedFile = { uri: 'missing', name: 'My Clippings.txt', byteCount: 0 };

    await pressButtons('Import', 'Choose a file');

    expectText('No clippings found in this file');
    expectText(/could not be read/);
  });

  it('returns to the first step when reading is cancelled', async () => {
    const services = await launchApp();
    const bytes = Buffer.from(THREE_BLOCKS);
    const readSlowly = () => new Promise<Uint8Array>((resolve) => setTimeout(() => resolve(bytes), 5_000));
    jest
      .spyOn(services.incomingFiles, 'readBytes')
      .mockResolvedValueOnce(bytes)
      .mockImplementation(readSlowly);
    await previewFile(services, bytes);
    expect(getControl('Reading your clippings', 'progressbar')).toBeOnTheScreen();

    await pressButtons('Cancel');
    await advanceTime(5_000);

    expectText('From your e-reader');
  });

  it('lists recent imports', async () => {
    await importFile(await launchApp(), THREE_BLOCKS);

    await pressButtons('Import');

    expectText('9 Jan 2027 · 3 added, 0 duplicates skipped');
  });

  it('opens Restore for a backup file', async () => {
    await previewFile(await launchApp(), buildBackupText(buildLibrary()));

    expectText('Backup from 28 Dec 2026');
  });
});

describe('the preview', () => {
  it('stores nothing when it is cancelled', async () => {
    const services = await launchApp();
    await previewFile(services, THREE_BLOCKS);

    await pressButtons('Cancel');

    expect(services.keyValueStore.values.size).toBe(0);
  });

  it('imports once when Confirm is pressed twice', async () => {
    const services = await launchApp();
    await previewFile(services, THREE_BLOCKS);

    await pressTwice(/^Confirm/);

    expect((await readStoredLibrary(services)).importRuns).toHaveLength(1);
  });

  it('closes no other screen when it is closed during a slow save', async () => {
    const services = await launchApp();
    await pressButtons('Settings');
    await previewFile(services, THREE_BLOCKS);
    jest
      .spyOn(services.keyValueStore, 'setItem')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 2_000)));

    await pressButtons(/^Confirm/, 'Close');
    await advanceTime(2_000);

    expectText('Delete all data');
  });

  it('leaves out an unchecked book', async () => {
    await previewFile(await launchApp(), THREE_BLOCKS);

    await pressControl(/^The Quiet Orchard/, 'checkbox');
    await pressButtons('Confirm · add 1 card');

    expectText('1 book · 1 card');
  });

  it('shows the raw text of unparsed blocks by reason', async () => {
    await previewFile(await launchApp(), `${THREE_BLOCKS}A stray line`);

    await pressButtons('1 that is not a clipping');

    expectText('A stray line');
  });

  it('keeps earlier versions when merging is switched off', async () => {
    await previewFile(await launchApp(), buildBlock({ text: 'Trees remember' }) + buildBlock());

    await pressControl(/^Merge earlier versions/, 'switch');

    expectLabel('Confirm · add 2 cards');
  });

  it('brings back a deleted card when the reader asks for it', async () => {
    const { library, cards } = importText(THREE_BLOCKS);
    await previewFile(await launchApp(deleteCards(library, [cards[0]])), THREE_BLOCKS);
    expectText('1 left out');

    await pressControl(/^Bring back deleted/, 'switch');

    expectLabel('Confirm · add 1 card');
  });

  it('stays open when the save fails', async () => {
    const services = await launchApp();
    await previewFile(services, THREE_BLOCKS);
    fillDisk(services);

    await pressButtons(/^Confirm/);

    expectText('Could not save — free space and try again');
    expectLabel('3 parsed');
  });
});

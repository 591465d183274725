import {
  expectNoText,
  expectText,
  fillDisk,
  getControl,
  launchApp,
  pressButtons,
  pressControl,
} from '../appDriver';
import { buildCard, buildLibrary } from '../builders';
import type { FakeServices } from '../fakes/createFakeServices';

const FILE_NAME = 'The Quiet Orchard-2027-01-09.md';
let services: FakeServices;

beforeEach(async () => {
  services = await launchApp(
    buildLibrary({ cards: [buildCard({ comment: 'My comment', status: 'mastered' })] }),
  );
  await pressButtons('Settings', 'Export', 'Choose a book');
  await pressControl(/^The Quiet Orchard/, 'radio');
});

describe('Export', () => {
  it('previews the effect of an option', async () => {
    expectText(/My comment/);

    await pressControl('Include comments', 'switch');

    expectNoText(/My comment/);
  });

  it('has nothing to export when the options exclude every card', async () => {
    await pressControl('Include mastered cards', 'switch');

    expectText('Nothing to export');
  });

  it('remembers the format', async () => {
    await pressControl('Plain text', 'radio');

    await pressButtons('Export 1 card', 'Back', 'Export');

    expect(getControl('Plain text', 'radio')).toBeChecked();
  });

  it('reports a failed write and shares nothing', async () => {
    fillDisk(services);

    await pressButtons('Export 1 card');

    expectText('Could not save — free space and try again');
    expect(services.share.shareFile).not.toHaveBeenCalled();
  });
});

describe('Export history', () => {
  beforeEach(() => pressButtons('Export 1 card', 'Back', 'Export history, 1 file'));

  it('shares a file again', async () => {
    await pressButtons(`Share ${FILE_NAME}`);

    expect(services.share.shareFile).toHaveBeenNthCalledWith(2, `exports/${FILE_NAME}`, 'text/markdown');
  });

  it('says when the file is missing', async () => {
    services.files.texts.clear();

    await pressButtons(`Share ${FILE_NAME}`);

    expectText(/not on this phone/);
  });

  it('deletes the file with its record', async () => {
    await pressButtons(`Delete ${FILE_NAME}`, 'Delete');

    expectText('No exports yet');
    expect(await services.files.listFiles('exports')).toEqual([]);
  });
});

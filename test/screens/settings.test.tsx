import { screen } from '@testing-library/react-native';
import {
  expectLabel,
  expectText,
  fillField,
  getControl,
  launchApp,
  openTab,
  pickFile,
  pressButtons,
  pressControl,
} from '../appDriver';
import { buildCards, buildLibrary } from '../builders';
import type { FakeServices } from '../fakes/createFakeServices';
import { buildBackupText, readStoredCards } from '../launchStore';
import { allowConsoleOutput } from '../setup/guards';

let services: FakeServices;

beforeEach(async () => {
  services = await launchApp(buildLibrary({ cards: buildCards(2) }));
  await pressButtons('Settings');
});

describe('Settings', () => {
  it('shows the version', () => {
    expectText('Quotefold 1.2.3');
  });

  it('applies the dark appearance', async () => {
    await pressButtons('Appearance, System');
    await pressControl('Dark', 'radio');

    expect(screen.getByText('Settings')).toHaveStyle({ color: '#f3f4f6' });
  });

  it('applies the default review pool to the Review tab', async () => {
    await pressButtons(/^Default review pool/);
    await pressControl('Review list', 'radio');
    await pressButtons('Back');

    await openTab('Review');

    expect(getControl('Review list', 'radio')).toBeChecked();
  });

  it('explains that only a backup survives losing the phone', async () => {
    await pressButtons('Privacy');

    expectText('Only a backup survives losing this phone');
  });

  it('deletes nothing until DELETE is typed', async () => {
    await pressButtons('Delete all data');
    await fillField('Type DELETE to confirm', 'DELET');

    expect(getControl('Delete everything')).toBeDisabled();
  });

  it('returns to an empty library after deleting all data', async () => {
    await pressButtons('Delete all data');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButtons('Delete everything');

    expectText('No clippings yet');
  });
});

describe('Feedback', () => {
  beforeEach(() => pressButtons('Feedback'));

  it('sends the text with the version when the checkbox is on', async () => {
    await fillField('Your feedback', 'Thank you');
    await pressControl(/^Attach the app version/, 'checkbox');

    await pressButtons('Send');

    expect(services.share.shareText).toHaveBeenCalledWith('Thank you\n\nQuotefold 1.2.3');
  });

  it('accepts 2,000 characters', async () => {
    await fillField('Your feedback', 'a'.repeat(2_000));

    expectText('2,000 / 2,000');
    expect(getControl('Send')).toBeEnabled();
  });

  it('refuses 2,001 characters', async () => {
    await fillField('Your feedback', 'a'.repeat(2_001));

    expect(getControl('Send')).toBeDisabled();
  });
});

describe('Back up and restore', () => {
  const backupText = buildBackupText(buildLibrary({ cards: buildCards(5) }));
  beforeEach(() => pressButtons('Back up and restore, Never'));

  it('shares a backup file', async () => {
    await pressButtons('Back up now');

    expect(services.share.shareFile).toHaveBeenCalledWith(
      'temporary/Quotefold-backup-2027-01-09.json',
      'application/json',
    );
  });

  it('shows the date of the last backup in Settings', async () => {
    await pressButtons('Back up now', 'Yes, saved', 'Back');

    expectLabel('Back up and restore, 9 Jan 2027');
  });

  it('records no backup when the reader did not save the file', async () => {
    await pressButtons('Back up now', 'Not yet');

    expectText('You have not made a backup yet');
  });

  it('records no backup when the share sheet fails', async () => {
    allowConsoleOutput(/^share failed/);
    services.share.shareFile.mockRejectedValue(new Error('No share sheet'));

    await pressButtons('Back up now');

    expectText('You have not made a backup yet');
  });

  it('compares a backup with the library that it would replace', async () => {
    await pickFile(services, backupText, 'Choose a backup file');

    expectLabel('Cards: 2 now, 5 in the backup');
  });

  it.each([
    ['Replace', 5],
    ['Cancel', 2],
  ])('after %s in the confirmation, holds %i cards', async (buttonName, cardCount) => {
    await pickFile(services, backupText, 'Choose a backup file');

    await pressButtons('Restore this backup', buttonName);

    expect(await readStoredCards(services)).toHaveLength(cardCount);
  });

  it('names the cause when a backup is refused', async () => {
    await pickFile(services, backupText.slice(0, -20), 'Choose a backup file');

    expectText('This backup is incomplete');
  });
});

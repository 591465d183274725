import { screen } from '@testing-library/react-native';
import {
  expectLabel,
  expectText,
  fillDisk,
  fillField,
  getControl,
  launchApp,
  pressButtons,
  pressControl,
  pressTwice,
} from '../appDriver';
import { buildCard, buildLibrary } from '../builders';
import type { FakeServices } from '../fakes/createFakeServices';
import { readStoredCards, readStoredLibrary } from '../launchStore';

const QUOTATION = '“Trees remember the winters they survived.”\n— Mara Linde, The Quiet Orchard, Page 12';
let services: FakeServices;

beforeEach(async () => {
  services = await launchApp(
    buildLibrary({ cards: [buildCard({ page: 12, clippedAt: '2025-03-03T10:14:02.000Z' })] }),
  );
  await pressButtons(/^The Quiet Orchard/, /Trees remember/);
});

it('shows the book and the date clipped', () => {
  expectLabel('The Quiet Orchard, Mara Linde · 3 Mar 2025');
});

it('shows an error at an invalid field and saves nothing', async () => {
  await fillField('Page', '0');
  await pressButtons('Save');

  expectText('Enter a page from 1 to 100,000');
  expect(await readStoredCards(services)).toMatchObject([{ page: 12 }]);
});

it('keeps the form when the save fails', async () => {
  await fillField('Comment', 'Keep this');
  fillDisk(services);

  await pressButtons('Save');

  expectText('Could not save — free space and try again');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Keep this');
});

it('closes one screen when Save is pressed twice', async () => {
  await pressTwice('Save');

  expectLabel('Add card manually');
});

it('keeps unsaved changes when the reader chooses to keep editing', async () => {
  await fillField('Comment', 'Unsaved');

  await pressButtons('Back', 'Keep editing');

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Unsaved');
});

it('does not create a tag from a discarded form', async () => {
  await pressButtons('Add tag');
  await fillField('Find or create a tag', 'ethics');

  await pressButtons('Done', 'Back', 'Discard');

  expect((await readStoredLibrary(services)).tags).toEqual([]);
});

it('asks before closing the tag picker with a changed selection', async () => {
  await pressButtons('Add tag');
  await fillField('Find or create a tag', 'ethics');

  await pressButtons('Create “ethics”', 'Close');

  expectText('Discard your changes?');
});

it('adds a typed tag on Done although another tag contains it', async () => {
  await pressButtons('Add tag');
  await fillField('Find or create a tag', 'heart');
  await pressButtons('Create “heart”');
  await fillField('Find or create a tag', 'art');

  await pressButtons('Done');

  expectLabel('Remove tag art');
});

it('sets the status when the card is added to the review list', async () => {
  await pressControl('In review list', 'switch');

  expect(getControl('Reviewing', 'radio')).toBeChecked();
});

it('turns the review list off when Mastered is turned on', async () => {
  await pressControl('In review list', 'switch');

  await pressControl('Mastered', 'switch');

  expect(getControl('In review list', 'switch')).not.toBeChecked();
});

it('copies the excerpt', async () => {
  await pressButtons('Copy excerpt');

  expect(services.clipboard.copyText).toHaveBeenCalledWith('Trees remember the winters they survived.');
});

it('copies the passage with its source', async () => {
  await pressButtons('Quote this passage', 'Copy with source');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(QUOTATION);
});

it('shares the passage with its source', async () => {
  await pressButtons('Quote this passage', 'Share with source');

  expect(services.share.shareText).toHaveBeenCalledWith(QUOTATION);
});

it('deletes a card with unsaved changes after one confirmation', async () => {
  await fillField('Comment', 'Unsaved');

  await pressButtons('Delete card', 'Delete');

  expectText('No cards yet');
});

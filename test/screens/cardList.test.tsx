import { screen } from '@testing-library/react-native';
import * as snippets from '../../src/domain/search/snippet';
import {
  expectText,
  getLastAnnouncement,
  fillField,
  launchApp,
  longPressButton,
  pressButtons,
  pressControl,
  swipeView,
} from '../appDriver';
import { buildCards, buildLibrary, LISTED } from '../builders';
import type { FakeServices } from '../fakes/createFakeServices';
import { readStoredCards } from '../launchStore';

let services: FakeServices;

beforeEach(async () => {
  services = await launchApp(buildLibrary({ cards: buildCards(3) }));
  await pressButtons(/^The Quiet Orchard/);
});

async function readStatuses() {
  return (await readStoredCards(services)).map((card) => card.status);
}

async function selectAllCards() {
  await pressButtons('More actions', 'Select cards', 'Select all');
}

it('adds a swiped card to the review list', async () => {
  await swipeView('swipe-card-2', -120);

  expect((await readStoredCards(services))[1]).toMatchObject(LISTED);
});

it('announces the toast', async () => {
  await swipeView('swipe-card-2', -120);

  expect(getLastAnnouncement()).toBe('Added to your review list');
});

it('ignores a short swipe', async () => {
  await swipeView('swipe-card-2', -40);

  expect(await readStatuses()).toEqual(['new', 'new', 'new']);
});

it('undoes a swipe', async () => {
  await swipeView('swipe-card-2', -120);

  await pressButtons('Undo');

  expect(await readStatuses()).toEqual(['new', 'new', 'new']);
});

it('withdraws Undo after a later change', async () => {
  await swipeView('swipe-card-2', -120);

  await pressButtons('More actions', 'Edit title and author', 'Save');

  expectText('Added to your review list');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('marks the cards selected after a long press as mastered', async () => {
  await longPressButton(/Passage 1/);
  await pressControl(/Passage 3/, 'checkbox');

  await pressButtons('Mark mastered');

  expect(await readStatuses()).toEqual(['mastered', 'new', 'mastered']);
});

it('tags every selected card', async () => {
  await selectAllCards();

  await pressButtons('Tag cards');
  await fillField('Find or create a tag', 'thesis');
  await pressButtons('Done');

  expect(screen.getAllByText('thesis')).toHaveLength(3);
});

it('adds every selected card to the review list', async () => {
  await selectAllCards();

  await pressButtons('Add to review list');

  expect(await readStoredCards(services)).toMatchObject([LISTED, LISTED, LISTED]);
});

it('removes every selected card from the review list', async () => {
  await swipeView('swipe-card-2', -120);
  await selectAllCards();

  await pressButtons('Remove from review list');

  expect((await readStoredCards(services))[1].inReviewList).toBe(false);
});

it('deletes every selected card', async () => {
  await selectAllCards();

  await pressButtons('Delete cards', 'Delete');

  expectText('No cards yet');
});

it('renders no other row when one card is saved', async () => {
  await pressButtons(/Passage 2/);
  await fillField('Comment', 'Edited');
  const buildSnippetSpy = jest.spyOn(snippets, 'buildSnippet');

  await pressButtons('Save');

  const renderedTexts = buildSnippetSpy.mock.calls.map(([text]) => text);
  expect(renderedTexts.filter((text) => text.startsWith('Passage'))).toEqual(['Passage 2']);
});

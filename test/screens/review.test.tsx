import { userEvent } from '@testing-library/react-native';
import {
  expectLabel,
  expectNoText,
  expectText,
  fillDisk,
  fillField,
  getControl,
  getLastAnnouncement,
  launchApp,
  openTab,
  pressButtons,
  pressControl,
  swipeView,
} from '../appDriver';
import { buildCard, buildCards, buildLabel, buildLibrary, LISTED } from '../builders';
import type { FakeServices } from '../fakes/createFakeServices';
import { readStoredCards, readStoredLibrary } from '../launchStore';

let services: FakeServices;

beforeEach(async () => {
  const taggedCard = buildCard({ id: 'tagged', excerpt: 'Passage 3', tagIds: ['thesis'], ...LISTED });
  const cards = [...buildCards(2, { ...LISTED, comment: 'My comment' }), taggedCard];
  services = await launchApp(buildLibrary({ cards, tags: [buildLabel('thesis'), buildLabel('unused')] }));
  await openTab('Review');
});

async function limitToTag(name: RegExp) {
  await pressButtons('Whole library');
  await pressControl('Tag', 'radio');
  await pressControl(name, 'radio');
}

describe('the Review tab', () => {
  it.each(['Review the list', 'Draw a card'])('limits “%s” to a tag', async (buttonName) => {
    await limitToTag(/^thesis/);

    await pressButtons(buttonName);

    expectText('Passage 3');
  });

  it('leads from an empty pool to where cards can be added', async () => {
    await limitToTag(/^unused/);
    await pressButtons('Draw a card');
    expectText('Nothing to review — add cards to your review list');

    await pressButtons('Find cards to add');

    expectText('No cards with this tag');
  });

  it('does not change the default pool', async () => {
    await pressControl('Review list', 'radio');

    expect((await readStoredLibrary(services)).settings.reviewPool).toBe('all_unmastered');
  });
});

describe('a list session', () => {
  beforeEach(() => pressButtons('Review the list'));

  it('hides the comment until the card is revealed', async () => {
    expectNoText('My comment');

    await pressButtons('Tap to reveal the source');

    expectText('My comment');
  });

  it('announces what is revealed', async () => {
    await pressButtons('Tap to reveal the source');

    expect(getLastAnnouncement()).toBe('The Quiet Orchard. Mara Linde. My comment');
  });

  it('writes nothing for Skip', async () => {
    const { writtenLength } = services.keyValueStore;

    await pressButtons('Skip');

    expectText('2 of 3');
    expect(services.keyValueStore.writtenLength).toBe(writtenLength);
  });

  it('answers one card for a double tap', async () => {
    await userEvent.press(getControl('Mastered'));
    await userEvent.press(getControl('Mastered'));

    expectText('2 of 3');
  });

  it.each([
    ['right', 150, { status: 'mastered', reviewCount: 0 }],
    ['left', -150, { status: 'reviewing', reviewCount: 1 }],
  ])('answers with a swipe to the %s', async (_direction, translationX, expectedFields) => {
    await swipeView('swipe-review-card', translationX);

    expect((await readStoredCards(services))[0]).toMatchObject(expectedFields);
  });

  it('plays a haptic for Mastered', async () => {
    await pressButtons('Mastered');

    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('undoes the last answer', async () => {
    await pressButtons('Mastered', 'Undo');

    expectText('1 of 3');
    expect((await readStoredCards(services))[0]).toMatchObject({ ...LISTED, lastReviewedAt: null });
  });

  it('resumes the whole list when an answer is undone after Finish', async () => {
    await pressButtons('Again', 'Finish', 'Undo last answer');

    expectText('1 of 3');
  });

  it('stays on the card when the answer cannot be saved', async () => {
    fillDisk(services);

    await pressButtons('Again');

    expectText('Could not save — free space and try again');
    expectText('Passage 1');
  });

  it('shows an edit to the current card', async () => {
    await pressButtons('Edit card');
    await fillField('Excerpt', 'Corrected');
    await pressButtons('Save');

    expectText('Corrected');
  });

  it('moves on when the current card is deleted', async () => {
    await pressButtons('Edit card', 'Delete card', 'Delete');

    expectText('Passage 2');
  });

  it('ends with a summary after one pass', async () => {
    await pressButtons('Again', 'Mastered', 'Mastered');

    expectLabel('2 mastered');
    expectLabel('1 to see again');
  });
});

// The specification's twelve acceptance checks. In every test, a network call fails the test (setup/guards.ts).
import { screen } from '@testing-library/react-native';
import {
  expectLabel,
  expectNoText,
  expectText,
  fillField,
  getControl,
  importFile,
  launchApp,
  openTab,
  pressButtons,
  pressControl,
  previewFile,
} from '../appDriver';
import { buildCard, buildCards, buildLabel, buildLibrary, LISTED } from '../builders';
import { THREE_BLOCKS } from '../clippings';
import { readStoredCards } from '../launchStore';

it('1. shows an empty library with an Import button and no sign-in on a fresh install', async () => {
  await launchApp();

  expectText('No clippings yet');
  expect(getControl('Import')).toBeEnabled();
  expectNoText(/sign|log in|account/i);
});

it('2. previews and imports 3 blocks for 2 books', async () => {
  const services = await launchApp();

  await previewFile(services, THREE_BLOCKS);
  expectLabel('3 parsed');
  await pressButtons('Confirm · add 3 cards');

  expectLabel('The Quiet Orchard, Mara Linde, 2 cards · 0 mastered');
  expectLabel('A Grammar of Tides, Tomás Ferreira, 1 card · 0 mastered');
});

it('3. skips every block of a file that is imported again', async () => {
  const services = await launchApp();
  await importFile(services, THREE_BLOCKS);

  await importFile(services, THREE_BLOCKS);

  expectText('0 added, 3 duplicates skipped');
});

it('4. refuses a file with no separator lines and stores nothing', async () => {
  const services = await launchApp();

  await previewFile(services, 'A shopping list\napples\nwalnuts');

  expectText('No clippings found in this file');
  expect(services.keyValueStore.values.size).toBe(0);
});

it('5. counts the tag and finds the comment of an edited card', async () => {
  await launchApp(buildLibrary({ cards: buildCards(2) }));

  await pressButtons(/^The Quiet Orchard/, /Passage 1/, 'Add tag');
  await fillField('Find or create a tag', 'ethics');
  await pressButtons('Create “ethics”', 'Done');
  await fillField('Comment', 'On stewardship');
  await fillField('Citation note', 'Linde 2019');
  await pressButtons('Save', 'Back');

  await openTab('Tags & Topics');
  expectLabel('ethics, 1 card');
  await openTab('Search');
  await fillField('Search your clippings', 'stewardship');
  expectText('Passage 1');
  expectNoText('Passage 2');
});

it('6. takes a card that is mastered in Review off the review list', async () => {
  const services = await launchApp(buildLibrary({ cards: buildCards(2, LISTED) }));
  await openTab('Review');
  expectLabel('2 cards in your review list');

  await pressButtons('Review the list', 'Mastered', 'Close');

  expectLabel('1 card in your review list');
  expect(await readStoredCards(services)).toMatchObject([
    { status: 'mastered', inReviewList: false },
    LISTED,
  ]);
});

it('7. never draws a mastered card, or the same card twice in a row', async () => {
  const masteredCard = buildCard({ id: 'mastered', excerpt: 'Passage mastered', status: 'mastered' });
  await launchApp(buildLibrary({ cards: [...buildCards(5), masteredCard] }));
  await openTab('Review');
  await pressControl('All unmastered', 'radio');
  await pressButtons('Draw a card');

  const excerpts: string[] = [];
  for (let drawCount = 0; drawCount < 10; drawCount += 1) {
    excerpts.push(screen.getByText(/^Passage/).props.children);
    await pressButtons('Skip');
  }

  expect(excerpts).not.toContain('Passage mastered');
  expect(excerpts.filter((excerpt, index) => excerpt === excerpts[index - 1])).toEqual([]);
});

it('8. keeps the 4 cards of a deleted tag', async () => {
  const services = await launchApp(
    buildLibrary({ tags: [buildLabel('drafts')], cards: buildCards(4, { tagIds: ['drafts'] }) }),
  );
  await openTab('Tags & Topics');

  await pressButtons('Actions for drafts', 'Delete tag', 'Delete');

  expectText('Tag “drafts” deleted. 4 cards kept.');
  expect((await readStoredCards(services)).map((card) => card.tagIds)).toEqual([[], [], [], []]);
});

it('9. exports a book as Markdown and lists the file in the export history', async () => {
  const services = await launchApp(buildLibrary({ cards: buildCards(2) }));

  await pressButtons(/^The Quiet Orchard/, 'Export this book', 'Export 2 cards');

  const path = 'exports/The Quiet Orchard-2027-01-09.md';
  expect(services.files.getText(path)).toBe(
    '# The Quiet Orchard\n\nMara Linde\n\n> Passage 1\n\n> Passage 2\n\n',
  );
  expect(services.share.shareFile).toHaveBeenCalledWith(path, 'text/markdown');
  await pressButtons('Back', 'Back', 'Settings', /^Export history/);
  expectText('The Quiet Orchard-2027-01-09.md');
});

it('10. refuses to export a tag with no cards', async () => {
  const services = await launchApp(buildLibrary({ tags: [buildLabel('grief')] }));
  await openTab('Tags & Topics');

  await pressButtons('grief, 0 cards', 'Export this tag', 'Export');

  expectText('Nothing to export');
  expect(services.files.getPaths()).toEqual([]);
});

it('11. imports, edits, reviews and exports without a network', async () => {
  const services = await launchApp();

  await importFile(services, THREE_BLOCKS);
  await pressButtons(/^A Grammar of Tides/, /A harbour/);
  await fillField('Comment', 'Epigraph');
  await pressControl('In review list', 'switch');
  await pressButtons('Save', 'Back');
  await openTab('Review');
  await pressButtons('Review the list', 'Mastered', 'Done');
  await openTab('Library');
  await pressButtons(
    'A Grammar of Tides, Tomás Ferreira, 1 card · 1 mastered',
    'Export this book',
    'Export 1 card',
  );

  expect(services.files.getText('exports/A Grammar of Tides-2027-01-09.md')).toContain(
    '**Comment:** Epigraph',
  );
});

it('12. copies feedback to the clipboard', async () => {
  const services = await launchApp();
  await pressButtons('Settings', 'Feedback');

  await fillField('Your feedback', 'More fonts, please');
  await pressButtons('Copy');

  expect(services.clipboard.copyText).toHaveBeenCalledWith('More fonts, please');
});

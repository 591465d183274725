import { screen } from '@testing-library/react-native';
import {
  expectLabel,
  expectNoText,
  expectText,
  fillField,
  launchApp,
  openTab,
  pressButtons,
  pressControl,
} from '../appDriver';
import { buildBook, buildCard, buildLabel, buildLibrary } from '../builders';

const LIBRARY = buildLibrary({
  books: [
    buildBook(),
    buildBook({ id: 'tides', title: 'A Grammar of Tides', author: 'Tomás Ferreira', topics: ['Sea'] }),
  ],
  tags: [buildLabel('craft'), buildLabel('time')],
  topics: [buildLabel('Sea')],
  cards: [
    buildCard(),
    buildCard({
      id: 'harbour',
      bookId: 'tides',
      excerpt: 'A harbour is a pause.',
      tagIds: ['craft'],
      status: 'mastered',
    }),
  ],
});

beforeEach(() => launchApp(LIBRARY));

describe('Search', () => {
  beforeEach(() => openTab('Search'));

  it('marks the match', async () => {
    await fillField('Search your clippings', 'WINTER');

    expect(screen.getByText('winter')).toHaveStyle({ backgroundColor: '#fdeaa0' });
  });

  it('says when nothing matches', async () => {
    await fillField('Search your clippings', 'zeppelin');

    expectText('No matches');
  });

  it.each([
    ['Book', /^A Grammar/],
    ['Author', /^Tomás/],
    ['Tag', /^craft/],
    ['Topic', /^Sea/],
    ['Status', 'Mastered'],
  ])('lists cards by the %s filter alone', async (filterName, optionName) => {
    await pressButtons(filterName);
    await pressControl(optionName, 'radio');

    expectText('A harbour is a pause.');
    expectText('1 card');
  });

  it('drops a result that an edit stops from matching', async () => {
    await fillField('Search your clippings', 'pause');

    await pressButtons(/A harbour/);
    await fillField('Excerpt', 'A harbour is a comma.');
    await pressButtons('Save');

    expectText('No matches');
  });

  it('drops a filter whose tag is deleted', async () => {
    await pressButtons('Tag');
    await pressControl(/^time/, 'radio');

    await openTab('Tags & Topics');
    await pressButtons('Actions for time', 'Delete tag');
    await openTab('Search');

    expectText('Find any passage');
  });
});

describe('Tags & Topics', () => {
  beforeEach(() => openTab('Tags & Topics'));

  it('creates a tag', async () => {
    await pressButtons('New tag');
    await fillField('Name', ' book  club ');
    await pressButtons('Save');

    expectLabel('book club, 0 cards');
  });

  it('renames a tag to another letter case', async () => {
    await pressButtons('Actions for craft', 'Rename tag');
    await fillField('Name', 'Craft');
    await pressButtons('Save');

    expectLabel('Craft, 1 card');
  });

  it('refuses the name of another tag', async () => {
    await pressButtons('Actions for craft', 'Rename tag');
    await fillField('Name', 'TIME');
    await pressButtons('Save');

    expectText('That name is already in use');
  });

  it('lists the cards of a tag', async () => {
    await pressButtons('craft, 1 card');

    expectText('A harbour is a pause.');
    expectNoText(/Trees remember/);
  });

  it('undoes the deletion of a topic', async () => {
    await pressControl('Topics 1', 'radio');

    await pressButtons('Actions for Sea', 'Delete topic', 'Delete', 'Undo');

    expectLabel('Sea, 1 book');
  });
});

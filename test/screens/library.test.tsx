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
import { buildBook, buildCard, buildCards, buildLibrary } from '../builders';

const LIBRARY = buildLibrary({
  books: [
    buildBook({ id: 'orchard' }),
    buildBook({ id: 'winter', title: 'Winter Arithmetic', author: 'mara linde' }),
    buildBook({ id: 'tides', title: 'A Grammar of Tides', author: 'Tomás Ferreira' }),
  ],
  cards: [
    ...buildCards(2, { bookId: 'orchard' }),
    buildCard({ id: 'mastered', bookId: 'orchard', excerpt: 'A mastered passage', status: 'mastered' }),
    buildCard({ id: 'newest', bookId: 'winter', createdAt: '2026-01-01T00:00:00.000Z' }),
  ],
});

function getFirstRow() {
  return screen.getAllByRole('button', { name: /mastered$/ })[0];
}

describe('Library', () => {
  it.each([
    ['Recently added', /^Winter Arithmetic/],
    ['Title A–Z', /^A Grammar of Tides/],
    ['Card count', /^The Quiet Orchard/],
  ])('sorts books by %s', async (sortName, firstTitle) => {
    await launchApp(LIBRARY);

    await pressButtons(/^Sort by/);
    await pressControl(sortName, 'radio');

    expect(getFirstRow()).toHaveAccessibleName(firstTitle);
  });

  it('lists the books of one author, whatever the letter case of the name', async () => {
    await launchApp(LIBRARY);

    await pressControl('Authors', 'radio');
    await pressButtons('Mara Linde, 2 books, 4 cards · 1 mastered');

    expectText('Winter Arithmetic');
    expectNoText('A Grammar of Tides');
  });

  it('creates a book by hand', async () => {
    await launchApp();

    await pressButtons('New book');
    await fillField('Title', 'Field Notes');
    await pressButtons('Save', 'Back');

    expectLabel('Field Notes, Unknown author, 0 cards · 0 mastered');
  });

  it('requires a title for a new book', async () => {
    await launchApp();

    await pressButtons('New book', 'Save');

    expectText('This can’t be empty');
  });
});

describe('Book Detail', () => {
  beforeEach(async () => {
    await launchApp(LIBRARY);
    await pressButtons(/^The Quiet Orchard/);
  });

  it('filters cards by status', async () => {
    await pressButtons('Mastered 1');

    expectText('A mastered passage');
    expectNoText('Passage 1');
  });

  it('renames the book', async () => {
    await pressButtons('More actions', 'Edit title and author');
    await fillField('Title', 'The Loud Orchard');
    await pressButtons('Save');

    expectText('The Loud Orchard');
  });

  it('offers a merge when the new title and author match another book', async () => {
    await pressButtons('More actions', 'Edit title and author');
    await fillField('Title', 'winter arithmetic');
    await pressButtons('Save', 'Merge');

    expectText('Winter Arithmetic');
    expectLabel('All 4');
  });

  it('merges the book into a chosen one', async () => {
    await pressButtons('More actions', 'Merge into another book');
    await pressControl(/^A Grammar of Tides/, 'radio');
    await pressButtons('Merge', 'Back');

    expectLabel('A Grammar of Tides, Tomás Ferreira, 3 cards · 1 mastered');
  });

  it('deletes the book and its cards', async () => {
    await pressButtons('More actions', 'Delete book', 'Delete');

    expectText('2 books · 1 card');
  });

  it('keeps the book when the deletion is cancelled', async () => {
    await pressButtons('More actions', 'Delete book', 'Cancel');

    expectLabel('All 3');
  });

  it('undoes the deletion of the book', async () => {
    await pressButtons('More actions', 'Delete book', 'Delete', 'Undo');

    expectText('3 books · 4 cards');
  });

  it('lists the book under a new topic', async () => {
    await pressButtons('Edit topics');
    await fillField('Find or create a topic', 'Nature');
    await pressButtons('Done', 'Back');

    await openTab('Tags & Topics');
    await pressControl('Topics 1', 'radio');
    await pressButtons('Nature, 1 book');

    expectText('The Quiet Orchard');
  });

  it('adds a card manually', async () => {
    await pressButtons('Add card manually');
    await fillField('Excerpt', 'Typed from paper');
    await pressButtons('Save');

    expectText('Typed from paper');
    expectLabel('All 4');
  });
});

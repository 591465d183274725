import { deleteBook, mergeBooks, renameBook } from '../../../src/domain/library/books';
import { deleteCards, editCard } from '../../../src/domain/library/cards';
import { buildBook, buildCard, buildCardInput, buildContext, buildLibrary } from '../../builders';
import { buildBlock, importText } from '../../clippings';

const NOTE = buildBlock({ label: 'Note on Location 12', text: 'My note' });
const FILE = buildBlock() + NOTE;
const { library, cards } = importText(FILE);
const [card] = cards;
const context = buildContext();

it('matches a renamed book', () => {
  const renamed = renameBook(library, card.bookId, { title: 'Orchard', author: 'Linde' }, context);

  expect(importText(FILE, renamed).library.books).toMatchObject([{ title: 'Orchard' }]);
});

it('adds new highlights of a merged book to the book that it was merged into', () => {
  const merged = mergeBooks(
    { ...library, books: [...library.books, buildBook({ title: 'Collected' })] },
    card.bookId,
    'book-1',
    context,
  );

  const result = importText(FILE + buildBlock({ label: 'Highlight on Location 90', text: 'New' }), merged);

  expect(result.cards.map(({ bookId }) => bookId)).toEqual(['book-1', 'book-1']);
});

it('treats an edited card as a duplicate', () => {
  const edited = editCard(library, card, buildCardInput({ excerpt: 'Rewritten', location: '999' }), context);

  expect(importText(FILE, edited).cards).toMatchObject([{ excerpt: 'Rewritten' }]);
});

it('does not append a note that the reader removed', () => {
  const edited = editCard(library, card, buildCardInput({ comment: '' }), context);

  expect(importText(FILE, edited).cards).toMatchObject([{ comment: '' }]);
});

it('does not append a note again to a highlight that was added later', () => {
  const firstFile = buildBlock({ label: 'Highlight on Location 10-14' }) + NOTE;
  const grownFile = firstFile + buildBlock({ label: 'Highlight on Location 12', text: 'winters' });

  expect(importText(grownFile, importText(firstFile).library).cards).toMatchObject([
    { comment: 'My note' },
    { comment: '' },
  ]);
});

it('does not append a page’s note again to a later highlight on that page', () => {
  const firstFile =
    buildBlock({ label: 'Highlight on page 5', time: '10:00:00' }) +
    buildBlock({ label: 'Note on page 5', text: 'My note' });
  const grownFile = firstFile + buildBlock({ label: 'Highlight on page 5', text: 'A later passage' });

  expect(importText(grownFile, importText(firstFile).library).summary.attachedNoteCount).toBe(0);
});

describe('a later version in a grown file', () => {
  const RESIZED_TEXT = `${card.excerpt} So do we.`;
  const RESIZED_FILE = FILE + buildBlock({ label: 'Highlight on Location 10-13', text: RESIZED_TEXT });

  it('updates an unedited card', () => {
    expect(importText(RESIZED_FILE, library).cards).toMatchObject([
      { id: card.id, excerpt: RESIZED_TEXT, location: '10-13', comment: 'My note' },
    ]);
  });

  it('is added beside a card whose excerpt the reader edited', () => {
    const edited = editCard(library, card, buildCardInput({ excerpt: 'Rewritten', location: '5' }), context);

    expect(importText(RESIZED_FILE, edited).cards).toMatchObject([
      { excerpt: 'Rewritten' },
      { excerpt: RESIZED_TEXT },
    ]);
  });

  it('is added beside a card that the reader typed', () => {
    const typed = buildLibrary({ cards: [buildCard({ location: '10-12' })] });

    expect(importText(RESIZED_FILE, typed).cards).toHaveLength(2);
  });

  it('leaves alone a card from another page that has the text of the earlier version', () => {
    const pageBlocks = [
      ['7', 'Trees'],
      ['9', 'Trees'],
      ['9', 'Trees remember'],
    ].map(([page, text]) => buildBlock({ label: `Highlight on page ${page}`, text }));

    expect(importText(pageBlocks.join('')).cards).toMatchObject([
      { page: 7, excerpt: 'Trees' },
      { page: 9, excerpt: 'Trees remember' },
    ]);
  });

  it('updates a card that differs only after its first 200 characters', () => {
    const [draft, final] = ['', ' The end.'].map((ending) =>
      buildBlock({ label: 'Note on Location 90', text: 'a'.repeat(250) + ending }),
    );

    expect(importText(draft + final, importText(draft).library).cards).toMatchObject([
      { excerpt: expect.stringMatching(/The end.$/) },
    ]);
  });

  it('replaces the draft of a note in the comment', () => {
    const grownFile = FILE + buildBlock({ label: 'Note on Location 12', text: 'My note, revised' });

    expect(importText(grownFile, library).cards).toMatchObject([{ comment: 'My note, revised' }]);
  });
});

it('does not attach a note that is already a card', () => {
  expect(importText(FILE, importText(NOTE).library).summary).toMatchObject({
    addedCount: 1,
    duplicateCount: 1,
    attachedNoteCount: 0,
  });
});

it('makes a card of a note that would overflow the comment', () => {
  const longNote = buildBlock({ label: 'Note on Location 11', text: 'a'.repeat(4_995) });

  expect(importText(FILE + longNote).cards).toMatchObject([{ comment: 'My note' }, { kind: 'note' }]);
});

it('keeps an overflowing note that starts by quoting its highlight', () => {
  const text =
    buildBlock({ text: 'a'.repeat(300) }) +
    buildBlock({ label: 'Note on Location 10-12', text: 'a'.repeat(5_001) });

  expect(importText(text).cards).toMatchObject([{ kind: 'highlight' }, { kind: 'note' }]);
});

it('treats a typed card with the same text as a duplicate', () => {
  expect(importText(FILE, buildLibrary({ cards: [buildCard()] })).cards).toMatchObject([
    { id: 'card-1', comment: 'My note' },
  ]);
});

describe.each([
  ['card', deleteCards(library, cards)],
  ['book', deleteBook(library, card.bookId)],
])('a deleted %s', (_name, libraryAfterDeletion) => {
  it('stays deleted', () => {
    expect(importText(FILE, libraryAfterDeletion)).toMatchObject({ cards: [], summary: { leftOutCount: 2 } });
  });

  it('comes back with its note on request', () => {
    expect(importText(FILE, libraryAfterDeletion, { shouldRestoreDeleted: true }).cards).toMatchObject([
      { comment: 'My note' },
    ]);
  });

  it('is an ordinary duplicate once it has come back', () => {
    const restored = importText(FILE, libraryAfterDeletion, { shouldRestoreDeleted: true });

    expect(importText(FILE, restored.library).summary).toMatchObject({ duplicateCount: 2, leftOutCount: 0 });
  });

  it('leaves no readable text', () => {
    expect(JSON.stringify({ ...libraryAfterDeletion, books: [] })).not.toMatch(
      /trees|my note|orchard|linde/i,
    );
  });
});

import omit from 'lodash/omit';
import union from 'lodash/union';
import type { Book, Card, ChangeContext, Library } from '../types';
import { cleanBookIdentity, getBookKey, type BookIdentity } from './bookIdentity';
import { sortCardsByLocation } from './cardOrder';
import { formatDedupeKey, parseDedupeKey } from './dedupeKey';
import { ensureLabels } from './labels';
import { getBookCards } from './queries';

export function getBook({ books }: Library, bookId: string): Book {
  const book = books.find(({ id }) => id === bookId);
  if (!book) throw new Error(`No book has bookId ${bookId}`);
  return book;
}

export function findBookByIdentity(books: Book[], identity: BookIdentity): Book | undefined {
  const key = getBookKey(cleanBookIdentity(identity));
  return books.find((book) => getBookKey(book) === key);
}

export function createBookRecord(identity: BookIdentity, { now, createId }: ChangeContext): Book {
  const { title, author } = cleanBookIdentity(identity);
  return { id: createId(), title, author, topics: [], sourceHashes: [], createdAt: now, updatedAt: now };
}

/** Adds a book, unless the library has one with the same title and author. */
export function addBookIfMissing(library: Library, identity: BookIdentity, context: ChangeContext): Library {
  if (findBookByIdentity(library.books, identity)) return library;
  return { ...library, books: [...library.books, createBookRecord(identity, context)] };
}

function updateBook(
  library: Library,
  bookId: string,
  fields: Partial<Book>,
  { now }: ChangeContext,
): Library {
  const books = library.books.map((book) =>
    book.id === bookId ? { ...book, ...fields, updatedAt: now } : book,
  );
  return { ...library, books };
}

export function renameBook(
  library: Library,
  bookId: string,
  identity: BookIdentity,
  context: ChangeContext,
): Library {
  return updateBook(library, bookId, cleanBookIdentity(identity), context);
}

export function setBookTopics(
  library: Library,
  bookId: string,
  topicNames: string[],
  context: ChangeContext,
): Library {
  const result = ensureLabels(library, 'topics', topicNames, context);
  return updateBook(result.library, bookId, { topics: result.labelIds }, context);
}

function removeBookAndCards(library: Library, bookId: string): Library {
  const books = library.books.filter((book) => book.id !== bookId);
  return { ...library, books, cards: omit(library.cards, bookId) };
}

export function deleteBook(library: Library, bookId: string): Library {
  return {
    ...removeBookAndCards(library, bookId),
    tombstones: library.tombstones.filter((tombstone) => tombstone.bookId !== bookId),
    deletedBookHashes: union(library.deletedBookHashes, getBook(library, bookId).sourceHashes),
  };
}

function moveCard(card: Card, bookId: string): Card {
  return { ...card, bookId, dedupeKey: formatDedupeKey({ ...parseDedupeKey(card.dedupeKey), bookId }) };
}

/** Moves every card and topic of the source book into the target book, and removes the source book. */
export function mergeBooks(
  library: Library,
  sourceId: string,
  targetId: string,
  context: ChangeContext,
): Library {
  if (sourceId === targetId) return library;
  const source = getBook(library, sourceId);
  const target = getBook(library, targetId);
  const { books, cards } = removeBookAndCards(library, sourceId);

  const movedCards = getBookCards(library, sourceId).map((card) => moveCard(card, targetId));
  if (movedCards.length > 0) {
    cards[targetId] = sortCardsByLocation([...getBookCards(library, targetId), ...movedCards]);
  }
  const tombstones = library.tombstones.map((tombstone) =>
    tombstone.bookId === sourceId ? { ...tombstone, bookId: targetId } : tombstone,
  );
  const fields = {
    topics: union(target.topics, source.topics),
    sourceHashes: union(target.sourceHashes, source.sourceHashes),
  };
  return updateBook({ ...library, books, cards, tombstones }, targetId, fields, context);
}

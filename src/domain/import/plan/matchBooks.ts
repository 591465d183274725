import union from 'lodash/union';
import { getBookKey, hashBookIdentity } from '../../library/bookIdentity';
import { createBookRecord } from '../../library/books';
import { visitItems, type Task } from '../../task';
import type { ChangeContext, Library } from '../../types';
import type { ParsedBook } from '../types';
import type { BookPlan, ImportOptions } from './types';

/** A book of the library, and the books of the file that go into it: several, if the reader merged them. */
export interface BookMatch extends Pick<BookPlan, 'key' | 'book' | 'isNewBook'> {
  parsedBooks: ParsedBook[];
}

interface BookMatches {
  matches: BookMatch[];
  deletedBookClippingCount: number;
}

/** Matches by the title and author under which a book was imported, and then by its current ones. */
export function* matchBooks(
  library: Library,
  parsedBooks: ParsedBook[],
  context: ChangeContext & ImportOptions,
): Task<BookMatches> {
  const deletedHashes = new Set(context.shouldRestoreDeleted ? [] : library.deletedBookHashes);
  const booksByKey = new Map(library.books.map((book) => [getBookKey(book), book]));
  const booksBySourceHash = new Map(
    library.books.flatMap((book) => book.sourceHashes.map((hash) => [hash, book] as const)),
  );
  const matchesByBookId = new Map<string, BookMatch>();
  let deletedBookClippingCount = 0;

  yield* visitItems(parsedBooks, (parsedBook) => {
    const hash = hashBookIdentity(parsedBook);
    if (deletedHashes.has(hash)) {
      deletedBookClippingCount += parsedBook.clippings.length;
      return;
    }
    const storedBook = booksBySourceHash.get(hash) ?? booksByKey.get(getBookKey(parsedBook));
    const book = storedBook ?? createBookRecord(parsedBook, context);
    const match = matchesByBookId.get(book.id) ?? {
      key: hash,
      book,
      isNewBook: !storedBook,
      parsedBooks: [],
    };
    match.book = { ...match.book, sourceHashes: union(match.book.sourceHashes, [hash]) };
    match.parsedBooks.push(parsedBook);
    matchesByBookId.set(book.id, match);
  });
  return { matches: [...matchesByBookId.values()], deletedBookClippingCount };
}

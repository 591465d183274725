import { getBookCards } from '../library/queries';
import { runTaskSync, visitItems, type Task } from '../task';
import type { Book, Card, Library } from '../types';
import { passesBookFilters, passesCardFilters, type SearchFilters } from './filters';
import { foldText } from './foldText';
import { containsTerm, filterByTerm, type SearchTerm } from './query';

type SearchableLibrary = Pick<Library, 'books' | 'cards'>;

/** Not whitespace, so that a phrase cannot match across two fields. */
const FIELD_SEPARATOR = '\u0001';

interface IndexedCard {
  card: Card;
  text: string;
}

interface IndexedBook {
  book: Book;
  cards: Card[];
  text: string;
  indexedCards: IndexedCard[];
}

function indexCard(card: Card): IndexedCard {
  const text = foldText(card.excerpt + FIELD_SEPARATOR + card.comment + FIELD_SEPARATOR + card.citationNote);
  return { card, text };
}

function* indexBook(book: Book, cards: Card[], previous: IndexedBook | undefined): Task<IndexedBook> {
  const previousEntries = new Map(previous?.indexedCards.map((entry) => [entry.card, entry]));
  const indexedCards: IndexedCard[] = [];
  yield* visitItems(cards, (card) => indexedCards.push(previousEntries.get(card) ?? indexCard(card)));
  return { book, cards, indexedCards, text: foldText(book.title + FIELD_SEPARATOR + book.author) };
}

/**
 * The folded text of every card, which a query scans. Unlike an inverted index it is cheap to build, and it
 * matches inside words, as Chinese and Japanese need.
 */
export class SearchIndex {
  private indexedBooks = new Map<string, IndexedBook>();
  private library: SearchableLibrary | null = null;

  /** Folds the text of the books and cards that changed since the last update. */
  *update(library: SearchableLibrary): Task<void> {
    if (library.books === this.library?.books && library.cards === this.library.cards) return;
    const indexedBooks = new Map<string, IndexedBook>();
    for (const book of library.books) {
      const cards = getBookCards(library, book.id);
      let indexedBook = this.indexedBooks.get(book.id);
      if (indexedBook?.book !== book || indexedBook.cards !== cards) {
        indexedBook = yield* indexBook(book, cards, indexedBook);
        // A search that interrupts this update can reuse the work done so far.
        this.indexedBooks.set(book.id, indexedBook);
        this.library = null;
      }
      indexedBooks.set(book.id, indexedBook);
    }
    this.indexedBooks = indexedBooks;
    this.library = library;
  }

  /** Cards whose own text has every term come first, then those that need the book's title or author. */
  findCards(library: SearchableLibrary, terms: SearchTerm[], filters: SearchFilters): Card[] {
    runTaskSync(this.update(library));
    const textMatches: Card[] = [];
    const bookMatches: Card[] = [];
    for (const { book, text: bookText, indexedCards } of this.indexedBooks.values()) {
      if (!passesBookFilters(book, filters)) continue;
      const bookTerms: SearchTerm[] = [];
      let candidates = indexedCards;
      for (const term of terms) {
        if (containsTerm(bookText, term)) bookTerms.push(term);
        else candidates = filterByTerm(candidates, term);
      }
      for (const { card, text } of candidates) {
        if (!passesCardFilters(card, filters)) continue;
        const isTextMatch = bookTerms.every((term) => containsTerm(text, term));
        (isTextMatch ? textMatches : bookMatches).push(card);
      }
    }
    return textMatches.concat(bookMatches);
  }
}

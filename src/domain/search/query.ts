import escapeRegExp from 'lodash/escapeRegExp';
import { foldText } from './foldText';

/** A word, or the words of a quoted phrase, in folded form. */
export interface SearchTerm {
  words: string[];
  /** Matches the words in order, with any whitespace between them. */
  pattern: RegExp;
}

function createTerm(words: string[]): SearchTerm {
  return { words, pattern: new RegExp(words.map((word) => escapeRegExp(word)).join('\\s+')) };
}

/** A quote that is not closed yet starts a phrase that runs to the end of `query`. */
export function parseQuery(query: string): SearchTerm[] {
  return foldText(query)
    .split('"')
    .flatMap((part, index) => {
      const words = part.split(/\s+/).filter(Boolean);
      const isPhrase = index % 2 === 1 && words.length > 0;
      return isPhrase ? createTerm(words) : words.map((word) => createTerm([word]));
    });
}

/** Keeps the entries whose folded `text` contains the term. */
export function filterByTerm<Entry extends { text: string }>(
  entries: Entry[],
  { words, pattern }: SearchTerm,
): Entry[] {
  // On Hermes `includes` is about ten times as fast as a pattern, which only a phrase needs.
  let matches = entries;
  for (const word of words) matches = matches.filter((entry) => entry.text.includes(word));
  return words.length === 1 ? matches : matches.filter((entry) => pattern.test(entry.text));
}

export function containsTerm(foldedText: string, term: SearchTerm): boolean {
  return filterByTerm([{ text: foldedText }], term).length > 0;
}

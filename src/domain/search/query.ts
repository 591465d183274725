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

export function containsTerm(foldedText: string, { words, pattern }: SearchTerm): boolean {
  // On Hermes `includes` is about ten times as fast as a pattern, so it goes first.
  if (!foldedText.includes(words[0] ?? '')) return false;
  return words.length === 1 || (words.every((word) => foldedText.includes(word)) && pattern.test(foldedText));
}

import { memoizeByText } from '../memoize';
import { collapseWhitespace, takeCodeUnits } from '../text';
import { foldText } from './foldText';
import { containsTerm, type SearchTerm } from './query';

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

/** More than a row can show, so that the row's own ellipsis ends the text. */
const SNIPPET_LENGTH = 400;

export function containsAnyTerm(text: string, terms: SearchTerm[]): boolean {
  if (terms.length === 0) return false;
  const foldedText = foldText(text);
  return terms.some((term) => containsTerm(foldedText, term));
}

/** Returns, for each of `characters`, whether it is part of a match. */
function markCharacters(characters: string[], terms: SearchTerm[]): boolean[] {
  // Folding changes lengths, so each character is folded separately to map a match back.
  const foldedCharacters = characters.map(memoizeByText(foldText));
  const foldedText = foldedCharacters.join('');
  const foldedMarks = new Array<boolean>(foldedText.length).fill(false);
  for (const { pattern } of terms) {
    for (const match of foldedText.matchAll(new RegExp(pattern, 'g'))) {
      foldedMarks.fill(true, match.index, match.index + match[0].length);
    }
  }

  let end = 0;
  return foldedCharacters.map(({ length }) => {
    end += length;
    // A character that folds to nothing, such as a combining accent, takes the mark of the one before it.
    return foldedMarks.slice(end - Math.max(length, 1), end).includes(true);
  });
}

function findSnippetStart(characters: string[], matchIndex: number, leadLength: number): number {
  if (matchIndex <= leadLength * 1.5) return 0;
  const spaceIndex = characters.indexOf(' ', matchIndex - leadLength);
  return spaceIndex !== -1 && spaceIndex < matchIndex ? spaceIndex + 1 : matchIndex - leadLength;
}

/** Splits a part of `text` into spans. The part starts about `leadLength` characters before the first match. */
export function buildSnippet(text: string, terms: SearchTerm[], leadLength: number): TextSpan[] {
  if (!containsAnyTerm(text, terms)) {
    return [{ text: collapseWhitespace(takeCodeUnits(text, SNIPPET_LENGTH)), isMatch: false }];
  }
  const characters = Array.from(collapseWhitespace(text));
  const marks = markCharacters(characters, terms);
  const start = findSnippetStart(characters, marks.indexOf(true), leadLength);

  const spans: TextSpan[] = start > 0 ? [{ text: '…', isMatch: false }] : [];
  characters.slice(start, start + SNIPPET_LENGTH).forEach((character, offset) => {
    const isMatch = marks[start + offset] === true;
    const lastSpan = spans[spans.length - 1];
    if (lastSpan?.isMatch === isMatch) lastSpan.text += character;
    else spans.push({ text: character, isMatch });
  });
  return spans;
}

import type { BookIdentity } from '../../library/bookIdentity';

/** Returns the index of the `(` that balances the last character of `line`, or -1. */
function findOpeningParenthesis(line: string): number {
  let depth = 0;
  for (let index = line.length - 1; index >= 0; index -= 1) {
    if (line[index] === ')') depth += 1;
    if (line[index] === '(') depth -= 1;
    if (depth === 0) return index;
  }
  return -1;
}

/** The author is the balanced parenthesised group that ends the line, and is blank if there is none. */
export function parseTitleLine(rawLine: string): BookIdentity {
  const line = rawLine.trim();
  const authorStart = line.endsWith(')') ? findOpeningParenthesis(line) : -1;
  if (authorStart <= 0) return { title: line, author: '' };
  return { title: line.slice(0, authorStart), author: line.slice(authorStart + 1, -1) };
}

/** CommonMark's inline syntax, plus the tables, strikethrough, maths, marks and comments of common editors. */
const INLINE_SYNTAX = /[\\`*_[\]<>&#|~$^=%]/g;
const BULLET_MARKER = /^[-+]/;
const ORDERED_MARKER = /^(\d+)([.)])/;

function escapeLine(line: string): string {
  return line.replace(INLINE_SYNTAX, '\\$&').replace(BULLET_MARKER, '\\$&').replace(ORDERED_MARKER, '$1\\$2');
}

/** A parser strips whitespace at the edges of a line and merges blank lines, so those are written explicitly. */
function escapeWhitespace(whitespace: string): string {
  if (whitespace === '\n') return '  \n';
  if (whitespace === '\n\n' || !whitespace.includes('\n')) return whitespace;
  return whitespace.replace(/\s/g, (character) =>
    character === '\n' ? '\\\n' : `&#${character.charCodeAt(0)};`,
  );
}

/** Returns Markdown that renders as exactly `text`, which must be trimmed and use `\n` line ends. */
export function escapeMarkdown(text: string): string {
  if (!text.includes('\n')) return escapeLine(text);
  const escapedText = text.split('\n').map(escapeLine).join('\n');
  return escapedText.replace(/\s{2,}|\n/g, escapeWhitespace);
}

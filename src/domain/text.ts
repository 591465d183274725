const IRREGULAR_WHITESPACE = /[^\S ]/;

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  // On Hermes these two checks cost a fraction of the replacement, which most text does not need.
  const isCollapsed = !text.includes('  ') && !IRREGULAR_WHITESPACE.test(text);
  return (isCollapsed ? text : text.replace(/\s+/g, ' ')).trim();
}

/** The form in which titles, names and excerpts are compared: NFC, lower case, whitespace collapsed. */
export function normalizeText(text: string): string {
  return collapseWhitespace(text.normalize('NFC').toLowerCase());
}

export function normalizeLineEnds(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

/** Returns at most `maxLength` code units from the start of `text`, without splitting a surrogate pair. */
export function takeCodeUnits(text: string, maxLength: number): string {
  const splitsPair = (text.codePointAt(maxLength - 1) ?? 0) > 0xffff;
  return text.slice(0, splitsPair ? maxLength - 1 : maxLength);
}

/** Orders strings by code unit, which is chronological for ISO times. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

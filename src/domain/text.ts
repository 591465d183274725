/** The form in which titles, names and excerpts are compared: NFC, lower case, whitespace collapsed. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Orders strings by code unit, which is chronological for ISO times. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

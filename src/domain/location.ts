export interface LocationRange {
  start: number;
  end: number;
}

/** Kindles join a range with a hyphen, an en dash, `a` (Portuguese) or `t/m` (Dutch). */
const LOCATION_PATTERN = /(\d[\d.,]*)(?:\s*(?:[-–]|a|t\/m)\s*(\d[\d.,]*))?/;
const THOUSANDS_SEPARATORS = /[.,](?=\d{3})/g;

function removeThousandsSeparators(numberText: string): string {
  return numberText.length > 4 ? numberText.replace(THOUSANDS_SEPARATORS, '') : numberText;
}

/** Reads `140-142`, the form of most locations, in a quarter of the time that the pattern takes on Hermes. */
function parsePlainRange(text: string): LocationRange | null {
  const hyphenIndex = text.indexOf('-');
  if (hyphenIndex === -1 || text.includes('.')) return null;
  const start = Number(text.slice(0, hyphenIndex));
  const end = Number(text.slice(hyphenIndex + 1));
  return start > 0 && start <= end ? { start, end } : null;
}

/** Reads the first number or range in `text`. An abbreviated end, as in `965-66`, is expanded. */
export function parseLocation(text: string): LocationRange | null {
  const plainRange = parsePlainRange(text);
  if (plainRange) return plainRange;

  const match = LOCATION_PATTERN.exec(text);
  if (!match?.[1]) return null;
  const startDigits = removeThousandsSeparators(match[1]);
  const start = parseInt(startDigits, 10);
  if (!match[2]) return { start, end: start };

  const endDigits = removeThousandsSeparators(match[2]);
  const end = parseInt(endDigits, 10);
  if (end >= start) return { start, end };
  const expandedEnd = parseInt(startDigits.slice(0, -endDigits.length) + endDigits, 10);
  return { start, end: Math.max(start, expandedEnd) };
}

export function formatLocation(range: LocationRange | null): string | null {
  if (!range) return null;
  return range.start === range.end ? String(range.start) : `${range.start}-${range.end}`;
}

export function areOverlapping(first: LocationRange, second: LocationRange): boolean {
  return first.start <= second.end && second.start <= first.end;
}

export function areEqualLocations(first: LocationRange | null, second: LocationRange | null): boolean {
  return first?.start === second?.start && first?.end === second?.end;
}

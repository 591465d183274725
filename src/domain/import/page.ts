import { isValidPage } from '../limits';
import { parseLocation } from '../location';
import type { Clipping } from './types';

const PAGE_LABEL = /^[^\s\-–]{1,20}/;

/** Reads a page number or label. A range gives its first page, and a number outside 1 to MAX_PAGE gives null. */
export function parsePage(text: string): Clipping['page'] {
  const range = /^\d/.test(text) ? parseLocation(text) : null;
  if (!range) return PAGE_LABEL.exec(text)?.[0] ?? null;
  return isValidPage(range.start) ? range.start : null;
}

export function getPageNumber({ page }: Clipping): number | null {
  return typeof page === 'number' ? page : null;
}

// Lengths count UTF-16 code units.
export const MAX_EXCERPT_LENGTH = 20_000;
export const MAX_COMMENT_LENGTH = 5_000;
export const MAX_CITATION_NOTE_LENGTH = 5_000;
export const MAX_LOCATION_LENGTH = 100;
export const MAX_PAGE = 100_000;
export const MAX_TITLE_LENGTH = 300;
export const MAX_AUTHOR_LENGTH = 200;
export const MAX_LABEL_NAME_LENGTH = 40;
export const MAX_FEEDBACK_LENGTH = 2_000;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

export function isValidPage(page: number): boolean {
  return Number.isInteger(page) && page >= 1 && page <= MAX_PAGE;
}

import { lightFormat } from 'date-fns/lightFormat';
import takeWhile from 'lodash/takeWhile';
import { collapseWhitespace, normalizeText } from '../text';
import type { ExportFormat } from '../types';

/** File systems allow 255 bytes. The rest is room for the date, the counter and the extension. */
const MAX_STEM_BYTES = 200;

/** Characters that a file system or a file URI reserves, control characters and bidirectional overrides. */
// eslint-disable-next-line no-control-regex -- Control characters are among those that it replaces.
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f-\u009f/\\:*?"<>|%#[\]{}^`\u202a-\u202e\u2066-\u2069]|^\.+/g;

/** Counts the decomposed form, in which iOS passes names to the file system. */
function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let byteCount = 0;
  const characters = takeWhile(Array.from(text), (character) => {
    byteCount += encoder.encode(character.normalize('NFD')).length;
    return byteCount <= maxByteCount;
  });
  return characters.join('');
}

/** Returns `exports/<scope>-<yyyy-mm-dd>.<format>`, with `-2`, `-3` and so on if the path is in `usedPaths`. */
export function createExportPath(
  scopeName: string,
  format: ExportFormat,
  date: Date,
  usedPaths: string[],
): string {
  const safeName = collapseWhitespace(scopeName.normalize('NFC')).replace(UNSAFE_CHARACTERS, '_');
  const stem = `exports/${truncateToBytes(safeName, MAX_STEM_BYTES).trim()}-${lightFormat(date, 'yyyy-MM-dd')}`;
  const normalizedPaths = new Set(usedPaths.map(normalizeText));
  let path = `${stem}.${format}`;
  for (let counter = 2; normalizedPaths.has(normalizeText(path)); counter += 1) {
    path = `${stem}-${counter}.${format}`;
  }
  return path;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

// A marker is a sentence about a limit. Text that merely ends in angle brackets, as `#include <limits>` does, is not.
const LIMIT_WORD = /l[ií]mit|limiet|m[aá]xim|massim|лимит|предел|огранич|максим/i;
const MIN_WORD_COUNT = 4;
const CJK_LIMIT_WORD = '上限';

/** Removes the sentence that a Kindle writes in place of text past the publisher's clipping limit. */
export function removeLimitMarker(text: string): string {
  if (!text.endsWith('>')) return text;
  const markerStart = text.lastIndexOf('<');
  if (markerStart === -1) return text;
  const marker = text.slice(markerStart);
  const isSentence = marker.split(/\s/).length >= MIN_WORD_COUNT && !marker.includes('=');
  const isMarker = marker.includes(CJK_LIMIT_WORD) || (isSentence && LIMIT_WORD.test(marker));
  return isMarker ? text.slice(0, markerStart).trimEnd() : text;
}

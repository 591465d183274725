const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const SECOND_MULTIPLIER = 0x5bd1e995;

/**
 * Two 32-bit FNV-1a style hashes of `text`, in base 36. Not cryptographic.
 * Stored tombstones hold its output, so the algorithm is part of the storage format.
 */
export function hashText(text: string): string {
  let firstHash = FNV_OFFSET_BASIS;
  let secondHash = text.length;
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    firstHash = Math.imul(firstHash ^ codeUnit, FNV_PRIME);
    secondHash = Math.imul(secondHash ^ codeUnit, SECOND_MULTIPLIER);
  }
  return `${(firstHash >>> 0).toString(36)}-${(secondHash >>> 0).toString(36)}`;
}

import type { Task } from './task';

const BYTES_PER_STEP = 64 * 1024;

/** Returns null if `bytes` is not valid UTF-8. */
export function* decodeUtf8(bytes: Uint8Array): Task<string | null> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
    const end = start + BYTES_PER_STEP;
    try {
      parts.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch {
      return null;
    }
    yield start / bytes.length;
  }
  return parts.join('');
}

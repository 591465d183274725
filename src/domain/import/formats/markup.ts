import { Parser, type Handler, type ParserOptions } from 'htmlparser2';
import type { Task } from '../../task';

const CHARACTERS_PER_STEP = 16 * 1024;

/** Streams HTML or XML through `handler`. The parser is never ended, so a truncated element is never closed. */
export function* streamMarkup(text: string, handler: Partial<Handler>, options?: ParserOptions): Task<void> {
  const parser = new Parser(handler, options);
  for (let start = 0; start < text.length; start += CHARACTERS_PER_STEP) {
    parser.write(text.slice(start, start + CHARACTERS_PER_STEP));
    yield start / text.length;
  }
}

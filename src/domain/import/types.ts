import type { BookIdentity } from '../library/bookIdentity';
import type { LocationRange } from '../location';
import type { CardKind, SourceFormat } from '../types';

/** One highlight, note or bookmark, as every parser yields it. */
export interface Clipping {
  kind: CardKind;
  text: string;
  location: LocationRange | null;
  /** A page number, or a label such as `xiv`. */
  page: number | string | null;
  /** Milliseconds since the epoch. */
  time: number | null;
  /** For a note, its highlight, in formats that link the two. */
  parent?: Clipping;
  tags?: string[];
  progress?: number;
}

export interface ParsedBook extends BookIdentity {
  /** In file order. */
  clippings: Clipping[];
}

export const UNPARSED_REASONS = ['no_text', 'clipping_limit', 'too_long', 'not_a_clipping'] as const;
export type UnparsedReason = (typeof UNPARSED_REASONS)[number];

export interface UnparsedBlock {
  reason: UnparsedReason;
  rawText: string;
}

export interface ParsedFile {
  format: SourceFormat;
  books: ParsedBook[];
  unparsedBlocks: UnparsedBlock[];
}

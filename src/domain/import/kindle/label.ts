// Reads the kind and position from a label such as `- Your Highlight on page 12 | Location 140-142`.
import { parseLocation } from '../../location';
import { memoizeByText } from '../../memoize';
import { CARD_KINDS, type CardKind } from '../../types';
import { parsePage } from '../page';
import type { Clipping } from '../types';

export type KindleLabel = Pick<Clipping, 'kind' | 'location' | 'page'>;

/** Several times the longest real label. It bounds the time that the patterns below can take. */
export const MAX_LABEL_LENGTH = 500;

// prettier-ignore
const KIND_WORDS: Record<CardKind, string[]> = {
  highlight: [
    'highlight', 'underline', 'article', 'markierung', 'subraya', 'resaltado', 'surligne', 'evidenziazione',
    'destaque', 'markering', 'выделен', 'ハイライト', '标注', '文章剪切',
  ],
  note: ['note', 'notiz', 'nota', 'notitie', 'заметка', 'メモ', '笔记', '备注'],
  bookmark: [
    'bookmark', 'lesezeichen', 'marcador', 'signet', 'segnalibro', 'bladwijzer', 'закладка', 'ブックマーク', '书签',
  ],
};

/** Stems without the first letter, whose case differs between firmware versions. */
const LOCATION_WORD_STEMS = [
  'ocation',
  'oc.',
  'osition',
  'osici',
  'osi\u00e7',
  'osic\u0327',
  'osizione',
  'os.',
  'mplacement',
  'ocatie',
  'есто',
  'есте',
  '位置',
];

const PAGE_AFTER_WORD = /(?:age|Seite|gina|траниц[еа])\s+(\d[\d.,]*|[ivxlcdmIVXLCDM]+\b)/;
const PAGE_BEFORE_WORD = /(\d+|[ivxlcdm]+)(?:-\w+)?\s*(?:ページ|页)/i;

function findKind(text: string): CardKind | null {
  const lowerCaseText = text.toLowerCase();
  return CARD_KINDS.find((kind) => KIND_WORDS[kind].some((word) => lowerCaseText.includes(word))) ?? null;
}

function findPage(text: string): Clipping['page'] {
  const pageText = (PAGE_AFTER_WORD.exec(text) ?? PAGE_BEFORE_WORD.exec(text))?.[1];
  return pageText ? parsePage(pageText) : null;
}

/** Returns the index that follows the location word, or the length of `label` if it has none. */
function findLocationIndex(label: string): number {
  for (const stem of LOCATION_WORD_STEMS) {
    const stemIndex = label.lastIndexOf(stem);
    if (stemIndex !== -1) return stemIndex + stem.length;
  }
  return label.length;
}

/** Creates a parser for the labels of one file. It returns null for a label of unknown kind. */
export function createLabelParser(): (label: string) => KindleLabel | null {
  // The text before the location repeats throughout a file.
  const parsePrefix = memoizeByText((prefix) => ({ kind: findKind(prefix), page: findPage(prefix) }));

  return (label) => {
    const locationIndex = findLocationIndex(label);
    const prefix = parsePrefix(label.slice(0, locationIndex));
    const suffix = label.slice(locationIndex);
    // Chinese and Japanese name the kind after the location.
    const kind = prefix.kind ?? findKind(suffix);
    const page = prefix.page ?? (suffix.includes('|') ? findPage(suffix) : null);
    return kind && { kind, page, location: parseLocation(suffix) };
  };
}

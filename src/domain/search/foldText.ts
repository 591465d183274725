/** Letters and punctuation that have no Unicode decomposition. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ʼ: "'",
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};

/** Combining accents, Hebrew and Arabic vowel marks, the soft hyphen and the zero-width space. */
const REMOVED_CHARACTERS = '\\u0300-\\u036f\\u05b0-\\u05bd\\u064b-\\u0652\\u00ad\\u200b';
const FOLDED_CHARACTERS = new RegExp(`[${REMOVED_CHARACTERS}${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

/** The form in which text is searched: without case, accents, ligatures or curly quotes. */
export function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTERS, (character) => REPLACEMENTS[character] ?? '');
}

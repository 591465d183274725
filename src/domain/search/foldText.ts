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
const REMOVED_CHARACTER = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0652\u00ad\u200b]/;
/** Covers every replaced and removed character. On Hermes a few wide ranges scan faster than an exact list. */
const CANDIDATE_CHARACTERS = /[\u05b0-\u05bd\u064b-\u0652\u00ad-\u036fς\u200b-\u201e]/g;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

function foldCharacter(character: string): string {
  return REPLACEMENTS[character] ?? (REMOVED_CHARACTER.test(character) ? '' : character);
}

/** The form in which text is searched: without case, accents, ligatures or curly quotes. */
export function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text.normalize('NFKD').toLowerCase().replace(CANDIDATE_CHARACTERS, foldCharacter);
}

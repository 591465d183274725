import { hashText } from '../../domain/hash';
import { COVER_COLORS } from '../../theme/colors';

const LEADING_ARTICLE =
  /^(?:(?:the|an?|der|die|das|eine?|les?|la|une?|el|los|las|il|os?|de|het|een)\s+|l['’])(?=\S)/i;
/** Every character except spaces and ASCII, Latin-1, general, CJK and full-width punctuation. */
const LETTER_OR_DIGIT = /[^\s!-/:-@[-`{-¿\u2000-\u206f\u3000-\u303f\uff01-\uff0f]/;

/** The first letter or digit of `text`, in any script. */
export function getInitial(text: string): string {
  const characters = Array.from(text.normalize('NFC'));
  return (characters.find((character) => LETTER_OR_DIGIT.test(character)) ?? '').toUpperCase();
}

export function getCoverLetter(title: string): string {
  return getInitial(title.replace(LEADING_ARTICLE, ''));
}

export function getCoverColor(text: string): string | undefined {
  return COVER_COLORS[parseInt(hashText(text.toLowerCase()), 36) % COVER_COLORS.length];
}

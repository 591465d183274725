import { drawWord, type Random } from './random';

export type Language = 'english' | 'french' | 'chinese';

const COMMON_WORDS =
  `the of and to a in that is was it for with as not but we they from have what one their more when
time people would only which world life than thought between never memory water because nothing winter question
attention history language garden morning river understanding silence together remember`.split(/\s+/);
const SYLLABLES =
  'ter con ma ri sion ven lo pre ble dis or al tic men ness un sta per ing ca ble fo gra ly'.split(' ');
const RARE_WORDS = SYLLABLES.flatMap((first) =>
  SYLLABLES.flatMap((second) => SYLLABLES.map((third) => third + second + first)),
);
const FRENCH_WORDS = 'de la le et à les été même où déjà cœur forêt café mémoire l’âme leçon'.split(' ');

const VOCABULARIES: Record<Language, string[]> = {
  english: COMMON_WORDS.concat(RARE_WORDS),
  french: FRENCH_WORDS.concat(RARE_WORDS),
  chinese: '的 是 我们 在 不 人 时间 一个 世界 知道 生活 记忆 历史 山水 问题 语言 安静 读书 冬天'.split(' '),
};

/** With this rate, about four in ten English passages hold a character outside ASCII. */
const CURLY_APOSTROPHE_RATE = 0.015;
const COMMA_RATE = 0.1;

export function generateProse(random: Random, language: Language, minLength: number): string {
  const separator = language === 'chinese' ? '' : ' ';
  const words: string[] = [];
  for (let length = 0; length < minLength;) {
    let word = drawWord(random, VOCABULARIES[language]);
    if (language === 'english' && random() < CURLY_APOSTROPHE_RATE) word += '’s';
    length += word.length + separator.length;
    words.push(length < minLength && random() < COMMA_RATE ? `${word},` : word);
  }
  const text = words.join(separator);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

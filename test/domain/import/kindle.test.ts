import { execFileSync } from 'node:child_process';
import { createDateParser } from '../../../src/domain/import/kindle/date';
import { buildBlock, parseContent, THREE_BLOCKS } from '../../clippings';

function parseBlock(fields: Parameters<typeof buildBlock>[0]) {
  return parseContent(buildBlock(fields)).books[0].clippings[0];
}

function parseIsoTime(text: string) {
  const time = createDateParser()(text);
  return time === null ? null : new Date(time).toISOString().slice(0, 19);
}

describe('a file as people save it', () => {
  it.each([
    ['CRLF line ends', THREE_BLOCKS.replaceAll('\n', '\r\n')],
    ['CR line ends', THREE_BLOCKS.replaceAll('\n', '\r')],
    ['a byte order mark on every line', `\ufeff${THREE_BLOCKS.replaceAll('\n', '\n\ufeff')}`],
    ['spaces around every line', THREE_BLOCKS.replaceAll('\n', ' \n\t')],
    ['doubled line ends', THREE_BLOCKS.replaceAll('\n', '\n\n')],
    ['no-break spaces in labels', THREE_BLOCKS.replace(/^- .*/gm, (line) => line.replaceAll(' ', '\u00a0'))],
  ])('gives the same clippings with %s', (_description, text) => {
    expect(parseContent(text)).toEqual(parseContent(THREE_BLOCKS));
  });

  it('decodes characters that straddle two decoding steps', () => {
    const text = '冬'.repeat(20_000);

    const { clippings } = parseContent(buildBlock({ text }).repeat(4)).books[0];

    expect(clippings.map((clipping) => clipping.text === text)).toEqual([true, true, true, true]);
  });

  it.each([
    ['UTF-16 text', Buffer.from(`\ufeff(一)${THREE_BLOCKS}`, 'utf16le'), 'invalid_encoding'],
    ['an EPUB', Buffer.from('PK\x03\x04\xff', 'latin1'), 'no_clippings'],
    ['an empty file', Buffer.alloc(0), 'no_clippings'],
    ['nothing but separators', Buffer.from('==========\n'.repeat(50)), 'no_clippings'],
    ['one line of exactly 20 MB', Buffer.alloc(20 * 1024 * 1024, 'a'), 'no_clippings'],
    ['one byte over 20 MB', Buffer.alloc(20 * 1024 * 1024 + 1, 'a'), 'file_too_large'],
  ])('refuses %s', (_description, bytes, code) => {
    expect(() => parseContent(bytes)).toThrow(code);
  });
});

describe('a block', () => {
  it.each([
    ['Highlight Loc. 965-66', { start: 965, end: 966 }],
    ['Highlight Loc. 998-1002', { start: 998, end: 1002 }],
    ['Highlight on Location 1,140-1,142', { start: 1140, end: 1142 }],
    ['Highlight at location 7 | location 140-142', { start: 140, end: 142 }],
  ])('reads the location of “%s”', (label, location) => {
    expect(parseBlock({ label }).location).toEqual(location);
  });

  it.each([
    ['0', null],
    ['100000', 100_000],
    ['100001', null],
    ['12-13', 12],
    ['xiv', 'xiv'],
  ])('reads page %s as %s', (pageText, page) => {
    expect(parseBlock({ label: `Highlight on page ${pageText}` }).page).toBe(page);
  });

  it.each(['Underline on Location 5', 'Clip This Article on Location 5'])(
    'treats “%s” as a highlight',
    (label) => {
      expect(parseBlock({ label }).kind).toBe('highlight');
    },
  );

  it.each(['#include <limits>', 'Map<String, Integer>'])('keeps the angle brackets of %s', (text) => {
    expect(parseBlock({ text }).text).toBe(text);
  });

  it.each([
    ['an unknown kind', { label: 'Doodle on Location 5' }, 'not_a_clipping'],
    ['20,001 characters of text', { text: 'a'.repeat(20_001) }, 'too_long'],
    ['a title of 301 characters', { titleLine: 'a'.repeat(301) }, 'too_long'],
    ['an author of 201 characters', { titleLine: `Title (${'a'.repeat(201)})` }, 'too_long'],
    [
      'only a Japanese limit marker',
      { text: '<このアイテムのクリップの上限に達しました>' },
      'clipping_limit',
    ],
  ])('is unparsed with %s', (_description, fields, reason) => {
    expect(parseContent(buildBlock() + buildBlock(fields)).unparsedBlocks).toMatchObject([{ reason }]);
  });
});

describe('a date', () => {
  it.each([
    ['Added on Monday, August 1, 2016 12:36:51 AM', '2016-08-01T00:36:51'],
    ['Added on Monday, August 1, 2016 12:36:51 PM', '2016-08-01T12:36:51'],
    ['Added on Monday, August 1, 2016 9:05PM', '2016-08-01T21:05:00'],
    ['作成日: 2021年8月3日火曜日 午後9:05:09', '2021-08-03T21:05:09'],
    ['Added on Monday, 3 December 12 21:33:43 GMT+00:59', '2012-12-03T21:33:43'],
    ['Hinzugefügt am Sonntag, 27. Oktober 2013 um 11:18:21 Uhr', '2013-10-27T11:18:21'],
    ["Añadido el lunes 31 de julio de 2017 22H46' GMT", '2017-07-31T22:46:00'],
    ['添加于 2018年7月23日星期一 上午12:06:08', '2018-07-23T00:06:08'],
    ['Added on Monday, 3 March 2025 25:14:02', null],
    ['Added on Monday, 3 Smarch 2025 10:14:02', null],
  ])('reads “%s” as %s', (text, isoTime) => {
    expect(parseIsoTime(text)).toBe(isoTime);
  });

  it.each(['en-GB', 'en-US', 'de', 'es', 'fr', 'it', 'nl', 'pt-BR', 'ru', 'ja', 'zh'])(
    'reads every month in %s',
    (locale) => {
      const dates = Array.from({ length: 12 }, (_, monthIndex) => new Date(2024, monthIndex, 15, 10, 30));

      const times = dates.map((date) =>
        createDateParser()(`${date.toLocaleDateString(locale, { dateStyle: 'full' })} 10:30:00`),
      );

      expect(times).toEqual(dates.map(Number));
    },
  );

  it('is local time on a day when the clocks change', () => {
    const script = `import { createDateParser } from './src/domain/import/kindle/date';
      console.log(new Date(createDateParser()('Added on Sunday, 30 March 2025 10:00:00')).toISOString());`;

    const output = execFileSync('npx', ['tsx', '-e', script], {
      env: { ...process.env, TZ: 'Europe/Berlin' },
    });

    expect(output.toString().trim()).toBe('2025-03-30T08:00:00.000Z');
  });
});

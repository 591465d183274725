import { parseNumericDate } from '../../../src/domain/import/numericDate';
import { buildLabel } from '../../builders';
import { buildBlock, importText, parseContent } from '../../clippings';

const HEADER = 'Highlight,Book Title,Book Author,Note,Tags,Location Type,Location,Highlighted at';
const ROW =
  'Trees remember.,The Quiet Orchard,Mara Linde,My note,time,location,140,2025-03-14 10:14:00+00:00';
const CSV = `${HEADER}\n${ROW}\n`;

describe('Readwise CSV', () => {
  it.each([
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['a byte order mark and CRLF', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
    ['an upper-case header', `${HEADER.toUpperCase()}\n${ROW}`],
    ['empty rows', `${HEADER}\n\n,,,,,,,\n${ROW}\n,,,,,,,\n`],
    ['a title above the header', `My highlights,,,\n\n${CSV}`],
    ['every cell quoted', CSV.replace(/[^,\n]+/g, '"$&"')],
  ])('gives the same clippings with %s', (_description, text) => {
    expect(parseContent(text)).toEqual(parseContent(CSV));
  });

  it.each([
    ['1 400', '1400'],
    ['"1,400"', '1400'],
    ['1400.0', '1400'],
    ['1.40E+03', '1400'],
    ['１４００', '1400'],
    ['#DIV/0!', null],
  ])('reads the location cell %s as %s', (cell, location) => {
    expect(importText(CSV.replace('140', cell)).cards[0].location).toBe(location);
  });

  it('reads every row of a file that takes many steps', () => {
    const rows = Array.from({ length: 1_000 }, (_, index) => `"Line one\nof ${index}",Book,,,,,,`);

    expect(importText([HEADER, ...rows].join('\n')).summary).toMatchObject({
      addedCount: 1_000,
      parsedCount: 1_000,
      failedCount: 0,
    });
  });

  it('reads a tab-separated file whose first column is blank', () => {
    expect(parseContent(`,${HEADER}\n,${ROW}`.replaceAll(',', '\t')).books).toEqual(parseContent(CSV).books);
  });

  it('does not attach a note that a Kindle import made into a card', () => {
    const { library } = importText(buildBlock({ label: 'Note on page 9 | Location 140', text: 'My note' }));

    expect(importText(CSV, library).summary).toMatchObject({ attachedNoteCount: 0, duplicateCount: 1 });
  });

  it('keeps the tags of a repeated row', () => {
    expect(importText(CSV + ROW.replace(',time,', ',craft,')).cards[0].tagIds).toHaveLength(2);
  });

  it('attaches a note whose text equals another highlight', () => {
    const text = `${HEADER}\nStoicism,Book,,,,,,\nBear and forbear.,Book,,stoicism,,,,`;

    expect(importText(text).cards).toMatchObject([{ comment: '' }, { comment: 'stoicism' }]);
  });

  it('reports a row with an unclosed quote', () => {
    expect(parseContent(`${CSV}"Cut off,Book`).unparsedBlocks).toEqual([
      { reason: 'not_a_clipping', rawText: '"Cut off,Book' },
    ]);
  });

  it('keeps a tag name of over 40 characters in the comment', () => {
    const name = 'a'.repeat(41);

    expect(importText(CSV.replace(',time,', `,${name},`)).cards[0]).toMatchObject({
      tagIds: [],
      comment: `My note\n\n${name}`,
    });
  });

  it('adds its tags to a card that came from a Kindle', () => {
    const { library } = importText(
      buildBlock({ label: 'Highlight on Location 139-141', text: 'Trees remember.' }),
    );

    expect(importText(CSV, { ...library, tags: [buildLabel('Time')] }).cards).toMatchObject([
      { tagIds: ['Time'] },
    ]);
  });
});

describe('a numeric date', () => {
  it.each([
    ['3/14/2025 1:05 PM', '2025-03-14T13:05:00Z'],
    ['14/03/2025 13:05', '2025-03-14T13:05:00Z'],
    ['04.03.2025 13:05:09', '2025-03-04T13:05:09Z'],
    ['2025/3/4', '2025-03-04T00:00:00Z'],
  ])('reads %s', (text, isoTime) => {
    expect(parseNumericDate(text)).toBe(Date.parse(isoTime));
  });

  it.each(['03/04/2025 10:00', '2025-02-31', '45720', '20', ''])('gives null for “%s”', (text) => {
    expect(parseNumericDate(text)).toBeNull();
  });
});

describe('Kindle notebook', () => {
  function buildNotebook(...entries: [string, string][]) {
    const body = entries.map(
      ([heading, text]) => `<h3 class='noteHeading'>${heading}</div><div class='noteText'>${text}</h3>`,
    );
    return `<html><body><div class='bodyContainer'><h1><div class='bookTitle'>Tides</div></h1>${body.join('\n')}</div></body></html>`;
  }

  it('reads the mismatched tags of the desktop apps', () => {
    const html = buildNotebook(
      ['Highlight (yellow) - Location 30', 'First'],
      ['Highlight (blue) - Location 90', 'Second'],
    );

    expect(importText(html).cards).toMatchObject([{ excerpt: 'First' }, { excerpt: 'Second' }]);
  });

  it('ignores kind and position words in a chapter title', () => {
    const html = buildNotebook(['Note - Highlights of page 9 &gt; Location 30', 'My note']);

    expect(importText(html).cards).toMatchObject([{ kind: 'note', page: null, location: '30' }]);
  });

  it('keeps a note far from the previous highlight as its own card', () => {
    const html = buildNotebook(
      ['Highlight (yellow) - Location 30', 'First'],
      ['Note - Location 900', 'My note'],
    );

    expect(importText(html).cards).toMatchObject([{ comment: '' }, { kind: 'note' }]);
  });

  it('reports a truncated highlight and does not import half of it', () => {
    const html = buildNotebook(
      ['Highlight - Location 30', 'First'],
      ['Highlight - Location 90', 'Second half'],
    );

    expect(importText(html.slice(0, html.indexOf(' half'))).summary).toMatchObject({
      addedCount: 1,
      failedCount: 1,
    });
  });
});

describe('KOReader JSON', () => {
  const documents = ['Tides', 'Almanac'].map((title) => ({
    title,
    author: 'A\nB',
    entries: [{ text: 'Passage', page: 3 }],
  }));

  it('reads several books', () => {
    expect(parseContent(JSON.stringify({ documents })).books).toMatchObject([
      { title: 'Tides', author: 'A, B' },
      { title: 'Almanac' },
    ]);
  });

  it('refuses a truncated file as damaged', () => {
    expect(() => parseContent(JSON.stringify({ documents }).slice(0, -5))).toThrow('damaged_file');
  });
});

describe('Kobo annotations', () => {
  const annotations = ['0.9', '0.1'].map(
    (progress) =>
      `<annotation><target><fragment progress="${progress}"><text>At ${progress}</text></fragment></target></annotation>`,
  );
  const xml = `<annotationSet><publication><dc:title>Tides</dc:title></publication>${annotations.join('')}</annotationSet>`;

  it('orders cards by progress', () => {
    expect(importText(xml).cards.map((card) => card.excerpt)).toEqual(['At 0.1', 'At 0.9']);
  });

  it('reports a truncated annotation', () => {
    expect(importText(xml.slice(0, xml.indexOf('At 0.1') + 2)).summary).toMatchObject({
      addedCount: 1,
      failedCount: 1,
    });
  });
});

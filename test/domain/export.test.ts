import { Parser } from 'commonmark';
import fc from 'fast-check';
import { createExportPath } from '../../src/domain/export/exportPath';
import { renderExport, type ExportOptions } from '../../src/domain/export/renderExport';
import { collapseWhitespace } from '../../src/domain/text';
import { buildBook, buildCard, buildCards, buildExportOptions } from '../builders';

const CARD = buildCard({
  excerpt: 'Trees remember.',
  page: 12,
  location: '140-142',
  comment: 'Opening',
  citationNote: 'Linde 2019',
});

function renderText(options: Partial<ExportOptions> = {}, cards = [CARD], books = [buildBook()]) {
  return [...renderExport(books, cards, buildExportOptions(options))].join('');
}

/** Returns the text of a parsed node. Markup that the layout does not use shows up as its type in brackets. */
function readNodeText(node): string {
  if (node.type === 'text') return node.literal;
  if (node.type === 'linebreak') return '\n';
  const childTexts = [];
  for (let child = node.firstChild; child; child = child.next) childTexts.push(readNodeText(child));
  if (['document', 'block_quote'].includes(node.type)) return childTexts.join('\n\n');
  return ['paragraph', 'heading', 'strong'].includes(node.type) ? childTexts.join('') : `[${node.type}]`;
}

function expectTextToSurvive(text: string) {
  const title = collapseWhitespace(text);
  const markdown = renderText(
    {},
    [buildCard({ excerpt: text, comment: text })],
    [buildBook({ title, author: title })],
  );

  expect(readNodeText(new Parser().parse(markdown))).toBe(
    `${title}\n\n${title}\n\n${text}\n\nComment: ${text}`,
  );
}

describe('the layout', () => {
  it('writes Markdown', () => {
    expect(renderText()).toBe(
      '# The Quiet Orchard\n\nMara Linde\n\n> Trees remember.\n\nPage 12 · Location 140-142\n\n**Comment:** Opening\n\n**Citation note:** Linde 2019\n\n',
    );
  });

  it('writes plain text with separators and no escapes', () => {
    expect(renderText({ format: 'txt' }, [buildCard({ excerpt: '*Trees*', comment: 'Opening' })])).toBe(
      `${'='.repeat(40)}\nThe Quiet Orchard\nMara Linde\n\n${'-'.repeat(40)}\n\n*Trees*\n\nComment: Opening\n\n`,
    );
  });

  it.each([
    ['includesComments', 'Opening'],
    ['includesCitationNotes', 'Linde 2019'],
  ])('omits the field when %s is off', (optionName, text) => {
    expect(renderText({ [optionName]: false })).not.toContain(text);
  });

  it('writes one heading per book that has cards', () => {
    const books = [
      buildBook(),
      buildBook({ id: 'book-2', title: 'Almanac' }),
      buildBook({ id: 'book-3', title: 'Unused' }),
    ];

    const markdown = renderText({}, [...buildCards(2), buildCard({ bookId: 'book-2' })], books);

    expect(markdown.match(/^# .*/gm)).toEqual(['# Almanac', '# The Quiet Orchard']);
  });
});

describe('a CommonMark parser', () => {
  it.each([
    '# Heading #',
    '*a* **b** _c_',
    '`code`\n```\nfence',
    '<script>alert(1)</script>',
    '- a\n+ b\n1. c\n2) d',
    'a\n\nb\n\n\n\nc',
    'a\n    indented',
    'Title\n===\n---',
    '![image](https://example.com/a.png)',
    '&amp; \\',
    '> quote',
  ])('gets back %j', (text) => {
    expectTextToSurvive(text);
  });

  it('gets back any text', () => {
    const textArbitrary = fc
      .string({ unit: fc.constantFrom(...'a1 \t\n\n\u00a0#*_`<>[]()!&;\\-+.=~|:'), size: 'medium' })
      .map((text) => text.trim());

    fc.assert(fc.property(textArbitrary.filter(Boolean), expectTextToSurvive), { numRuns: 500 });
  });
});

describe('the file name', () => {
  const date = new Date('2027-01-09T12:00:00Z');

  it.each([
    ['../a/b: c?', 'exports/__a_b_ c_-2027-01-09.md'],
    ['山居笔记 Éclipse', 'exports/山居笔记 Éclipse-2027-01-09.md'],
    ['100% [draft]', 'exports/100_ _draft_-2027-01-09.md'],
  ])('is safe for “%s”', (name, expectedPath) => {
    expect(createExportPath(name, 'md', date, [])).toBe(expectedPath);
  });

  it('is capped in bytes without splitting a character', () => {
    expect(createExportPath('🌳'.repeat(150), 'txt', date, [])).toBe(
      `exports/${'🌳'.repeat(50)}-2027-01-09.txt`,
    );
  });

  it('gets a counter when it is in use in any letter case', () => {
    expect(
      createExportPath('Time', 'md', date, ['exports/time-2027-01-09.md', 'exports/Time-2027-01-09-2.md']),
    ).toBe('exports/Time-2027-01-09-3.md');
  });
});

import { deleteCards } from '../../src/domain/library/cards';
import type { SearchFilters } from '../../src/domain/search/filters';
import { parseQuery } from '../../src/domain/search/query';
import { SearchIndex } from '../../src/domain/search/SearchIndex';
import { buildSnippet } from '../../src/domain/search/snippet';
import { runTaskSync } from '../../src/domain/task';
import type { Card } from '../../src/domain/types';
import { buildCard, buildLibrary } from '../builders';

function isFound(query: string, fields: Partial<Card> = {}, filters: SearchFilters = {}) {
  return (
    new SearchIndex().findCards(buildLibrary({ cards: [buildCard(fields)] }), parseQuery(query), filters)
      .length === 1
  );
}

function markMatches(text: string, query: string) {
  return buildSnippet(text, parseQuery(query), 10)
    .map((span) => (span.isMatch ? `[${span.text}]` : span.text))
    .join('');
}

describe('a query', () => {
  it.each(['winters', 'mycomment', 'mycitation', 'orchard', 'linde', 'linde survived mycomment'])(
    'finds “%s” across the five fields',
    (query) => {
      expect(isFound(query, { comment: 'mycomment', citationNote: 'mycitation' })).toBe(true);
    },
  );

  it.each([
    ['CAFE', 'un café'],
    ['café', 'a cafe'],
    ['strasse', 'Straße'],
    ['soren', 'Søren'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İstanbul'],
    ["don't", 'don’t'],
    ['ember', 'remember'],
    ['冬天', '树记得冬天的雪'],
    ['“the winters”', 'the\n\nwinters'],
    ['c++ (a*', 'c++ (a*b)'],
  ])('finds “%s” in %j', (query, excerpt) => {
    expect(isFound(query, { excerpt })).toBe(true);
  });

  it.each(['trees zeppelin', '"winters remember"', 't.ees', '"survived. mycomment"'])(
    'does not find %s',
    (query) => {
      expect(isFound(query, { comment: 'mycomment' })).toBe(false);
    },
  );

  it('combines filters with AND', () => {
    expect(isFound('', { tagIds: ['time'] }, { tag: 'time', status: 'mastered' })).toBe(false);
  });

  it('lists matches in a card’s own text before matches in its book’s title', () => {
    const library = buildLibrary({ cards: [buildCard(), buildCard({ id: 'own', excerpt: 'An orchard' })] });

    expect(new SearchIndex().findCards(library, parseQuery('orchard'), {})).toMatchObject([
      { id: 'own' },
      { id: 'card-1' },
    ]);
  });

  it('does not find a card that was deleted after it was indexed', () => {
    const index = new SearchIndex();
    const library = buildLibrary({ cards: [buildCard()] });
    runTaskSync(index.update(library));

    expect(index.findCards(deleteCards(library, [buildCard()]), parseQuery('trees'), {})).toEqual([]);
  });
});

describe('a snippet', () => {
  it.each([
    ['Große Straße', 'strasse', 'Große [Straße]'],
    ['cafe\u0301 noir', 'cafe', '[cafe\u0301] noir'],
    ['🌳 tree and tree', 'tree', '🌳 [tree] and [tree]'],
    ['remember', 'remem ember', '[remember]'],
  ])('marks %s for “%s”', (text, query, expectedText) => {
    expect(markMatches(text, query)).toBe(expectedText);
  });

  it('starts at a word shortly before a deep match', () => {
    expect(markMatches(`${'filler '.repeat(500)}winter roots`, 'winter')).toBe('…filler [winter] roots');
  });
});

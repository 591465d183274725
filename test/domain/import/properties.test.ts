import fc from 'fast-check';
import { parseBackup } from '../../../src/domain/backup/parseBackup';
import {
  deleteBook,
  addBookIfMissing,
  mergeBooks,
  renameBook,
  setBookTopics,
} from '../../../src/domain/library/books';
import { addCard, deleteCards, editCard } from '../../../src/domain/library/cards';
import { EMPTY_LIBRARY } from '../../../src/domain/library/emptyLibrary';
import { deleteLabel } from '../../../src/domain/library/labels';
import { getAllCards } from '../../../src/domain/library/queries';
import { answerCard } from '../../../src/domain/review/answers';
import { runTaskSync } from '../../../src/domain/task';
import type { Book, Card, ChangeContext, Library } from '../../../src/domain/types';
import { buildCardInput, buildContext } from '../../builders';
import { buildBlock, importText, parseContent } from '../../clippings';
import { buildBackupText } from '../../launchStore';

const blockArbitrary = fc
  .record({
    titleLine: fc.constantFrom('Tides (Ferreira)', 'tides (ferreira)', 'Almanac', 'Orchard (Linde)'),
    label: fc
      .tuple(
        fc.constantFrom('Highlight', 'Highlight', 'Note', 'Bookmark'),
        fc.constantFrom('Location 10-12', 'Location 12', 'page 7 | Location 11-20', 'page 7', 'page xiv', ''),
      )
      .map((parts) => parts.join(' on ')),
    time: fc.constantFrom('10:00:00', '10:00:05', '11:00:00'),
    text: fc.constantFrom(
      '',
      'Trees',
      'Trees remember',
      'Trees remember winters',
      'A harbour',
      'Ask why',
      'long '.repeat(60),
      'long '.repeat(1_000),
    ),
  })
  .map(buildBlock);
const fileArbitrary = fc
  .array(blockArbitrary, { maxLength: 25, size: 'max' })
  .map((blocks) => buildBlock() + blocks.join(''));
const CSV =
  'Highlight,Book Title,Book Author,Note,Tags\nA harbour,Tides,Ferreira,Ask why,"sea,craft"\nOnly here,Almanac,,,sea';

type Edit = (library: Library, card: Card, otherBook: Book, context: ChangeContext) => Library;

const EDITS: Edit[] = [
  (library, card) => deleteCards(library, [card]),
  (library, card) => deleteBook(library, card.bookId),
  (library, card, otherBook, context) => mergeBooks(library, card.bookId, otherBook.id, context),
  (library, card, _book, context) =>
    renameBook(library, card.bookId, { title: context.createId(), author: '' }, context),
  (library, _card, _book, context) => addBookIfMissing(library, { title: 'Almanac', author: '' }, context),
  (library, card, _book, context) =>
    editCard(library, card, buildCardInput({ excerpt: 'Rewritten', page: 3, tagNames: ['mine'] }), context),
  (library, card, book, context) =>
    addCard(library, book.id, buildCardInput({ excerpt: card.excerpt }), context),
  (library, card, _book, context) => answerCard(library, card, 'mastered', context),
  (library, card, _book, context) => deleteLabel(library, 'tags', card.tagIds[0], context),
  (library, card, _book, context) => setBookTopics(library, card.bookId, ['Nature'], context),
];
const editsArbitrary = fc.array(fc.tuple(fc.nat(EDITS.length - 1), fc.nat(), fc.nat()), { maxLength: 12 });

function importFiles(text: string, library = EMPTY_LIBRARY) {
  return importText(CSV, importText(text, library).library).library;
}

function applyEdits(initialLibrary: Library, edits: number[][]) {
  return edits.reduce((library, [editIndex, cardIndex, bookIndex]) => {
    const cards = getAllCards(library);
    if (cards.length === 0) return library;
    return EDITS[editIndex](
      library,
      cards[cardIndex % cards.length],
      library.books[bookIndex % library.books.length],
      buildContext(),
    );
  }, initialLibrary);
}

it('changes nothing when files are imported again after any edits', () => {
  fc.assert(
    fc.property(fileArbitrary, editsArbitrary, (text, edits) => {
      const edited = applyEdits(importFiles(text), edits);

      expect({ ...importFiles(text, edited), importRuns: [] }).toEqual({ ...edited, importRuns: [] });
    }),
    { numRuns: 300 },
  );
});

it('restores an equal library from a backup made after any edits', () => {
  fc.assert(
    fc.property(fileArbitrary, editsArbitrary, (text, edits) => {
      const edited = applyEdits(importFiles(text), edits);

      expect(runTaskSync(parseBackup(Buffer.from(buildBackupText(edited)))).library).toEqual(edited);
    }),
  );
});

it('counts every block exactly once, however the blocks are damaged', () => {
  const damagedBlockArbitrary = fc
    .tuple(blockArbitrary, fc.nat(60), fc.string({ unit: 'binary' }))
    .map(([block, index, noise]) => `x${block.slice(0, index)}${noise}${block.slice(index)}`);

  fc.assert(
    fc.property(
      fc.array(fc.oneof(blockArbitrary, damagedBlockArbitrary), { maxLength: 30, size: 'max' }),
      fc.boolean(),
      (blocks, shouldMergeVersions) => {
        const { summary } = importText(buildBlock() + blocks.join(''), EMPTY_LIBRARY, {
          shouldMergeVersions,
        });

        const { addedCount, duplicateCount, failedCount, attachedNoteCount, mergedVersionCount } = summary;
        expect(addedCount + duplicateCount + failedCount + attachedNoteCount + mergedVersionCount).toBe(
          blocks.length + 1,
        );
      },
    ),
    { numRuns: 300 },
  );
});

it('throws only ImportError, whatever follows the start of any format', () => {
  const prefixes = [
    '',
    '{"entries":',
    '<annotationSet>',
    '<div class="noteHeading">',
    'Highlight,Book Title\n',
    '==========\n',
  ];
  const noiseArbitrary = fc.string({ unit: fc.constantFrom(...'",\n\r<>[]{}|-=a1 \ufeff'), size: 'medium' });

  function getErrorName(text: string) {
    try {
      parseContent(text);
      return 'none';
    } catch (error) {
      return (error as Error).name;
    }
  }

  fc.assert(
    fc.property(fc.constantFrom(...prefixes), noiseArbitrary, (prefix, noise) => {
      expect(['none', 'ImportError']).toContain(getErrorName(prefix + noise));
    }),
    { numRuns: 500 },
  );
});

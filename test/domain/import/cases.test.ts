// Each *.expected.json names the files to import in order, and the fields to compare.
import sortBy from 'lodash/sortBy';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { inspectFiles } from '../../../dev/inspectFiles';

type Books = ReturnType<typeof inspectFiles>['books'];

function sortBooks(books: Books) {
  return sortBy(books, 'title').map((book) => ({
    ...book,
    cards: sortBy(book.cards, 'excerpt', 'location').map((card) =>
      card.tags ? { ...card, tags: sortBy(card.tags) } : card,
    ),
  }));
}

describe.each(['kindle', 'other-formats'])('%s', (directoryName) => {
  const directory = path.join(__dirname, '../../fixtures/import', directoryName);
  const readFixture = (fileName: string) => readFileSync(path.join(directory, fileName));

  it.each(readdirSync(directory).filter((fileName) => fileName.endsWith('.expected.json')))(
    'gives %s',
    (fileName) => {
      const expected = JSON.parse(readFixture(fileName).toString());

      const { runs, books } = JSON.parse(
        JSON.stringify(inspectFiles(expected.files.map(readFixture))).replace(/\.\d{3}Z"/g, '"'),
      );

      expect({ runs, books: sortBooks(books) }).toMatchObject({
        runs: expected.runs,
        books: sortBooks(expected.books),
      });
    },
  );
});

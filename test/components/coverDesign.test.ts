import { getCoverLetter } from '../../src/components/books/coverDesign';

it.each([
  ['The Quiet Orchard', 'Q'],
  ['Theory of Tides', 'T'],
  ['L’été', 'É'],
  ['“quoted”', 'Q'],
  ['《山居笔记》', '山'],
  ['1984', '1'],
  ['A', 'A'],
])('shows the first letter of “%s” after any article', (title, letter) => {
  expect(getCoverLetter(title)).toBe(letter);
});

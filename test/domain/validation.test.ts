import {
  parseCardForm,
  validateBookIdentity,
  validateCardForm,
  validateLabelName,
} from '../../src/domain/validation';
import { buildCardInput, buildLabel } from '../builders';

const FORM = { ...buildCardInput(), location: '', page: '' };

describe.each([
  ['excerpt', 20_000, (excerpt: string) => validateCardForm({ ...FORM, excerpt }).excerpt],
  ['comment', 5_000, (comment: string) => validateCardForm({ ...FORM, comment }).comment],
  [
    'citation note',
    5_000,
    (citationNote: string) => validateCardForm({ ...FORM, citationNote }).citationNote,
  ],
  ['title', 300, (title: string) => validateBookIdentity({ title, author: '' }).title],
  ['author', 200, (author: string) => validateBookIdentity({ title: 'Tides', author }).author],
  ['tag or topic name', 40, (name: string) => validateLabelName(name, [])],
])('the %s', (_fieldName, limit, validate) => {
  it(`accepts ${limit} characters`, () => {
    expect(validate('a'.repeat(limit))).toBeUndefined();
  });

  it(`refuses ${limit + 1} characters`, () => {
    expect(validate('a'.repeat(limit + 1))).toEqual({ code: 'tooLong', limit });
  });
});

it.each([
  ['excerpt', validateCardForm({ ...FORM, excerpt: ' \n' }).excerpt],
  ['title', validateBookIdentity({ title: ' ', author: '' }).title],
  ['tag or topic name', validateLabelName(' ', [])],
])('refuses a blank %s', (_fieldName, error) => {
  expect(error).toEqual({ code: 'required' });
});

it.each(['', '1', ' 100000 '])('accepts the page “%s”', (page) => {
  expect(validateCardForm({ ...FORM, page }).page).toBeUndefined();
});

it.each(['0', '100001', '-1', '1.5', '1e3', 'xiv'])('refuses the page “%s”', (page) => {
  expect(validateCardForm({ ...FORM, page }).page?.code).toBe('invalidPage');
});

it('refuses a name that differs from another only in case and spacing', () => {
  expect(validateLabelName(' Book  Club', [buildLabel('book club')])).toEqual({ code: 'duplicateName' });
});

it('turns a blank location and page into null', () => {
  expect(parseCardForm({ ...FORM, location: ' ', page: ' ' })).toMatchObject({ location: null, page: null });
});

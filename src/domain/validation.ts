import type { BookIdentity } from './library/bookIdentity';
import type { CardInput } from './library/cards';
import {
  isValidPage,
  MAX_AUTHOR_LENGTH,
  MAX_CITATION_NOTE_LENGTH,
  MAX_COMMENT_LENGTH,
  MAX_EXCERPT_LENGTH,
  MAX_LABEL_NAME_LENGTH,
  MAX_LOCATION_LENGTH,
  MAX_PAGE,
  MAX_TITLE_LENGTH,
} from './limits';
import { collapseWhitespace, normalizeLineEnds, normalizeText } from './text';
import type { Label } from './types';

export interface FieldError {
  code: 'required' | 'tooLong' | 'invalidPage' | 'duplicateName';
  limit?: number;
}

export type FieldErrors<Form> = { [Field in keyof Form]?: FieldError | undefined };

/** A `CardInput` as the reader types it. */
export interface CardForm extends Omit<CardInput, 'location' | 'page'> {
  location: string;
  page: string;
}

export function validateText(text: string, maxLength: number): FieldError | undefined {
  return text.trim().length > maxLength ? { code: 'tooLong', limit: maxLength } : undefined;
}

function validateRequiredText(text: string, maxLength: number): FieldError | undefined {
  return text.trim() === '' ? { code: 'required' } : validateText(text, maxLength);
}

function validatePage(rawText: string): FieldError | undefined {
  const text = rawText.trim();
  const isValid = text === '' || (/^\d+$/.test(text) && isValidPage(Number(text)));
  return isValid ? undefined : { code: 'invalidPage', limit: MAX_PAGE };
}

export function hasErrors<Form>(errors: FieldErrors<Form>): boolean {
  return Object.values(errors).some(Boolean);
}

export function validateCardForm(form: CardForm): FieldErrors<CardForm> {
  return {
    excerpt: validateRequiredText(form.excerpt, MAX_EXCERPT_LENGTH),
    location: validateText(form.location, MAX_LOCATION_LENGTH),
    page: validatePage(form.page),
    comment: validateText(form.comment, MAX_COMMENT_LENGTH),
    citationNote: validateText(form.citationNote, MAX_CITATION_NOTE_LENGTH),
  };
}

/** `form` must be valid. */
export function parseCardForm(form: CardForm): CardInput {
  return {
    ...form,
    excerpt: normalizeLineEnds(form.excerpt).trim(),
    location: collapseWhitespace(form.location) || null,
    page: Number(form.page) || null,
    comment: normalizeLineEnds(form.comment).trim(),
    citationNote: normalizeLineEnds(form.citationNote).trim(),
  };
}

export function validateBookIdentity({ title, author }: BookIdentity): FieldErrors<BookIdentity> {
  return {
    title: validateRequiredText(title, MAX_TITLE_LENGTH),
    author: validateText(author, MAX_AUTHOR_LENGTH),
  };
}

export function validateLabelName(name: string, otherLabels: Label[]): FieldError | undefined {
  const normalizedName = normalizeText(name);
  const isDuplicate = otherLabels.some((label) => normalizeText(label.name) === normalizedName);
  return isDuplicate ? { code: 'duplicateName' } : validateRequiredText(name, MAX_LABEL_NAME_LENGTH);
}

// The HTML notebook that the Kindle apps export: one book, as a flat series of elements with known classes.
import { scaleProgress, visitItems, type Task } from '../../task';
import { collapseWhitespace } from '../../text';
import { ClippingCollector } from '../ClippingCollector';
import { createLabelParser, MAX_LABEL_LENGTH } from '../kindle/label';
import type { Clipping, ParsedFile } from '../types';
import { streamMarkup } from './markup';

const FIELD_CLASSES = ['bookTitle', 'authors', 'sectionHeading', 'noteHeading', 'noteText'];
const BLOCK_TAGS = ['div', 'h1', 'h2', 'h3'];
/** The Chinese desktop app writes "Author:" before the name. */
const AUTHOR_PREFIX = /^\s*作者[:：]/;

/** A Kindle location is 150 bytes of the book, and a character takes up to 3. */
const MIN_CHARACTERS_PER_LOCATION = 50;
const LOCATION_TOLERANCE = 3;

interface Field {
  className: string;
  text: string;
}

interface NotebookEntry {
  heading: string;
  text: string;
}

/** The desktop apps mismatch their tags, so a field ends at any block end tag or at the next field. */
function* readFields(html: string): Task<Field[]> {
  const fields: Field[] = [];
  let openField: Field | null = null;

  function closeField(): void {
    if (openField) fields.push(openField);
    openField = null;
  }

  yield* streamMarkup(html, {
    onopentag(tagName, { class: className = '' }) {
      if (tagName === 'br' && openField) openField.text += '\n';
      if (!FIELD_CLASSES.includes(className)) return;
      closeField();
      openField = { className, text: '' };
    },
    ontext(text) {
      if (openField) openField.text += text;
    },
    onclosetag(tagName) {
      if (BLOCK_TAGS.includes(tagName)) closeField();
    },
  });
  return fields;
}

function getEntries(fields: Field[]): NotebookEntry[] {
  return fields.flatMap((field, index) => {
    if (field.className !== 'noteHeading') return [];
    const nextField = fields[index + 1];
    const text = nextField?.className === 'noteText' ? nextField.text : '';
    return { heading: collapseWhitespace(field.text), text };
  });
}

/** Removes the chapter, which can contain any word, from `Note - Chapter 3 > Page 12 · Location 142`. */
function getLabelText(heading: string): string {
  const chapterStart = heading.search(/[-–]/);
  const chapterEnd = heading.lastIndexOf('>');
  const hasChapter = chapterStart !== -1 && chapterEnd > chapterStart;
  const label = hasChapter ? heading.slice(0, chapterStart) + heading.slice(chapterEnd) : heading;
  return label.slice(0, MAX_LABEL_LENGTH);
}

/** A heading gives only the start of a highlight, while its note is positioned at the end. */
function isNoteOnHighlight(note: Clipping, highlight: Clipping): boolean {
  if (note.location && highlight.location) {
    const distance = note.location.start - highlight.location.start;
    const maxDistance = highlight.text.length / MIN_CHARACTERS_PER_LOCATION + LOCATION_TOLERANCE;
    return distance >= 0 && distance <= maxDistance;
  }
  const isOnNextPage = typeof highlight.page === 'number' && note.page === highlight.page + 1;
  return note.page === highlight.page || isOnNextPage;
}

export function isKindleNotebook(text: string): boolean {
  return text.startsWith('<') && text.includes('noteHeading');
}

export function* parseKindleNotebook(html: string): Task<ParsedFile> {
  const fields = yield* scaleProgress(readFields(html), 0, 0.9);
  const getFieldText = (className: string): string =>
    fields.find((field) => field.className === className)?.text ?? '';
  const collector = new ClippingCollector();
  const book = collector.getBook({
    title: getFieldText('bookTitle'),
    author: getFieldText('authors').replace(AUTHOR_PREFIX, ''),
  });
  const parseLabel = createLabelParser();
  let previousHighlight: Clipping | null = null;

  function addEntry({ heading, text }: NotebookEntry): void {
    const rawText = `${heading}\n${text.trim()}`;
    const label = parseLabel(getLabelText(heading));
    if (!label) return collector.addUnparsedBlock('not_a_clipping', rawText);

    const clipping: Clipping = { ...label, text, time: null };
    if (clipping.kind === 'highlight') previousHighlight = clipping;
    if (clipping.kind === 'note' && previousHighlight && isNoteOnHighlight(clipping, previousHighlight)) {
      clipping.parent = previousHighlight;
    }
    collector.addClipping(book, clipping, rawText);
  }

  yield* scaleProgress(visitItems(getEntries(fields), addEntry), 0.9, 1);
  return collector.getParsedFile('kindle_notebook');
}

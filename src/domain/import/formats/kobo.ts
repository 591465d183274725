// A Kobo `.annot` file: one book, in the XML of Adobe Digital Editions.
import type { Task } from '../../task';
import { ClippingCollector } from '../ClippingCollector';
import { parseNumericDate } from '../numericDate';
import type { Clipping, ParsedFile } from '../types';
import { streamMarkup } from './markup';

interface Annotation {
  text: string;
  note: string;
  date: string;
  progress: number;
}

function createAnnotation(): Annotation {
  return { text: '', note: '', date: '', progress: NaN };
}

function createHighlight({ text, date, progress }: Annotation): Clipping {
  const time = parseNumericDate(date);
  const highlight: Clipping = { kind: 'highlight', text, location: null, page: null, time };
  return Number.isFinite(progress) ? { ...highlight, progress } : highlight;
}

export function isKoboAnnotations(text: string): boolean {
  return text.startsWith('<') && text.includes('<annotationSet');
}

export function* parseKoboAnnotations(xml: string): Task<ParsedFile> {
  const collector = new ClippingCollector();
  const openTags: string[] = [];
  const authors: string[] = [];
  let title = '';
  let annotation = createAnnotation();
  let elementText = '';

  function openElement(tagName: string, attributes: Record<string, string>): void {
    openTags.push(tagName);
    elementText = '';
    if (tagName === 'annotation') annotation = createAnnotation();
    if (tagName === 'fragment') annotation.progress = parseFloat(attributes.progress ?? '');
  }

  function closeElement(): void {
    const path = openTags.slice(-2).join('/');
    openTags.pop();
    if (path === 'publication/dc:title') title = elementText;
    if (path === 'publication/dc:creator') authors.push(elementText.trim());
    if (path === 'annotation/dc:date') annotation.date = elementText;
    if (path === 'fragment/text') annotation.text = elementText;
    if (path === 'content/text') annotation.note = elementText;
    if (path !== 'annotationSet/annotation') return;

    const book = collector.getBook({ title, author: authors.join(', ') });
    const rawText = [title, annotation.date, annotation.text, annotation.note].join('\n').trim();
    collector.addHighlightWithNote(book, createHighlight(annotation), annotation.note, rawText);
  }

  yield* streamMarkup(
    xml,
    { onopentag: openElement, ontext: (text) => (elementText += text), onclosetag: closeElement },
    { xmlMode: true },
  );
  const isTruncated = openTags.includes('annotation');
  if (isTruncated) collector.addUnparsedBlock('not_a_clipping', xml.slice(xml.lastIndexOf('<annotation')));
  return collector.getParsedFile('kobo');
}

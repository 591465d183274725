// `My Clippings.txt`. A block is a title line, a header line (label, `|`, date) and the text.
import { memoizeByText } from '../../memoize';
import type { Task } from '../../task';
import { ClippingCollector } from '../ClippingCollector';
import { visitBlocks } from '../kindle/blocks';
import { createDateParser } from '../kindle/date';
import { createLabelParser, MAX_LABEL_LENGTH } from '../kindle/label';
import { parseTitleLine } from '../kindle/titleLine';
import type { Clipping, ParsedFile } from '../types';

function findLineEnd(text: string): number {
  const lineFeedIndex = text.indexOf('\n');
  const lineEnd = lineFeedIndex === -1 ? text.length : lineFeedIndex;
  const carriageReturnIndex = text.indexOf('\r');
  return carriageReturnIndex !== -1 && carriageReturnIndex < lineEnd ? carriageReturnIndex : lineEnd;
}

export function* parseKindleClippings(fileText: string): Task<ParsedFile> {
  const collector = new ClippingCollector();
  const getBook = memoizeByText((titleLine) => collector.getBook(parseTitleLine(titleLine)));
  const parseLabel = createLabelParser();
  const parseDate = createDateParser();

  function parseClipping(header: string, text: string): Clipping | null {
    const hasDash = header[0] === '-' || header[0] === '–' || header[0] === '—';
    if (!hasDash || header.length > MAX_LABEL_LENGTH) return null;
    const dateStart = header.lastIndexOf('|');
    const time = dateStart === -1 ? null : parseDate(header.slice(dateStart));
    // If the last part is not a date, it can be the location.
    const label = parseLabel(time === null ? header : header.slice(0, dateStart));
    return label && { kind: label.kind, text, location: label.location, page: label.page, time };
  }

  yield* visitBlocks(fileText, (block) => {
    const titleEnd = findLineEnd(block);
    const body = block.slice(titleEnd).trimStart();
    const headerEnd = findLineEnd(body);
    const clipping = parseClipping(body.slice(0, headerEnd), body.slice(headerEnd));
    if (clipping) collector.addClipping(getBook(block.slice(0, titleEnd)), clipping, block);
    else collector.addUnparsedBlock('not_a_clipping', block);
  });
  return collector.getParsedFile('kindle');
}

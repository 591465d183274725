import { ITEMS_PER_STEP, type Task } from '../../task';

export const BLOCK_SEPARATOR = '==========';
const LINE_PADDING = ' \t\u00a0\ufeff';

/** Whether only padding lies between `startIndex` and the line's edge in `direction`. */
function isBlankToLineEdge(text: string, startIndex: number, direction: 1 | -1): boolean {
  for (let index = startIndex; ; index += direction) {
    const character = text[index];
    if (character === '\n' || character === '\r' || character === undefined) return true;
    if (!LINE_PADDING.includes(character)) return false;
  }
}

/** Calls `visit` with each trimmed block of `text`. Text without a separator line has no blocks. */
export function* visitBlocks(text: string, visit: (block: string) => void): Task<void> {
  let blockStart = 0;
  let matchStart = text.indexOf(BLOCK_SEPARATOR);
  for (let matchCount = 1; matchStart !== -1; matchCount += 1) {
    const matchEnd = matchStart + BLOCK_SEPARATOR.length;
    if (isBlankToLineEdge(text, matchStart - 1, -1) && isBlankToLineEdge(text, matchEnd, 1)) {
      const block = text.slice(blockStart, matchStart).trim();
      if (block !== '') visit(block);
      blockStart = matchEnd;
    }
    if (matchCount % ITEMS_PER_STEP === 0) yield matchEnd / text.length;
    matchStart = text.indexOf(BLOCK_SEPARATOR, matchEnd);
  }

  const lastBlock = blockStart > 0 ? text.slice(blockStart).trim() : '';
  if (lastBlock !== '') visit(lastBlock);
}

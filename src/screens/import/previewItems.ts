import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import type { BookPlan } from '../../domain/import/plan/types';
import { UNPARSED_REASONS, type UnparsedBlock, type UnparsedReason } from '../../domain/import/types';
import type { ImportPreview } from '../../store/imports';

type PreviewRow =
  | { type: 'book'; key: string; bookPlan: BookPlan }
  | { type: 'reason'; key: string; reason: UnparsedReason; blockCount: number }
  | { type: 'block'; key: string; block: UnparsedBlock };

export type PreviewItem =
  { type: 'booksTitle' | 'unparsedTitle'; key: string } | (PreviewRow & { index: number; itemCount: number });

function buildSection(type: 'booksTitle' | 'unparsedTitle', rows: PreviewRow[]): PreviewItem[] {
  if (rows.length === 0) return [];
  return [{ type, key: type }, ...rows.map((row, index) => ({ ...row, index, itemCount: rows.length }))];
}

/** Flattens the preview's two sections into the items of one virtualised list. */
export function buildPreviewItems(
  { plan, source }: ImportPreview,
  expandedReason: UnparsedReason | null,
): PreviewItem[] {
  const bookPlans = orderBy(plan.bookPlans, (bookPlan) => bookPlan.changedCards.length > 0, 'desc');
  const bookRows = bookPlans.map((bookPlan): PreviewRow => ({ type: 'book', key: bookPlan.key, bookPlan }));

  const blocksByReason = groupBy(source.parsedFile.unparsedBlocks, (block) => block.reason);
  const unparsedRows = UNPARSED_REASONS.flatMap((reason): PreviewRow[] => {
    const blocks = blocksByReason[reason];
    if (!blocks) return [];
    const visibleBlocks = reason === expandedReason ? blocks : [];
    return [
      { type: 'reason', key: reason, reason, blockCount: blocks.length },
      ...visibleBlocks.map((block, index): PreviewRow => ({
        type: 'block',
        key: `${reason}-${index}`,
        block,
      })),
    ];
  });

  return [...buildSection('booksTitle', bookRows), ...buildSection('unparsedTitle', unparsedRows)];
}

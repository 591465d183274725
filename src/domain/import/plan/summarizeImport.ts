import partition from 'lodash/partition';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import type { BookPlan, ImportCounts, ImportPlan } from './types';

export interface ImportSummary extends ImportCounts {
  parsedCount: number;
  failedCount: number;
}

function countClippings(bookPlans: BookPlan[]): number {
  return sumBy(bookPlans, ({ counts }) => sum(Object.values(counts)));
}

/** Totals `plan`. Every clipping of a book whose key is in `excludedKeys` counts as left out. */
export function summarizeImport(plan: ImportPlan, excludedKeys: ReadonlySet<string>): ImportSummary {
  const [excludedPlans, includedPlans] = partition(plan.bookPlans, ({ key }) => excludedKeys.has(key));
  const getTotal = (name: keyof ImportCounts): number => sumBy(includedPlans, ({ counts }) => counts[name]);
  return {
    parsedCount: countClippings(plan.bookPlans) + plan.deletedBookClippingCount,
    failedCount: plan.failedCount,
    addedCount: getTotal('addedCount'),
    duplicateCount: getTotal('duplicateCount'),
    attachedNoteCount: getTotal('attachedNoteCount'),
    mergedVersionCount: getTotal('mergedVersionCount'),
    leftOutCount: getTotal('leftOutCount') + countClippings(excludedPlans) + plan.deletedBookClippingCount,
  };
}

/** The number of clippings that stay out of the library because the reader deleted them earlier. */
export function countDeletedClippings(plan: ImportPlan): number {
  return summarizeImport(plan, new Set()).leftOutCount;
}

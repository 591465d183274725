import { useMemo } from 'react';
import { foldText } from '../domain/search/foldText';
import { containsTerm, parseQuery } from '../domain/search/query';

/** Filters `items` by the rules of Search. `getText` must be stable. */
export function useMatchingItems<Item>(
  items: Item[],
  getText: (item: Item) => string,
  query: string,
): Item[] {
  const foldedTexts = useMemo(() => items.map((item) => foldText(getText(item))), [getText, items]);
  return useMemo(() => {
    const terms = parseQuery(query);
    return items.filter((_item, index) =>
      terms.every((term) => containsTerm(foldedTexts[index] ?? '', term)),
    );
  }, [foldedTexts, items, query]);
}

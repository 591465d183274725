import { useMemo } from 'react';
import { hasFilters, type SearchFilters } from '../../domain/search/filters';
import type { SearchTerm } from '../../domain/search/query';
import type { Card } from '../../domain/types';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useAppDispatch } from '../../store/hooks';
import { getSearchIndex } from '../../store/search';
import { selectBooks, selectCardsByBookId } from '../../store/selectors';

/** Returns null while there is neither a term nor a filter. */
export function useSearchResults(terms: SearchTerm[], filters: SearchFilters): Card[] | null {
  const dispatch = useAppDispatch();
  const books = useFocusedSelector(selectBooks);
  const cards = useFocusedSelector(selectCardsByBookId);
  return useMemo(() => {
    if (terms.length === 0 && !hasFilters(filters)) return null;
    return dispatch(getSearchIndex()).findCards({ books, cards }, terms, filters);
  }, [books, cards, dispatch, filters, terms]);
}

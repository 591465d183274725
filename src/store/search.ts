import type { SearchIndex } from '../domain/search/SearchIndex';
import { runTask } from '../domain/task';
import type { AppThunk } from './types';

export function getSearchIndex(): AppThunk<SearchIndex> {
  return (_dispatch, _getState, { searchIndex }) => searchIndex;
}

export function updateSearchIndex(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { searchIndex }) => runTask(searchIndex.update(getState().library));
}

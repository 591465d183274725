import debounce from 'lodash/debounce';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from '../store/hooks';
import { updateSearchIndex } from '../store/search';
import { updateSnapshot } from '../store/snapshots';

/** Lets the screen render a change before the index follows it. */
const INDEX_DELAY_MS = 300;
/** A snapshot rewrites the whole library, so a run of edits shares one. */
const SNAPSHOT_DELAY_MS = 10_000;
const MAX_SNAPSHOT_DELAY_MS = 120_000;

/** Keeps the search index and the snapshot file in step with the library. */
export function useBackgroundUpdates(): void {
  const store = useAppStore();

  useEffect(() => {
    const scheduleIndexUpdate = debounce(() => store.dispatch(updateSearchIndex()), INDEX_DELAY_MS);
    const scheduleSnapshot = debounce(() => store.dispatch(updateSnapshot()), SNAPSHOT_DELAY_MS, {
      maxWait: MAX_SNAPSHOT_DELAY_MS,
    });
    function scheduleUpdates(): void {
      void scheduleIndexUpdate();
      void scheduleSnapshot();
    }

    scheduleUpdates();
    const unsubscribe = store.subscribe(scheduleUpdates);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') void scheduleSnapshot.flush();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      scheduleIndexUpdate.cancel();
      scheduleSnapshot.cancel();
    };
  }, [store]);
}

// Damages the preview's IndexedDB, to reach the error screens.
import type { Page } from '@playwright/test';

/** Replaces the first match of `pattern` in every stored value. Without a pattern, deletes every value. */
export function editStoredValues(page: Page, pattern?: string, replacement = '') {
  return page.evaluate(
    (edit) =>
      new Promise((resolve) => {
        const request = indexedDB.open('quotefold-values');
        request.onsuccess = () => {
          const transaction = request.result.transaction('values', 'readwrite');
          const cursorRequest = transaction.objectStore('values').openCursor();
          cursorRequest.onsuccess = () => {
            const cursor = cursorRequest.result;
            if (edit.pattern) cursor?.update(cursor.value.replace(edit.pattern, edit.replacement));
            else cursor?.delete();
            cursor?.continue();
          };
          transaction.oncomplete = () => resolve(null);
        };
      }),
    { pattern, replacement },
  );
}

export function rejectWrites(page: Page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
}

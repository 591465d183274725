import chunk from 'lodash/chunk';
import { FORMAT_VERSION } from '../schema';
import { ITEMS_PER_STEP } from '../task';
import { BACKUP_FORMAT_NAME, BackupError, MAX_BACKUP_LENGTH, type Backup } from './format';

/** Yields the same text as `JSON.stringify(value)` in small pieces. `value` has no undefined properties. */
function* serializeJson(value: unknown): Generator<string> {
  if (Array.isArray(value)) {
    yield '[';
    for (const [index, items] of chunk(value, ITEMS_PER_STEP).entries()) {
      yield (index > 0 ? ',' : '') + JSON.stringify(items).slice(1, -1);
    }
    yield ']';
  } else if (typeof value === 'object' && value !== null) {
    yield '{';
    for (const [index, [key, property]] of Object.entries(value).entries()) {
      yield `${index > 0 ? ',' : ''}${JSON.stringify(key)}:`;
      yield* serializeJson(property);
    }
    yield '}';
  } else {
    yield JSON.stringify(value);
  }
}

/** Yields the text of a backup file piece by piece. Throws rather than write a file that cannot be restored. */
export function* serializeBackup(backup: Backup): Generator<string> {
  let length = 0;
  for (const piece of serializeJson({
    format: BACKUP_FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    ...backup,
  })) {
    length += piece.length;
    if (length > MAX_BACKUP_LENGTH) throw new BackupError('too_large');
    yield piece;
  }
}

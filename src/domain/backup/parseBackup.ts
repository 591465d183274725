import * as v from 'valibot';
import { decodeUtf8 } from '../decodeUtf8';
import { COLLECTION_SCHEMAS, FORMAT_VERSION, hasNewerFormatVersion, TimeSchema } from '../schema';
import { scaleProgress, type Task } from '../task';
import { assertConsistentLibrary } from './consistency';
import { BackupError, hasBackupHeader, type Backup } from './format';

const JsonSchema = v.pipe(v.string(), v.parseJson());
const BackupSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  createdAt: TimeSchema,
  library: v.object(COLLECTION_SCHEMAS),
});
const DECODING_PROGRESS = 0.8;

/** Throws `BackupError` with the cause. */
export function* parseBackup(bytes: Uint8Array): Task<Backup> {
  if (!hasBackupHeader(bytes)) throw new BackupError('foreign');
  const json = v.safeParse(JsonSchema, yield* scaleProgress(decodeUtf8(bytes), 0, DECODING_PROGRESS));
  if (!json.success) throw new BackupError('truncated');
  if (hasNewerFormatVersion(json.output)) throw new BackupError('newer_version');
  yield DECODING_PROGRESS;

  const backup = v.safeParse(BackupSchema, json.output, { abortEarly: true });
  if (!backup.success) throw new BackupError('inconsistent');
  const { createdAt, library } = backup.output;
  yield* scaleProgress(assertConsistentLibrary(library), DECODING_PROGRESS, 1);
  return { createdAt, library };
}

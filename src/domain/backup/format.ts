import type { Library } from '../types';

export const BACKUP_FORMAT_NAME = 'quotefold-backup';

/** Restore parses a backup as one string, and a Hermes string holds at most 2^28 code units. */
export const MAX_BACKUP_LENGTH = 250_000_000;
/** One UTF-16 code unit takes at most 3 bytes. */
export const MAX_BACKUP_BYTES = 3 * MAX_BACKUP_LENGTH;

/** The format name is the first property of a backup, so it lies within this many bytes. */
export const BACKUP_HEADER_BYTE_COUNT = 256;

export interface Backup {
  createdAt: string;
  library: Library;
}

export type BackupErrorCode = 'foreign' | 'truncated' | 'inconsistent' | 'newer_version' | 'too_large';

export class BackupError extends Error {
  override name = 'BackupError';
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode) {
    super(`The backup was refused with code ${code}`);
    this.code = code;
  }
}

export function hasBackupHeader(bytes: Uint8Array): boolean {
  const header = String.fromCharCode(...bytes.subarray(0, BACKUP_HEADER_BYTE_COUNT));
  return new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT_NAME}"`).test(header);
}

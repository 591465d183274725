import { BackupError } from '../domain/backup/format';
import { ImportError } from '../domain/import/ImportError';
import { i18n } from './i18n';

export interface ErrorMessage {
  title: string;
  message: string;
}

export function describeImportError(error: unknown): ErrorMessage {
  const code = error instanceof ImportError ? error.code : 'unreadable_file';
  return { title: i18n.t(`import.errors.${code}.title`), message: i18n.t(`import.errors.${code}.message`) };
}

export function describeBackupError(error: unknown): ErrorMessage {
  const code = error instanceof BackupError ? error.code : 'unreadable';
  return { title: i18n.t(`restore.errors.${code}.title`), message: i18n.t(`restore.errors.${code}.message`) };
}

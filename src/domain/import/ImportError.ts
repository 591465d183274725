export type ImportErrorCode =
  'no_clippings' | 'unreadable_file' | 'invalid_encoding' | 'file_too_large' | 'damaged_file';

/** The whole input is refused. */
export class ImportError extends Error {
  override name = 'ImportError';
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode) {
    super(`The import was refused with code ${code}`);
    this.code = code;
  }
}

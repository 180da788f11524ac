/** The limit for a file that is read into memory as a whole. */
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export type ImportErrorCode =
  | 'empty_file'
  | 'file_too_large'
  | 'missing_header'
  | 'no_weigh_ins'
  | 'unclosed_quote'
  | 'ambiguous_unit'
  | 'ambiguous_date_order'
  | 'not_a_backup'
  | 'backup_too_large'
  | 'newer_version'
  | 'incomplete_backup'
  | 'invalid_record';

/** A file was refused. `details` fills the placeholders of the user's message for `code`. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    readonly details: Record<string, string | number> = {},
  ) {
    super(message);
    this.name = 'ImportError';
  }
}

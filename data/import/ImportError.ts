export type ImportErrorCode =
  | 'cancelled'
  | 'no_cards'
  | 'invalid_encoding'
  | 'malformed_quotes'
  | 'unsupported_archive'
  | 'unsupported_package_version'
  | 'corrupt_package'
  | 'text_too_large'
  | 'package_too_large'
  | 'collection_too_large'
  | 'too_many_cards';

interface ImportErrorOptions extends ErrorOptions {
  readonly rowNumber?: number;
}

/** Ends an import before anything is saved. A problem that affects one row is a SkippedRow instead. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly rowNumber?: number;

  constructor(code: ImportErrorCode, message: string, options?: ImportErrorOptions) {
    super(message, options);
    this.name = 'ImportError';
    this.code = code;
    this.rowNumber = options?.rowNumber;
  }
}

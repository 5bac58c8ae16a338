import { Refusal } from '../errors';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;

export function checkImportSize(bytes: number): void {
  if (bytes > MAX_IMPORT_BYTES) {
    throw new Refusal(
      'This is over the import limit of 5 MB. Split it into smaller files.',
    );
  }
}

export function tooManyRows(): Refusal {
  return new Refusal(
    'This is over the import limit of 20,000 rows. Split it into smaller files.',
  );
}

export function notUtf8(): Refusal {
  return new Refusal(
    'This file is not UTF-8 text. Open it in your spreadsheet, save it as CSV UTF-8, and choose that file.',
  );
}

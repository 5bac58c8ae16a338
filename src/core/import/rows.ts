import Papa from 'papaparse';
import { Refusal } from '../errors';
import { readDateCell } from './date-cell';
import { roleOf } from './headings';
import {
  MAX_IMPORT_ROWS,
  checkImportSize,
  notUtf8,
  tooManyRows,
} from './limits';

export interface SheetRow {
  /** As a spreadsheet numbers it: from 1, empty rows included. */
  readonly number: number;
  readonly cells: readonly string[];
  readonly untrimmed: readonly string[];
}

const SEPARATORS = ['\t', ',', ';', '|'];
const PROBED_CHARACTERS = 20_000;
const PROBED_ROWS = 60;
// Leaves room for empty rows between the stays.
const MAX_PARSED_ROWS = 3 * MAX_IMPORT_ROWS;

function split(
  text: string,
  delimiter: string,
  preview: number,
): Papa.ParseResult<string[]> {
  // papaparse takes a quote as one only straight after the separator.
  const tight = text.includes(`${delimiter} "`)
    ? text.replace(
        new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g'),
        '$1$2',
      )
    : text;
  const options = { delimiter, newline: '\n', preview } as const;
  const parsed = Papa.parse<string[]>(tight, options);
  // Copied cells are not quoted, so there a stray quote is plain text.
  return parsed.errors.length > 0 && delimiter === '\t'
    ? Papa.parse<string[]>(text, { ...options, fastMode: true })
    : parsed;
}

/**
 * The separator that lays bare the most dates and headings. papaparse's own
 * guess goes by cell counts, which titles and commas in dates throw off.
 */
function separatorOf(text: string): string {
  const start = text.slice(0, PROBED_CHARACTERS);
  const scores = SEPARATORS.map(
    separator =>
      split(start, separator, PROBED_ROWS)
        .data.filter(cells => cells.length > 1)
        .flatMap(cells => {
          const dates = cells.filter(cell => readDateCell(cell.trim()));
          const headings = cells.filter(
            cell => !/\d/.test(cell) && roleOf(cell),
          );
          return headings.length > 1 ? [...dates, ...headings] : dates;
        }).length,
  );
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

/** Spreadsheets write out every row that was ever formatted. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && '\r\n\t,; '.includes(text[end - 1])) {
    end -= 1;
  }
  return text.slice(0, end);
}

/** The rows that hold anything, their cells trimmed. */
export function readRows(source: string): SheetRow[] {
  checkImportSize(source.length);
  // Decoding turns other encodings' bytes into U+FFFD, and UTF-16 leaves zeros.
  const isMarkedUtf8 = source.startsWith(Papa.BYTE_ORDER_MARK);
  if (source.includes('\0') || (source.includes('\ufffd') && !isMarkedUtf8)) {
    throw notUtf8();
  }
  const text = withoutEmptyEnd(source).replace(/\r\n?/g, '\n');
  const { data, errors } = split(text, separatorOf(text), MAX_PARSED_ROWS);
  if (data.length >= MAX_PARSED_ROWS) {
    throw tooManyRows();
  }
  if (errors.length > 0) {
    // An open quote swallows the rows after it, so none can be trusted.
    throw new Refusal(
      `Row ${
        (errors[0].row ?? 0) + 1
      } has a quotation mark that does not close its cell. Remove it and try again.`,
    );
  }
  return data
    .map((cells, index) => ({
      number: index + 1,
      cells: cells.map(cell => cell.trim()),
      untrimmed: cells,
    }))
    .filter(row => row.cells.some(cell => cell !== ''));
}

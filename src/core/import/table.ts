import type { CountryReader } from './country-cell';
import { readDateCell } from './date-cell';
import { isDateRole, roleOf, type Role } from './headings';
import { MAX_IMPORT_ROWS, tooManyRows } from './limits';
import type { SheetRow } from './rows';

export interface Column {
  readonly index: number;
  /** Empty when the sheet has none. */
  readonly heading: string;
  readonly role: Role | null;
  /** The filled cells of rows spread over the whole table. */
  readonly samples: readonly string[];
}

export interface Table {
  readonly columns: readonly Column[];
  readonly above: readonly SheetRow[];
  readonly body: readonly SheetRow[];
}

const MAX_ROWS_BEFORE_STAYS = 200;
const MAX_COLUMNS = 200;
const SAMPLED_ROWS = 100;

function datesIn({ cells }: SheetRow): number {
  return cells.slice(0, MAX_COLUMNS).filter(readDateCell).length;
}

/** How many of a stay's parts the row names; 0 for a row with a date in it. */
export function headingScore(row: SheetRow): number {
  const roles = new Set(row.cells.slice(0, MAX_COLUMNS).map(roleOf));
  const parts = [...roles].filter(
    role => isDateRole(role) || role === 'country' || role === 'place',
  );
  return parts.length > 0 && datesIn(row) === 0 ? parts.length : 0;
}

/** The heading row's position, or -1. */
function findHeadings(
  rows: readonly SheetRow[],
  readCountry: CountryReader,
): number {
  const top = rows.slice(0, MAX_ROWS_BEFORE_STAYS);
  const namesCountry = (row: SheetRow): boolean =>
    row.cells.slice(0, MAX_COLUMNS).some(cell => readCountry(cell).length > 0);
  const firstStay = top.findIndex(row => datesIn(row) > 0 && namesCountry(row));
  const before = firstStay < 0 ? top : top.slice(0, firstStay);
  const scores = before.map(headingScore);
  const best = Math.max(...scores);
  if (best >= 2) {
    return scores.indexOf(best);
  }
  // A title can hold a date and a country too, so the headings may come later.
  const later = top.findIndex(row => headingScore(row) >= 2);
  if (later >= 0) {
    return later;
  }
  // Headings in unknown words: the full row of text before the first date.
  const firstDate = firstStay < 0 ? top.findIndex(datesIn) : firstStay;
  const cells = firstDate > 0 ? top[firstDate - 1].cells : [];
  const isText =
    cells.filter(cell => /^\D+$/.test(cell)).length >= 2 &&
    !cells.some(cell => /\d/.test(cell) || readCountry(cell).length > 0);
  return isText ? firstDate - 1 : -1;
}

export function findTable(
  rows: readonly SheetRow[],
  readCountry: CountryReader,
): Table {
  const position = findHeadings(rows, readCountry);
  const headings = position < 0 ? [] : rows[position].cells;
  const body = rows.slice(position + 1);
  if (body.length > MAX_IMPORT_ROWS) {
    throw tooManyRows();
  }
  const step = Math.ceil(body.length / SAMPLED_ROWS);
  const spread = body.filter((_, index) => index % step === 0);
  // Subheadings and totals would hide what a short table's columns hold.
  const dated = spread.filter(datesIn);
  const sampled = dated.length > 0 ? dated : spread;
  const width = Math.max(
    headings.length,
    ...sampled.map(row => row.cells.length),
  );
  return {
    above: rows.slice(0, Math.max(position, 0)),
    body,
    columns: Array.from(
      { length: Math.min(width, MAX_COLUMNS) },
      (_, index) => ({
        index,
        heading: headings[index] ?? '',
        role: roleOf(headings[index] ?? ''),
        samples: sampled.map(row => row.cells[index]).filter(Boolean),
      }),
    ),
  };
}

import { Refusal } from '../errors';
import { CSV_HEADINGS } from '../export';
import type { StayDraft } from '../stays';
import { withoutAsides } from './asides';
import { findDateColumns } from './columns';
import { countryReader } from './country-cell';
import { findCountryColumn } from './country-column';
import { readDateOrSerial } from './date-cell';
import { findDateOrder, findStartSide, type DatedRow } from './date-order';
import { findDoubt } from './doubts';
import { Question, type Answers } from './question';
import { Fault, rowReader, type Layout } from './row-reader';
import { readRows, type SheetRow } from './rows';
import { findTable } from './table';
import { mindingUsStates } from './us-states';

export interface ReadRow {
  readonly row: SheetRow;
  readonly result: StayDraft | Fault;
  /** The app wrote this row, so an empty departure was not forgotten. */
  readonly isExported: boolean;
}

/**
 * Every row that is, or might be, a stay; or the next thing to ask. Throws a
 * Refusal when the text as a whole cannot be used.
 */
export function readSheet(
  text: string,
  answers: Answers = {},
): ReadRow[] | Question {
  const readCountry = countryReader();
  const table = findTable(readRows(text), readCountry);
  if (table.body.length === 0) {
    throw noStays();
  }
  const pair = findDateColumns(table, answers);
  if (pair instanceof Question) {
    return pair;
  }
  const country =
    answers.country ??
    answers.countryColumn ??
    findCountryColumn(table, pair, readCountry);
  if (country instanceof Question) {
    return country;
  }

  const withDates = ({ number, cells, untrimmed }: SheetRow): DatedRow => ({
    number,
    cells,
    untrimmed,
    dates: [
      readDateOrSerial(cells[pair[0].index] ?? ''),
      readDateOrSerial(cells[pair[1].index] ?? ''),
    ],
  });
  const namesCountry = ({ cells }: SheetRow): boolean =>
    typeof country === 'number' && readCountry(cells[country] ?? '').length > 0;
  // Sorting a whole sheet moves its headings in among the stays.
  const above = table.above
    .map(withDates)
    .filter(({ dates }) => dates[0] || dates[1]);
  const rows = (above.some(namesCountry) ? above : []).concat(
    table.body.map(withDates),
  );

  const order = answers.dateOrder ?? findDateOrder(rows, pair);
  if (order instanceof Question) {
    return order;
  }
  const layout: Layout = {
    columns: table.columns,
    country,
    dateColumns: pair.map(column => column.index),
    startSide:
      answers.startColumn === undefined ? findStartSide(rows, pair, order) : 0,
    order,
    readCountry: mindingUsStates(
      readCountry,
      typeof country === 'number'
        ? rows.map(({ cells }) => cells[country] ?? '')
        : [],
    ),
    traveller: answers.traveller ?? null,
    isOwnExport: CSV_HEADINGS.every(
      (heading, index) => table.columns[index]?.heading === heading,
    ),
  };
  const candidates = withoutAsides(rows, layout);
  if (candidates.length === 0) {
    throw noStays();
  }
  const read = rowReader(layout);
  const planned = CSV_HEADINGS.indexOf('Planned');
  return (
    findDoubt(candidates, layout, answers) ??
    candidates.map(row => ({
      row,
      result: read(row),
      isExported: layout.isOwnExport && Boolean(row.cells[planned]),
    }))
  );
}

function noStays(): Refusal {
  return new Refusal(
    'No stays were found. Each stay needs one row, with its country, its arrival date and its departure date.',
  );
}

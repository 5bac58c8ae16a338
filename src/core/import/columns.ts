import { Refusal } from '../errors';
import { quoted } from './cell-text';
import type { CountryReader } from './country-cell';
import { meansStillThere, readDateCell, readDateOrSerial } from './date-cell';
import { isDateRole } from './headings';
import { Question, type Answers, type Choice } from './question';
import type { Column, Table } from './table';

export type ColumnPair = readonly [Column, Column];

// These are country codes as well.
const NOT_A_PLACE = /^(?:no|na|am|pm|in|sat|sun|mar)$/i;

function mostly(
  cells: readonly string[],
  test: (cell: string) => unknown,
): boolean {
  return cells.length > 0 && cells.filter(test).length * 2 >= cells.length;
}

function choicesOf(
  columns: readonly Column[],
  key: 'startColumn' | 'endColumn' | 'countryColumn',
): Choice[] {
  return columns.map(({ index, heading, samples }) => {
    const name = heading || `Column ${index + 1}`;
    return {
      label:
        samples.length > 0 ? `${name}, such as ${quoted(samples[0])}` : name,
      answer: { [key]: index },
    };
  });
}

function dateCandidates({ columns }: Table): Column[] {
  const named = columns.filter(column => isDateRole(column.role));
  const dated = columns.filter(
    column =>
      column.role !== 'otherDate' &&
      column.role !== 'note' &&
      column.role !== 'length' &&
      (named.includes(column)
        ? column.samples.some(readDateOrSerial)
        : mostly(
            column.samples.filter(cell => !meansStillThere(cell)),
            readDateCell,
          )),
  );
  // A named column without a readable date still counts, so that its rows
  // are reported or read as open, and no other date takes its place.
  const undated = named.filter(
    column =>
      !dated.includes(column) &&
      !/time/i.test(column.heading) &&
      column.samples.every(cell => meansStillThere(cell) || /\d/.test(cell)),
  );
  const namedAndDated = named.filter(column => dated.includes(column));
  if (new Set(namedAndDated.map(column => column.role)).size >= 2) {
    return namedAndDated;
  }
  const all = [...dated, ...undated].sort((a, b) => a.index - b.index);
  return dated.length < 2 && all.length < 2 && named.length === 2 ? named : all;
}

/** The two columns that bound a stay. Which of them starts it is told later. */
export function findDateColumns(
  table: Table,
  { startColumn, endColumn }: Answers,
): ColumnPair | Question {
  if (startColumn !== undefined && endColumn !== undefined) {
    return [table.columns[startColumn], table.columns[endColumn]];
  }
  const found = dateCandidates(table);
  if (found.length < 2) {
    throw new Refusal(
      `${
        found.length === 0 ? 'No column' : 'Only one column'
      } of dates was found. Each stay needs one row, with its arrival date and its departure date in two columns, separated by commas, semicolons or tabs.`,
    );
  }
  if (found.length === 2) {
    return [found[0], found[1]];
  }
  const [end, key] =
    startColumn === undefined
      ? (['starts', 'startColumn'] as const)
      : (['ends', 'endColumn'] as const);
  return new Question(
    `Several columns hold dates. Which one ${end} each stay?`,
    choicesOf(
      found.filter(column => column.index !== startColumn),
      key,
    ),
  );
}

/** The index of the column that names each stay's country. */
export function findCountryColumn(
  { columns, body }: Table,
  dates: ColumnPair,
  readCountry: CountryReader,
): number | Question {
  const isCountry = (cell: string): boolean => readCountry(cell).length > 0;
  const hits = (column: Column): number =>
    column.samples.filter(isCountry).length;
  const others = columns.filter(
    column =>
      !dates.includes(column) &&
      !column.samples.some(cell => /^yes$/i.test(cell)),
  );
  const headed = others.filter(column => column.role === 'country');
  const likely = others.filter(
    column =>
      mostly(column.samples, isCountry) &&
      !column.samples.every(cell => NOT_A_PLACE.test(cell) || !isCountry(cell)),
  );
  // Under any other heading, short codes may be initials, airlines or states.
  const credible = likely.filter(
    ({ role, heading, samples }) =>
      role === 'place' ||
      heading === '' ||
      (role !== 'otherPlace' &&
        role !== 'note' &&
        samples.some(cell => cell.length > 3 && isCountry(cell))),
  );
  const headedAndFilled = headed.filter(hits);
  const found = (
    [
      headedAndFilled,
      headed.filter(column => column.samples.length > 0),
      credible,
      others.filter(column => column.role === 'place' && hits(column) > 0),
    ].find(tier => tier.length > 0) ?? []
  ).sort((a, b) => hits(b) - hits(a));

  if (found.length === 0) {
    const place = others.find(
      column => column.role === 'place' && column.samples.length > 0,
    );
    const seen = place ? ` (${quoted(place.samples[0])} is not a country)` : '';
    return new Question(
      `No country column was found${seen}. Which country were these stays in?`,
      choicesOf(likely, 'countryColumn'),
      true,
    );
  }
  const disagree =
    found.length > 1 &&
    body.some(({ cells }) => {
      const named = found
        .map(column => readCountry(cells[column.index] ?? ''))
        .filter(codes => codes.length === 1);
      return named.some(codes => codes[0] !== named[0][0]);
    });
  return disagree
    ? new Question(
        'Several columns hold countries. Which one says where you stayed?',
        choicesOf(found, 'countryColumn'),
      )
    : found[0].index;
}

import { Refusal } from '../errors';
import { quoted } from './cell-text';
import { meansStillThere, readDateCell, readDateOrSerial } from './date-cell';
import { isDateRole, roleOf } from './headings';
import { Question, type Answers, type Choice } from './question';
import type { Column, Table } from './table';

export type ColumnPair = readonly [Column, Column];

export function mostly(
  cells: readonly string[],
  test: (cell: string) => unknown,
): boolean {
  return cells.length > 0 && cells.filter(test).length * 2 >= cells.length;
}

export function choicesOf(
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
  // Beside a "Date" column, "From" and "To" are places.
  return all.length < 2 &&
    named.length === 2 &&
    dated.length === namedAndDated.length
    ? named
    : all;
}

function wrongShape(cause: string): Refusal {
  return new Refusal(
    `${cause} Each stay needs a row of its own, with its arrival date and its departure date in two columns.`,
  );
}

/** A column of "Arrival" and "Departure", as in a US I-94 travel history. */
function labelsCrossings({ role, samples }: Column): boolean {
  const roles = new Set(
    samples.map(cell => (/\s/.test(cell) ? null : roleOf(cell))),
  );
  return role !== 'note' && roles.size > 1 && [...roles].every(isDateRole);
}

function whyTooFewDates({ columns }: Table, found: readonly Column[]): string {
  if (found.length === 1) {
    return 'Only one column of dates was found, and a length or a list of single dates cannot stand in for the other.';
  }
  const range = columns
    .flatMap(({ samples }) => samples)
    .find(cell => /\d.*(?:[–—→]| - | to ).*\d/.test(cell.slice(0, 80)));
  return range
    ? `${quoted(range)} has both dates in one cell.`
    : 'No column of dates was found between commas, semicolons or tabs.';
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
  const named = found.filter(({ role }) => isDateRole(role));
  if (named.length < 2 && table.columns.some(labelsCrossings)) {
    throw wrongShape(
      'This sheet lists arrivals and departures on separate rows.',
    );
  }
  if (found.length < 2) {
    throw wrongShape(whyTooFewDates(table, found));
  }
  const headings = named.map(({ heading }) => heading.replace(/[\d\s]/g, ''));
  if (headings.length - new Set(headings).size >= 2) {
    throw wrongShape('This sheet has several stays side by side.');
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

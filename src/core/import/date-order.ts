import { formatDay, type Day } from '../calendar';
import { quoted } from './cell-text';
import type { ColumnPair } from './columns';
import type { DateCell, DateOrder } from './date-cell';
import { Question } from './question';
import type { SheetRow } from './rows';

/** A row with the cells of the two date columns read. */
export interface DatedRow extends SheetRow {
  readonly dates: readonly [DateCell | null, DateCell | null];
}

interface Example {
  readonly row: number;
  readonly text: string;
  readonly date: DateCell;
}

const ORDER_NAMES: Readonly<Record<DateOrder, string>> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

const ROLES_IN_TRIP_ORDER = ['start', 'departure', 'end'];

export function spansIn(rows: readonly DatedRow[], order: DateOrder): number[] {
  return rows.flatMap(({ dates }) => {
    const from: Day | null = dates[0]?.[order] ?? null;
    const to: Day | null = dates[1]?.[order] ?? null;
    return from === null || to === null ? [] : to - from;
  });
}

/** Rows whose dates run against those of most rows. */
function misfits(rows: readonly DatedRow[], order: DateOrder): number {
  const spans = spansIn(rows, order);
  return Math.min(
    spans.filter(span => span < 0).length,
    spans.filter(span => span > 0).length,
  );
}

function totalDays(rows: readonly DatedRow[], order: DateOrder): number {
  return spansIn(rows, order).reduce((sum, span) => sum + Math.abs(span), 0);
}

/**
 * Read day first, 26-03-01 to 26-03-30 is a stay of 29 years. Where the lengths
 * tell nothing, only dashes raise the doubt: few write 26/03/01 for 1 March.
 */
function yearMayLead(rows: readonly DatedRow[], { text }: Example): boolean {
  const yearFirst = totalDays(rows, 'yearFirst');
  const dayFirst = totalDays(rows, 'dayFirst');
  return /^\d\d-\d\d-\d\d\b/.test(text)
    ? yearFirst <= dayFirst + rows.length
    : yearFirst < dayFirst / 12;
}

function orderInHeadings(columns: ColumnPair): DateOrder | null {
  const headings = columns.map(column => column.heading).join(' ');
  const dayFirst = /\b(?:dd?|tt|jj)\Wmm?\W[yja]{2}/i.test(headings);
  const monthFirst = /\bmm?\Wdd?\Wyy/i.test(headings);
  if (dayFirst === monthFirst) {
    return null;
  }
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

function ask(text: string, date: DateCell, orders: DateOrder[]): Question {
  return new Question(
    text,
    orders.map(dateOrder => {
      const day = date[dateOrder];
      const meaning = day === null ? '' : `: ${formatDay(day)}`;
      return { label: ORDER_NAMES[dateOrder] + meaning, answer: { dateOrder } };
    }),
  );
}

function cited({ text, row }: Example): string {
  return `${quoted(text)} in row ${row}`;
}

/** One order for the whole sheet, from what only that order can explain. */
export function findDateOrder(
  rows: readonly DatedRow[],
  columns: ColumnPair,
): DateOrder | Question {
  const example = (test: (date: DateCell) => boolean): Example | null => {
    for (const { number, cells, dates } of rows) {
      const side = dates.findIndex(date => date !== null && test(date));
      const date = dates[side];
      if (date) {
        return { row: number, text: cells[columns[side].index], date };
      }
    }
    return null;
  };
  const onlyIn = (order: DateOrder, other: DateOrder): Example | null =>
    example(date => date[order] !== null && date[other] === null);

  const yearLed = example(date => date.yearFirst !== date.dayFirst);
  if (
    yearLed &&
    !example(date => date.yearFirst === null) &&
    yearMayLead(rows, yearLed)
  ) {
    return ask(
      `Does ${cited(yearLed)} start with the year, the month or the day?`,
      yearLed.date,
      ['yearFirst', 'dayFirst', 'monthFirst'],
    );
  }

  const byDay = onlyIn('dayFirst', 'monthFirst');
  const byMonth = onlyIn('monthFirst', 'dayFirst');
  const unclear = example(
    ({ dayFirst, monthFirst }) =>
      dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst,
  );
  if (byDay && byMonth) {
    return ask(
      `${cited(byDay)} has the day first, but ${cited(
        byMonth,
      )} has the month first. Which order is right? Rows that do not fit it will be left out.`,
      (unclear ?? byDay).date,
      ['dayFirst', 'monthFirst'],
    );
  }
  if (byDay || byMonth || !unclear) {
    return byMonth ? 'monthFirst' : 'dayFirst';
  }
  // One row that runs backwards may be a slip of the finger, so it takes two.
  const dayMisfits = misfits(rows, 'dayFirst');
  const monthMisfits = misfits(rows, 'monthFirst');
  const byDirection = dayMisfits === 0 ? 'dayFirst' : 'monthFirst';
  const directionTells =
    dayMisfits * monthMisfits === 0 && dayMisfits + monthMisfits >= 2;
  return (
    orderInHeadings(columns) ??
    (directionTells
      ? byDirection
      : ask(
          `Does ${cited(unclear)} have the day or the month first?`,
          unclear.date,
          ['dayFirst', 'monthFirst'],
        ))
  );
}

/** Which of the two date columns starts a stay. The dates outvote the headings. */
export function findStartSide(
  rows: readonly DatedRow[],
  columns: ColumnPair,
  order: DateOrder,
): 0 | 1 {
  const leftLead = spansIn(rows, order).reduce(
    (sum, span) => sum + Math.sign(span),
    0,
  );
  const [left, right] = columns.map(({ role }) =>
    ROLES_IN_TRIP_ORDER.indexOf(role ?? 'departure'),
  );
  // Against both the headings and the reading order, a lone row is a mistake.
  if (left < right) {
    return leftLead < -1 ? 1 : 0;
  }
  if (leftLead !== 0) {
    return leftLead < 0 ? 1 : 0;
  }
  const leftIsSometimesEmpty = rows.some(({ dates }) => !dates[0] && dates[1]);
  return left > right || leftIsSometimesEmpty ? 1 : 0;
}

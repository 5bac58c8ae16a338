import { FIRST_YEAR, LAST_YEAR, type Day } from '../calendar';
import { countryName, type CountryCode } from '../countries';
import { unguardFormula } from '../export';
import {
  EXEMPTIONS,
  stayDraftSchema,
  type Exemption,
  type StayDraft,
} from '../stays';
import { plainText, quoted } from './cell-text';
import type { CountryReader } from './country-cell';
import { meansStillThere, readDateCell, type DateOrder } from './date-cell';
import type { DatedRow } from './date-order';
import type { Column } from './table';
import { tripNotMade } from './trip-not-made';

/** All that is decided once for a sheet. */
export interface Layout {
  readonly columns: readonly Column[];
  /** A column's index, or the one country of every row. */
  readonly country: number | CountryCode;
  /** The indexes of the two date columns, as in DatedRow.dates. */
  readonly dateColumns: readonly number[];
  readonly startSide: 0 | 1;
  readonly order: DateOrder;
  readonly readCountry: CountryReader;
  /** Whose rows to take; null for everyone's. */
  readonly traveller: string | null;
  readonly isOwnExport: boolean;
}

/** Why a row cannot be used. Returned, since throwing is slow by the thousand. */
export class Fault {
  constructor(readonly cause: string) {}
}

const ORDER_WORDS: Readonly<Record<DateOrder, string>> = {
  dayFirst: 'day',
  monthFirst: 'month',
  yearFirst: 'year',
};

function countryOf(row: DatedRow, layout: Layout): CountryCode | Fault {
  if (typeof layout.country === 'string') {
    return layout.country;
  }
  const cell = row.cells[layout.country] ?? '';
  const codes = layout.readCountry(cell);
  if (codes.length === 1) {
    return codes[0];
  }
  if (cell === '') {
    return new Fault('The country is missing.');
  }
  return new Fault(
    codes.length === 0
      ? `${quoted(
          cell,
        )} is not a known country. Use its English name or its two-letter code.`
      : `${quoted(cell)} could be ${codes
          .map(countryName)
          .join(' or ')}. Name one country in each row.`,
  );
}

function dateOf(
  row: DatedRow,
  layout: Layout,
  name: 'arrival' | 'departure',
): Day | null | Fault {
  const side = name === 'arrival' ? layout.startSide : 1 - layout.startSide;
  const date = row.dates[side];
  const day = date?.[layout.order] ?? null;
  if (day !== null) {
    return day;
  }
  const cell = row.cells[layout.dateColumns[side]] ?? '';
  if (name === 'departure' && meansStillThere(cell)) {
    return null;
  }
  if (cell === '') {
    return new Fault('The arrival date is missing.');
  }
  const subject = `The ${name} ${quoted(cell)}`;
  if (date === null) {
    return new Fault(
      `${subject} is not a date with a day, a month and a year. Write it like 2026-03-30.`,
    );
  }
  return new Fault(
    date.dayFirst === null && date.monthFirst === null
      ? `${subject} is not a real date from ${FIRST_YEAR} to ${LAST_YEAR}.`
      : `${subject} is not a date with the ${ORDER_WORDS[layout.order]} first.`,
  );
}

function exemptionOf(cell: string): Exemption | null | Fault {
  const word = cell && plainText(cell).replace(/[ -]/g, '_');
  if (/^(?:_*|no|none|n\/?a|null|false|0)$/.test(word)) {
    return null;
  }
  return (
    EXEMPTIONS.find(exemption => exemption === word) ??
    new Fault(
      `${quoted(cell)} is not an exemption. Use ${EXEMPTIONS.join(
        ', ',
      )}, or leave it empty.`,
    )
  );
}

const SHIFTED =
  'Its cells do not line up with the headings: check their order, and put quotation marks round a cell with a comma.';

export function rowReader(
  layout: Layout,
): (row: DatedRow) => StayDraft | Fault {
  const { columns, country } = layout;
  const exemptionColumn = columns.find(({ role }) => role === 'exemption');
  const noteColumn =
    columns.find(({ role }) => role === 'note') ??
    columns.find(({ role }) => role === 'purpose');
  const lastHeaded = columns.filter(({ heading }) => heading !== '').pop();

  const noteOf = ({ cells, untrimmed }: DatedRow): string => {
    if (!noteColumn) {
      return '';
    }
    // Exemptions come from the app's own export, whose spaces are meant.
    if (exemptionColumn) {
      return unguardFormula(untrimmed[noteColumn.index] ?? '');
    }
    // A comma in an unquoted last column spills the note into further cells.
    const end = noteColumn === lastHeaded ? cells.length : noteColumn.index + 1;
    return unguardFormula(
      cells.slice(noteColumn.index, end).filter(Boolean).join(', '),
    );
  };

  const notMade = tripNotMade(columns, layout.traveller, layout.isOwnExport);
  const isShifted = ({ cells }: DatedRow): boolean =>
    (typeof country === 'number' &&
      readDateCell(cells[country] ?? '') !== null) ||
    (lastHeaded !== undefined &&
      lastHeaded !== noteColumn &&
      cells.slice(lastHeaded.index + 1).some(cell => /\d{4}/.test(cell)));

  return row => {
    const reason = notMade(row);
    if (reason !== null) {
      return new Fault(reason);
    }
    const fields = {
      countryCode: countryOf(row, layout),
      arrival: dateOf(row, layout, 'arrival'),
      departure: dateOf(row, layout, 'departure'),
      exemption: exemptionColumn
        ? exemptionOf(row.cells[exemptionColumn.index] ?? '')
        : null,
      note: noteOf(row),
    };
    const fault = Object.values(fields).find(field => field instanceof Fault);
    if (fault) {
      return isShifted(row) ? new Fault(`${fault.cause} ${SHIFTED}`) : fault;
    }
    const parsed = stayDraftSchema.safeParse(fields);
    return parsed.success
      ? parsed.data
      : new Fault(parsed.error.issues[0].message);
  };
}

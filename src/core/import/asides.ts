import { readDateCell } from './date-cell';
import type { DatedRow } from './date-order';
import type { Layout } from './row-reader';
import { headingScore } from './table';

const TOTAL = /^(?:grand |sub ?)?(?:totals?|sum|summe|gesamt)\b/i;
const DECORATION =
  /^(?:[-=:_*]+|\(\D*\)|[dmy]+[-/.][dmy]+[-/.][dmy]+|date|time)$/i;
const DATE_IN_TEXT =
  /\d\d?[-/.]\d\d?[-/.]\d\d|\d\d? ?[a-z]{3,9},? ?\d\d|[a-z]{3} \d\d?,? \d{4}/gi;
const MAX_ASIDE_LENGTH = 1000;

/**
 * True for a subheading, a total, a remark or the headings again. A row that
 * might be a stay is never one, so that no stay is dropped in silence.
 */
export function isAside(row: DatedRow, layout: Layout): boolean {
  const { country, dateColumns, readCountry } = layout;
  const filled = row.cells.filter(Boolean);
  const countryCell = typeof country === 'number' ? row.cells[country] : '';
  if (readCountry(countryCell ?? '').length > 0) {
    return false;
  }
  if (row.dates[0] || row.dates[1]) {
    return TOTAL.test(filled[0]) && !filled[0].includes(' ');
  }
  if (TOTAL.test(filled[0]) || filled[0].startsWith('# ')) {
    return true;
  }
  if (filled.length === 1) {
    // A stay written with another separator has all of itself in one cell.
    const text = filled[0].slice(0, MAX_ASIDE_LENGTH);
    const dates = text.match(DATE_IN_TEXT)?.length ?? 0;
    const hasCountry = text
      .split(/[,;\t|]/)
      .some(part => readCountry(part.trim()).length > 0);
    return dates === 0 || (dates === 1 && !hasCountry);
  }
  return (
    headingScore(row) >= 2 ||
    (dateColumns.every(index => !row.cells[index]) &&
      !filled.some(readDateCell)) ||
    layout.columns.every(
      ({ index, heading }) => heading === (row.cells[index] ?? ''),
    ) ||
    filled.every(cell => DECORATION.test(cell))
  );
}

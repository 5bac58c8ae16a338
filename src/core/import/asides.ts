import { countryMentionedIn } from './country-cell';
import { readDateCell } from './date-cell';
import type { DatedRow } from './date-order';
import { roleOf } from './headings';
import type { Layout } from './row-reader';
import { headingScore } from './table';

const TOTAL = /^(?:grand |sub ?)?(?:totals?|sum|summe|gesamt)\b/i;
const STAMP =
  /^(?:last )?(?:updated|exported|prepared|printed|generated|as of|today)\b/i;
const TALLY_TITLE = /^(?:summary|totals?|days|nights)\b/i;
const DECORATION =
  /^(?:[-=:_*]+|\(\D*\)|[dmy]+[-/.][dmy]+[-/.][dmy]+|date|time)$/i;
const DATE_IN_TEXT =
  /\d\d?[-/.]\d\d?[-/.]\d\d|\d\d? ?[a-z]{3,9},? ?\d\d|[a-z]{3} \d\d?,? \d{4}/gi;
const MAX_ASIDE_LENGTH = 1000;

/**
 * True for a subheading, a total, a remark or the headings again. A row that
 * might be a stay is never one, so that no stay is dropped in silence.
 */
function isAside(row: DatedRow, layout: Layout): boolean {
  const { country, dateColumns, readCountry } = layout;
  const filled = row.cells.filter(Boolean);
  const countryCell = typeof country === 'number' ? row.cells[country] : '';
  if (readCountry(countryCell ?? '').length > 0) {
    return false;
  }
  if (row.dates[0] || row.dates[1]) {
    return (
      (TOTAL.test(filled[0]) && !filled[0].includes(' ')) ||
      (STAMP.test(filled[0]) && filled.length === 2)
    );
  }
  if (TOTAL.test(filled[0]) || filled[0].startsWith('# ')) {
    return true;
  }
  if (filled.length === 1) {
    // A stay written with another separator has all of itself in one cell.
    const text = filled[0].slice(0, MAX_ASIDE_LENGTH);
    const dates = text.match(DATE_IN_TEXT)?.length ?? 0;
    const hasCountry = (): boolean =>
      text.split(/[,;\t|]/).some(part => readCountry(part.trim()).length > 0) ||
      countryMentionedIn(text, readCountry) !== undefined;
    return dates === 0 || (dates === 1 && !hasCountry());
  }
  return (
    headingScore(row) >= 2 ||
    (dateColumns.every(index => !row.cells[index]) &&
      !filled.some(readDateCell)) ||
    layout.columns.every(
      ({ index, heading }) => heading === (row.cells[index] ?? ''),
    ) ||
    filled.every(cell => DECORATION.test(cell) || roleOf(cell) === 'country')
  );
}

/** Also drops the days for each country that are listed under a title such as "Summary". */
export function withoutAsides(
  rows: readonly DatedRow[],
  layout: Layout,
): DatedRow[] {
  let inTally = false;
  return rows.filter(row => {
    if (row.dates[0] || row.dates[1]) {
      inTally = false;
      return !isAside(row, layout);
    }
    const filled = row.cells.filter(Boolean);
    const figures = filled.slice(1);
    const isTally =
      inTally &&
      figures.length > 0 &&
      figures.every(cell => /^\d{1,4}$/.test(cell));
    const isTitle =
      headingScore(row) < 2 &&
      !filled.some(
        cell => /\d/.test(cell) || layout.readCountry(cell).length > 0,
      ) &&
      filled.some(cell => TALLY_TITLE.test(cell));
    inTally ||= isTitle;
    return !isTally && !isTitle && !isAside(row, layout);
  });
}

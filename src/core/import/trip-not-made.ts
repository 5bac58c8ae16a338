import { quoted } from './cell-text';
import type { SheetRow } from './rows';
import type { Column } from './table';

export function travellersIn(cell: string = ''): string[] {
  return cell
    .split(/[&+/]| and /)
    .map(name => name.trim())
    .filter(Boolean);
}

const CANCELLED = /^(?:trip )?cancell?ed\W*$/i;
const TICKED = /^(?:y|yes|x|true|1)$/i;

/** Why a row is not a trip that the traveller made, or null. */
export function tripNotMade(
  columns: readonly Column[],
  traveller: string | null,
  isOwnExport: boolean,
): (row: SheetRow) => string | null {
  const who = columns.find(({ role }) => role === 'traveller');
  const tick = columns.find(({ heading }) => CANCELLED.test(heading));
  return ({ cells }) => {
    if (
      who &&
      traveller !== null &&
      !travellersIn(cells[who.index]).includes(traveller)
    ) {
      return `This row does not name ${quoted(traveller)}.`;
    }
    const cancelled =
      (!isOwnExport && cells.some(cell => CANCELLED.test(cell))) ||
      (tick && TICKED.test(cells[tick.index] ?? ''));
    return cancelled ? 'This trip is marked as cancelled.' : null;
  };
}

import type { Day } from '../calendar';
import { countryName } from '../countries';
import {
  clashesInBatch,
  compareDates,
  hasRunInto,
  overlaps,
  type Clash,
  type StayDraft,
} from '../stays';
import { stayDates } from '../wording';
import { shortened } from './cell-text';
import { Fault } from './row-reader';
import type { SheetRow } from './rows';
import type { ReadRow } from './sheet';

export interface RowProblem {
  readonly row: number;
  /** The row as it was written. */
  readonly value: string;
  readonly cause: string;
}

/** What an import would do. Stays are oldest first, problems in row order. */
export interface ImportPlan {
  readonly toAdd: readonly StayDraft[];
  readonly alreadyThere: readonly StayDraft[];
  readonly problems: readonly RowProblem[];
}

const MAX_VALUE_LENGTH = 160;

function problemIn({ number, cells }: SheetRow, cause: string): RowProblem {
  const value = shortened(cells.filter(Boolean).join(' | '), MAX_VALUE_LENGTH);
  return { row: number, value, cause };
}

function causeOf(
  stay: StayDraft,
  { kind, other }: Clash,
  where: string,
): string {
  if (kind === 'duplicate') {
    return `It repeats ${where}.`;
  }
  const rival = `${where} (${countryName(other.countryCode)}, ${stayDates(
    other,
  )})`;
  return stay.departure === null
    ? `It has no departure date, so it overlaps ${rival}.`
    : `It overlaps ${rival}. Two stays may share only a travel date.`;
}

export function planImport(
  read: readonly ReadRow[],
  log: readonly StayDraft[],
  today: Day,
): ImportPlan {
  const problems: RowProblem[] = [];
  const rows: SheetRow[] = [];
  const stays: StayDraft[] = [];
  const exported = new Set<StayDraft>();
  for (const { row, result, isExported } of read) {
    if (result instanceof Fault) {
      problems.push(problemIn(row, result.cause));
    } else {
      rows.push(row);
      stays.push(result);
      if (isExported) {
        exported.add(result);
      }
    }
  }

  const clashes = clashesInBatch(log, stays, today);
  // A log's open stay can run into its plans, and its export has to come back whole.
  const openAt = stays.findIndex(
    stay => stay.departure === null && exported.has(stay),
  );
  if (clashes[openAt]?.kind === 'overlap') {
    const open = stays[openAt];
    const plans = new Set(
      stays.flatMap((stay, index) => {
        const clash = clashes[index];
        const twin = clash?.kind === 'duplicate' ? clash.other : stay;
        return exported.has(stay) && hasRunInto(open, stay, today) ? twin : [];
      }),
    );
    const kept = log.concat(
      stays.filter((_, index) => clashes[index] === null),
    );
    if (kept.every(stay => plans.has(stay) || !overlaps(open, stay, today))) {
      clashes[openAt] = null;
    }
  }

  const toAdd: StayDraft[] = [];
  const alreadyThere: StayDraft[] = [];
  clashes.forEach((clash, index) => {
    const stay = stays[index];
    if (clash === null) {
      toAdd.push(stay);
    } else if (clash.kind === 'duplicate' && clash.otherIndex === null) {
      alreadyThere.push(stay);
    } else {
      const where =
        clash.otherIndex === null
          ? 'a stay that you have logged'
          : `row ${rows[clash.otherIndex].number}`;
      problems.push(problemIn(rows[index], causeOf(stay, clash, where)));
    }
  });
  return {
    toAdd: toAdd.sort(compareDates),
    alreadyThere: alreadyThere.sort(compareDates),
    problems: problems.sort((a, b) => a.row - b.row),
  };
}

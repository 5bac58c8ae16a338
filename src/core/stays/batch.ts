import type { Day } from '../calendar';
import { StayFinder } from './finder';
import { compareDates } from './order';
import { datesOf, overlaps } from './overlap';
import { lastDayOf, type StayDraft } from './stay';

export interface Clash {
  readonly kind: 'duplicate' | 'overlap';
  readonly other: StayDraft;
  /** The other stay's index in the batch, or null when it is in the log. */
  readonly otherIndex: number | null;
}

interface Row extends StayDraft {
  readonly index: number;
}

function identityOf({ countryCode, arrival, departure }: StayDraft): string {
  return `${countryCode} ${arrival} ${departure}`;
}

function overlapIn<T extends StayDraft>(
  finder: StayFinder<T>,
  stay: StayDraft,
  today: Day,
): T | null {
  return (
    finder.find(datesOf(stay, today), other => overlaps(stay, other, today)) ??
    (stay.departure === null ? finder.open[0] ?? null : null)
  );
}

/**
 * One result for each stay of a batch; those with null can all be added.
 * The log wins over the batch, and an earlier arrival over a later one. Open
 * stays come last, newest first, so that one forgotten departure does not
 * shut out every stay after it.
 */
export function clashesInBatch(
  log: readonly StayDraft[],
  batch: readonly StayDraft[],
  today: Day,
): (Clash | null)[] {
  const logged = new StayFinder(log, today);
  const seen = new Map<string, Omit<Clash, 'kind'>>();
  log.forEach(other =>
    seen.set(identityOf(other), { other, otherIndex: null }),
  );
  const clashes: (Clash | null)[] = batch.map(() => null);

  const admit = (row: Row, rival: Row | null): boolean => {
    const identity = identityOf(row);
    const twin = seen.get(identity);
    const other = twin ? null : overlapIn(logged, row, today);
    if (twin) {
      clashes[row.index] = { kind: 'duplicate', ...twin };
    } else if (other) {
      clashes[row.index] = { kind: 'overlap', other, otherIndex: null };
    } else if (rival) {
      const otherIndex = rival.index;
      clashes[row.index] = {
        kind: 'overlap',
        other: batch[otherIndex],
        otherIndex,
      };
    } else {
      seen.set(identity, { other: batch[row.index], otherIndex: row.index });
    }
    return clashes[row.index] === null;
  };

  const rows = batch
    .map((stay, index): Row => ({ ...stay, index }))
    .sort((a, b) => compareDates(a, b) || a.index - b.index);
  const admitted: Row[] = [];
  for (const row of rows.filter(({ departure }) => departure !== null)) {
    const last: Row | undefined = admitted[admitted.length - 1];
    const clash = last !== undefined && row.arrival < lastDayOf(last, today);
    if (admit(row, clash ? last : null)) {
      admitted.push(row);
    }
  }

  const closed = new StayFinder(admitted, today);
  let open: Row | null = null;
  const openRows = rows
    .filter(({ departure }) => departure === null)
    .sort((a, b) => b.arrival - a.arrival || a.index - b.index);
  for (const row of openRows) {
    if (admit(row, open ?? overlapIn(closed, row, today))) {
      open = row;
    }
  }
  return clashes;
}

import type { Day } from '../calendar';
import type { CountryCode } from '../countries';

export const EXEMPTIONS = [
  'permit',
  'us_excluded',
  'uk_transit',
  'uk_exceptional',
] as const;

export type Exemption = (typeof EXEMPTIONS)[number];

export const MAX_NOTE_LENGTH = 500;

/** What the traveller enters. */
export interface StayDraft {
  readonly countryCode: CountryCode;
  readonly arrival: Day;
  /** Null while the traveller is still there. */
  readonly departure: Day | null;
  readonly exemption: Exemption | null;
  readonly note: string;
}

export interface Stay extends StayDraft {
  readonly id: string;
  readonly createdAt: string;
  readonly updatedAt: string;
}

/** One edit of the log, written in one transaction. */
export interface LogChange {
  readonly saved: readonly Stay[];
  readonly removedIds: readonly string[];
}

/** The last date that a stay covers. */
export function lastDayOf(stay: StayDraft, today: Day): Day {
  return stay.departure ?? Math.max(stay.arrival, today);
}

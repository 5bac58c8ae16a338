import type { CountryCode } from '../countries';
import type { DateOrder } from './date-cell';

/** What the traveller has said about a sheet. Columns count from 0. */
export interface Answers {
  readonly startColumn?: number;
  readonly endColumn?: number;
  readonly countryColumn?: number;
  /** The country of every row. */
  readonly country?: CountryCode;
  readonly dateOrder?: DateOrder;
  /** Rows that look like flights are stays all the same. */
  readonly shortStays?: true;
  /** Whose rows to take; null for everyone's. */
  readonly traveller?: string | null;
}

export interface Choice {
  readonly label: string;
  readonly answer: Answers;
}

/** Something that the sheet leaves open. */
export class Question {
  constructor(
    readonly text: string,
    readonly choices: readonly Choice[],
    /** Whether one country for every row is an answer too. */
    readonly takesCountry: boolean = false,
  ) {}
}

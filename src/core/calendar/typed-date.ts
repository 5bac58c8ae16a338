import { z } from 'zod';
import { FIRST_YEAR, LAST_YEAR, isoOf, validDay, type Day } from './days';

/** Year first, so that nothing is ambiguous; a number pad has no dash. */
export function parseTypedDate(text: string): Day | null {
  const trimmed = text.trim();
  const match =
    /^(\d{4})[-./ ](\d{1,2})[-./ ](\d{1,2})$/.exec(trimmed) ??
    /^(\d{4})-?(\d{2})-?(\d{2})$/.exec(trimmed);
  return match && validDay(+match[1], +match[2], +match[3]);
}

/** Puts the dashes in as digits are added at the end. */
export function withDateDashes(text: string): string {
  return text
    .replace(/^(\d{4})(\d)/, '$1-$2')
    .replace(/^(\d{4}-\d{2})(\d)/, '$1-$2');
}

export function typedDateOf(day: Day | null): string {
  return day === null ? '' : isoOf(day);
}

export const TYPED_DATE_PROBLEM = `Enter a real date as year-month-day, from ${FIRST_YEAR} to ${LAST_YEAR}.`;

/** A date field's text as a Day, or null when it is empty. */
export const optionalTypedDate = z
  .string()
  .refine(
    text => text.trim() === '' || parseTypedDate(text) !== null,
    TYPED_DATE_PROBLEM,
  )
  .transform(parseTypedDate);

export const requiredTypedDate = optionalTypedDate.pipe(
  z.number('Enter a date.'),
);

import { z } from 'zod';
import { FIRST_YEAR, LAST_YEAR, parseIso } from '../../src/core/calendar';
import { errorText } from '../../src/core/errors';
import { stayDraftSchema } from '../../src/core/stays';

const BAD_DATE = `Expected a real date as yyyy-mm-dd, from ${FIRST_YEAR} to ${LAST_YEAR}.`;

const date = z.string(BAD_DATE).transform(parseIso).pipe(z.number(BAD_DATE));

const stay = z
  .object({
    country: z.string(),
    arrival: date,
    departure: date.nullish(),
    exemption: z.string().nullish(),
  })
  .transform(({ country, arrival, departure, exemption }): unknown => ({
    countryCode: country,
    arrival,
    departure: departure ?? null,
    exemption: exemption ?? null,
    note: '',
  }))
  .pipe(stayDraftSchema);

const caseSchema = z.object({
  id: z.unknown().optional(),
  rule: z.enum(['schengen', 'us_spt', 'uk_srt']),
  today: date,
  stays: z.array(stay),
  entry: date.nullish(),
  ukAnswers: z.record(z.string().regex(/^\d{4}$/), z.boolean()).nullish(),
});

export type CountingCase = z.output<typeof caseSchema>;

export function readCases(text: string): CountingCase[] {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new Error(`The input is not JSON: ${errorText(error)}`);
  }
  const parsed = z
    .array(caseSchema, 'Expected an array of cases.')
    .safeParse(json);
  if (!parsed.success) {
    throw new Error(
      `The input is not valid.\n${z.prettifyError(parsed.error)}`,
    );
  }
  return parsed.data;
}

import { isoOf, dayOf } from '../../../src/core/calendar';
import { Question, planImport, readSheet } from '../../../src/core/import';

export const TODAY = dayOf(2027, 1, 6);

export const brief = ({ countryCode, arrival, departure }) =>
  `${countryCode} ${isoOf(arrival)} ${
    departure === null ? 'open' : isoOf(departure)
  }`;

export function planOf(text, answers = {}, log = []) {
  const read = readSheet(text, answers);
  if (read instanceof Question) {
    throw new Error(`Asked: ${read.text}`);
  }
  return planImport(read, log, TODAY);
}

/** The stays of a sheet that has no problem. */
export function staysOf(text, answers = {}) {
  const { toAdd, problems } = planOf(text, answers);
  expect(problems).toEqual([]);
  return toAdd.map(brief);
}

export function questionOf(text, answers = {}) {
  const read = readSheet(text, answers);
  expect(read).toBeInstanceOf(Question);
  return read as Question;
}

import {
  FIRST_DAY,
  LAST_DAY,
  addMonths,
  formatRange,
  isoOf,
  parseIso,
  taxYearOf,
  weekdayOf,
} from '../../src/core/calendar';

test('every date from 1950 to 2100 agrees with the JavaScript calendar', () => {
  const wrong = [];
  for (let day = FIRST_DAY; day <= LAST_DAY; day++) {
    const date = new Date(day * 86_400_000);
    const iso = date.toISOString().slice(0, 10);
    if (
      isoOf(day) !== iso ||
      parseIso(iso) !== day ||
      weekdayOf(day) !== date.getUTCDay()
    ) {
      wrong.push(iso);
    }
  }
  expect(wrong).toEqual([]);
});

test.each([
  '2027-02-30',
  '2100-02-29',
  '1949-12-31',
  '2101-01-01',
  '2027-13-01',
  '2027-01-00',
  '6/1/2027',
  '',
])('refuses "%s"', text => expect(parseIso(text)).toBeNull());

test('adding months keeps to the end of a shorter month', () => {
  expect(isoOf(addMonths(parseIso('2027-08-31'), 6))).toBe('2028-02-29');
  expect(isoOf(addMonths(parseIso('2027-01-31'), -2))).toBe('2026-11-30');
});

test('the UK tax year turns on 6 April', () => {
  expect(taxYearOf(parseIso('2027-04-05'))).toBe(2026);
  expect(taxYearOf(parseIso('2027-04-06'))).toBe(2027);
});

test('a range names its first year only when it differs', () => {
  const range = (from, to) =>
    formatRange({ from: parseIso(from), to: parseIso(to) });
  expect(range('2027-03-01', '2027-03-30')).toBe('1 Mar to 30 Mar 2027');
  expect(range('2026-12-01', '2027-01-06')).toBe('1 Dec 2026 to 6 Jan 2027');
});

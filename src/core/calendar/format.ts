import {
  MONTH_NAMES,
  WEEKDAY_NAMES,
  partsOf,
  weekdayOf,
  type Day,
  type DayRange,
} from './days';

export function shortMonthName(month: number): string {
  return MONTH_NAMES[month - 1].slice(0, 3);
}

/** "6 Jan" */
export function formatDayMonth(day: Day): string {
  const { month, date } = partsOf(day);
  return `${date} ${shortMonthName(month)}`;
}

/** "6 Jan 2027" */
export function formatDay(day: Day): string {
  const { year, month, date } = partsOf(day);
  return `${date} ${shortMonthName(month)} ${year}`;
}

/** "Wednesday 6 January 2027" */
export function formatDayInFull(day: Day): string {
  const weekday = WEEKDAY_NAMES[weekdayOf(day)];
  return `${weekday} ${partsOf(day).date} ${formatMonth(day)}`;
}

/** "January 2027" */
export function formatMonth(day: Day): string {
  const { year, month } = partsOf(day);
  return `${MONTH_NAMES[month - 1]} ${year}`;
}

/** "1 Mar to 30 Mar 2027"; the first year is given only when it differs. */
export function formatRange({ from, to }: DayRange): string {
  if (from === to) {
    return formatDay(from);
  }
  const sameYear = partsOf(from).year === partsOf(to).year;
  const start = sameYear ? formatDayMonth(from) : formatDay(from);
  return `${start} to ${formatDay(to)}`;
}

/** "2026/27" */
export function formatTaxYear(startYear: number): string {
  return `${startYear}/${String(startYear + 1).slice(2)}`;
}

/** "1 day", "3 days" */
export function counted(count: number, noun: string, plural?: string): string {
  return `${count} ${count === 1 ? noun : plural ?? `${noun}s`}`;
}

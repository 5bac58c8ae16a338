import type { Day } from '../../core/calendar';

export interface CalendarButtonProps {
  label: string;
  /** Where the calendar opens. */
  day: Day;
  onPick: (day: Day) => void;
}

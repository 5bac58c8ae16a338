import React, { useState } from 'react';
import {
  FIRST_DAY,
  LAST_DAY,
  addMonths,
  formatMonth,
  partsOf,
  shortMonthName,
  type Day,
} from '../../core/calendar';
import { MonthJumpSheet } from './MonthJumpSheet';
import { PeriodSwitcher, type Neighbour } from './PeriodSwitcher';

interface MonthSwitcherProps {
  /** Any day of the month shown. */
  month: Day;
  today: Day;
  onChange: (month: Day) => void;
}

export function MonthSwitcher({
  month,
  today,
  onChange,
}: MonthSwitcherProps): React.JSX.Element {
  const [jumping, setJumping] = useState(false);
  const neighbour = (day: Day): Neighbour | null =>
    day < FIRST_DAY || day > LAST_DAY
      ? null
      : {
          label: shortMonthName(partsOf(day).month),
          spokenLabel: `Show ${shortMonthName(partsOf(day).month)} ${
            partsOf(day).year
          }`,
          onPress: () => onChange(day),
        };
  return (
    <>
      <PeriodSwitcher
        title={formatMonth(month)}
        previous={neighbour(addMonths(month, -1))}
        next={neighbour(addMonths(month, 1))}
        onJump={() => setJumping(true)}
      />
      {jumping && (
        <MonthJumpSheet
          month={month}
          today={today}
          onPick={onChange}
          onClose={() => setJumping(false)}
        />
      )}
    </>
  );
}

import React from 'react';
import { FIRST_YEAR, LAST_YEAR } from '../../core/calendar';
import { PeriodSwitcher, type Neighbour } from './PeriodSwitcher';

interface YearSwitcherProps {
  year: number;
  name?: (year: number) => string;
  onChange: (year: number) => void;
}

export function YearSwitcher({
  year,
  name = String,
  onChange,
}: YearSwitcherProps): React.JSX.Element {
  const neighbour = (other: number): Neighbour | null =>
    other < FIRST_YEAR || other > LAST_YEAR
      ? null
      : {
          label: name(other),
          spokenLabel: `Show ${name(other)}`,
          onPress: () => onChange(other),
        };
  return (
    <PeriodSwitcher
      title={name(year)}
      previous={neighbour(year - 1)}
      next={neighbour(year + 1)}
    />
  );
}

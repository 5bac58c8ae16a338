import React, { memo } from 'react';
import type { ViewStyle } from 'react-native';
import { Column, DayCell, Legend, MonthGrid } from '../../components';
import { formatDayInFull, type Day, type DayRange } from '../../core/calendar';
import { countryName, type CountryCode } from '../../core/countries';
import { staysOn, type History } from '../../core/history';
import { spoken } from '../../core/wording';
import { RADIUS, usePalette } from '../../themes';

interface StayCalendarProps {
  history: History;
  month: DayRange;
  weekStart: number;
  countries: readonly CountryCode[];
  placeOf: (country: CountryCode) => number;
  onPressDay: (day: Day) => void;
}

const PLANNED: ViewStyle = {
  borderWidth: 1.5,
  borderStyle: 'dashed',
  borderRadius: RADIUS.item - 2,
};

function codesOf(countries: readonly CountryCode[]): string {
  return countries.length > 2
    ? `${countries[0]}+${countries.length - 1}`
    : countries.join(' ');
}

export const StayCalendar = memo(function StayCalendarView({
  history,
  month,
  weekStart,
  countries,
  placeOf,
  onPressDay,
}: StayCalendarProps) {
  const palette = usePalette();
  const { today } = history;
  const patchOf = (country: CountryCode, planned: boolean): ViewStyle =>
    planned
      ? { ...PLANNED, borderColor: palette.countryInks[placeOf(country)] }
      : { backgroundColor: palette.countryFills[placeOf(country)] };

  const renderDay = (day: Day): React.JSX.Element => {
    const here = [
      ...new Set(staysOn(history, day).map(stay => stay.countryCode)),
    ];
    const planned = day > today && here.length > 0;
    return (
      <DayCell
        day={day}
        label={spoken(
          formatDayInFull(day),
          day === today && 'Today',
          here.map(countryName).join(' and ') || 'No stay',
          planned && 'Planned',
        )}
        mark={codesOf(here)}
        patches={here.map(country => patchOf(country, planned))}
        isToday={day === today}
        onPress={onPressDay}
      />
    );
  };

  const legend = countries.map(country => ({
    label: `${country} ${countryName(country)}`,
    swatch: {
      ...patchOf(country, false),
      borderWidth: 1,
      borderColor: palette.countryInks[placeOf(country)],
    },
  }));
  const plannedKey = {
    label: 'Planned',
    swatch: { ...PLANNED, borderRadius: 4, borderColor: palette.textDim },
  };

  return (
    <Column>
      <MonthGrid dates={month} weekStart={weekStart} renderDay={renderDay} />
      <Legend
        entries={
          month.to > today && legend.length > 0
            ? [...legend, plannedKey]
            : legend
        }
      />
    </Column>
  );
});

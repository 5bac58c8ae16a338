import React from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import {
  WEEKDAY_NAMES,
  weekdayOf,
  type Day,
  type DayRange,
} from '../../core/calendar';
import { GRID_TEXT_SCALE, HEIGHT, SPACE } from '../../themes';
import { Words } from '../ui-texts';

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];

interface MonthGridProps {
  /** A month, or the part of one to show. */
  dates: DayRange;
  weekStart: number;
  renderDay: (day: Day) => React.ReactNode;
}

export function MonthGrid({
  dates,
  weekStart,
  renderDay,
}: MonthGridProps): React.JSX.Element {
  // Seven thumb-sized days need part of the gutter on the narrowest phones.
  const room = useWindowDimensions().width - 2 * SPACE.gutter;
  const marginHorizontal = Math.min(
    0,
    (room - COLUMNS.length * HEIGHT.touch) / 2,
  );

  const weeks: Day[] = [];
  for (
    let first = dates.from - ((weekdayOf(dates.from) - weekStart + 7) % 7);
    first <= dates.to;
    first += 7
  ) {
    weeks.push(first);
  }
  return (
    <View style={{ marginHorizontal }}>
      <View aria-hidden style={[styles.week, styles.names]}>
        {COLUMNS.map(column => (
          <Words
            key={column}
            grow
            centred
            variant="badge"
            tone="dim"
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
          >
            {WEEKDAY_NAMES[(weekStart + column) % 7].slice(0, 3)}
          </Words>
        ))}
      </View>
      {weeks.map((first, week) => (
        <View key={week} style={styles.week}>
          {COLUMNS.map(column => (
            <View key={column} style={styles.cell}>
              {first + column >= dates.from &&
                first + column <= dates.to &&
                renderDay(first + column)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  names: { marginBottom: SPACE.tight },
  cell: { flex: 1 },
});

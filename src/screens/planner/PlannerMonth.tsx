import React, { memo } from 'react';
import type { ViewStyle } from 'react-native';
import { Column, DayCell, Heading, Lines, MonthGrid } from '../../components';
import { formatMonth, formatRange, type Day } from '../../core/calendar';
import { bookedNights, type History } from '../../core/history';
import { SCHENGEN_LIMIT, type EntryOption } from '../../core/schengen';
import { entrySentence, line, tripName, type Line } from '../../core/wording';
import { usePalette, type Palette, type Tone } from '../../themes';

export interface EntryLook {
  readonly label: string;
  readonly tone: Tone;
  readonly swatch: ViewStyle;
}

export function entryLooks(
  palette: Palette,
): Record<'full' | 'shorter' | 'cutShort' | 'booked', EntryLook> {
  return {
    full: {
      label: 'A full 90',
      tone: 'ok',
      swatch: {
        backgroundColor: palette.accentTint,
        borderWidth: 1,
        borderRadius: 8,
        borderColor: palette.accentText,
      },
    },
    shorter: {
      label: 'Limited by days used',
      tone: 'plain',
      swatch: { backgroundColor: palette.input },
    },
    booked: {
      label: 'Already booked',
      tone: 'plain',
      swatch: { backgroundColor: palette.countryFills[0] },
    },
    cutShort: {
      label: 'Cut short by a booked trip',
      tone: 'warning',
      swatch: {
        borderWidth: 1,
        borderStyle: 'dashed',
        borderRadius: 8,
        borderColor: palette.warning,
      },
    },
  };
}

/** One line for each run of entry dates that the same booked trip cuts short. */
function cutShortLines(options: readonly EntryOption[]): Line[] {
  const lines: Line[] = [];
  let from = options[0].entry;
  options.forEach(({ entry, cutShortBy }, index) => {
    if (cutShortBy?.stay.id !== options[index + 1]?.cutShortBy?.stay.id) {
      if (cutShortBy) {
        lines.push(
          line(
            `Entering ${formatRange({
              from,
              to: entry,
            })}: cut short by ${tripName(cutShortBy.stay)}.`,
            'dim',
          ),
        );
      }
      from = entry + 1;
    }
  });
  return lines;
}

interface PlannerMonthProps {
  /** The month's entry dates, in order. */
  options: readonly EntryOption[];
  history: History;
  weekStart: number;
  onPick: (entry: Day, days: number) => void;
}

export const PlannerMonth = memo(function PlannerMonthView({
  options,
  history,
  weekStart,
  onPick,
}: PlannerMonthProps) {
  const looks = entryLooks(usePalette());
  const from = options[0].entry;
  const renderDay = (day: Day): React.JSX.Element => {
    const option = options[day - from];
    const unhindered =
      option.days === SCHENGEN_LIMIT ? looks.full : looks.shorter;
    const free = option.cutShortBy ? looks.cutShort : unhindered;
    const booked = bookedNights(history, { from: day, to: day })[0];
    const look = booked ? looks.booked : free;
    return (
      <DayCell
        day={day}
        label={entrySentence(option, booked)}
        mark={`${option.days}d`}
        markTone={look.tone}
        patches={[look.swatch]}
        isToday={day === history.today}
        onPress={() => onPick(day, option.days)}
      />
    );
  };
  return (
    <Column>
      <Heading centred tone="ok">
        {formatMonth(from)}
      </Heading>
      <MonthGrid
        dates={{ from, to: from + options.length - 1 }}
        weekStart={weekStart}
        renderDay={renderDay}
      />
      <Lines lines={cutShortLines(options)} />
    </Column>
  );
});

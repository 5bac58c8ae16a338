import React, { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {
  FIRST_DAY,
  LAST_DAY,
  noonUtcOn,
  utcDayAt,
  type Day,
} from '../../core/calendar';
import { DARK_PALETTE, usePalette } from '../../themes';
import { GlyphButton, PillButton } from '../ui-buttons';
import { Sheet } from '../ui-sheets';
import type { CalendarButtonProps } from './calendar-button-props';

const PICKER_OPTIONS = {
  mode: 'date',
  timeZoneName: 'UTC',
  minimumDate: noonUtcOn(FIRST_DAY),
  maximumDate: noonUtcOn(LAST_DAY),
} as const;

/** Opens the system's date picker: a dialog on Android, in a sheet on iOS. */
export function CalendarButton({
  label,
  day,
  onPick,
}: CalendarButtonProps): React.JSX.Element {
  const palette = usePalette();
  const [shown, setShown] = useState<Day | null>(null);

  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...PICKER_OPTIONS,
        value: noonUtcOn(day),
        onValueChange: (_event, date) => onPick(utcDayAt(date)),
      });
    } else {
      setShown(day);
    }
  };

  return (
    <>
      <GlyphButton icon="calendar" tone="ok" label={label} onPress={open} />
      {shown !== null && (
        <Sheet title={label} onClose={() => setShown(null)}>
          <DateTimePicker
            {...PICKER_OPTIONS}
            display="inline"
            accentColor={palette.accentText}
            themeVariant={palette === DARK_PALETTE ? 'dark' : 'light'}
            value={noonUtcOn(shown)}
            onValueChange={(_event, date) => setShown(utcDayAt(date))}
          />
          <PillButton
            label="Use this date"
            onPress={() => {
              setShown(null);
              onPick(shown);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

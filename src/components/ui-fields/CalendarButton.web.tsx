import React, { useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { View } from 'react-native';
import { FIRST_DAY, LAST_DAY, isoOf, parseIso } from '../../core/calendar';
import { GlyphButton } from '../ui-buttons';
import type { CalendarButtonProps } from './calendar-button-props';

/** Opens the browser's date picker, from an input that is never seen. */
export function CalendarButton({
  label,
  day,
  onPick,
}: CalendarButtonProps): React.JSX.Element {
  const input = useRef<HTMLInputElement>(null);
  // A date input is slow to make, so it waits for the first tap.
  const [used, setUsed] = useState(false);
  const open = (): void => {
    flushSync(() => setUsed(true));
    input.current?.showPicker();
  };
  return (
    <View>
      {used && (
        <input
          ref={input}
          type="date"
          aria-hidden
          tabIndex={-1}
          min={isoOf(FIRST_DAY)}
          max={isoOf(LAST_DAY)}
          value={isoOf(day)}
          onChange={event => onPick(parseIso(event.target.value) ?? day)}
          style={unseen}
        />
      )}
      <GlyphButton icon="calendar" tone="ok" label={label} onPress={open} />
    </View>
  );
}

const unseen: React.CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  pointerEvents: 'none',
};

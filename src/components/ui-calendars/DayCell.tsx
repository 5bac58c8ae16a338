import React from 'react';
import { View, type ViewStyle } from 'react-native';
import { partsOf, type Day } from '../../core/calendar';
import { GRID_TEXT_SCALE, RADIUS, themedStyles, type Tone } from '../../themes';
import { Tappable } from '../ui-buttons';
import { Words } from '../ui-texts';

interface DayCellProps {
  day: Day;
  /** The whole day as one sentence. */
  label: string;
  /** Under the date: what the colour would otherwise say alone. */
  mark: string;
  markTone?: Tone;
  /** Drawn side by side behind the text. */
  patches: readonly ViewStyle[];
  isToday: boolean;
  onPress: (day: Day) => void;
}

/** The mark is shorthand for the eye, so it is drawn behind the control. */
export function DayCell({
  day,
  label,
  mark,
  markTone,
  patches,
  isToday,
  onPress,
}: DayCellProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={[styles.picture, isToday && styles.today]}>
        {patches.map((patch, index) => (
          <View key={index} style={[styles.patch, patch]} />
        ))}
        <Words
          centred
          variant="badge"
          strong
          tone={markTone}
          maxFontSizeMultiplier={1}
          style={styles.mark}
        >
          {mark}
        </Words>
      </View>
      <Tappable
        aria-label={label}
        onPress={() => onPress(day)}
        style={styles.cell}
        pressedStyle={styles.pressed}
      >
        <Words
          variant="caption"
          strong={isToday}
          maxFontSizeMultiplier={GRID_TEXT_SCALE}
        >
          {partsOf(day).date}
        </Words>
      </Tappable>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  cell: {
    minHeight: 48,
    alignItems: 'center',
    paddingTop: 6,
    borderRadius: RADIUS.item,
  },
  pressed: { backgroundColor: palette.ripple },
  picture: {
    position: 'absolute',
    inset: 1.5,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.item - 2,
  },
  patch: { flex: 1 },
  mark: { position: 'absolute', left: -2, right: -2, bottom: 4 },
  today: { borderWidth: 2, borderColor: palette.text },
}));

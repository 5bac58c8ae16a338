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
    <Tappable
      aria-label={label}
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      <View style={[styles.patches, isToday && styles.today]}>
        {patches.map((patch, index) => (
          <View key={index} style={[styles.patch, patch]} />
        ))}
      </View>
      <Words
        variant="caption"
        strong={isToday}
        maxFontSizeMultiplier={GRID_TEXT_SCALE}
      >
        {partsOf(day).date}
      </Words>
      <Words variant="badge" strong tone={markTone} maxFontSizeMultiplier={1}>
        {mark || ' '}
      </Words>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  cell: { minHeight: 48, alignItems: 'center', justifyContent: 'center' },
  patches: {
    position: 'absolute',
    inset: 1.5,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.item - 2,
  },
  patch: { flex: 1 },
  today: { borderWidth: 2, borderColor: palette.text },
}));

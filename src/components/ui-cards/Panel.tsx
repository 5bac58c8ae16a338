import React from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../themes';
import { Tappable } from '../ui-buttons';

interface PanelProps {
  children: React.ReactNode;
  /** With onPress the whole card is one control, read as this sentence. */
  label?: string;
  onPress?: () => void;
}

export function Panel({
  children,
  label,
  onPress,
}: PanelProps): React.JSX.Element {
  const { panel } = useStyles();
  return onPress ? (
    <Tappable aria-label={label} onPress={() => onPress()} style={panel}>
      {children}
    </Tappable>
  ) : (
    <View style={panel}>{children}</View>
  );
}

const useStyles = themedStyles(palette => ({
  panel: {
    gap: SPACE.medium,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: palette.summaryCard,
  },
}));

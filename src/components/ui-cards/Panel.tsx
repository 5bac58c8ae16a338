import React from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../themes';

interface PanelProps {
  children: React.ReactNode;
}

export function Panel({ children }: PanelProps): React.JSX.Element {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = themedStyles(palette => ({
  panel: {
    gap: SPACE.medium,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: palette.summaryCard,
  },
}));

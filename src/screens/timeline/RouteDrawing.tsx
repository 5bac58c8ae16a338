import React from 'react';
import { View } from 'react-native';
import { Glyph } from '../../components';
import { RADIUS, SPACE, themedStyles } from '../../themes';

const ARC_HEIGHTS = [0, 12, 21, 27];

/** A flight between two pins, for the empty Timeline. */
export function RouteDrawing(): React.JSX.Element {
  const styles = useStyles();
  const dots = (heights: readonly number[]): React.JSX.Element[] =>
    heights.map(height => (
      <View key={height} style={[styles.dot, { marginBottom: height + 20 }]} />
    ));
  return (
    <View aria-hidden style={styles.drawing}>
      <Glyph name="home" size={36} tone="dim" />
      {dots(ARC_HEIGHTS)}
      <View style={styles.plane}>
        <Glyph name="plane" size={36} tone="ok" />
      </View>
      {dots([...ARC_HEIGHTS].reverse())}
      <Glyph name="pin" size={36} tone="ok" />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  drawing: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'flex-end',
    gap: SPACE.small,
  },
  dot: {
    width: 5,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.textDim,
  },
  plane: {
    marginBottom: 24,
    padding: SPACE.medium,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentTint,
  },
}));

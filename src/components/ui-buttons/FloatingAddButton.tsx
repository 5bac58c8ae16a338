import React from 'react';
import { RADIUS, SPACE, themedStyles, usePalette } from '../../themes';
import { Glyph } from '../ui-images';
import { Tappable } from './Tappable';

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({
  label,
  onPress,
}: FloatingAddButtonProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.disc}>
      <Glyph name="add" size={28} colour={usePalette().onAccent} />
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  disc: {
    position: 'absolute',
    right: SPACE.gutter,
    bottom: SPACE.gutter,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: palette.accentTint,
    backgroundColor: palette.accent,
  },
}));

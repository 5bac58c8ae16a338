import React from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants';
import { RADIUS, type Tone } from '../../themes';
import { Glyph } from '../ui-images';
import { Tappable } from './Tappable';

interface GlyphButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

export function GlyphButton({
  icon,
  label,
  onPress,
  tone,
  disabled,
}: GlyphButtonProps): React.JSX.Element {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.disc}
    >
      <Glyph name={icon} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

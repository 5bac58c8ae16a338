import React from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants';
import { SPACE, type Tone } from '../../themes';
import { Glyph } from '../ui-images';
import { Words } from '../ui-texts';
import { Tappable } from './Tappable';

interface LinkButtonProps {
  label: string;
  /** Read aloud in place of a label that needs its surroundings. */
  spokenLabel?: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

export function LinkButton({
  label,
  spokenLabel = label,
  onPress,
  icon,
  tone = 'ok',
  disabled,
}: LinkButtonProps): React.JSX.Element {
  return (
    <Tappable
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      {icon && <Glyph name={icon} size={18} tone={tone} />}
      <Words strong tone={tone}>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    maxWidth: '100%',
  },
});

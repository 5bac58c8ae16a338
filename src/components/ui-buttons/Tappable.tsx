import React from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { HEIGHT, usePalette } from '../../themes';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target and a pressed look. */
export function Tappable({
  style,
  pressedStyle = styles.pressed,
  role = 'button',
  ...rest
}: TappableProps): React.JSX.Element {
  const color = usePalette().ripple;
  return (
    <Pressable
      role={role}
      android_ripple={{ color, foreground: true }}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: HEIGHT.touch,
    minWidth: HEIGHT.touch,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});

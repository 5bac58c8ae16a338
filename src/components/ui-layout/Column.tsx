import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../themes';

export interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  grow?: boolean;
}

export function Column({
  gap = 'small',
  grow,
  style,
  ...rest
}: ColumnProps): React.JSX.Element {
  return (
    <View
      {...rest}
      style={[
        gap !== 'none' && { gap: SPACE[gap] },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });

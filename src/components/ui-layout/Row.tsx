import React from 'react';
import { StyleSheet } from 'react-native';
import { Column, type ColumnProps } from './Column';

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
  top?: boolean;
}

export function Row({
  wrap,
  spread,
  top,
  style,
  ...rest
}: RowProps): React.JSX.Element {
  return (
    <Column
      {...rest}
      style={[
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});

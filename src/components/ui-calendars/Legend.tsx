import React from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACE } from '../../themes';
import { Row } from '../ui-layout';
import { Words } from '../ui-texts';

export interface LegendEntry {
  readonly label: string;
  readonly swatch: ViewStyle;
}

interface LegendProps {
  entries: readonly LegendEntry[];
}

export function Legend({ entries }: LegendProps): React.JSX.Element {
  return (
    <Row wrap gap="tight">
      {entries.map(({ label, swatch }) => (
        <Row key={label} gap="tight" style={styles.entry}>
          <View style={[styles.swatch, swatch]} />
          <Words variant="caption" tone="dim">
            {label}
          </Words>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { maxWidth: '100%', paddingRight: SPACE.small },
  swatch: { width: 14, height: 14, borderRadius: 4 },
});

import React, { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { lifecycle } from '../../services/lifecycle/lifecycle-service';

interface BlankWhileAwayProps {
  children: React.ReactNode;
}

/**
 * A phone shows the returning app before JavaScript hears of it and locks the
 * vault. Without this, those frames would show the open document.
 */
export function BlankWhileAway({
  children,
}: BlankWhileAwayProps): React.JSX.Element {
  const [isAway, setAway] = useState(false);
  useEffect(() => lifecycle.onBackground(() => setAway(true)), []);
  useEffect(() => lifecycle.onForeground(() => setAway(false)), []);
  return (
    // Flattened, it would move its children at each change and drop the focus.
    <View collapsable={false} style={[styles.fill, isAway && styles.blank]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  blank: { opacity: 0 },
});

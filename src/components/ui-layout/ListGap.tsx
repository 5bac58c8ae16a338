import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../themes';

/** Between a virtualised list's items, where `gap` would upset its measuring. */
export function ListGap(): React.JSX.Element {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { height: SPACE.medium } });

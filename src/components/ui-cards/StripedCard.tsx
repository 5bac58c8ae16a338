import React from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../themes';
import { Tappable } from '../ui-buttons';

interface StripedCardProps {
  /** The whole card as one sentence. */
  label: string;
  stripe: string;
  /** The narrow first column, usually a date. */
  lead: React.ReactNode;
  children: React.ReactNode;
  onPress: () => void;
}

export function StripedCard({
  label,
  stripe,
  lead,
  children,
  onPress,
}: StripedCardProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: stripe }]} />
      <View style={styles.lead}>{lead}</View>
      <View style={styles.details}>{children}</View>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    flexDirection: 'row',
    borderRadius: RADIUS.item,
    borderWidth: 1,
    borderColor: palette.listCardBorder,
    backgroundColor: palette.listCard,
  },
  stripe: { width: 5 },
  lead: {
    minWidth: 74,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACE.medium,
    paddingHorizontal: SPACE.tight,
    borderRightWidth: 1,
    borderColor: palette.divider,
  },
  details: { flex: 1, justifyContent: 'center', gap: 2, padding: SPACE.medium },
}));

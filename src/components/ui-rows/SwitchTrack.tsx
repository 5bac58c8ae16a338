import React from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '../../themes';

interface SwitchTrackProps {
  on: boolean;
}

/** Only the picture: the control around it is the switch, at full thumb size. */
export function SwitchTrack({ on }: SwitchTrackProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.textDim,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: palette.accentText,
    backgroundColor: palette.accentText,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.textDim,
  },
  thumbOn: { backgroundColor: palette.onTone },
}));

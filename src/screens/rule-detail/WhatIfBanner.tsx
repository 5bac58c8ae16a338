import React from 'react';
import { LinkButton, Row, Words } from '../../components';
import { formatDay, type Day } from '../../core/calendar';
import { SPACE, themedStyles } from '../../themes';

interface WhatIfBannerProps {
  date: Day;
  onBackToToday: () => void;
}

/** Stays in view, so that no figure below is taken for today's. */
export function WhatIfBanner({
  date,
  onBackToToday,
}: WhatIfBannerProps): React.JSX.Element {
  return (
    <Row wrap spread gap="none" aria-live="polite" style={useStyles().banner}>
      <Words strong tone="warning">
        What if: {formatDay(date)}
      </Words>
      <LinkButton label="Back to today" onPress={onBackToToday} />
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  banner: {
    paddingHorizontal: SPACE.gutter,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.warning,
    backgroundColor: palette.summaryCard,
  },
}));

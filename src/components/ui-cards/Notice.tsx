import React from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants';
import {
  RADIUS,
  SPACE,
  themedStyles,
  toneColour,
  usePalette,
  type Tone,
} from '../../themes';
import { Glyph } from '../ui-images';
import { Column, Row } from '../ui-layout';
import { Words } from '../ui-texts';

interface NoticeProps {
  title?: string;
  text?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons or other controls under the text. */
  children?: React.ReactNode;
}

const TONE_ICONS: Record<Tone, IconName> = {
  plain: 'info',
  dim: 'info',
  ok: 'check',
  warning: 'warning',
  danger: 'warning',
};

export function Notice({
  title,
  text,
  tone = 'plain',
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps): React.JSX.Element {
  const styles = useStyles();
  const palette = usePalette();
  const borderColor =
    tone === 'plain' || tone === 'dim'
      ? palette.divider
      : toneColour(palette, tone);
  return (
    <View style={[styles.notice, { borderColor }]}>
      <Row top aria-live="polite">
        <Glyph name={icon} size={20} tone={tone} />
        <Column grow gap="tight">
          {title ? (
            <Words strong tone={tone}>
              {title}
            </Words>
          ) : null}
          {text ? <Words>{text}</Words> : null}
        </Column>
      </Row>
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  notice: {
    gap: SPACE.medium,
    padding: SPACE.medium,
    borderRadius: RADIUS.item,
    borderWidth: 1,
    backgroundColor: palette.background,
  },
}));

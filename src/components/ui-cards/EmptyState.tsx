import React from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants';
import { RADIUS, SPACE, themedStyles } from '../../themes';
import { Glyph } from '../ui-images';
import { Column } from '../ui-layout';
import { Heading, Words } from '../ui-texts';

interface EmptyStateProps {
  /** An icon, or a drawing of its own. */
  picture: IconName | React.JSX.Element;
  title: string;
  text: string;
  children?: React.ReactNode;
}

export function EmptyState({
  picture,
  title,
  text,
  children,
}: EmptyStateProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Column gap="medium" style={styles.empty}>
      {typeof picture === 'string' ? (
        <View style={styles.disc}>
          <Glyph name={picture} size={32} tone="ok" />
        </View>
      ) : (
        picture
      )}
      <Heading centred>{title}</Heading>
      <Words centred tone="dim">
        {text}
      </Words>
      {children}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  empty: { paddingVertical: SPACE.gutter },
  disc: {
    alignSelf: 'center',
    padding: SPACE.field,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentTint,
  },
}));

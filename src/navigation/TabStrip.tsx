import React from 'react';
import { View } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Glyph, Tappable, Words } from '../components';
import type { IconName } from '../constants';
import { HEIGHT, themedStyles } from '../themes';
import type { TabRoutes } from '../types/routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Dashboard: 'dashboard',
  Timeline: 'calendar',
  Rules: 'rules',
  Vault: 'lock',
  Settings: 'settings',
};

export function TabStrip({
  state,
  navigation,
  insets,
}: BottomTabBarProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.strip, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const tone = selected ? 'ok' : 'dim';
        return (
          <Tappable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Glyph name={TAB_ICONS[name as keyof TabRoutes]} tone={tone} />
            <Words variant="badge" tone={tone} maxFontSizeMultiplier={1}>
              {name}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  strip: { flexDirection: 'row', backgroundColor: palette.tabBar },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    height: HEIGHT.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));

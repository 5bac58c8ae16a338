import React from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from '../components';
import type { TravelStore } from '../redux/store';
import { StartupGate } from '../screens/startup/StartupGate';
import { hideSplash } from '../services/splash/splash-service';
import { DARK_PALETTE } from '../themes';
import { ThemedNavigation } from './ThemedNavigation';

interface RootProps {
  store: TravelStore;
}

export function Root({ store }: RootProps): React.JSX.Element {
  return (
    <CrashBoundary onCrash={hideSplash}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <Provider store={store}>
            <StartupGate>
              <ThemedNavigation />
            </StartupGate>
          </Provider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </CrashBoundary>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: DARK_PALETTE.background },
});

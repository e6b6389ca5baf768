import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import SnackbarHost from './src/components/common/SnackbarHost';
import AppearanceProvider from './src/components/layout/AppearanceProvider';
import RenderErrorBoundary from './src/components/layout/RenderErrorBoundary';
import { PlatformContext } from './src/hooks/usePlatform';
import AppNavigator from './src/navigation/AppNavigator';
import { connectStoreToDevice, createStore } from './src/store/createStore';

/** `platform` holds everything that touches the device. `children` render above the screens, inside all providers. */
export default function App({ platform, children }) {
  const [{ store, persistor }] = useState(() => createStore(platform));
  useEffect(() => connectStoreToDevice(store, platform), [store, platform]);

  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView style={styles.root}>
        <platform.SafeAreaProvider>
          <StoreProvider store={store}>
            <PersistGate persistor={persistor}>
              <AppearanceProvider>
                <RenderErrorBoundary>
                  <AppNavigator />
                </RenderErrorBoundary>
                <SnackbarHost />
                {children}
              </AppearanceProvider>
            </PersistGate>
          </StoreProvider>
        </platform.SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

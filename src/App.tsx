import './i18n/i18n';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashBoundary } from './components/layout/CrashBoundary';
import { OverlayProvider } from './components/overlays/OverlayProvider';
import { ToastProvider } from './components/overlays/ToastProvider';
import { useBackgroundUpdates } from './hooks/useBackgroundUpdates';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/types';
import { createAppStore } from './store/createAppStore';
import { useAppDispatch, useAppSelector } from './store/hooks';
import { loadLibrary } from './store/launch';
import { selectLoadStatus, selectSettings } from './store/selectors';
import { ThemeProvider } from './theme/ThemeProvider';
import { FONT_ASSETS } from './theme/typography';

/** Renders nothing, under the splash screen, until the fonts and the library have loaded or failed. */
function LoadedApp(): ReactNode {
  const dispatch = useAppDispatch();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const loadStatus = useAppSelector(selectLoadStatus);
  const appearance = useAppSelector((state) => selectSettings(state).appearance);

  useEffect(() => void dispatch(loadLibrary()), [dispatch]);
  useBackgroundUpdates();

  if (loadStatus === 'loading' || !(areFontsLoaded || fontError)) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <ToastProvider>
        <OverlayProvider>
          <RootNavigator />
        </OverlayProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  return (
    <CrashBoundary onCrash={services.systemUi.hideSplashScreen}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <StoreProvider store={store}>
                <LoadedApp />
              </StoreProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </CrashBoundary>
  );
}

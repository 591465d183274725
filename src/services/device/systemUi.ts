import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { logError } from '../logError';
import type { SystemUiService } from '../types';

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createSystemUiService(): SystemUiService {
  preventAutoHideAsync().catch((error) => logError('preventAutoHide', error));
  return {
    hideSplashScreen: hide,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    setBackgroundColor(color) {
      setBackgroundColorAsync(color).catch((error) => logError('setBackgroundColor', error));
    },
  };
}

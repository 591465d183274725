// The app's colours and fonts, in the shapes that Paper and React Navigation take.
import { DefaultTheme, type Theme } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, type Colors } from './colors';

export function createPaperTheme(colors: Colors): Omit<MD3Theme, 'animation'> {
  // Without `animation`, PaperProvider sets the scale from the Reduce Motion setting.
  const baseTheme = omit(colors === DARK_COLORS ? MD3DarkTheme : MD3LightTheme, 'animation');
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: 'Inter_400Regular', fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      elevation: { ...mapValues(baseTheme.colors.elevation, () => colors.surface), level0: 'transparent' },
    },
  };
}

export function createNavigationTheme(colors: Colors): Theme {
  return {
    dark: colors === DARK_COLORS,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

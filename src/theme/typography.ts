import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Platform, type TextStyle } from 'react-native';

/** Android needs one family name per weight. */
export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Literata_400Regular,
  Literata_600SemiBold,
};

function createTextStyle(
  fontFamily: keyof typeof FONT_ASSETS,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0 };
}

export const TYPOGRAPHY = {
  display: createTextStyle('Literata_600SemiBold', 46, 54),
  tabTitle: createTextStyle('Literata_600SemiBold', 28, 36),
  title: createTextStyle('Literata_600SemiBold', 22, 28),
  rowTitle: createTextStyle('Literata_600SemiBold', 17, 22),
  shortExcerpt: createTextStyle('Literata_400Regular', 28, 40),
  reviewExcerpt: createTextStyle('Literata_400Regular', 23, 36),
  editorExcerpt: createTextStyle('Literata_400Regular', 18, 28),
  rowExcerpt: createTextStyle('Literata_400Regular', 16, 25),
  header: createTextStyle('Inter_600SemiBold', 17, 22),
  button: createTextStyle('Inter_600SemiBold', 15, 21),
  body: createTextStyle('Inter_400Regular', 15, 21),
  bodyStrong: createTextStyle('Inter_500Medium', 15, 21),
  control: createTextStyle('Inter_500Medium', 14, 20),
  secondary: createTextStyle('Inter_400Regular', 13, 18),
  secondaryStrong: createTextStyle('Inter_500Medium', 13, 18),
  badge: createTextStyle('Inter_500Medium', 12, 16),
  tabLabel: createTextStyle('Inter_500Medium', 11, 14),
  overline: {
    ...createTextStyle('Inter_600SemiBold', 12, 16),
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Caps the system text size for titles in fixed bars, which would otherwise push their buttons off screen. */
export const MAX_BAR_FONT_SCALE = 1.3;

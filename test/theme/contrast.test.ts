import { COVER_COLORS, COVER_TEXT_COLOR, DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** As WCAG 2 defines it. */
function getContrastRatio(...colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAGE_TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'error',
  'mastered',
  'onReviewingContainer',
];
const TEXT_COLORS_BY_BACKGROUND = {
  background: PAGE_TEXT_COLORS,
  surface: PAGE_TEXT_COLORS,
  surfaceVariant: ['onSurfaceVariant'],
  surfaceRaised: ['onSurface'],
  primary: ['onPrimary'],
  primaryContainer: ['onPrimaryContainer'],
  reviewingContainer: ['onReviewingContainer'],
  masteredContainer: ['onMasteredContainer'],
  searchMatch: ['onSurface'],
  error: ['onError'],
  errorContainer: ['error', 'onSurface'],
  inverseSurface: ['inverseOnSurface', 'inversePrimary'],
};
const COLOR_PAIRS = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, names]) =>
  names.map((name) => [name, background]),
);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 4.5 for %s on %s', (textColor, backgroundColor) => {
    expect(getContrastRatio(colors[textColor], colors[backgroundColor])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(COVER_COLORS)('has a contrast of at least 4.5 for the letter on a %s cover', (color) => {
  expect(getContrastRatio(COVER_TEXT_COLOR, color)).toBeGreaterThanOrEqual(4.5);
});

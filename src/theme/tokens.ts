export const SPACING = { xs: 4, sm: 8, stack: 10, md: 12, panel: 14, gutter: 16, lg: 24, xl: 32 };
export const RADIUS = { small: 8, panel: 12, sheet: 16, pill: 999 };
export const SIZE = {
  touchTarget: 44,
  button: 50,
  row: 52,
  header: 56,
  floatingButton: 54,
  icon: 20,
  smallIcon: 15,
};
export const SHADOW = {
  raised: '0 1px 3px rgba(17, 24, 39, 0.16)',
  floating: '0 4px 12px rgba(17, 24, 39, 0.24)',
};
export const OPACITY = { pressed: 0.6, disabled: 0.45 };
export const MOTION_DURATION_MS = 200;

/** Keeps lines readable on a tablet. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

/** The content padding of a list, whose last row scrolls clear of a floating button. */
export const LIST_PADDING = {
  paddingHorizontal: SPACING.gutter,
  paddingBottom: SIZE.floatingButton + 2 * SPACING.gutter,
};

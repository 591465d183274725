export const LIGHT_COLORS = {
  background: '#f9fafb',
  surface: '#ffffff',
  surfaceVariant: '#f1f3f6',
  /** The selected segment of a segmented control. */
  surfaceRaised: '#ffffff',
  onSurface: '#111827',
  onSurfaceVariant: '#566070',
  /** The edge of a control that has no label inside it, such as a checkbox. */
  outline: '#858f9f',
  outlineVariant: '#e3e6eb',
  primary: '#2457d6',
  onPrimary: '#ffffff',
  primaryContainer: '#e6eeff',
  onPrimaryContainer: '#1c46b0',
  reviewing: '#d99a14',
  reviewingContainer: '#fef3c7',
  onReviewingContainer: '#854d0e',
  mastered: '#15803d',
  masteredContainer: '#dcfce7',
  onMasteredContainer: '#166534',
  searchMatch: '#fdeaa0',
  error: '#c62828',
  onError: '#ffffff',
  errorContainer: '#fef2f2',
  inverseSurface: '#1f2937',
  inverseOnSurface: '#f9fafb',
  inversePrimary: '#a9c3ff',
  backdrop: 'rgba(17, 24, 39, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#111827',
  surface: '#1b2433',
  surfaceVariant: '#263143',
  surfaceRaised: '#3a4760',
  onSurface: '#f3f4f6',
  onSurfaceVariant: '#a3adbd',
  outline: '#76839a',
  outlineVariant: '#323e52',
  primary: '#8ab0ff',
  onPrimary: '#0b1b3f',
  primaryContainer: '#1e3563',
  onPrimaryContainer: '#bcd2ff',
  reviewing: '#fcd34d',
  reviewingContainer: '#45300b',
  onReviewingContainer: '#fcd34d',
  mastered: '#4ade80',
  masteredContainer: '#143d27',
  onMasteredContainer: '#86efac',
  searchMatch: '#5c4a12',
  error: '#fca5a5',
  onError: '#450a0a',
  errorContainer: '#3b1a1f',
  inverseSurface: '#374357',
  inverseOnSurface: '#f9fafb',
  inversePrimary: '#bcd2ff',
  backdrop: 'rgba(3, 7, 18, 0.7)',
};

/** Covers look the same in both themes. */
export const COVER_COLORS = [
  '#56662b',
  '#27508f',
  '#8c3558',
  '#9a3f32',
  '#6e4a36',
  '#1f6a78',
  '#5b4690',
  '#2f6b55',
  '#44546e',
  '#8a5a14',
];
export const COVER_TEXT_COLOR = '#ffffff';
export const COVER_SPINE_COLOR = 'rgba(0, 0, 0, 0.2)';

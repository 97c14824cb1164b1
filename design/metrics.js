export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADII = { small: 8, button: 12, card: 16, round: 999 };
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const ICON_SIZE = 20;
export const PRESSED_SCALE = 0.98;
export const TRANSITION_DURATION_MS = 220;
export const CELEBRATION_DURATION_MS = 1400;

// Centers a screen's content and keeps it readable on tablets.
export const CONTENT_COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  paddingHorizontal: SPACING.xl,
};

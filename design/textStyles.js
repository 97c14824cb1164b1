import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';

export const TEXT_STYLES = {
  hero: { fontFamily: BOLD, fontSize: 64, lineHeight: 70, fontVariant: ['tabular-nums'] },
  streak: { fontFamily: BOLD, fontSize: 44, lineHeight: 50, fontVariant: ['tabular-nums'] },
  title: { fontFamily: BOLD, fontSize: 28, lineHeight: 34 },
  metric: { fontFamily: BOLD, fontSize: 24, lineHeight: 30 },
  subheading: { fontFamily: SEMIBOLD, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: SEMIBOLD,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  small: { fontFamily: REGULAR, fontSize: 11, lineHeight: 16 },
  smallStrong: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 16 },
};

// Only hero numbers and tab labels cap the system font scale.
export const CAPPED_FONT_SCALE = 1.3;

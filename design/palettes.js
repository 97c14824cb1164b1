export const PALETTES = {
  light: {
    colorScheme: 'light',
    background: '#F3F6F6',
    card: '#FFFFFF',
    inset: '#E4EAEA',
    divider: '#DAE1E1',
    border: '#78858A',
    text: '#12181A',
    secondary: '#465256',
    muted: '#59666B',
    accent: '#09705F',
    tint: '#D9F2EC',
    danger: '#B3372F',
  },
  dark: {
    colorScheme: 'dark',
    background: '#0D1012',
    card: '#1A1F22',
    inset: '#293135',
    divider: '#2E363B',
    border: '#748188',
    text: '#F3F6F6',
    secondary: '#B4BEC2',
    muted: '#97A3A8',
    accent: '#5ED3BC',
    tint: '#15362F',
    danger: '#F0908A',
  },
};

// For content drawn over photos, badges and dimmed screens, in both color schemes.
export const OVERLAY_COLORS = {
  foreground: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.68)',
  transparent: 'rgba(0, 0, 0, 0)',
};

// Gradient stops, one pair per milestone: from shallow green water to a gold sunrise.
export const BADGE_GRADIENTS = [
  ['#14947D', '#09705F'],
  ['#128C9E', '#0A6676'],
  ['#2A7DC4', '#17568F'],
  ['#5A69D6', '#3944A3'],
  ['#8559D6', '#5632A0'],
  ['#B04FBE', '#742B8E'],
  ['#D4497F', '#932659'],
  ['#E2643A', '#A5322A'],
  ['#D99A1E', '#8F4E08'],
];

const SHARED_COLOURS = {
  hero: '#04403A',
  /** Fills a control or a track that lies on `hero`. */
  heroOverlay: '#FFFFFF24',
  onHero: '#FFFFFF',
  onHeroSecondary: '#B9D6CF',
  onHeroLive: '#5BE08F',
  onHeroDanger: '#FFB4AA',
  accent: '#F4AF00',
  onAccent: '#04403A',
  /** Fill a control that lies on a line's colour, under white and under dark text. */
  darkOverlay: '#00000033',
  lightOverlay: '#FFFFFF59',
  backdrop: '#00000080',
};

export const LIGHT_COLOURS = {
  ...SHARED_COLOURS,
  background: '#FAF8F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F2F4F5',
  border: '#E5E7EB',
  text: '#0F473C',
  textSecondary: '#3D6B60',
  primary: '#0E6B5A',
  onPrimary: '#FFFFFF',
  primaryTint: '#E4F0ED',
  live: '#0A7A3D',
  liveTint: '#E3F5EA',
  warning: '#6B4A00',
  warningTint: '#FFF4D6',
  danger: '#B42318',
  dangerTint: '#FDECEA',
};

export type Colours = typeof LIGHT_COLOURS;
export type ColourName = keyof Colours;

export const DARK_COLOURS: Colours = {
  ...SHARED_COLOURS,
  background: '#0B1614',
  surface: '#14231F',
  surfaceMuted: '#1C2F2A',
  border: '#24372F',
  text: '#EAF3F0',
  textSecondary: '#9DB8B1',
  primary: '#5FD0B5',
  onPrimary: '#04403A',
  primaryTint: '#17352E',
  live: '#5BE08F',
  liveTint: '#123524',
  warning: '#FFD569',
  warningTint: '#3A2E0B',
  danger: '#FF9C8F',
  dangerTint: '#3B1A16',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const RADII = { tile: 12, card: 16, sheet: 24, round: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const FLOATING_SHADOW = '0 4px 16px #00000024';

export const FONT_FAMILIES = {
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
} as const;

const { medium, bold, extraBold } = FONT_FAMILIES;

/** `maxScale` caps the phone's font scale: as in the system styles, large text grows less. */
export const TEXT_VARIANTS = {
  heroCountdown: { fontFamily: extraBold, fontSize: 96, lineHeight: 104, maxScale: 1 },
  display: { fontFamily: extraBold, fontSize: 48, lineHeight: 56, maxScale: 1.2 },
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, maxScale: 1.3 },
  countdown: { fontFamily: extraBold, fontSize: 28, lineHeight: 32, maxScale: 1.5 },
  heading: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, maxScale: 1.5 },
  section: { fontFamily: extraBold, fontSize: 18, lineHeight: 24, maxScale: 1.7 },
  button: { fontFamily: bold, fontSize: 17, lineHeight: 22, maxScale: 1.6 },
  row: { fontFamily: bold, fontSize: 16, lineHeight: 21, maxScale: 2 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 23, maxScale: 2 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 19, maxScale: 2 },
  caption: { fontFamily: medium, fontSize: 14, lineHeight: 19, maxScale: 2 },
  tag: { fontFamily: bold, fontSize: 12, lineHeight: 16, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

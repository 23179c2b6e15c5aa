import type { ChannelColour } from '@goodcheck/contracts/channels';

export type Surface = 'page' | 'card' | 'raised';
export type Accent = 'action' | 'good' | 'warning' | 'danger' | 'info';
export type Colour =
  Surface | Accent | ChannelColour | 'text' | 'quiet' | 'onAccent' | 'divider' | 'scrim' | 'water';
export type Palette = Record<Colour, string>;

export const palettes: Record<'dark' | 'light', Palette> = {
  dark: {
    page: '#0E1217',
    card: '#181E26',
    raised: '#242C37',
    divider: '#394453',
    scrim: '#000000B3',
    water: '#0C2236',
    text: '#F5F0E6',
    quiet: '#B4BDC9',
    onAccent: '#14100C',
    action: '#FFA26B',
    good: '#5BE3A0',
    warning: '#FFD24A',
    danger: '#FFA199',
    info: '#8CC4FF',
    orange: '#FFA26B',
    blue: '#8CC4FF',
    yellow: '#FFD24A',
    green: '#5BE3A0',
    violet: '#D7B4FF',
    red: '#FFA199',
    teal: '#6FE3E8',
    lime: '#C8E67A',
    pink: '#FFB0D8',
    sand: '#DCCDB0',
  },
  light: {
    page: '#FFFFFF',
    card: '#F7F2E8',
    raised: '#ECE5D6',
    divider: '#CFC7B6',
    scrim: '#171D2580',
    water: '#D5E5F2',
    text: '#171D25',
    quiet: '#414B58',
    onAccent: '#FFFFFF',
    action: '#852B06',
    good: '#095534',
    warning: '#5E4400',
    danger: '#91130F',
    info: '#134A88',
    orange: '#852B06',
    blue: '#134A88',
    yellow: '#5E4400',
    green: '#095534',
    violet: '#5B2C96',
    red: '#91130F',
    teal: '#045158',
    lime: '#3B5100',
    pink: '#861857',
    sand: '#55462B',
  },
};

/** For what must look the same in both themes: a QR code, a photo's or a video's backdrop. */
export const fixed = { white: '#FFFFFF', black: '#000000' };

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { field: 24, card: 32, capsule: 999 };
/** The smallest touch target, and that of the radio's main controls. */
export const target = { usual: 48, main: 56 };
/** Reading width of a screen's content. */
export const CONTENT_WIDTH = 640;

export const typeScale = {
  display: { fontFamily: 'Lexend_600SemiBold', fontSize: 32, lineHeight: 40 },
  title: { fontFamily: 'Lexend_600SemiBold', fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: 'Lexend_600SemiBold', fontSize: 20, lineHeight: 26 },
  lead: { fontFamily: 'Inter_400Regular', fontSize: 18, lineHeight: 26 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  tiny: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;

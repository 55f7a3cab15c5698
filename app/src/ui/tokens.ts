const lightColors = {
  surface: '#FFFFFF',
  bg: '#F1F5F9',
  line: '#D9E1EA',
  outline: '#73849A',
  ink: '#0A1B2E',
  muted: '#475A70',
  accent: '#1247D9',
  onAccent: '#FFFFFF',
  accentSoft: '#E6EDFF',
  ok: '#08683F',
  okSoft: '#DFF4E8',
  warn: '#834A00',
  warnSoft: '#FFF0CF',
  danger: '#B3202A',
  dangerSoft: '#FDE9E9',
  scrim: '#0A1B2E80',
};

const lightMap = {
  land: '#EDF1F4',
  forest: '#D9E8E1',
  contour: '#C1D6CC',
  water: '#B7DAEE',
  road: '#FFFFFF',
  casing: '#BAC6D1',
  highway: '#FFF1C9',
  hwCasing: '#CDBA88',
  label: '#3F5266',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: typeof lightColors;
  map: typeof lightMap;
  /** Lifts what floats over the map: a shadow by day, and a line where no shadow would show. */
  raised: { boxShadow: string };
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    map: lightMap,
    raised: { boxShadow: '0 2px 12px #0A1B2E29' },
  },
  dark: {
    scheme: 'dark',
    colors: {
      surface: '#0E1A2A',
      bg: '#1B2B40',
      line: '#2A3C54',
      outline: '#72869F',
      ink: '#F2F6FB',
      muted: '#A9B9CD',
      accent: '#86B9FF',
      onAccent: '#06152B',
      accentSoft: '#17325C',
      ok: '#66DDA4',
      okSoft: '#10382D',
      warn: '#FFC864',
      warnSoft: '#3B2D10',
      danger: '#FF9C9C',
      dangerSoft: '#431D25',
      scrim: '#000000A6',
    },
    map: {
      land: '#08111D',
      forest: '#0E2129',
      contour: '#19333C',
      water: '#0F3052',
      road: '#33465F',
      casing: '#050B14',
      highway: '#566B87',
      hwCasing: '#050B14',
      label: '#A9B9CD',
    },
    raised: { boxShadow: '0 0 0 1px #2A3C54' },
  },
};

/** What a status means, as a text colour and the ground that it is legible on. */
export const tones = {
  neutral: { color: 'muted', ground: 'bg' },
  accent: { color: 'accent', ground: 'accentSoft' },
  solid: { color: 'onAccent', ground: 'accent' },
  ok: { color: 'ok', ground: 'okSoft' },
  warn: { color: 'warn', ground: 'warnSoft' },
  danger: { color: 'danger', ground: 'dangerSoft' },
} as const satisfies Record<string, { color: ColorName; ground: ColorName }>;

export type Tone = keyof typeof tones;

export type FontWeight = 500 | 600 | 700 | 800;

export const typeScale = {
  display: { fontSize: 40, lineHeight: 44, letterSpacing: -1.2, weight: 800 },
  title: { fontSize: 28, lineHeight: 32, letterSpacing: -0.84, weight: 800 },
  heading: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, weight: 700 },
  row: { fontSize: 17, lineHeight: 22, letterSpacing: -0.17, weight: 600 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.16, weight: 500 },
  secondary: { fontSize: 14, lineHeight: 20, letterSpacing: -0.14, weight: 500 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 600 },
} as const;

export type TextVariant = keyof typeof typeScale;

/** The most that the device's text size enlarges text. Whatever cannot scroll away grows less. */
export const maxFontScales = { content: 2, pinned: 1.5, overMap: 1.2 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { plate: 8, tile: 12, card: 16, sheet: 28, full: 999 } as const;

/** The least height and width of anything tapped on a phone. */
export const MIN_TARGET = 48;

/** The panel that replaces a map screen's sheet in a wide window. */
export const SIDE_PANEL_WIDTH = 400;

export const LIGHT_COLORS = {
  background: '#F5EDE3',
  surface: '#FFFDF9',
  highlight: '#FFEFD8',
  border: '#E8DCC8',
  skeleton: '#E1D0B6',
  text: '#3D2415',
  textSecondary: '#7D5A3C',
  primary: '#7A5230',
  matcha: '#4A6B2F',
  matchaSurface: '#E6EFD6',
  treat: '#8A5A00',
  treatSurface: '#FFF0C9',
  danger: '#A63D3A',
  dangerSurface: '#FBE4E0',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#21150D',
  surface: '#312015',
  highlight: '#44301F',
  border: '#4D3826',
  skeleton: '#4D3826',
  text: '#F5EDE3',
  textSecondary: '#CDB292',
  primary: '#DDB88C',
  matcha: '#A9C97F',
  matchaSurface: '#2F3A1E',
  treat: '#F2C25B',
  treatSurface: '#463410',
  danger: '#F09A92',
  dangerSurface: '#4A2320',
};

/** Colours that are the same in both schemes: for artwork, the treat badge and photo overlays. */
export const FIXED_COLORS = {
  ink: '#3D2415',
  paper: '#FFFDF9',
  gold: '#F2C25B',
  clay: '#7A5230',
  tea: '#8DB356',
  forest: '#4A6B2F',
  coral: '#E8837A',
  sky: '#9FD3DB',
  backdrop: '#00000066',
};

/** A foreground and the background that it is legible on. */
export const TONES = {
  neutral: { foreground: 'primary', background: 'highlight' },
  matcha: { foreground: 'matcha', background: 'matchaSurface' },
  treat: { foreground: 'treat', background: 'treatSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

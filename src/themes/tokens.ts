import type {PaletteKey} from '../models/settings';

type Scheme = 'light' | 'dark';

const NEUTRALS = {
  light: {
    card: '#ffffff',
    page: '#edf2f5',
    ink: '#14202b',
    muted: '#566370',
    line: '#dde5ea',
    track: '#8793a0',
    thumb: '#ffffff',
    scrim: '#0b162073',
    onAccent: '#ffffff',
    danger: '#b9252b',
    dangerTint: '#fde7e7',
    warning: '#8a5200',
    warningTint: '#fff0d4',
    good: '#11703f',
    goodTint: '#dcf6e7',
  },
  dark: {
    card: '#23272c',
    page: '#15181b',
    ink: '#f2f5f8',
    muted: '#a9b4bf',
    line: '#353c44',
    track: '#6b7783',
    thumb: '#ffffff',
    scrim: '#0000009e',
    onAccent: '#0b1620',
    danger: '#ff9a9a',
    dangerTint: '#472629',
    warning: '#ffc766',
    warningTint: '#43361d',
    good: '#6fdda1',
    goodTint: '#1f3d2d',
  },
};

export const GRADIENT_STOPS = [0.12, 0.26, 0.62, 1];

type Shades = {accent: string; tint: string; gradient: string[]};

const PALETTES: Record<PaletteKey, Record<Scheme, Shades>> = {
  lagoon: {
    light: {
      accent: '#0868c8',
      tint: '#e1f1ff',
      gradient: ['#b0ecec', '#86d3ff', '#cbf8f1', '#c6e9f2'],
    },
    dark: {
      accent: '#5cb8ff',
      tint: '#1f3547',
      gradient: ['#1b7079', '#135f96', '#14181e', '#141c1d'],
    },
  },
  orchid: {
    light: {
      accent: '#6d2bd1',
      tint: '#f0e6ff',
      gradient: ['#ead6ea', '#cba6f0', '#f9e2f4', '#e1d3ec'],
    },
    dark: {
      accent: '#c29bff',
      tint: '#372b4d',
      gradient: ['#7d4672', '#553280', '#18141c', '#1b151d'],
    },
  },
  meadow: {
    light: {
      accent: '#17753a',
      tint: '#e0f7e6',
      gradient: ['#e6f7c6', '#92eaad', '#eefad3', '#d3eddf'],
    },
    dark: {
      accent: '#6fdd8c',
      tint: '#213b29',
      gradient: ['#526b2a', '#236f39', '#131916', '#121c16'],
    },
  },
  coral: {
    light: {
      accent: '#b82a3a',
      tint: '#ffe9ea',
      gradient: ['#f6e1c9', '#f7a9ac', '#fce8d1', '#eed4d7'],
    },
    dark: {
      accent: '#ff9c94',
      tint: '#472a2b',
      gradient: ['#8f4f2a', '#8f2b31', '#1b1515', '#1c1414'],
    },
  },
};

/** One family for each weight: Android ignores `fontWeight` on a linked font. */
export const FONTS = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  semibold: 'Rubik-SemiBold',
};

export function tokensOf(palette: PaletteKey, scheme: Scheme) {
  const {gradient, ...shades} = PALETTES[palette][scheme];
  return {scheme, gradient, colors: {...NEUTRALS[scheme], ...shades}};
}

/** A small gradient that stands for a palette in Settings. */
export function swatchOf(palette: PaletteKey) {
  const {light, dark} = PALETTES[palette];
  return [light.accent, light.accent, dark.accent, light.gradient[0]!];
}

export type Tokens = ReturnType<typeof tokensOf>;
export type ColorName = keyof Tokens['colors'];

import { memoize } from '@retail-merchant/core/collections';
import { createContext, use } from 'react';
import { Appearance, Platform, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

const light = {
  band: '#0F2C36',
  ground: '#EFF3F5',
  surface: '#FFFFFF',
  sunken: '#E6ECEF',
  rule: '#DAE1E5',
  outline: '#7C8D96',
  pressed: '#13232A14',
  scrim: '#06121799',
  text: '#13232A',
  muted: '#51636C',
  accent: '#0B6477',
  accentFill: '#DDEFF3',
  onAccent: '#FFFFFF',
  success: '#1B6538',
  successFill: '#DDF2E3',
  warning: '#7F4C00',
  warningFill: '#FCEDCD',
  danger: '#AE2A22',
  dangerFill: '#FCE5E2',
  tints: ['#DCEAF3', '#DFEEE2', '#F4E8D2', '#F3E0DE', '#E7E2F2', '#D9EDED'],
};

export type Colors = typeof light;

const dark: Colors = {
  band: '#0B2129',
  ground: '#0B1215',
  surface: '#151F24',
  sunken: '#202D34',
  rule: '#28373E',
  outline: '#657882',
  pressed: '#FFFFFF14',
  scrim: '#000000B3',
  text: '#E8EFF2',
  muted: '#9DB0B9',
  accent: '#5CC4D8',
  accentFill: '#133640',
  onAccent: '#04222A',
  success: '#7FD69E',
  successFill: '#14321F',
  warning: '#F1C16B',
  warningFill: '#3A2B0D',
  danger: '#FF9C92',
  dangerFill: '#421B18',
  tints: ['#1F3545', '#203A29', '#40341C', '#432926', '#302B47', '#1B3A3B'],
};

const onBand = (colors: Colors): Colors => ({
  ...dark,
  band: colors.band,
  surface: '#1F414D',
  sunken: '#1F414D',
  rule: '#2B4E5A',
  outline: '#1F414D',
  text: '#FFFFFF',
  muted: '#B0C8D0',
});

const PALETTES = { light, dark, lightBand: onBand(light), darkBand: onBand(dark) };

/** True inside the dark band, where every component takes colours that read on it. */
export const OnBand = createContext(false);

/** Asked of the device once, at the root: every text on screen reads it. */
export const IsDark = createContext(Appearance.getColorScheme() === 'dark');

export function useColors(): Colors {
  const scheme = use(IsDark) ? 'dark' : 'light';
  return PALETTES[use(OnBand) ? (`${scheme}Band` as const) : scheme];
}

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';
export const INKS = ['text', 'muted', 'onAccent', 'accent', 'success', 'warning', 'danger'] as const;
export type Ink = (typeof INKS)[number];

export const inkOf = (tone: Tone): Ink => (tone === 'neutral' ? 'muted' : tone);
export const fillOf = (colors: Colors, tone: Tone) => (tone === 'neutral' ? colors.sunken : colors[`${tone}Fill`]);

/** Spacing is counted in steps of the 4-point grid. */
export const space = (steps: number) => steps * 4;
export const RADIUS = 6;

export const SIZE = {
  target: 44,
  control: 48,
  icon: { small: 16, regular: 20, large: 24 },
  picture: { small: 44, large: 88 },
  tile: 176,
  sideBar: 220,
  pane: 400,
  dialog: 460,
  column: 720,
  chart: 132,
  viewfinder: 200,
} as const;

const WIDE_FROM = 900;
export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

// A browser needs to be told what to use for scripts that Public Sans lacks.
const family = (name: string) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });
const [regular, semibold, bold] = ['PublicSans-Regular', 'PublicSans-SemiBold', 'PublicSans-Bold'].map(family);

export const TYPE = {
  display: { fontFamily: bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  strong: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** Styles that depend on the colours, built once for each palette. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const stylesFor = memoize((colors: Colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return stylesFor(useColors());
  };
}

import { StyleSheet, useColorScheme } from 'react-native';

export const fixed = {
  brand: '#0071ce',
  brandDeep: '#005aa5',
  petal: '#ffc531',
  alert: '#b91c1c',
  white: '#ffffff',
  black: '#000000',
  scrim: 'rgba(15, 23, 32, 0.55)',
};

export const BRAND_GRADIENT = [fixed.brandDeep, fixed.brand];

// A tone is a text colour. Where it has a ground of its own, that is `<tone>Tint`.
const palettes = {
  light: {
    ...fixed,
    page: '#f5f7fa',
    card: '#ffffff',
    line: '#e5e7eb',
    outline: '#7d8794',
    text: '#1f2937',
    muted: '#5b6472',
    mutedTint: '#eaecf0',
    accent: '#005aa5',
    accentTint: '#e3f2fd',
    good: '#047857',
    goodTint: '#ecfdf5',
    warning: '#92400e',
    warningTint: '#fffbeb',
    bad: '#b91c1c',
    badTint: '#fef2f2',
    bright: fixed.brand,
  },
  dark: {
    ...fixed,
    page: '#0f1720',
    card: '#1a2430',
    line: '#2f3c4b',
    outline: '#76849a',
    text: '#e8edf3',
    muted: '#a9b5c3',
    mutedTint: '#263140',
    accent: '#8cc8ff',
    accentTint: '#14324d',
    good: '#6ee7b7',
    goodTint: '#0b3327',
    warning: '#fcd34d',
    warningTint: '#3a2a08',
    bad: '#fca5a5',
    badTint: '#3f1515',
    bright: '#5cb3ff',
  },
};

export const space = { tight: 4, small: 8, gap: 12, edge: 16, wide: 24 };
export const radius = { control: 8, card: 12, round: 999 };
export const TOUCH_SIZE = 44;
export const CARD_SHADOW = '0 1px 3px rgba(15, 23, 32, 0.12)';

const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = () => palettes[useScheme()];

/** `StyleSheet.create` for styles that have colours. Returns a hook for the current scheme's sheet. */
export function themedSheet(describe) {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

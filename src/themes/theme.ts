import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { input: 10, card: 14, dialog: 18, pill: 999 };
export const MIN_TOUCH_SIZE = 48;

export const DARK_COLORS = {
  background: '#000000',
  bottomBar: '#111111',
  card: '#1C1C1C',
  dialog: '#161616',
  input: '#222222',
  track: '#363636',
  separator: '#444444',
  text: '#FFFFFF',
  secondaryText: '#C5C5C5',
  accentText: '#62C268',
  errorText: '#FF6B6B',
  ripple: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export type Colors = typeof DARK_COLORS;

export const LIGHT_COLORS: Colors = {
  background: '#FFFFFF',
  bottomBar: '#F5F5F5',
  card: '#F6F6F6',
  dialog: '#FFFFFF',
  input: '#F1F1F1',
  track: '#E4E4E4',
  separator: '#E0E0E0',
  text: '#000000',
  secondaryText: '#666666',
  accentText: '#26752C',
  errorText: '#D32525',
  ripple: 'rgba(0, 0, 0, 0.12)',
  scrim: DARK_COLORS.scrim,
};

export interface Fill {
  background: string;
  text: string;
}

/** The same in both themes, so that a colour always has one meaning. */
export const FILLS = {
  green: { background: '#62C268', text: '#000000' },
  amber: { background: '#FFB020', text: '#000000' },
  red: { background: '#D32525', text: '#FFFFFF' },
  blue: { background: '#7CC4FF', text: '#000000' },
  violet: { background: '#CDB4FF', text: '#000000' },
  grey: { background: '#3A3A3A', text: '#FFFFFF' },
  white: { background: '#FFFFFF', text: '#000000' },
  black: { background: '#000000', text: '#FFFFFF' },
} satisfies Record<string, Fill>;

function createNavigationTheme(baseTheme: Theme, colors: Colors): Theme {
  return {
    ...baseTheme,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.separator,
      notification: colors.errorText,
    },
  };
}

export const DARK_THEME = createNavigationTheme(DarkTheme, DARK_COLORS);
export const LIGHT_THEME = createNavigationTheme(DefaultTheme, LIGHT_COLORS);

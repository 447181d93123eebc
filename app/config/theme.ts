import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';
import { FONTS } from './typography';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  card: '#F5F5F5',
  divider: '#E2E2E6',
  text: '#212121',
  secondaryText: '#66666E',
  primary: '#D01040',
  onPrimary: '#FFFFFF',
  primaryTint: '#FDECF0',
  success: '#047857',
  successTint: '#D1FAE5',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  neutral: '#52525B',
  neutralTint: '#E4E4E7',
  sheet: '#FFFFFF',
  sheetBorder: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

/** A foreground colour that has a matching `…Tint` background. */
export type Tone = 'primary' | 'success' | 'info' | 'warning' | 'error' | 'neutral';

const DARK_COLORS: Colors = {
  background: '#050505',
  card: '#161618',
  divider: '#2A2A2E',
  text: '#E5E5E7',
  secondaryText: '#A1A1AA',
  primary: '#FF6B87',
  onPrimary: '#1A0207',
  primaryTint: '#3A1119',
  success: '#6EE7B7',
  successTint: '#0B2E22',
  info: '#93C5FD',
  infoTint: '#12254A',
  warning: '#FCD34D',
  warningTint: '#33260A',
  error: '#FCA5A5',
  errorTint: '#3B1212',
  neutral: '#D4D4D8',
  neutralTint: '#2A2A2E',
  sheet: '#0B0B0C',
  sheetBorder: '#3A3A40',
  scrim: 'rgba(0, 0, 0, 0.7)',
  transparent: 'transparent',
};

/** Colours of content that looks the same in both themes: signatures, logos, and overlays on photos. */
export const FIXED_COLORS = {
  paper: '#FFFFFF',
  ink: '#14213D',
  paperRule: LIGHT_COLORS.divider,
  paperCaption: LIGHT_COLORS.secondaryText,
  mediaBackground: '#000000',
  mediaOverlay: 'rgba(0, 0, 0, 0.66)',
  onMedia: '#FFFFFF',
};

export const SPACING = { page: 16, title: 20, gap: 8, card: 12 };

export const RADII = { field: 8, button: 10, card: 12, sheet: 20, pill: 999 };

export const SIZES = { chip: 34, search: 44, field: 46, button: 52, touchTarget: 44, readableWidth: 720 };

export type AppTheme = MD3Theme & { tokens: Colors; navigation: NavigationTheme };

function createTheme(paperTheme: MD3Theme, navigationTheme: NavigationTheme, tokens: Colors): AppTheme {
  return {
    ...paperTheme,
    tokens,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: undefined, letterSpacing: 0 } }),
    colors: {
      ...paperTheme.colors,
      primary: tokens.primary,
      onPrimary: tokens.onPrimary,
      primaryContainer: tokens.primaryTint,
      background: tokens.background,
      surface: tokens.background,
      surfaceVariant: tokens.divider,
      onSurface: tokens.text,
      onSurfaceVariant: tokens.secondaryText,
      inverseSurface: tokens.text,
      inverseOnSurface: tokens.background,
      inversePrimary: (paperTheme.dark ? LIGHT_COLORS : DARK_COLORS).primary,
      outlineVariant: tokens.divider,
      error: tokens.error,
      backdrop: tokens.scrim,
      elevation: { ...paperTheme.colors.elevation, level3: tokens.sheet },
    },
    navigation: {
      ...navigationTheme,
      colors: {
        ...navigationTheme.colors,
        primary: tokens.primary,
        background: tokens.background,
        card: tokens.background,
        text: tokens.text,
        border: tokens.divider,
      },
    },
  };
}

export const THEMES = {
  light: createTheme(MD3LightTheme, DefaultTheme, LIGHT_COLORS),
  dark: createTheme(MD3DarkTheme, DarkTheme, DARK_COLORS),
};

export function useColors(): Colors {
  return useTheme<AppTheme>().tokens;
}

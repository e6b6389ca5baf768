import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, page: 16 };
export const RADIUS = { tag: 8, tile: 14, button: 16, card: 20, sheet: 28, header: 30, pill: 999 };
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET_SIZE = 48;
export const LARGE_FONT_SCALE = 1.3;

export const TEXT_STYLES = {
  keyFigure: { fontSize: 44, lineHeight: 52, fontWeight: '700' },
  figure: { fontSize: 38, lineHeight: 44, fontWeight: '700' },
  tabTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  screenTitle: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
};

/** The foreground and background colour role of each tone that tiles, tags and banners take. */
export const TONES = {
  primary: { color: 'primary', background: 'surfaceVariant' },
  neutral: { color: 'onSurfaceVariant', background: 'outlineVariant' },
  success: { color: 'success', background: 'successContainer' },
  warning: { color: 'warning', background: 'warningContainer' },
  error: { color: 'error', background: 'errorContainer' },
};

const SHARED_PALETTE = {
  accent: '#4A6CFF',
  accentHalo: 'rgba(74, 108, 255, 0.2)',
  assistance: '#F2AE14',
  onAssistance: '#2B1D00',
  onHeader: '#FFFFFF',
  onHeaderVariant: '#D5DDFA',
  headerOverlay: 'rgba(255, 255, 255, 0.14)',
  headerOutline: 'rgba(255, 255, 255, 0.22)',
  headerDecoration: 'rgba(255, 255, 255, 0.08)',
  roadSign: '#1B44B8',
  white: '#FFFFFF',
  black: '#000000',
  plateStripe: '#C8102E',
  backdrop: 'rgba(0, 8, 30, 0.55)',
  flowFree: '#1E9E50',
  flowSlow: '#F09000',
  flowJammed: '#DD2C2C',
};

const LIGHT_PALETTE = {
  ...SHARED_PALETTE,
  background: '#F4F6FC',
  surface: '#FFFFFF',
  surfaceVariant: '#E5ECFF',
  onSurface: '#000C29',
  onSurfaceVariant: '#525C80',
  outline: '#7A84A6',
  outlineVariant: '#DDE2F0',
  primary: '#002682',
  onPrimary: '#FFFFFF',
  header: '#002682',
  success: '#146C34',
  successContainer: '#DFF5E4',
  warning: '#7A5200',
  warningContainer: '#FFEFD5',
  error: '#BA1A1A',
  errorContainer: '#FFDAD6',
  inversePrimary: '#B3C3FF',
  flowClosed: '#3A1020',
};

const DARK_PALETTE = {
  ...SHARED_PALETTE,
  background: '#0A1128',
  surface: '#151E3D',
  surfaceVariant: '#222E58',
  onSurface: '#E8ECFF',
  onSurfaceVariant: '#A7B0D3',
  outline: '#7480AD',
  outlineVariant: '#283460',
  primary: '#B3C3FF',
  onPrimary: '#001653',
  header: '#001F6B',
  success: '#7DDC98',
  successContainer: '#123B22',
  warning: '#FFCF70',
  warningContainer: '#463100',
  error: '#FFB4AB',
  errorContainer: '#5C1410',
  inversePrimary: '#002682',
  flowClosed: '#E8ECFF',
};

const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(0, 12, 41, 0.08)' },
  floating: { boxShadow: '0 2px 8px rgba(0, 12, 41, 0.22)' },
  bar: { boxShadow: '0 -2px 10px rgba(0, 12, 41, 0.1)' },
};

/** Fills every remaining Material role from the palette, so that none of Paper's default purple shows. */
function createColors(palette) {
  const { primary, onPrimary, surface, surfaceVariant, onSurface } = palette;
  return {
    ...palette,
    primaryContainer: surfaceVariant,
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: surfaceVariant,
    onSecondaryContainer: primary,
    tertiary: palette.assistance,
    onTertiary: palette.onAssistance,
    tertiaryContainer: palette.warningContainer,
    onTertiaryContainer: palette.warning,
    onBackground: onSurface,
    onError: surface,
    onErrorContainer: palette.error,
    surfaceDisabled: palette.outlineVariant,
    onSurfaceDisabled: palette.outline,
    inverseSurface: onSurface,
    inverseOnSurface: surface,
    shadow: palette.black,
    scrim: palette.black,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createTheme(paperTheme, navigationTheme, palette) {
  const fonts = configureFonts({ config: { letterSpacing: 0 } });
  const { fontFamily } = fonts.default;
  return {
    ...paperTheme,
    fonts,
    colors: createColors(palette),
    shadows: SHADOWS,
    navigation: {
      dark: navigationTheme.dark,
      fonts: Object.fromEntries(
        Object.entries(navigationTheme.fonts).map(([name, font]) => [name, { ...font, fontFamily }]),
      ),
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.surface,
        text: palette.onSurface,
        border: palette.outlineVariant,
        notification: palette.error,
      },
    },
  };
}

export const THEMES = {
  light: createTheme(MD3LightTheme, DefaultTheme, LIGHT_PALETTE),
  dark: createTheme(MD3DarkTheme, DarkTheme, DARK_PALETTE),
};

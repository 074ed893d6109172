import { Platform, StyleSheet, useColorScheme, type TextStyle } from 'react-native';

export type Tone = 'green' | 'yellow' | 'red' | 'neutral' | 'info';

export interface Theme {
  isDark: boolean;
  colors: Record<
    'background' | 'surface' | 'text' | 'muted' | 'primary' | 'onPrimary' | 'rule' | 'outline' | 'scrim',
    string
  >;
  tones: Record<Tone, { foreground: string; background: string }>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#FBF7EE',
    surface: '#FFFDF8',
    text: '#261A2C',
    muted: '#655869',
    primary: '#47265C',
    onPrimary: '#FFF9F0',
    rule: '#E0D6C4',
    outline: '#8A7C8C',
    scrim: '#19131D99',
  },
  tones: {
    green: { foreground: '#17603A', background: '#DDEFE0' },
    yellow: { foreground: '#6B4A00', background: '#FBE7A8' },
    red: { foreground: '#A3160F', background: '#FCE0DA' },
    neutral: { foreground: '#554A59', background: '#EFE9DD' },
    info: { foreground: '#47265C', background: '#EEE5F0' },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#19131D',
    surface: '#241C2A',
    text: '#F4ECDF',
    muted: '#B9ABBD',
    primary: '#D5BBEA',
    onPrimary: '#24122F',
    rule: '#3A3042',
    outline: '#85778C',
    scrim: '#000000B3',
  },
  tones: {
    green: { foreground: '#8FDCA9', background: '#15341F' },
    yellow: { foreground: '#F5D167', background: '#3D3008' },
    red: { foreground: '#FFA99C', background: '#4A1813' },
    neutral: { foreground: '#CFC4D2', background: '#2E2735' },
    info: { foreground: '#D5BBEA', background: '#33243F' },
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;
export const BORDER_RADIUS = 6;
export const MIN_TARGET_SIZE = 48;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

export const SERIF_FONT_FAMILY = Platform.select({ ios: 'Georgia', default: 'serif' });

export const TYPOGRAPHY = {
  display: { fontFamily: SERIF_FONT_FAMILY, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: SERIF_FONT_FAMILY, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: SERIF_FONT_FAMILY, fontSize: 19, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  captionStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type ColorName = 'text' | 'muted' | 'primary' | 'onPrimary' | Tone;

export function getColor({ colors, tones }: Theme, name: ColorName): string {
  const isBaseColor = name === 'text' || name === 'muted' || name === 'primary' || name === 'onPrimary';
  return isBaseColor ? colors[name] : tones[name].foreground;
}

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet once for each theme, and returns the hook that selects between them. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

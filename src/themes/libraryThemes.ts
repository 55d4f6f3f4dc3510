import {DarkTheme, DefaultTheme, type Theme} from '@react-navigation/native';
import {vars} from 'nativewind';
import {
  MD3DarkTheme,
  MD3LightTheme,
  configureFonts,
  type MD3Theme,
} from 'react-native-paper';
import {FONTS, type Tokens} from './tokens';

const paperFonts = configureFonts({
  config: {fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0},
});

export function paperTheme({scheme, colors}: Tokens): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: paperFonts,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      surface: colors.card,
      onSurface: colors.ink,
      surfaceDisabled: colors.page,
      onSurfaceDisabled: colors.track,
      outlineVariant: colors.line,
      error: colors.danger,
    },
  };
}

export function navigationTheme({scheme, colors}: Tokens): Theme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.ink,
      border: colors.line,
      notification: colors.danger,
    },
  };
}

/** The variables behind the colour classes in tailwind.config.js. */
export const colorVariables = ({colors}: Tokens) =>
  vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, value]) => [`--${name}`, value]),
    ),
  );

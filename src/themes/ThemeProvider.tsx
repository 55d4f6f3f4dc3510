import {createContext, use, useMemo, type ReactNode} from 'react';
import {StatusBar, View, useColorScheme} from 'react-native';
import {ThemeProvider as PaperThemeProvider} from 'react-native-paper';
import type {PaletteKey, ThemeMode} from '../models/settings';
import {colorVariables, paperTheme} from './libraryThemes';
import {tokensOf} from './tokens';

const TokensContext = createContext(tokensOf('lagoon', 'light'));

export const useTokens = () => use(TokensContext);

interface Props {
  palette: PaletteKey;
  mode: ThemeMode;
  children: ReactNode;
}

export function ThemeProvider({palette, mode, children}: Props) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? system : mode;
  const theme = useMemo(() => {
    const tokens = tokensOf(palette, scheme);
    return {tokens, paper: paperTheme(tokens), vars: colorVariables(tokens)};
  }, [palette, scheme]);

  return (
    <TokensContext value={theme.tokens}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View className="flex-1" style={theme.vars}>
        <PaperThemeProvider theme={theme.paper}>{children}</PaperThemeProvider>
      </View>
    </TokensContext>
  );
}

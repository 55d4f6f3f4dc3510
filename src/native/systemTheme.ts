import {Appearance} from 'react-native';
import type {SystemTheme} from '../services/systemTheme';

export const systemTheme: SystemTheme = {
  setMode: mode =>
    Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
};

import type {ThemeMode} from '../models/settings';

/** Sets the colour scheme of system UI inside the app, such as pickers and share sheets. */
export interface SystemTheme {
  setMode(mode: ThemeMode): void;
}

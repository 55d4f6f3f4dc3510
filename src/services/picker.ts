import type {ComponentType} from 'react';
import type {Day} from '../models/fields';

export interface PickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:mm`, as is the picked value. */
  value: string;
  min?: Day;
  max?: Day;
  /** Called with nothing when the user cancels. */
  onClose(picked?: string): void;
}

/** Asks for a date or a time for as long as it is mounted. */
export type Picker = ComponentType<PickerProps>;

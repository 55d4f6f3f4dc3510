import {SCHEMAS, type Records} from '../../models/collections';
import type {Settings} from '../../models/settings';

export const SCHEMA_VERSION = 1;
export const MAX_FILE_MB = 100;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

/** A purchase belongs to a store account, so it never travels in a file. */
export const FILE_SCHEMAS = {
  ...SCHEMAS,
  settings: SCHEMAS.settings.omit({plusUnlocked: true}),
};

export type Backup = Omit<Records, 'settings'> & {
  exportedAt: string;
  settings: readonly Omit<Settings, 'plusUnlocked'>[];
};

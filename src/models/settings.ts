import * as z from 'zod';
import {timestamp} from './fields';

export const PALETTE_KEYS = ['lagoon', 'orchid', 'meadow', 'coral'] as const;
const THEME_MODES = ['light', 'dark', 'system'] as const;

export const settingsSchema = z.object({
  notificationsOn: z.boolean(),
  notifyTime: z.iso.time({precision: -1, error: 'Not a time like 09:00'}),
  disclaimerAccepted: z.boolean(),
  plusUnlocked: z.boolean(),
  lastScheduledAt: timestamp.nullable(),
  // A file may leave these out.
  palette: z.enum(PALETTE_KEYS).default('lagoon'),
  themeMode: z.enum(THEME_MODES).default('system'),
  namesInReminders: z.boolean().default(false),
  lastExportedAt: timestamp.nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type PaletteKey = (typeof PALETTE_KEYS)[number];
export type ThemeMode = (typeof THEME_MODES)[number];

export const DEFAULT_SETTINGS = settingsSchema.parse({
  notificationsOn: false,
  notifyTime: '09:00',
  disclaimerAccepted: false,
  plusUnlocked: false,
  lastScheduledAt: null,
});

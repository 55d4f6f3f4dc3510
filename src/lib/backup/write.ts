import {Refusal} from '../change';
import type {World} from '../data';
import {exceedsUtf8Length} from '../text';
import {
  FILE_SCHEMAS,
  MAX_FILE_BYTES,
  MAX_FILE_MB,
  SCHEMA_VERSION,
  type Backup,
} from './format';

export function writeBackup(world: World) {
  const backup: Backup & {schemaVersion: number} = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: world.now,
    careItems: world.careItems,
    completionLogs: [...world.history.values()].flat(),
    shops: world.shops,
    avoidNotes: world.avoidNotes,
    messageDrafts: world.messageDrafts,
    events: world.events,
    budgets: world.budget ? [world.budget] : [],
    settings: [FILE_SCHEMAS.settings.parse(world.settings)],
  };
  // The reader takes a bare U+FFFD for damage, so one that the user typed is escaped.
  const text = JSON.stringify(backup).replace(/\ufffd/g, '\\ufffd');
  if (exceedsUtf8Length(text, MAX_FILE_BYTES)) {
    throw new Refusal(
      `This backup would be over ${MAX_FILE_MB} MB, which is too large to import again.`,
    );
  }
  return {name: `kempt-${world.today}.json`, text};
}

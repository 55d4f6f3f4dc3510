import {MAX_FILE_BYTES, MAX_FILE_MB, type Backup} from '../lib/backup/format';
import {readBackup} from '../lib/backup/read';
import {writeBackup} from '../lib/backup/write';
import {Refusal} from '../lib/change';
import {changeSettings} from '../lib/settings';
import type {Services} from '../services';
import type {Core} from './core';
import {attempt, unwrap} from './outcome';

export function createBackupActions(
  core: Core,
  {files, notifier}: Pick<Services, 'files' | 'notifier'>,
) {
  async function exportAll() {
    const {name, text} = unwrap(await core.read(writeBackup));
    if ((await files.save(name, text)) === 'cancelled') {
      return null;
    }
    await core.commit(world =>
      changeSettings(world, {lastExportedAt: world.now}),
    );
    return name;
  }

  async function open() {
    const file = await files.open(MAX_FILE_BYTES);
    if (file.kind === 'tooLarge') {
      throw new Refusal(
        `It is over ${MAX_FILE_MB} MB, which is larger than any Kempt backup.`,
      );
    }
    return file.kind === 'text' ? readBackup(file.text) : null;
  }

  async function importAll({exportedAt, ...records}: Backup) {
    const permitted = await notifier.hasPermission().catch(() => false);
    // The import keeps this phone's `plusUnlocked`, so retry a failed read of it first.
    if (core.state.getState().unreadable.includes('settings')) {
      await core.load();
    }
    return core.replaceAll(({settings: own}) => {
      const settings = {
        ...own,
        ...records.settings[0],
        disclaimerAccepted: own.disclaimerAccepted,
        lastExportedAt: exportedAt,
      };
      settings.notificationsOn &&= permitted;
      return {...records, settings: [settings]};
    });
  }

  return {
    /** The result is the file's name, or null if the user cancelled. */
    exportBackup: () =>
      core.reported(
        attempt(
          exportAll(),
          'The backup could not be saved. Try a new name or another folder.',
        ),
      ),
    /** Picks and checks a file, and changes nothing. Null if the user cancelled. */
    openBackup: () => attempt(open(), 'Your phone could not open it.'),
    importBackup: (backup: Backup) => core.reported(importAll(backup)),
  };
}

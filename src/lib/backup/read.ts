import {
  COLLECTIONS,
  COLLECTION_NAMES,
  type Collection,
} from '../../models/collections';
import {formatNumber, timestamp} from '../../models/fields';
import {Refusal} from '../change';
import {FILE_SCHEMAS, SCHEMA_VERSION, type Backup} from './format';

const NOT_A_BACKUP = 'It is not a Kempt backup.';

const entryProblem = (collection: Collection, index: number, problem: string) =>
  new Refusal(
    `Entry ${formatNumber(index + 1)} of its ${
      COLLECTION_NAMES[collection]
    } ${problem}.`,
  );

function parseJson(text: string): Record<string, unknown> {
  if (!text) {
    throw new Refusal('It is empty.');
  }
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new Refusal(
      'It is not UTF-8 text. If it is a backup that you edited, save it again as UTF-8.',
    );
  }
  if (!text.startsWith('{')) {
    throw new Refusal(NOT_A_BACKUP);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(
      'It is not valid JSON. It may have been cut short or edited.',
    );
  }
}

function checkVersion(version: unknown) {
  if (version === undefined) {
    throw new Refusal(NOT_A_BACKUP);
  }
  if (typeof version !== 'number') {
    throw new Refusal('Its “schemaVersion” is not a number.');
  }
  if (version > SCHEMA_VERSION) {
    throw new Refusal(
      'It is from a newer version of Kempt. Update the app, then try again.',
    );
  }
  if (version !== SCHEMA_VERSION) {
    throw new Refusal(`Its version, ${version}, is not one that Kempt knows.`);
  }
}

/** Stops at the first bad record, so that a large bad file is refused quickly. */
function readCollection(collection: Collection, list: unknown) {
  if (!Array.isArray(list)) {
    throw new Refusal(`Its “${collection}” list is missing.`);
  }
  const ids = new Set<string>();
  return list.map((entry, index) => {
    const {data, error} = FILE_SCHEMAS[collection].safeParse(entry);
    if (!data) {
      const {path, message} = error.issues[0]!;
      throw entryProblem(
        collection,
        index,
        `has a bad ${path.join('.') || 'shape'}. ${message}`,
      );
    }
    const id = 'id' in data ? data.id : '';
    if (ids.has(id)) {
      throw entryProblem(
        collection,
        index,
        id ? 'has the same id as an earlier one' : 'is one too many',
      );
    }
    ids.add(id);
    return data;
  });
}

function checkReferences(backup: Backup) {
  function check(
    collection: Collection,
    ids: (string | null)[],
    targets: readonly {id: string}[],
    noun: string,
  ) {
    const known = new Set(targets.map(target => target.id));
    const index = ids.findIndex(id => id !== null && !known.has(id));
    if (index >= 0) {
      throw entryProblem(
        collection,
        index,
        `points to ${noun} that is not in the file`,
      );
    }
  }
  const {careItems, completionLogs, messageDrafts, shops, events} = backup;
  check(
    'careItems',
    careItems.map(item => item.shopId),
    shops,
    'a shop',
  );
  check(
    'careItems',
    careItems.map(item => item.eventId),
    events,
    'an event',
  );
  check(
    'completionLogs',
    completionLogs.map(log => log.itemId),
    careItems,
    'a care item',
  );
  check(
    'messageDrafts',
    messageDrafts.map(draft => draft.shopId),
    shops,
    'a shop',
  );
}

/** Checks everything in a file, or throws a Refusal that names the cause. */
export function readBackup(text: string): Backup {
  // Trimming also drops a byte-order mark.
  const file = parseJson(text.trim());
  checkVersion(file.schemaVersion);
  const lists = COLLECTIONS.map(name => [
    name,
    readCollection(name, file[name]),
  ]);
  const exportedAt = timestamp.safeParse(file.exportedAt).data;
  if (!exportedAt) {
    throw new Refusal('Its “exportedAt” is not a valid date and time.');
  }
  const backup: Backup = {exportedAt, ...Object.fromEntries(lists)};
  checkReferences(backup);
  return backup;
}

import type {AnyRecord, Collection, RecordOf} from '../models/collections';

export interface Edits<T> {
  /** Records known to be new, which spares a search of the collection. */
  add?: readonly T[];
  /** Records that replace the one with their id, or else are added. */
  put?: readonly T[];
  remove?: readonly T[];
}

/** What a rule wants done. All of it is stored, or none. */
export type Change = {[C in Collection]?: Edits<RecordOf<C>>};

/** Thrown by a rule that will not act. Its message is for the user. */
export class Refusal extends Error {}

// The budget and the settings have no id, as there is at most one of each.
const idOf = (record: AnyRecord) => ('id' in record ? record.id : '');

/**
 * Applies edits to a collection held in chunks. Untouched chunks keep their
 * identity, and records with no place yet come back as `added`.
 */
export function editChunks<T extends AnyRecord>(
  chunks: readonly (readonly T[])[],
  {add = [], put = [], remove = []}: Edits<T>,
) {
  const pending = new Map<string, T[]>();
  put.forEach(record => pending.set(idOf(record), [record]));
  remove.forEach(record => pending.set(idOf(record), []));

  const edited = [...chunks];
  // Recent records change most, so the search starts at the end.
  for (let i = edited.length - 1; i >= 0 && pending.size > 0; i--) {
    const chunk = edited[i]!;
    if (chunk.some(record => pending.has(idOf(record)))) {
      edited[i] = chunk.flatMap(record => {
        const replacement = pending.get(idOf(record)) ?? [record];
        pending.delete(idOf(record));
        return replacement;
      });
    }
  }
  return {edited, added: ([] as T[]).concat(...pending.values(), add)};
}

export function editList<T extends AnyRecord>(
  list: readonly T[],
  edits?: Edits<T>,
): readonly T[] {
  const {edited, added} = editChunks([list], edits ?? {});
  return added.length > 0 ? edited[0]!.concat(added) : edited[0]!;
}

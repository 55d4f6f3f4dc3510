import type {AvoidNote} from '../../models/avoidNote';
import {comparable} from '../text';
import {listOf} from '../words';
import {insertSection, type Draft} from './draft';
import {
  AVOID_HEADINGS,
  REASON_LABEL,
  avoidHeading,
  noteLines,
} from './template';

const BULLET = /^\s*[-–—•*・]/;
const INDENT = /^\s+\S/;

const listEntry = (line: string) =>
  BULLET.test(line) ? comparable(line.replace(BULLET, '')) : null;

/** A note counts only as its own list line: "Cetyl alcohol" is not "Alcohol". */
export function missingNotes(text: string, notes: readonly AvoidNote[]) {
  const listed = new Set(text.split('\n').map(listEntry));
  return notes.filter(note => !listed.has(comparable(note.text)));
}

export const formatNotes = (notes: readonly AvoidNote[]) =>
  listOf(notes.map(note => note.text));

/** Removes the list line of `note` and the indented lines that continue it. */
export function removeNote(text: string, note: AvoidNote): string {
  const keptLines = [];
  let isInNote = false;
  for (const line of text.split('\n')) {
    if (BULLET.test(line) || !INDENT.test(line)) {
      isInNote = listEntry(line) === comparable(note.text);
    }
    if (!isInNote) {
      keptLines.push(line);
    }
  }
  return keptLines.join('\n');
}

/** Removes the reason line of `note` unless it follows a note with the same reason. */
function removeOrphanedReason(
  lines: string[],
  note: AvoidNote,
  notes: readonly AvoidNote[],
) {
  const [, reasonLine] = noteLines(note, true);
  const ownerEntries = new Set<string | null>(
    notes
      .filter(other => other.reason === note.reason)
      .map(other => comparable(other.text)),
  );
  return lines.filter(
    (line, index) =>
      line !== reasonLine ||
      ownerEntries.has(listEntry(lines[index - 1] ?? '')),
  );
}

/** Inserts `note` into its list, keeping the order of `notes`. */
export function addNote(
  draft: Draft,
  note: AvoidNote,
  notes: readonly AvoidNote[],
  withReasons: boolean,
): string {
  const added = noteLines(note, withReasons);
  const lines = removeOrphanedReason(draft.text.split('\n'), note, notes);
  const heading = lines.findIndex(line =>
    AVOID_HEADINGS[note.type].includes(line.trim()),
  );
  if (heading < 0) {
    return insertSection(
      draft,
      note.type,
      [avoidHeading(note.type, 1), ...added].join('\n'),
    );
  }

  const below = [...lines.slice(heading + 1), ''];
  const list = below.slice(
    0,
    below.findIndex(line => !BULLET.test(line) && !REASON_LABEL.test(line)),
  );
  const later = notes
    .slice(notes.indexOf(note) + 1)
    .map(({text}) => comparable(text));
  const next = list.findIndex(line => later.includes(listEntry(line) ?? ''));
  lines[heading] = avoidHeading(note.type, list.filter(listEntry).length + 1);
  lines.splice(heading + 1 + (next < 0 ? list.length : next), 0, ...added);
  return lines.join('\n');
}

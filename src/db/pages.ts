import {editChunks, type Edits} from '../lib/change';
import {utf8Length} from '../lib/text';
import type {AnyRecord} from '../models/collections';

/** Android cannot read back a value over 2 MB, and on some phones 1 MB. */
export const PAGE_BYTES = 256 * 1024;

export interface Page {
  number: number;
  records: readonly AnyRecord[];
}

/** Adds records to the page `start`, continuing on new ones as each fills. */
function fill(start: readonly AnyRecord[], added: readonly AnyRecord[]) {
  let page = [...start];
  let bytes = utf8Length(JSON.stringify(start));
  const pages: (readonly AnyRecord[])[] = [page];
  for (const record of added) {
    const size = utf8Length(JSON.stringify(record)) + ','.length;
    if (bytes + size > PAGE_BYTES) {
      page = [];
      bytes = '[]'.length;
      pages.push(page);
    }
    page.push(record);
    bytes += size;
  }
  // A page that was full already must not count as changed.
  if (pages[0]!.length === start.length) {
    pages[0] = start;
  }
  return pages;
}

/**
 * A collection's pages after some edits, and the text of each page that
 * changed. A record stays on its page, and new ones join the last.
 */
export function editPages(before: readonly Page[], edits: Edits<AnyRecord>) {
  const {edited, added} = editChunks(
    before.map(page => page.records),
    edits,
  );
  if (added.length > 0) {
    edited.push(...fill(edited.pop() ?? [], added));
  }

  let unused = Math.max(-1, ...before.map(page => page.number)) + 1;
  const pages: Page[] = [];
  const texts = new Map<number, string>();
  function place(records: readonly AnyRecord[], number = unused++) {
    const text = JSON.stringify(records);
    // Edits can swell a full page. It is split well before a phone refuses it.
    if (utf8Length(text) > 2 * PAGE_BYTES) {
      fill([], records).forEach(part => place(part));
    } else {
      pages.push({number, records});
      texts.set(number, text);
    }
  }
  edited.forEach((records, i) => {
    const old = before[i];
    if (records === old?.records) {
      pages.push(old);
    } else if (records.length > 0) {
      place(records, old?.number);
    }
  });
  return {pages, texts};
}

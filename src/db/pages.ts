import {editChunks, type Edits} from '../lib/change';
import {exceedsUtf8Length, utf8Length} from '../lib/text';
import type {AnyRecord} from '../models/collections';

/** Android cannot read back a value over 2 MB, and on some phones 1 MB. */
export const PAGE_BYTES = 256 * 1024;

export interface Page {
  number: number;
  records: readonly AnyRecord[];
}

/** Measuring records in batches is several times faster than one by one. */
const BATCH_SIZE = 50;

/** Appends `added` to the page `start`, beginning a new page at each PAGE_BYTES. */
function fillPages(start: readonly AnyRecord[], added: readonly AnyRecord[]) {
  let page = [...start];
  let pageBytes = utf8Length(JSON.stringify(start));
  const pages: (readonly AnyRecord[])[] = [page];

  function appendBatch(batch: AnyRecord[]) {
    const batchBytes = utf8Length(JSON.stringify(batch));
    const mergedBytes = pageBytes + batchBytes - '[]'.length + ','.length;
    if (mergedBytes <= PAGE_BYTES) {
      page.push(...batch);
      pageBytes = mergedBytes;
    } else if (batch.length > 1) {
      batch.forEach(record => appendBatch([record]));
    } else {
      page = batch;
      pageBytes = batchBytes;
      pages.push(page);
    }
  }

  for (let index = 0; index < added.length; index += BATCH_SIZE) {
    appendBatch(added.slice(index, index + BATCH_SIZE));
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
    edited.push(...fillPages(edited.pop() ?? [], added));
  }

  let nextPageNumber = Math.max(-1, ...before.map(page => page.number)) + 1;
  const pages: Page[] = [];
  const texts = new Map<number, string>();
  function serializePage(
    records: readonly AnyRecord[],
    number = nextPageNumber++,
  ) {
    const text = JSON.stringify(records);
    // Edits can grow a full page. It is split at half of Android's 1 MB limit.
    if (exceedsUtf8Length(text, 2 * PAGE_BYTES)) {
      fillPages([], records).forEach(part => serializePage(part));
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
      serializePage(records, old?.number);
    }
  });
  return {pages, texts};
}

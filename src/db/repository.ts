import * as z from 'zod';
import type {Change, Edits} from '../lib/change';
import {
  COLLECTIONS,
  NO_RECORDS,
  SCHEMAS,
  type AnyRecord,
  type Collection,
  type Records,
} from '../models/collections';
import type {Storage} from '../services/storage';
import {editPages, type Page} from './pages';

const STORAGE_VERSION = 1;
const INDEX_KEY = 'index';

const indexSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  pages: z.partialRecord(z.enum(COLLECTIONS), z.array(z.int())),
});
type Listing = z.infer<typeof indexSchema>['pages'];
type Rewrite = ReturnType<typeof editPages>;

/** The first page is the collection's own key. */
const keyOf = (collection: Collection, page: number) =>
  page === 0 ? collection : `${collection}.${page}`;

const keysOf = (listing: Listing) =>
  COLLECTIONS.flatMap(
    collection => listing[collection]?.map(n => keyOf(collection, n)) ?? [],
  );

/** The only reader and writer of storage. Its calls must not overlap. */
export function createRepository(storage: Storage) {
  let listing: Listing = {};
  const pages = new Map<Collection, readonly Page[]>();

  async function readListing(): Promise<Listing> {
    const text = (await storage.getMany([INDEX_KEY]))[INDEX_KEY];
    // Pages without an index are damage, not a new install.
    const isNew = text == null && (await storage.getAllKeys()).length === 0;
    return isNew ? {} : indexSchema.parse(JSON.parse(text ?? '')).pages;
  }

  async function readPages(collection: Collection): Promise<Page[]> {
    const numbers = listing[collection] ?? [];
    if (numbers.length === 0) {
      return [];
    }
    const texts = await storage.getMany(numbers.map(n => keyOf(collection, n)));
    const schema = z.array(SCHEMAS[collection]);
    return numbers.map(number => ({
      number,
      records: schema.parse(JSON.parse(texts[keyOf(collection, number)] ?? '')),
    }));
  }

  /** `setMany` cannot delete, so pages that the index dropped go afterwards. */
  async function removeStalePages() {
    const live = new Set([INDEX_KEY, ...keysOf(listing)]);
    try {
      const stale = (await storage.getAllKeys()).filter(key => !live.has(key));
      if (stale.length > 0) {
        await storage.removeMany(stale);
      }
    } catch {
      // They are never read, and the next launch tries again.
    }
  }

  async function write(rewrite: (name: Collection) => Rewrite | undefined) {
    const next = {...listing};
    const entries: Record<string, string> = {};
    const rewritten = new Map<Collection, readonly Page[]>();
    for (const collection of COLLECTIONS) {
      const result = rewrite(collection);
      if (result) {
        rewritten.set(collection, result.pages);
        next[collection] = result.pages.map(page => page.number);
        result.texts.forEach((text, n) => {
          entries[keyOf(collection, n)] = text;
        });
      }
    }
    if (rewritten.size === 0) {
      return;
    }
    entries[INDEX_KEY] = JSON.stringify({
      version: STORAGE_VERSION,
      pages: next,
    });
    await storage.setMany(entries);

    const live = new Set(keysOf(next));
    const droppedPages = keysOf(listing).some(key => !live.has(key));
    listing = next;
    rewritten.forEach((list, collection) => pages.set(collection, list));
    if (droppedPages) {
      await removeStalePages();
    }
  }

  return {
    /** Never rejects: what cannot be read comes back empty, and is named. */
    async load(): Promise<{records: Records; unreadable: Collection[]}> {
      pages.clear();
      try {
        listing = await readListing();
      } catch {
        return {records: NO_RECORDS, unreadable: COLLECTIONS};
      }
      await Promise.allSettled([
        ...COLLECTIONS.map(async name =>
          pages.set(name, await readPages(name)),
        ),
        removeStalePages(),
      ]);
      const records: Record<Collection, readonly AnyRecord[]> = {...NO_RECORDS};
      pages.forEach((list, name) => {
        records[name] = records[name].concat(...list.map(page => page.records));
      });
      return {
        records: records as Records,
        unreadable: COLLECTIONS.filter(name => !pages.has(name)),
      };
    },

    /** Writes only the pages that the change touches, in one transaction. */
    commit: (change: Change) =>
      write(name => {
        const edits: Edits<AnyRecord> | undefined = change[name];
        return edits && editPages(pages.get(name) ?? [], edits);
      }),

    /** Replaces the given collections whole, in one transaction. */
    async replace(records: Partial<Records>) {
      await write(name => records[name] && editPages([], {add: records[name]}));
      // After a damaged index, there are pages that no listing knew of.
      await removeStalePages();
    },
  };
}

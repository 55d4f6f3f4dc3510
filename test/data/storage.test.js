import {aShop, anItem, logsFor} from '../../dev/sample/builders';
import {PAGE_BYTES} from '../../src/db/pages';
import {addDays} from '../../src/lib/dates';
import {TODAY} from '../support/arbitraries';
import {openStore} from '../support/store';

function years(items, dayCount) {
  const days = Array.from({length: dayCount}, (_, i) =>
    addDays(TODAY, i - dayCount),
  );
  const careItems = Array.from({length: items}, () =>
    anItem('Daily', {repeat: 'daily'}),
  );
  return {
    careItems,
    completionLogs: careItems.flatMap(item => logsFor(item, days)),
  };
}

test('18,250 logs fit a storage that refuses values over 1 MB', async () => {
  const records = years(5, 3650);
  const store = await openStore(records);
  await store.markDone(records.careItems[0].id);
  expect((await store.stored()).completionLogs).toHaveLength(18_251);
});

test('with 27,000 logs, a Done writes two pages and the index', async () => {
  const records = years(9, 3000);
  const store = await openStore(records);
  await store.markDone(records.careItems[0].id);
  expect(store.storage.writes.map(Object.keys)).toEqual([
    ['careItems', expect.stringMatching(/^completionLogs\.\d+$/), 'index'],
  ]);
});

test('pages are measured in UTF-8 bytes', async () => {
  const careItems = Array.from({length: 100}, () =>
    anItem('髪', {notes: '髪'.repeat(2000)}),
  );
  const {storage} = await openStore({careItems});
  const sizes = [...storage.values.values()].map(text =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...sizes)).toBeLessThanOrEqual(PAGE_BYTES);
});

test('a page that edits have swollen is split, in order, before it is too large to store', async () => {
  const careItems = Array.from({length: 140}, (_, i) => anItem(`Item ${i}`));
  const notes = '💅'.repeat(2000);
  const store = await openStore({careItems});
  await Promise.all(
    careItems.map(item => store.editItem(item.id, {...item, notes})),
  );
  expect((await store.stored()).careItems).toMatchObject(
    careItems.map(({title}) => ({title, notes})),
  );
});

test('deleted records are really gone from storage', async () => {
  const records = years(1, 3000);
  const store = await openStore(records);
  await store.deleteItem(records.careItems[0].id);
  expect([...store.storage.values.keys()].sort()).toEqual([
    'index',
    'settings',
  ]);
});

describe.each([
  ['a listed page is missing', values => values.delete('completionLogs.1')],
  ['a page is not JSON', values => values.set('completionLogs', '[{')],
  ['a record is invalid', values => values.set('completionLogs', '[{"id":1}]')],
  ['the index is missing', values => values.delete('index')],
  [
    'the index is from a newer version',
    values => values.set('index', '{"version":2,"pages":{}}'),
  ],
])('when %s', (_, damage) => {
  test('whatever reads or writes that collection is refused, and nothing is erased', async () => {
    const records = years(1, 3000);
    const [{id}] = records.careItems;
    const store = await openStore(records);
    await store.exportBackup();
    damage(store.storage.values);
    const damaged = new Map(store.storage.values);
    await store.load();

    const outcomes = await Promise.all([
      store.markDone(id),
      store.deleteItem(id),
      store.exportBackup(),
    ]);
    expect(outcomes).toEqual(
      outcomes.map(() => ({
        ok: false,
        message: expect.stringContaining('could not be loaded'),
      })),
    );
    expect(store.storage.values).toEqual(damaged);

    store.offerFile(store.exportedText());
    await store.importBackup((await store.openBackup()).result);
    await store.markDone(id);
    expect((await store.stored()).completionLogs).toHaveLength(3001);
  });
});

test('starting a collection afresh clears what points to it, and no more', async () => {
  const shop = aShop('Aoba');
  const item = anItem('Haircut', {shopId: shop.id});
  const store = await openStore({
    shops: [shop],
    careItems: [item],
    completionLogs: logsFor(item, [TODAY]),
  });
  store.storage.values.set('shops', '');
  await store.load();
  await store.startAfresh();
  expect(await store.stored()).toMatchObject({
    shops: [],
    careItems: [{shopId: null}],
    completionLogs: [{}],
  });

  store.storage.values.set('careItems', '');
  await store.load();
  await store.startAfresh();
  expect(await store.stored()).toMatchObject({
    careItems: [],
    completionLogs: [],
  });
  expect(store.data().unreadable).toEqual([]);
});

import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import {anItem, nextId} from '../../dev/sample/builders';
import storageV1 from '../fixtures/storage-v1.json';
import {memoryStorage, storedIn} from '../support/storage';
import {openStore} from '../support/store';

// Every later release must open these two files as they are. Never remake them.
const exportV1 = readFileSync(
  require.resolve('../fixtures/export-v1.json'),
  'utf8',
);
const {
  careItems,
  completionLogs,
  shops,
  avoidNotes,
  messageDrafts,
  events,
  budgets,
} = JSON.parse(exportV1);
const recordsV1 = {
  careItems,
  shops,
  avoidNotes,
  messageDrafts,
  events,
  budgets,
};

function altered(change) {
  const file = JSON.parse(exportV1);
  change(file);
  return JSON.stringify(file);
}

async function importText(text, setup) {
  const store = await openStore({careItems: [anItem('Old')], ...setup});
  store.offerFile(text);
  const opened = await store.openBackup();
  if (opened.ok) {
    await store.importBackup(opened.result);
  }
  return {...store, refusal: opened.message};
}

test('version 1 storage opens whole', async () => {
  const stored = await storedIn(memoryStorage(storageV1));
  expect(stored).toMatchObject({
    ...recordsV1,
    settings: [{plusUnlocked: true, palette: 'meadow'}],
  });
  expect(new Set(stored.completionLogs)).toEqual(new Set(completionLogs));
});

test.each([
  ['as exported', exportV1],
  [
    'with a byte-order mark, CRLF and indentation',
    `\ufeff${JSON.stringify(JSON.parse(exportV1), null, '\t').replaceAll(
      '\n',
      '\r\n',
    )}\r\n`,
  ],
  [
    'with its keys reversed',
    JSON.stringify(
      Object.fromEntries(Object.entries(JSON.parse(exportV1)).reverse()),
    ),
  ],
  [
    'with unknown keys',
    altered(file =>
      [file, ...file.careItems].forEach(each => (each.mood = 'calm')),
    ),
  ],
])('a version 1 export opens whole, %s', async (_, text) => {
  const store = await importText(text);
  expect(await store.stored()).toEqual({
    ...recordsV1,
    completionLogs,
    settings: [expect.objectContaining({palette: 'meadow'})],
  });
});

test('a file without any optional field imports', async () => {
  const optional =
    /^(previousNextDate|tickedPrep|mode|palette|themeMode|namesInReminders|lastExportedAt)$/;
  const store = await importText(
    JSON.stringify(JSON.parse(exportV1), (key, value) =>
      optional.test(key) ? undefined : value,
    ),
  );
  expect(await store.stored()).toMatchObject({careItems});
});

test.each([
  [' \n', /empty/],
  [Buffer.from([0xff, 0xd8, 0xff, 0xe0]).toString(), /not UTF-8/],
  [
    Buffer.from(
      altered(file => (file.shops[0].name = 'Café')),
      'latin1',
    ).toString(),
    /not UTF-8/,
  ],
  ['{"habits": []}', /not a Kempt backup/],
  ['null', /not a Kempt backup/],
  [altered(file => (file.schemaVersion = 2)), /newer version/],
  [altered(file => delete file.shops), /“shops” list is missing/],
  [
    altered(file => (file.careItems[1].nextDate = '2027-02-30')),
    /Entry 2 of its care items has a bad nextDate/,
  ],
  [altered(file => (file.careItems[0].priceYen = -1)), /bad priceYen/],
  [
    altered(file => (file.careItems[0].intervalDays = null)),
    /needs its interval/,
  ],
  [
    altered(file => (file.shops[0].bookingUrl = 'file:///notes')),
    /bad bookingUrl/,
  ],
  [altered(file => file.shops.push(file.shops[0])), /same id/],
  [altered(file => file.budgets.push(file.budgets[0])), /one too many/],
  [
    altered(file => (file.completionLogs[0].itemId = nextId())),
    /a care item that is not in the file/,
  ],
  [altered(file => (file.events = [])), /an event that is not in the file/],
])(
  'bad file %# is refused with its cause, and changes nothing',
  async (text, cause) => {
    const store = await importText(text);
    expect(store.refusal).toMatch(cause);
    expect(store.storage.writes).toEqual([]);
  },
);

test('a file over 100 MB is refused unread', async () => {
  const store = await openStore();
  store.files.open.mockResolvedValue({kind: 'tooLarge'});
  expect((await store.openBackup()).message).toMatch(/over 100 MB/);
  expect(store.files.open).toHaveBeenCalledWith(100 * 1024 * 1024);
});

test.each([true, false])(
  'a file cannot change Plus from %s, nor the disclaimer',
  async plusUnlocked => {
    const text = altered(file =>
      Object.assign(file.settings[0], {
        plusUnlocked: !plusUnlocked,
        disclaimerAccepted: false,
      }),
    );
    const store = await importText(text, {settings: {plusUnlocked}});
    expect(await store.stored()).toMatchObject({
      careItems,
      settings: [{plusUnlocked, disclaimerAccepted: true}],
    });
  },
);

test.each([true, false])(
  'with permission %s, reminders follow it after an import',
  async permitted => {
    const store = await importText(exportV1, {phone: {permitted}});
    expect(store.data().settings.notificationsOn).toBe(permitted);
  },
);

test('any cut or altered file imports as valid data, or is refused and changes nothing', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(exportV1.length),
      fc.constantFrom(0, 1, 1, 1, 40, Infinity),
      fc.constantFrom('', '0', '9', 'a', '"', '-'),
      async (at, cut, put) => {
        const store = await importText(
          exportV1.slice(0, at) + put + exportV1.slice(at + cut),
        );
        expect(store.refusal ?? 'It imported').toMatch(/^(Its?|Entry) /);
        expect(store.storage.writes).toHaveLength(store.refusal ? 0 : 1);
        expect((await openStore({storage: store.storage})).data()).toEqual(
          store.data(),
        );
      },
    ),
    {numRuns: 300},
  ));

test('an import keeps Plus after a transient failure to read the settings', async () => {
  const store = await openStore({settings: {plusUnlocked: true}});
  store.storage.failReadsOf = 'settings';
  await store.load();
  store.storage.failReadsOf = null;

  store.offerFile(exportV1);
  await store.importBackup((await store.openBackup()).result);

  expect(store.data().settings.plusUnlocked).toBe(true);
});

test.each([
  '2027-01-07 09:00:00Z',
  '2027-01-07T09:00Z',
  '2027-01-07T18:00:00+0900',
  '2027-01-07T09:00:00',
])('the timestamp %s imports as 09:00 UTC', async exportedAt => {
  const store = await importText(
    altered(file => Object.assign(file, {exportedAt})),
  );
  expect(new Date(store.data().settings.lastExportedAt)).toEqual(
    new Date('2027-01-07T09:00:00Z'),
  );
});

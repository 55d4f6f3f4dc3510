import fc from 'fast-check';
import {sampleRecords} from '../../dev/sample/sampleRecords';
import {blankDetails} from '../../src/lib/care/items';
import {TODAY, anyDay, anyDetails, anyText} from '../support/arbitraries';
import {openStore} from '../support/store';

const ACTIONS = {
  addItem: ({details, shop, event}) => [
    {...blankDetails(TODAY), ...details, shopId: shop.id, eventId: event.id},
  ],
  editItem: ({item, details}) => [item.id, {...item, ...details}],
  markDone: ({item, day}) => [item.id, day],
  removeLog: ({log}) => [log],
  moveItem: ({item, day}) => [item.id, day],
  skipItem: ({item}) => [item.id],
  archiveItem: ({item}) => [item.id],
  resumeItem: ({item}) => [item.id],
  deleteItem: ({item}) => [item.id],
  saveNote: ({text}) => [{type: 'care', text, reason: text}],
  saveShop: ({text}) => [
    {name: text, phone: null, bookingUrl: null, note: text},
  ],
  deleteShop: ({shop}) => [shop.id],
  saveDraft: ({shop, text}) => [shop.id, `${text}\n`],
  addEvent: ({text, day}) => [{name: text, eventDate: day, prepLeadDays: 3}],
  editEvent: ({event, day}) => [event.id, {...event, eventDate: day}],
  editPlan: ({event, item}) => [event.id, [{kind: 'link', id: item.id}]],
  deleteEvent: ({event}) => [event.id],
  setBudget: ({day, which}) => [
    {amountYen: which, periodStart: TODAY, periodEnd: day},
  ],
};

const anyRun = fc.array(
  fc.record({
    action: fc.oneof(
      fc.constantFrom('markDone', 'removeLog'),
      fc.constantFrom(...Object.keys(ACTIONS)),
    ),
    which: fc.nat(1000),
    day: anyDay(-10, 3),
    text: anyText,
    details: anyDetails,
    fails: fc.constantFrom(false, false, false, true),
  }),
  {maxLength: 40, size: 'max'},
);

async function play(run) {
  const store = await openStore({
    ...sampleRecords(TODAY),
    settings: {plusUnlocked: true},
  });
  for (const step of run) {
    const {careItems, shops, events, history} = store.data();
    const any = list => list[step.which % list.length] ?? {id: null};
    const subjects = {
      item: any(careItems),
      shop: any(shops),
      event: any(events),
      log: any([...history.values()].flat()),
    };
    store.storage.failWrites = step.fails;
    await store[step.action](...ACTIONS[step.action]({...step, ...subjects}));
  }
  return store;
}

test('after any run of actions and failed writes, a relaunch gives the state on screen', () =>
  fc.assert(
    fc.asyncProperty(anyRun, async run => {
      const store = await play(run);
      const relaunched = await openStore({storage: store.storage});
      expect(relaunched.data()).toEqual(store.data());
    }),
  ));

test('after any such run, the export imports and gives back every record', () =>
  fc.assert(
    fc.asyncProperty(anyRun, async run => {
      const store = await play(run);
      await store.exportBackup();
      expect(store.exportedText()).not.toContain('plusUnlocked');

      const other = await openStore();
      other.offerFile(store.exportedText());
      await other.importBackup((await other.openBackup()).result);
      expect({...other.data(), settings: null}).toEqual({
        ...store.data(),
        settings: null,
      });
    }),
  ));

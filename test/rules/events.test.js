import fc from 'fast-check';
import {anEvent, anItem, nextId} from '../../dev/sample/builders';
import {anyDay, anyItem} from '../support/arbitraries';
import {openStore} from '../support/store';

const event = anEvent('Concert', '2027-02-13');
const linked = fields =>
  anItem('Care', {eventId: event.id, nextDate: '2027-02-06', ...fields});
const datesIn = store => store.data().careItems.map(item => item.nextDate);

test('moving an event there and back restores every date, and a locked item never moves', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyItem({eventId: event.id})),
      anyDay(0, 500),
      async (careItems, eventDate) => {
        const store = await openStore({events: [event], careItems});
        await store.editEvent(event.id, event);
        const before = datesIn(store);
        await store.editEvent(event.id, {...event, eventDate});
        const locked = careItems.filter(item => item.dateLocked);
        expect(locked.map(store.item)).toEqual(locked);
        await store.editEvent(event.id, event);
        expect(datesIn(store)).toEqual(before);
      },
    ),
  ));

test('a new date shifts first, then new lead days move what sat on the prep date', async () => {
  const store = await openStore({
    events: [event],
    careItems: [
      linked(),
      linked({prepDone: true}),
      linked({nextDate: '2027-02-01'}),
      linked({nextDate: null}),
      linked({nextDate: null, prepDone: true}),
      linked({nextDate: null, archived: true}),
    ],
  });
  await store.editEvent(event.id, {
    ...event,
    eventDate: '2027-02-16',
    prepLeadDays: 2,
  });
  expect(datesIn(store)).toEqual([
    '2027-02-14',
    '2027-02-09',
    '2027-02-04',
    '2027-02-14',
    null,
    null,
  ]);
});

test('unlocking fills the prep date, and linking elsewhere clears the check', async () => {
  const other = anEvent('Trip', '2027-05-01');
  const careItems = [
    linked({nextDate: null, dateLocked: true}),
    linked({prepDone: true}),
  ];
  const store = await openStore({
    events: [event, other],
    careItems,
    settings: {plusUnlocked: true},
  });
  await store.editPlan(event.id, [
    {kind: 'lock', id: careItems[0].id, on: false},
  ]);
  await store.editPlan(other.id, [{kind: 'link', id: careItems[1].id}]);
  expect(store.data().careItems).toMatchObject([
    {nextDate: '2027-02-06'},
    {eventId: other.id, prepDone: false},
  ]);
});

test('the actions themselves hold the free limit and the read-only states', async () => {
  const [past, far] = [
    anEvent('Gala', '2027-01-06'),
    anEvent('Trip', '2027-05-01'),
  ];
  const item = linked({eventId: far.id});
  const store = await openStore({
    events: [past, event, far],
    careItems: [item],
  });
  const outcomes = await Promise.all([
    store.addEvent(event),
    store.editEvent(past.id, event),
    store.editEvent(far.id, event),
    store.editPlan(far.id, [{kind: 'tick', id: item.id, on: true}]),
    store.editPlan(past.id, [{kind: 'link', id: item.id}]),
    store.editPlan(event.id, [
      {kind: 'reuse', id: nextId(), sourceId: item.id},
    ]),
    store.editItem(item.id, {...item, eventId: past.id}),
  ]);
  expect(outcomes).toEqual(
    outcomes.map(() => ({
      ok: false,
      message: expect.stringMatching(/Plus|finished/),
    })),
  );
  expect(store.storage.writes).toEqual([]);
});

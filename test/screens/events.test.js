import {act, screen} from '@testing-library/react-native';
import {anEvent, anItem, logsFor} from '../../dev/sample/builders';
import {control, launch, setDay, shows, tap, type, wait} from '../support/app';

const concert = anEvent('Concert', '2027-02-13');
const linked = (title, fields) =>
  anItem(title, {eventId: concert.id, nextDate: '2027-02-06', ...fields});

async function openEvents(setup) {
  const app = await launch(setup);
  await tap('Events', 'tab');
  return app;
}

async function openUpgrade(phone) {
  const app = await openEvents({events: [concert], phone});
  await tap('Add an event');
  await wait(400);
  return app;
}

test('moving the event 3 days moves the unlocked item and not the locked one', async () => {
  const app = await openEvents({
    events: [concert],
    careItems: [linked('Colour', {priceYen: 7700}), linked('Brows')],
  });
  await tap(/^Concert/);
  expect(control('Event total, ¥7,700', 'group')).toBeOnTheScreen();
  expect(control('Undecided, 1', 'group')).toBeOnTheScreen();
  await tap('Date locked, Colour', 'switch');
  await setDay('Event date', '2027-02-16');
  expect(control(/^Brows/)).toHaveTextContent(/Sat 6 Feb → Tue 9 Feb/);
  expect(shows('Prep date: Tue 9 Feb, in 33 days')).toBe(true);
  await tap('Save');
  expect((await app.stored()).careItems).toMatchObject([
    {nextDate: '2027-02-06'},
    {nextDate: '2027-02-09'},
  ]);
});

test('items are linked, created and unlinked while the event is still new', async () => {
  const app = await openEvents({
    careItems: [anItem('Facial'), anItem('Nails')],
  });
  await tap('Plan an event');
  await type('Name', 'Wedding');
  await tap('Link an existing item');
  await tap(/^Facial/, 'checkbox');
  await tap(/^Nails/, 'checkbox');
  await tap('Link');
  await tap(/^Nails/);
  await tap('Unlink from this event');
  await tap('Create an item');
  await type('Title', 'Updo');
  await tap('Add');
  await setDay('Event date', '2027-01-30');
  await type('Prep lead days', '2');
  await tap('Save');

  const {events, careItems} = await app.stored();
  const onPrepDate = {eventId: events[0].id, nextDate: '2027-01-28'};
  expect(careItems).toMatchObject([
    onPrepDate,
    {eventId: null, nextDate: null},
    {title: 'Updo', ...onPrepDate},
  ]);
  await tap('Today', 'tab');
  expect(control(/^Wedding/)).toHaveTextContent(
    /Prep date Thu 28 Jan · 0 of 2 ready/,
  );
});

test('the item editor links an undated item, which takes the prep date', async () => {
  const app = await launch({events: [concert]});
  await tap('Add a care item');
  await type('Title', 'Facial');
  await tap('Clear next date');
  await tap('Event link, None');
  await tap(/^Concert/);
  await tap('Save');
  expect((await app.stored()).careItems).toMatchObject([
    {eventId: concert.id, nextDate: '2027-02-06'},
  ]);
});

test('an item after its event is flagged, and a check offers to record it as done', async () => {
  const app = await openEvents({
    events: [concert],
    careItems: [linked('Brows', {nextDate: '2027-03-01'})],
  });
  await tap(/^Concert/);
  await tap('Move to prep date, Brows');
  await tap('Brows', 'checkbox');
  expect(await app.stored()).toMatchObject({
    careItems: [{prepDone: true, nextDate: '2027-02-06'}],
    completionLogs: [],
  });
  await tap('Record as done');
  expect(await app.stored()).toMatchObject({
    careItems: [{archived: true}],
    completionLogs: [{doneOn: '2027-01-07'}],
  });
});

test('a finished event is read-only but for its checks, and deleting it only unlinks', async () => {
  const app = await openEvents({
    events: [concert],
    careItems: [linked('Brows')],
    phone: {shiftDays: 60},
  });
  expect(control(/^Concert/)).toHaveTextContent(/Finished/);
  await tap(/^Concert/);
  expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
  expect(control('Date locked, Brows', 'switch')).toBeDisabled();
  await tap('Brows', 'checkbox');
  expect(control('Brows', 'checkbox')).toBeChecked();
  await tap('Delete event');
  await tap('Delete');
  expect(await app.stored()).toMatchObject({
    events: [],
    careItems: [{eventId: null, nextDate: '2027-02-06'}],
  });
});

test('saving a past date asks first', async () => {
  const app = await openEvents({events: [concert]});
  await tap(/^Concert/);
  await setDay('Event date', '2027-01-02');
  await tap('Save');
  await tap('Cancel');
  expect((await app.stored()).events).toEqual([concert]);
});

test('reuse copies the chosen items as fresh once items on the new prep date', async () => {
  const past = anEvent('Gala', '2026-10-01');
  const used = {
    eventId: past.id,
    prepDone: true,
    dateLocked: true,
    repeat: 'weekly',
    priceYen: 900,
  };
  const careItems = [anItem('Updo', used), anItem('Tan', used)];
  const app = await openEvents({
    events: [past, concert],
    careItems,
    completionLogs: logsFor(careItems[0], ['2026-09-30']),
    settings: {plusUnlocked: true},
  });
  await tap(/^Concert/);
  await tap('Reuse a previous plan');
  await tap(/^Gala/);
  await tap(/^Tan/, 'checkbox');
  await tap('Copy');
  expect(await app.stored()).toMatchObject({
    careItems: [
      ...careItems,
      {
        title: 'Updo',
        priceYen: 900,
        repeat: 'once',
        prepDone: false,
        dateLocked: false,
        eventId: concert.id,
        nextDate: '2027-02-06',
      },
    ],
    completionLogs: [{}],
  });
});

describe('Kempt Plus', () => {
  test('a free user’s second event opens the Upgrade sheet, and a purchase carries on', async () => {
    await openUpgrade();
    await tap('Buy for ¥600');
    expect(control('Buy for ¥600')).toBeDisabled();
    expect(control('Restore')).toBeDisabled();
    await wait(400);
    expect(shows('Unlocked')).toBe(true);
    await wait(1500);
    expect(control('New event', 'heading')).toBeOnTheScreen();
  });

  test('Restore unlocks a purchase from another install, and a second event saves', async () => {
    const app = await openUpgrade({ownsPlus: true});
    await tap('Restore');
    await wait(400);
    await wait(1500);
    await type('Name', 'Trip');
    await tap('Save');
    expect(await app.stored()).toMatchObject({
      events: [{}, {name: 'Trip'}],
      settings: [{plusUnlocked: true}],
    });
  });

  test.each([
    ['cancelled', /^Buy/, 'Cancelled'],
    ['unavailable', /^Buy/, 'Store unavailable, try later'],
    ['unlocked', 'Restore', 'No purchase found'],
  ])(
    'a store that answers %s to %s unlocks nothing',
    async (storeAnswer, button, words) => {
      const app = await openUpgrade({storeAnswer});
      await tap(button);
      await wait(400);
      expect(shows(words)).toBe(true);
      expect((await app.stored()).settings).toMatchObject([
        {plusUnlocked: false},
      ]);
    },
  );

  test('a store that never answers does not trap the user', async () => {
    await openUpgrade({storeAnswer: 'silent'});
    await tap('Close');
    await tap('Add an event');
    await wait(16_000);
    expect(shows('Store unavailable, try later')).toBe(true);
    expect(control('Restore')).toBeEnabled();
  });

  test('a payment that awaits approval unlocks by itself later', async () => {
    const app = await openUpgrade({storeAnswer: 'pending'});
    await tap(/^Buy/);
    await wait(400);
    expect(shows(/awaiting approval/)).toBe(true);
    await tap('Close');
    act(() => app.phone.setState({paymentPending: false, ownsPlus: true}));
    await wait();
    expect((await app.stored()).settings).toMatchObject([{plusUnlocked: true}]);
  });
});

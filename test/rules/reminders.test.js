import {anEvent, anItem, logsFor} from '../../dev/sample/builders';
import {addDays} from '../../src/lib/dates';
import {TODAY} from '../support/arbitraries';
import {openStore} from '../support/store';

async function running({settings, ...records}) {
  const store = await openStore({
    ...records,
    settings: {notificationsOn: true, ...settings},
    phone: {permitted: true},
  });
  store.start();
  async function pending() {
    await jest.advanceTimersByTimeAsync(5000);
    return store.phone
      .getState()
      .reminders.map(({at, title}) => `${at.slice(5, 16)} ${title}`);
  }
  return {...store, pending};
}

test('reminders keep their wall-clock time across a clock change', async () => {
  setTimeZone('Europe/Berlin');
  jest.setSystemTime(new Date('2027-03-26T12:00Z'));
  const store = await running({
    careItems: [
      anItem('A', {nextDate: '2027-03-27'}),
      anItem('B', {nextDate: '2027-03-28'}),
    ],
  });
  expect(await store.pending()).toEqual([
    '03-27T08:00 1 care item today',
    '03-28T07:00 1 care item today',
  ]);
});

test('a daily counts on each of 31 days, and any other item on its first', async () => {
  const store = await running({
    careItems: [
      anItem('A', {repeat: 'daily', nextDate: TODAY}),
      anItem('B', {repeat: 'weekly', nextDate: '2027-01-01'}),
    ],
  });
  const pending = await store.pending();
  expect(pending).toHaveLength(31);
  expect(pending.filter(line => line.includes('2 care items'))).toEqual([
    '01-07T09:00 2 care items today',
  ]);
});

test('quick moves with a slow notifier leave one reminder, on the last date', async () => {
  const item = anItem('A');
  const store = await running({careItems: [item]});
  const {schedule} = store.services.notifier;
  store.services.notifier.schedule = (...args) =>
    new Promise(resolve => setTimeout(() => resolve(schedule(...args)), 1500));
  for (const day of ['2027-01-10', '2027-01-11', '2027-01-12']) {
    await store.moveItem(item.id, day);
    await jest.advanceTimersByTimeAsync(600);
  }
  expect(await store.pending()).toEqual(['01-12T09:00 1 care item today']);
});

test('there is none today once today’s care is done', async () => {
  const item = anItem('A', {nextDate: TODAY});
  const store = await running({
    careItems: [item],
    settings: {notifyTime: '20:00'},
  });
  expect(await store.pending()).toEqual(['01-07T20:00 1 care item today']);
  await store.markDone(item.id);
  expect(await store.pending()).toEqual([]);
});

test('after today’s time, what is due joins tomorrow’s', async () => {
  jest.setSystemTime(new Date('2027-01-07T15:00Z'));
  const store = await running({
    careItems: [
      anItem('A', {nextDate: TODAY}),
      anItem('B', {nextDate: '2027-01-08'}),
    ],
  });
  expect(await store.pending()).toEqual(['01-08T09:00 2 care items today']);
});

test('of 70 prep dates, the soonest 64 are scheduled, and none is named', async () => {
  const days = Array.from({length: 70}, (_, i) =>
    addDays(TODAY, 1 + Math.floor(i / 4)),
  );
  const store = await running({
    events: days.map(day => anEvent('Secret', day, 0)).reverse(),
  });
  expect(await store.pending()).toEqual(
    days
      .slice(0, 64)
      .map(day => `${day.slice(5)}T09:00 Time to get ready for an event`),
  );
});

test('a pass records its time and starts no other, and one failure spares the rest', async () => {
  const store = await running({
    careItems: [
      anItem('A', {nextDate: TODAY}),
      anItem('B', {nextDate: '2027-01-08'}),
    ],
  });
  jest
    .spyOn(store.services.notifier, 'schedule')
    .mockRejectedValueOnce(new Error('Too late'));
  expect(await store.pending()).toEqual(['01-08T09:00 1 care item today']);
  expect(store.data().settings.lastScheduledAt).toMatch(/^2027-01-07T08:00/);
  expect(store.storage.writes).toHaveLength(1);
});

test('permission withdrawn in system settings turns the toggle off', async () => {
  const store = await running({
    careItems: [anItem('A', {nextDate: '2027-01-20'})],
  });
  await store.pending();
  store.phone.setState({allowsNotifications: false, shiftDays: 1});
  expect(await store.pending()).toEqual([]);
  expect(store.data().settings.notificationsOn).toBe(false);
});

test('moving an event reschedules its prep reminder', async () => {
  const event = anEvent('Concert', '2027-01-20');
  const store = await running({events: [event]});
  await store.pending();
  await store.editEvent(event.id, {...event, eventDate: '2027-01-23'});
  expect(await store.pending()).toEqual([
    '01-16T09:00 Time to get ready for an event',
  ]);
});

describe('while the history is unreadable', () => {
  let store;
  beforeEach(async () => {
    const item = anItem('Wax', {nextDate: '2027-01-10'});
    store = await running({
      careItems: [item],
      completionLogs: logsFor(item, ['2026-12-01']),
      settings: {namesInReminders: true},
    });
    await store.pending();
    store.storage.failReadsOf = 'completionLogs';
    await store.load();
  });

  test('pending reminders are kept', async () => {
    expect(await store.pending()).toEqual(['01-10T09:00 Today: Wax']);
  });

  test('switching names off cancels reminders that contain names', async () => {
    await store.changeSettings({namesInReminders: false});
    expect(await store.pending()).toEqual([]);
  });
});

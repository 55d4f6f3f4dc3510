import fc from 'fast-check';
import {anEvent, anItem, every, logsFor} from '../../dev/sample/builders';
import {badgeOf, expectedDays, rhythmOf} from '../../src/lib/care/cycle';
import {indexHistory} from '../../src/lib/care/history';
import {groupToday} from '../../src/lib/care/standing';
import {addDays} from '../../src/lib/dates';
import {TODAY, anyDay, anyItem, anyPastDays} from '../support/arbitraries';
import {openStore} from '../support/store';

const event = anEvent('Concert', '2027-01-20');

test.each([
  [every(10), null, 'notStarted'],
  [every(10), '2026-12-27', 'overdue'],
  [every(10), '2026-12-28', 'dueSoon'],
  [every(10), '2026-12-30', 'dueSoon'],
  [every(10), '2026-12-31', 'onTrack'],
  [every(15), '2026-12-27', 'onTrack'],
  [{repeat: 'monthly'}, '2026-12-07', 'overdue'],
  [{repeat: 'daily'}, TODAY, 'dueSoon'],
  [{repeat: 'once'}, '2020-01-01', 'done'],
])('%j, last done %s, is %s', (rule, lastDone, badge) => {
  expect(badgeOf(rule, lastDone, TODAY)).toBe(badge);
});

test('expected days start today for a late item, and follow its repeat', () => {
  const item = anItem('Mask', {repeat: 'weekly', nextDate: '2027-01-02'});
  expect(expectedDays(item, null, TODAY, '2027-01-21')).toEqual([
    TODAY,
    '2027-01-14',
    '2027-01-21',
  ]);
});

test('the rhythm needs three logs, and one long break does not sway it', () => {
  const logs = logsFor(anItem('Mask'), [
    '2025-01-01',
    '2026-01-01',
    '2026-01-11',
    '2026-01-23',
  ]);
  expect(rhythmOf(logs.slice(2))).toBeNull();
  expect(rhythmOf(logs)).toBe(12);
});

test('the rhythm uses only the last ten gaps', () => {
  const dailyDays = Array.from({length: 30}, (_, index) =>
    addDays('2026-01-01', index),
  );
  const weeklyDays = Array.from({length: 11}, (_, index) =>
    addDays('2026-03-01', 7 * index),
  );
  expect(rhythmOf(logsFor(anItem('Mask'), [...dailyDays, ...weeklyDays]))).toBe(
    7,
  );
});

test('each item stands in one of Today’s groups at most', () => {
  const logs = [];
  function item(title, fields, lastDone) {
    const made = anItem(title, fields);
    logs.push(...logsFor(made, lastDone ? [lastDone] : []));
    return made;
  }
  const careItems = [
    item('today', {nextDate: TODAY}),
    item('late', {nextDate: '2027-01-01'}),
    item(
      'done, and moved back to today',
      {repeat: 'daily', nextDate: TODAY},
      TODAY,
    ),
    item(
      'overdue but booked',
      {...every(10), nextDate: '2027-02-01'},
      '2026-12-01',
    ),
    item('new, in 7 days', {nextDate: '2027-01-14'}),
    item('new, in 8 days', {nextDate: '2027-01-15'}),
    item('on track', {repeat: 'weekly', nextDate: '2027-01-13'}, '2027-01-06'),
    item('archived', {repeat: 'daily', archived: true}, '2026-12-01'),
  ];
  const groups = groupToday({careItems, history: indexHistory(logs)}, TODAY);
  expect(
    Object.values(groups).map(group => group.map(({title}) => title)),
  ).toEqual([
    ['late', 'today'],
    ['done, and moved back to today'],
    ['new, in 7 days', 'overdue but booked'],
  ]);
});

test('a back-dated log leaves a locked future date, but today’s Done moves it', async () => {
  const item = anItem('Colour', {
    repeat: 'weekly',
    dateLocked: true,
    nextDate: '2027-01-30',
  });
  const store = await openStore({careItems: [item]});
  await store.markDone(item.id, '2027-01-05');
  expect(store.item(item).nextDate).toBe('2027-01-30');
  await store.markDone(item.id);
  expect(store.item(item).nextDate).toBe('2027-01-14');
});

describe('the lock of a booked repeating item', () => {
  const item = anItem('Haircut', {
    ...every(42),
    dateLocked: true,
    nextDate: TODAY,
  });

  test.each(['markDone', 'skipItem'])('is cleared by %s', async action => {
    const store = await openStore({careItems: [item]});
    await store[action](item.id);
    expect(store.item(item)).toMatchObject({
      nextDate: '2027-02-18',
      dateLocked: false,
    });
  });

  test('is restored by Undo after an export and import', async () => {
    const store = await openStore({careItems: [item]});
    const {result} = await store.markDone(item.id);
    await store.exportBackup();
    store.offerFile(store.exportedText());
    await store.importBackup((await store.openBackup()).result);

    await store.removeLog(result.log);

    expect(store.item(item)).toMatchObject({nextDate: TODAY, dateLocked: true});
  });
});

test('Skip on a future item counts from its due day', async () => {
  const item = anItem('Mask', {repeat: 'weekly', nextDate: '2027-01-10'});
  const store = await openStore({careItems: [item]});
  await store.skipItem(item.id);
  expect(store.item(item).nextDate).toBe('2027-01-17');
});

test('Done does not set prepDone for a finished event', async () => {
  const pastEvent = anEvent('Gala', '2027-01-06');
  const item = anItem('Brows', {eventId: pastEvent.id});
  const store = await openStore({careItems: [item], events: [pastEvent]});
  await store.markDone(item.id);
  expect(store.item(item).prepDone).toBe(false);
});

test('a future day is refused, and a day is logged once', async () => {
  const item = anItem('Floss', {repeat: 'daily'});
  const store = await openStore({careItems: [item]});
  await Promise.all([
    store.markDone(item.id, '2027-01-08'),
    store.markDone(item.id),
    store.markDone(item.id),
  ]);
  expect(store.logs(item)).toMatchObject([{doneOn: TODAY}]);
});

test.each([
  [{repeat: 'once'}, true],
  [every(14), true],
  [every(13), false],
])('Done on %j sets the prep check to %s', async (rule, prepDone) => {
  const item = anItem('Brows', {...rule, eventId: event.id});
  const store = await openStore({careItems: [item], events: [event]});
  await store.markDone(item.id);
  expect(store.item(item).prepDone).toBe(prepDone);
});

test('Undo of a log with no previous date restores its own day', async () => {
  const item = anItem('Mask', {repeat: 'weekly', nextDate: '2027-01-12'});
  const log = {
    ...logsFor(item, ['2027-01-05'])[0],
    previousNextDate: undefined,
  };
  const store = await openStore({careItems: [item], completionLogs: [log]});
  await store.removeLog(log);
  expect(store.item(item).nextDate).toBe('2027-01-05');
});

test('Done then Undo restores any item and its history', () =>
  fc.assert(
    fc.asyncProperty(
      anyItem({eventId: event.id}),
      anyPastDays,
      anyDay(-20, 0),
      async (item, days, day) => {
        fc.pre(!days.includes(day));
        const completionLogs = logsFor(item, days);
        const store = await openStore({
          careItems: [item],
          completionLogs,
          events: [event],
        });
        const {result} = await store.markDone(item.id, day);
        await store.removeLog(result.log);
        expect(store.item(item)).toEqual({
          ...item,
          updatedAt: expect.any(String),
        });
        expect(store.logs(item)).toEqual(completionLogs);
      },
    ),
  ));

import {fireEvent, screen} from '@testing-library/react-native';
import {anItem, every, logsFor} from '../../dev/sample/builders';
import {
  control,
  launch,
  openMenu,
  pickDay,
  row,
  setDay,
  shows,
  tap,
  type,
  wait,
} from '../support/app';
import {memoryStorage} from '../support/storage';

const weekly = (nextDate, fields) =>
  anItem('Hair mask', {repeat: 'weekly', nextDate, ...fields});

test('a new install shows the disclaimer once, then an empty Today and ten empty areas', async () => {
  const app = await launch({storage: memoryStorage()});
  expect(shows(/gives no medical diagnosis/)).toBe(true);
  await tap('OK');
  await app.relaunch();

  expect(shows('Nothing due today.')).toBe(true);
  expect(control('Add your first care item')).toBeEnabled();
  await tap('Body', 'tab');
  expect(screen.getAllByRole('button', {name: /, 0 items$/})).toHaveLength(10);
});

test('a haircut last done 47 days ago is overdue, and its Done outlives a relaunch', async () => {
  const app = await launch();
  await tap('Add your first care item');
  await type('Title', 'Haircut');
  await tap('Every N days', 'radio');
  await setDay('Last done', '2026-11-21');
  await type('Interval days', '42');
  expect(control('Next date, Sat 2 Jan')).toBeOnTheScreen();
  await tap('Save');
  expect(control(/^Haircut/)).toHaveTextContent(/Overdue5 days late/);

  await tap('Done, Haircut');
  await app.relaunch();
  await tap(/^Haircut/);
  expect(shows('Due Thu 18 Feb')).toBe(true);
  expect(shows('47 days after the one before')).toBe(true);
});

test('Done on a weekly item logs today and sets the next date a week on', async () => {
  const app = await launch({careItems: [weekly('2027-01-07')]});
  await tap('Done, Hair mask');
  expect(await app.stored()).toMatchObject({
    careItems: [{nextDate: '2027-01-14'}],
    completionLogs: [{doneOn: '2027-01-07'}],
  });
  expect(shows('Next: Thu 14 Jan')).toBe(true);
  expect(control('1 of 1 done today', 'img')).toBeOnTheScreen();
});

test('every 10 days, last done 12 days ago, appears as Overdue', async () => {
  const item = anItem('Trim nails', every(10));
  await launch({
    careItems: [item],
    completionLogs: logsFor(item, ['2026-12-26']),
  });
  expect(row('Trim nails').getByText('Overdue')).toBeOnTheScreen();
  expect(shows('Badges are a guide, not advice')).toBe(true);
});

test('a double tap makes one log and spares the row that slides up', async () => {
  const due = {...every(21), nextDate: '2027-01-07'};
  const app = await launch({
    careItems: [anItem('Gel nails', due), anItem('Pedicure', due)],
  });
  fireEvent.press(control('Done, Gel nails'));
  await tap('Done, Gel nails');
  await tap('Done, Pedicure');
  expect(await app.stored()).toMatchObject({
    careItems: [{nextDate: '2027-01-28'}, {nextDate: '2027-01-07'}],
    completionLogs: [{}],
  });

  await wait(500);
  await tap('Done, Pedicure');
  expect((await app.stored()).completionLogs).toHaveLength(2);
});

test('at midnight the new day’s care appears by itself', async () => {
  jest.setSystemTime(new Date('2027-01-07T23:58'));
  const app = await launch({careItems: [weekly('2027-01-08')]});
  expect(shows('Nothing due today.')).toBe(true);
  await wait(4 * 60_000);
  expect(shows('1 to go today')).toBe(true);
  await tap('Done, Hair mask');
  expect(await app.stored()).toMatchObject({
    careItems: [{nextDate: '2027-01-15'}],
    completionLogs: [{doneOn: '2027-01-08'}],
  });
});

test('Undo after a relaunch restores the next date at once', async () => {
  const app = await launch({careItems: [weekly('2027-01-03')]});
  await tap('Done, Hair mask');
  await app.relaunch();
  await openMenu('Hair mask');
  await tap('Undo last done');
  expect(await app.stored()).toMatchObject({
    careItems: [{nextDate: '2027-01-03'}],
    completionLogs: [],
  });
});

test('a once item stays under Done today, and its row’s Undo brings it back', async () => {
  const app = await launch({
    careItems: [anItem('Facial', {nextDate: '2027-01-07'})],
  });
  await tap('Done, Facial');
  expect((await app.stored()).careItems).toMatchObject([
    {archived: true, nextDate: null},
  ]);
  await wait(500);
  await tap('Undo, Facial');
  expect((await app.stored()).careItems).toMatchObject([
    {archived: false, nextDate: '2027-01-07'},
  ]);
});

test('an older log changes history only, and its toast removes that very log', async () => {
  const item = anItem('Scrub', {...every(10), nextDate: '2027-01-15'});
  const app = await launch({
    careItems: [item],
    completionLogs: logsFor(item, ['2027-01-05']),
  });
  await tap(/^Tuesday 5 January/, 'radio');
  await tap(/^Scrub/);
  await tap('More actions');
  await tap('Done on another day');
  expect(control('8 January 2027')).toBeDisabled();
  await pickDay('2026-12-20');
  expect(shows('On track')).toBe(true);
  expect(shows('Due Fri 15 Jan')).toBe(true);

  await tap('Undo');
  expect(await app.stored()).toMatchObject({
    careItems: [{nextDate: '2027-01-15'}],
    completionLogs: [{doneOn: '2027-01-05'}],
  });
});

test('Undo asks first, with both dates, once the next date has been moved', async () => {
  const app = await launch({careItems: [weekly('2027-01-03')]});
  await tap('Done, Hair mask');
  await openMenu('Hair mask');
  await tap('Move to another day');
  await tap(/^Tomorrow/);
  await openMenu('Hair mask');
  await tap('Undo last done');
  expect(shows(/from Fri 8 Jan to Sun 3 Jan/)).toBe(true);
  await tap('Cancel');
  expect(await app.stored()).toMatchObject({
    careItems: [{nextDate: '2027-01-08'}],
    completionLogs: [{}],
  });
});

test('Skip moves a late item one interval on from today, and logs nothing', async () => {
  const app = await launch({careItems: [weekly('2027-01-03')]});
  await openMenu('Hair mask');
  await tap('Skip this time');
  expect(await app.stored()).toMatchObject({
    careItems: [{nextDate: '2027-01-14'}],
    completionLogs: [],
  });
});

test('the week strip shows what was done and what is expected', async () => {
  const walk = anItem('Walk', {
    kind: 'exercise',
    ...every(3),
    nextDate: '2027-01-09',
  });
  await launch({
    careItems: [walk],
    completionLogs: logsFor(walk, ['2027-01-03', '2027-01-04', '2027-01-06']),
  });
  expect(shows('Exercise on 2 days this week')).toBe(true);
  await tap('Monday 4 January, 1 done', 'radio');
  expect(control(/^Walk/)).toBeOnTheScreen();
  await tap('Next week');
  expect(shows('Nothing expected')).toBe(true);
  await tap('Tuesday 12 January, 1 expected', 'radio');
  expect(control(/^Walk/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Done, Walk'})).toBeNull();
});

test('several starter items can be added at once', async () => {
  const app = await launch();
  await tap('Browse starter items');
  await tap(/^Haircut/, 'checkbox');
  await tap(/^Hair mask/, 'checkbox');
  await tap('Add 2 items');
  expect(shows('2 to go today')).toBe(true);
  expect((await app.stored()).careItems).toMatchObject([
    {title: 'Haircut', priceYen: null},
    {title: 'Hair mask', priceYen: 0},
  ]);
});

test('a failed write is shown, and the screen shows what is stored', async () => {
  const app = await launch({careItems: [weekly('2027-01-07')]});
  app.storage.failWrites = true;
  await tap('Done, Hair mask');
  expect(shows(/could not save that/)).toBe(true);
  expect(shows('1 to go today')).toBe(true);
});

test('while history cannot be read, Done is refused until Retry works', async () => {
  const item = weekly('2027-01-07');
  const app = await launch({
    careItems: [item],
    completionLogs: logsFor(item, ['2026-12-24', '2026-12-31']),
  });
  app.storage.failReadsOf = 'completionLogs';
  await app.relaunch();
  app.storage.failReadsOf = null;

  await tap('Done, Hair mask');
  expect(shows(/history could not be loaded, so nothing was changed/)).toBe(
    true,
  );
  await tap('Retry');
  await wait(500);
  await tap('Done, Hair mask');
  expect((await app.stored()).completionLogs).toHaveLength(3);
});

test('unreadable settings show the retry note ahead of the disclaimer, and can start afresh', async () => {
  const app = await launch({careItems: [weekly('2027-01-07')]});
  app.storage.values.set('settings', '[{');
  await app.relaunch();
  await tap('Start afresh');
  await tap('Erase');
  await tap('OK');
  expect(await app.stored()).toMatchObject({
    careItems: [{title: 'Hair mask'}],
    settings: [{disclaimerAccepted: true}],
  });
});

test('a rendering fault offers to try again', async () => {
  const app = await launch();
  app.services.Picker = () => {
    throw new Error('Broken');
  };
  await app.relaunch();
  await tap('Add a care item');
  await tap(/^Next date/);
  expect(shows('Something went wrong')).toBe(true);
  console.error.mockClear();
  await tap('Try again');
  expect(shows('Nothing due today.')).toBe(true);
});

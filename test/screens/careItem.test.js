import {act, screen} from '@testing-library/react-native';
import {anItem, every, logsFor} from '../../dev/sample/builders';
import {addDays} from '../../src/lib/dates';
import {control, launch, shows, tap, type} from '../support/app';

async function openItem(item, days = []) {
  const app = await launch({
    careItems: [item],
    completionLogs: logsFor(item, days),
  });
  await tap('Body', 'tab');
  await tap(/^Hair,/);
  await tap(new RegExp(`^${item.title}`));
  return app;
}

test('an area lists by next date, then No date, then the archive, and its tile counts', async () => {
  await launch({
    careItems: [
      anItem('Care undated'),
      anItem('Care later', {nextDate: '2027-02-01'}),
      anItem('Care put away', {archived: true}),
      anItem('Care late', {nextDate: '2027-01-02'}),
    ],
  });
  await tap('Body', 'tab');
  await tap('Hair, 3 items, 1 overdue');
  await tap(/^Archived/);
  const order = screen
    .getAllByText(/^(Care |No date)/)
    .map(text => text.props.children);
  expect(order).toEqual([
    'Care late',
    'Care later',
    'No date',
    'Care undated',
    'Care put away',
  ]);
});

test('a title alone is enough to save', async () => {
  const app = await launch();
  await tap('Add a care item');
  await type('Title', '  まつげパーマ💅 ');
  await tap('Save');
  expect((await app.stored()).careItems).toMatchObject([
    {title: 'まつげパーマ💅', nextDate: '2027-01-07', priceYen: null},
  ]);
});

test('the form names each problem at its field and keeps what was typed', async () => {
  const app = await launch();
  await tap('Add a care item');
  await tap('Every N days', 'radio');
  await type('Interval days', '400');
  await type('Price (¥)', '55.5');
  await tap('Save');
  expect(
    screen.getAllByRole('alert').map(alert => alert.props.children),
  ).toEqual([
    'Enter a title',
    'Enter a whole number from 1 to 365',
    'Enter a whole number from 0 to 9,999,999',
  ]);

  await type('Title', 'Haircut');
  await tap('Weekly', 'radio');
  await type('Price (¥)', '５，５００円');
  app.storage.failWrites = true;
  await tap('Save');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Haircut');
  app.storage.failWrites = false;
  await tap('Save');
  expect((await app.stored()).careItems).toMatchObject([
    {priceYen: 5500, repeat: 'weekly', intervalDays: null},
  ]);
});

test('leaving with unsaved edits asks first', async () => {
  await launch();
  await tap('Add a care item');
  await tap('Back');
  await tap('Add a care item');
  await type('Title', 'Hair');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hair');
  await tap('Back');
  await tap('Discard');
  expect(shows('Nothing due today.')).toBe(true);
});

test('changing the repeat keeps the next date, and the next Done follows the new rule', async () => {
  const app = await openItem(
    anItem('Mask', {repeat: 'weekly', nextDate: '2027-01-12'}),
  );
  await tap('Edit');
  await tap('Every N days', 'radio');
  await type('Interval days', '14');
  await tap('Save');
  expect(shows('Due Tue 12 Jan')).toBe(true);
  act(() => app.phone.setState({shiftDays: 5}));
  await tap('Done');
  expect(shows('Due Tue 26 Jan')).toBe(true);
});

test('Done then Undo leaves an undated item undated', async () => {
  await openItem(anItem('Mask', {repeat: 'weekly'}));
  await tap('Done');
  await tap('Undo');
  expect(shows('No date')).toBe(true);
});

test('deleting the latest log is Undo, and the open editor follows it', async () => {
  const app = await openItem(
    anItem('Mask', {...every(10), nextDate: '2027-01-15'}),
    ['2026-12-20', '2027-01-05'],
  );
  await tap('Edit');
  await type('Notes', 'Leave in');
  await tap('History');
  await tap('Delete, Tue 5 Jan 2027');
  await tap('Undo');
  await tap('Back');
  await tap('Save');

  await app.relaunch();
  expect(control(/^Mask/)).toHaveTextContent(/Overdue/);
  expect(await app.stored()).toMatchObject({
    careItems: [{nextDate: '2026-12-30', notes: 'Leave in'}],
    completionLogs: [{doneOn: '2026-12-20'}],
  });
});

test('deleting an older log moves no date', async () => {
  const app = await openItem(
    anItem('Mask', {...every(10), nextDate: '2027-01-15'}),
    ['2026-12-20', '2027-01-05'],
  );
  await tap('Delete, Sun 20 Dec 2026');
  await tap('Delete');
  expect(await app.stored()).toMatchObject({
    careItems: [{nextDate: '2027-01-15'}],
    completionLogs: [{doneOn: '2027-01-05'}],
  });
});

test('one tap adopts the user’s own rhythm, and the calendar marks done days', async () => {
  const app = await openItem(anItem('Trim', every(42)), [
    '2026-08-22',
    '2026-10-06',
    '2026-11-21',
  ]);
  expect(control('21 November 2026, done', 'img')).toBeOnTheScreen();
  await tap('Use 46 days');
  expect((await app.stored()).careItems).toMatchObject([{intervalDays: 46}]);
});

test('Delete says how much history goes, and offers the archive instead', async () => {
  const app = await openItem(
    anItem('Mask', {...every(10), nextDate: '2027-01-15'}),
    ['2026-12-20', '2027-01-05'],
  );
  await tap('Edit');
  await tap('Delete');
  expect(shows(/Its 2 history entries will go too/)).toBe(true);
  await tap('Archive instead');
  expect(await app.stored()).toMatchObject({
    careItems: [{archived: true, nextDate: null}],
    completionLogs: [{}, {}],
  });

  await tap(/^Archived/);
  await tap(/^Mask/);
  await tap('Resume');
  expect(shows('Due Fri 15 Jan')).toBe(true);
  await tap('Edit');
  await tap('Delete');
  await tap('Delete');
  expect(shows('Nothing here yet')).toBe(true);
  expect(await app.stored()).toMatchObject({careItems: [], completionLogs: []});
});

test('ten years of history draws only its first rows', async () => {
  const days = Array.from({length: 3650}, (_, i) =>
    addDays('2027-01-06', i - 3649),
  );
  await openItem(anItem('Brush', {repeat: 'daily'}), days);
  const rows = screen.getAllByRole('button', {name: /^Delete, /});
  expect(rows[0]).toHaveAccessibleName('Delete, Wed 6 Jan 2027');
  expect(rows.length).toBeLessThan(30);
});

test('Free sets the price to 0 and clears Price undecided', async () => {
  const app = await openItem(anItem('Mask', {priceUndecided: true}));
  await tap('Edit');
  await tap('Free');
  await tap('Save');
  expect((await app.stored()).careItems).toMatchObject([
    {priceYen: 0, priceUndecided: false},
  ]);
});

import {screen} from '@testing-library/react-native';
import {anItem} from '../../dev/sample/builders';
import {control, launch, setDay, shows, tap, type} from '../support/app';

const cut = anItem('Care cut', {priceYen: 5000, nextDate: '2027-01-20'});
const facial = anItem('Care facial', {
  areaId: 'face',
  priceYen: 900,
  priceUndecided: true,
  nextDate: '2027-01-31',
});
const colour = anItem('Care colour', {priceYen: 7000, nextDate: '2027-02-01'});
const careItems = [
  cut,
  facial,
  colour,
  anItem('Care spa'),
  anItem('Care feet', {areaId: 'feet'}),
];
const budgets = [
  {
    amountYen: 20000,
    mode: 'month',
    periodStart: '2026-06-01',
    periodEnd: '2026-06-30',
  },
];

const listed = () =>
  screen.getAllByText(/^(Care |No date)/).map(text => text.props.children);

async function openBudget(setup) {
  const app = await launch({careItems, ...setup});
  await tap('Budget', 'tab');
  return app;
}

test('¥20,000 with ¥5,000 planned and one undecided leaves ¥15,000', async () => {
  await openBudget();
  await tap('Set a budget');
  await type('Amount (¥)', '¥20,000');
  await tap('Save');
  expect(control('Planned, ¥5,000')).toBeOnTheScreen();
  expect(control('Undecided, 1')).toBeOnTheScreen();
  expect(control('Remaining, ¥15,000', 'group')).toBeOnTheScreen();
});

test('filtering Hair lists its dated items, then its undated ones, and leaves the figures', async () => {
  await openBudget({budgets});
  await tap('Hair', 'checkbox');
  expect(listed()).toEqual(['Care cut', 'No date', 'Care spa']);
  await setDay('End', '2027-02-01');
  expect(listed()).toEqual(['Care cut', 'Care colour', 'No date', 'Care spa']);
  expect(control('Planned, ¥5,000')).toBeOnTheScreen();
});

test('a price is filled in from the lines behind Undecided', async () => {
  await openBudget({budgets});
  await tap('Undecided, 1');
  await tap(/^Care facial/);
  await type('Price (¥)', '16,000');
  await tap('Save');
  await tap('Back');
  expect(control('Remaining, −¥1,000', 'group')).toBeOnTheScreen();
});

test('a month budget follows the calendar, and a custom period stays put', async () => {
  const app = await openBudget({budgets});
  await tap('Next month');
  expect(control('Planned, ¥7,000')).toBeOnTheScreen();

  await tap('¥20,000, edit budget');
  await tap('Custom', 'radio');
  await setDay('Start', '2027-01-20');
  await tap('Save');
  await app.relaunch();
  await tap('Budget', 'tab');
  expect(shows('Wed 20 Jan to Sun 28 Feb')).toBe(true);
  expect(control('Planned, ¥12,000')).toBeOnTheScreen();
});

test('Left after those subtracts later repeats from the remaining amount', async () => {
  const massage = anItem('Massage', {
    repeat: 'weekly',
    priceYen: 6000,
    nextDate: '2027-01-08',
  });
  await openBudget({careItems: [massage], budgets});
  expect(control('Later repeats this period, ¥18,000')).toBeOnTheScreen();
  expect(control('Left after those, −¥4,000', 'group')).toBeOnTheScreen();
});

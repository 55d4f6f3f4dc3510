import {screen} from '@testing-library/react-native';
import {anEvent, anItem, every, logsFor} from '../../dev/sample/builders';
import {control, launch, setDay, shows, tap, type} from '../support/app';

const concert = anEvent('Concert', '2027-02-13');

async function openConcert(records) {
  const app = await launch({events: [concert], ...records});
  await tap(/^Concert/);
  return app;
}

const readNextDate = async app => (await app.stored()).careItems[0].nextDate;

describe('Move to prep date, with an unsaved event date', () => {
  let app;
  beforeEach(async () => {
    const colour = anItem('Colour', {
      eventId: concert.id,
      dateLocked: true,
      nextDate: '2027-02-10',
    });
    app = await openConcert({careItems: [colour]});
    await setDay('Event date', '2027-01-30');
    await tap('Move to prep date, Colour');
  });

  test('stores the displayed prep date on Save', async () => {
    await tap('Save');
    expect(await readNextDate(app)).toBe('2027-01-23');
  });

  test('stores nothing on Discard', async () => {
    await tap('Back');
    await tap('Discard');
    expect(await readNextDate(app)).toBe('2027-02-10');
  });
});

describe('an item that is locked in a new event', () => {
  let app;
  beforeEach(async () => {
    app = await launch();
    await tap('Events', 'tab');
    await tap('Plan an event');
    await type('Name', 'Gala');
    await tap('Create an item');
    await type('Title', 'Updo');
    await tap('Add');
    await tap('Date locked, Updo', 'switch');
  });

  test('keeps its date when the event moves', async () => {
    await setDay('Event date', '2027-01-24');
    await tap('Save');
    expect(await readNextDate(app)).toBe('2027-01-14');
  });

  test('follows the event again once unlocked', async () => {
    await tap('Date locked, Updo', 'switch');
    await setDay('Event date', '2027-01-24');
    await tap('Save');
    expect(await readNextDate(app)).toBe('2027-01-17');
  });
});

test('an item that would move into the past is flagged before Save', async () => {
  await openConcert({
    careItems: [anItem('Mask', {eventId: concert.id, nextDate: '2027-01-10'})],
  });
  await setDay('Event date', '2027-02-01');
  expect(shows('Moves to a day that has passed')).toBe(true);
});

test('a completed repeating item shows its done day instead of its next cycle', async () => {
  const haircut = anItem('Haircut', {
    ...every(42),
    eventId: concert.id,
    prepDone: true,
    nextDate: '2027-02-16',
  });
  await openConcert({
    careItems: [haircut],
    completionLogs: logsFor(haircut, ['2027-01-05']),
  });
  expect(control(/^Haircut/)).toHaveTextContent(/Done Tue 5 Jan/);
});

test('a failed write keeps the text of a new prep item', async () => {
  const app = await openConcert();
  await tap('Create an item');
  await type('Title', 'Updo');
  app.storage.failWrites = true;
  await tap('Add');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Updo');
});

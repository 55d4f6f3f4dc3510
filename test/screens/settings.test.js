import {screen} from '@testing-library/react-native';
import {anEvent, anItem} from '../../dev/sample/builders';
import {sampleRecords} from '../../dev/sample/sampleRecords';
import {control, flip, launch, shows, tap, wait} from '../support/app';
import {memoryStorage} from '../support/storage';
import {openStore} from '../support/store';

async function openSettings(setup) {
  const app = await launch(setup);
  await tap('Settings', 'tab');
  return app;
}

test('an export brings every record to a new install', async () => {
  const records = {
    ...sampleRecords('2027-01-07'),
    settings: {palette: 'coral'},
  };
  const oldPhone = await openSettings(records);
  await tap(/^Export/);
  expect(oldPhone.files.save.mock.lastCall[0]).toBe('kempt-2027-01-07.json');
  expect(control(/^Export/)).toHaveTextContent(/Today/);
  screen.unmount();

  const newPhone = await launch({storage: memoryStorage()});
  await tap('OK');
  await tap('Settings', 'tab');
  newPhone.offerFile(oldPhone.exportedText());
  await tap('Import');
  expect(shows('Replace all data?')).toBe(true);
  expect(
    control('Shops: 0 on this phone, 3 in the file', 'group'),
  ).toBeOnTheScreen();
  newPhone.storage.writes.length = 0;
  await tap('Replace');

  expect(newPhone.storage.writes).toHaveLength(1);
  expect(await newPhone.stored()).toMatchObject({
    ...records,
    settings: [records.settings],
  });
  await tap('Today', 'tab');
  expect(shows('3 to go today')).toBe(true);
});

test('a corrupted file, and a write that fails, each leave the data whole', async () => {
  const empty = await openStore();
  await empty.exportBackup();
  const app = await openSettings({
    careItems: [anItem('Haircut', {nextDate: '2027-01-07'})],
  });
  const before = await app.stored();

  app.offerFile(empty.exportedText().slice(0, -9));
  await tap('Import');
  expect(shows("This file can't be read")).toBe(true);
  expect(shows(/cut short/)).toBe(true);
  await tap('OK');

  app.offerFile(empty.exportedText());
  app.storage.failWrites = true;
  await tap('Import');
  await tap('Replace');
  expect(shows(/could not save that/)).toBe(true);
  await tap('Today', 'tab');
  expect(control('Done, Haircut')).toBeOnTheScreen();
  expect(await app.stored()).toEqual(before);
});

test('a free user who imports three events keeps them all, and edits only the nearest', async () => {
  const events = [
    anEvent('Past', '2026-12-01'),
    anEvent('Far', '2027-06-01'),
    anEvent('Near', '2027-02-01'),
  ];
  const source = await openStore({events, settings: {plusUnlocked: true}});
  await source.exportBackup();
  const app = await openSettings();
  app.offerFile(source.exportedText());
  await tap('Import');
  await tap('Replace');

  await tap('Events', 'tab');
  expect(screen.getAllByText('Locked')).toHaveLength(2);
  await tap(/^Far/);
  expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
  await tap('Back');
  await tap(/^Near/);
  expect(control('Save')).toBeEnabled();
});

test('a denied permission turns the toggle back off, with a way to system settings', async () => {
  const app = await openSettings({phone: {allowsNotifications: false}});
  await flip('Notifications');
  expect(control('Notifications', 'switch')).not.toBeChecked();
  await tap('Open system settings');
  expect(app.phone.getState().handOffs).toMatchObject([{kind: 'settings'}]);
});

test('with permission, an item 5 days out gets a reminder and one 40 days out does not', async () => {
  const app = await openSettings({
    careItems: [
      anItem('Soon', {nextDate: '2027-01-12'}),
      anItem('Far', {nextDate: '2027-02-16'}),
    ],
  });
  await flip('Notifications');
  await wait(1000);
  expect(app.phone.getState().reminders).toMatchObject([
    {at: '2027-01-12T09:00:00.000Z', title: '1 care item today'},
  ]);

  await flip('Show names in reminders');
  await tap(/^Time of day/);
  await tap('Next hour');
  await tap('Done');
  await wait(1000);
  expect(app.phone.getState().reminders).toMatchObject([
    {at: '2027-01-12T10:00:00.000Z', title: 'Today: Soon'},
  ]);
});

test('the appearance is kept, and Restore purchases reports its result', async () => {
  const app = await openSettings({phone: {ownsPlus: true}});
  await tap('Dark', 'radio');
  await tap('Orchid', 'radio');
  await tap('Restore purchases');
  await wait(400);
  expect(shows('Unlocked')).toBe(true);
  expect((await app.stored()).settings).toMatchObject([
    {themeMode: 'dark', palette: 'orchid', plusUnlocked: true},
  ]);
});

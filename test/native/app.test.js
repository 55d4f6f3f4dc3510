import {returnToForeground, runOn} from './fakeLibraries';
import Clipboard from '@react-native-clipboard/clipboard';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Appearance,
  BackHandler,
  Linking,
  Share,
} from 'react-native';
import {aShop, anItem, recordsOf} from '../../dev/sample/builders';
import {createRepository} from '../../src/db/repository';
import {services} from '../../src/native';
import {control, mount, openMenu, shows, tap, type, wait} from '../support/app';
import {storedIn} from '../support/storage';

async function launchOnRealServices(records = {}) {
  await createRepository(services.storage).replace(recordsOf(records));
  await mount(services);
}

const PICK = {
  async android(date) {
    act(() =>
      DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
    );
    await wait();
  },
  async ios(date) {
    fireEvent(
      screen.getAllByLabelText('Next date').at(-1),
      'valueChange',
      {},
      date,
    );
    await tap('Done');
  },
};

test.each([
  ['android', 'America/Los_Angeles', '23:00'],
  ['android', 'Asia/Tokyo', '08:00'],
  ['ios', 'America/Los_Angeles', '23:00'],
  ['ios', 'Asia/Tokyo', '08:00'],
])(
  'a day picked the %s way in %s is stored and shown as that day',
  async (os, zone, time) => {
    runOn(os);
    setTimeZone(zone);
    await launchOnRealServices();
    await tap('Add a care item');
    await type('Title', 'Haircut');
    await tap(/^Next date/);
    await PICK[os](new Date(`2027-01-10T${time}`));
    expect(control('Next date, Sun 10 Jan')).toBeOnTheScreen();
    await tap('Save');
    expect((await storedIn(services.storage)).careItems).toMatchObject([
      {nextDate: '2027-01-10'},
    ]);
  },
);

test('on iOS, accepting the preset day needs no event', async () => {
  await launchOnRealServices({
    careItems: [anItem('Haircut', {nextDate: '2027-01-07'})],
  });
  await openMenu('Haircut');
  await tap('Done on another day');
  await tap('Done');
  expect((await storedIn(services.storage)).completionLogs).toMatchObject([
    {doneOn: '2027-01-06'},
  ]);
});

test('the appearance setting is applied to system UI', async () => {
  jest.spyOn(Appearance, 'setColorScheme');
  await launchOnRealServices();
  await tap('Settings', 'tab');
  await tap('Dark', 'radio');
  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a field error is announced to screen readers', async () => {
  await launchOnRealServices();
  await tap('Add a care item');
  await tap('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a title',
  );
});

test('today changes on return to the foreground', async () => {
  await launchOnRealServices();
  jest.setSystemTime(new Date('2027-01-09T10:00'));
  act(returnToForeground);
  expect(shows('Saturday 9 January')).toBe(true);
});

test('Android’s back key closes a sheet first, then asks about unsaved edits', async () => {
  runOn('android');
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    });
  const pressBack = () =>
    act(async () => [...handlers].reverse().some(handler => handler()));

  await launchOnRealServices();
  await tap('Add a care item');
  await type('Title', 'Haircut');
  await tap('Area, Hair');
  await pressBack();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Haircut');
  await pressBack();
  expect(shows('Discard your changes?')).toBe(true);
});

test('hand-offs reach the dialler, the clipboard and the share sheet', async () => {
  const shop = aShop('Aoba', {phone: '+81 (3) 0000-0000'});
  await launchOnRealServices({
    shops: [shop],
    careItems: [anItem('Haircut', {shopId: shop.id, nextDate: '2027-01-07'})],
  });
  Linking.openURL.mockRejectedValueOnce(new Error('No dialler'));
  jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});

  await openMenu('Haircut');
  await tap('Call');
  await tap('Copy');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+81300000000');
  expect(Clipboard.setString).toHaveBeenCalledWith(shop.phone);

  await openMenu('Haircut');
  await tap('Message the shop');
  await tap('Share');
  expect(Share.share).toHaveBeenCalledWith({
    message: screen.getByLabelText('Message').props.value,
  });
});

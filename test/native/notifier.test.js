import {runOn} from './fakeLibraries';
import notifee from 'react-native-notify-kit';
import {notifier} from '../../src/native/notifier';

const tomorrow = new Date('2027-01-08T09:00Z');

test.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])('status %i means permission is %s', async (authorizationStatus, granted) => {
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
  notifee.requestPermission.mockResolvedValue({authorizationStatus});
  expect(await notifier.hasPermission()).toBe(granted);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  expect(await notifier.requestPermission()).toBe(granted);
});

test('a reminder is an inexact alarm, on a channel that exists', async () => {
  await notifier.schedule('care', tomorrow, '1 care item today');
  const [channel] = notifee.createChannel.mock.lastCall;
  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    {id: 'care', android: {channelId: channel.id}},
    {timestamp: tomorrow.getTime(), alarmManager: {type: 1}},
  ]);
});

test.each([
  ['android', '&lt;b>Cut &amp; dry'],
  ['ios', '<b>Cut & dry'],
])('on %s a title stays text', async (os, title) => {
  runOn(os);
  await notifier.schedule('care', tomorrow, '<b>Cut & dry');
  expect(notifee.createTriggerNotification.mock.lastCall[0].title).toBe(title);
});

test('a time in the past rejects rather than throws', () =>
  expect(notifier.schedule('care', new Date(), 'Late')).rejects.toThrow(
    'future',
  ));

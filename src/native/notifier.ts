import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type {Notifier} from '../services/notifier';

const CHANNEL = {id: 'reminders', name: 'Care reminders', sound: 'default'};

const isGranted = ({authorizationStatus}: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** On Android the library reads a title as HTML. */
const asPlainText = (title: string) =>
  Platform.OS === 'android'
    ? title.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : title;

export const notifier: Notifier = {
  requestPermission: () => notifee.requestPermission().then(isGranted),
  hasPermission: () => notifee.getNotificationSettings().then(isGranted),
  cancelAll: () => notifee.cancelTriggerNotifications(),

  async schedule(id, date, title) {
    await notifee.createChannel(CHANNEL);
    await notifee.createTriggerNotification(
      {
        id,
        title: asPlainText(title),
        android: {
          channelId: CHANNEL.id,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: date.getTime(),
        // An inexact alarm needs no special permission, but can be an hour late.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  },
};

import {
  ALARM_SOUND_FILE,
  ANDROID_CHANNEL_IDS,
  getAndroidChannelId,
} from '@sagitta/core/notifications/alertMessage.ts';
import * as Notifications from 'expo-notifications';
import i18next from 'i18next';
import { Linking, Platform } from 'react-native';
import type { SystemNotifications } from './SystemNotifications.types.ts';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

// In the foreground, the app plays the alarm itself.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Android takes the sound from the channel, and asks for permission only once one exists. */
async function createAndroidChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.alarm, {
    name: i18next.t('notifications.channels.alarm'),
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: ALARM_SOUND_FILE,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.update, {
    name: i18next.t('notifications.channels.update'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const systemNotifications: SystemNotifications = {
  async getPermission() {
    if (platform === 'android') await createAndroidChannels();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'default' : 'denied';
  },

  requestPermission: () => Notifications.requestPermissionsAsync(),

  openSettings: () => Linking.openSettings(),

  async subscribeToPush({ platforms }) {
    if (!platforms.includes(platform)) return null;
    const deviceToken = await Notifications.getDevicePushTokenAsync();
    return { platform, token: deviceToken.data as string };
  },

  async unsubscribeFromPush() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  async showMessage(message) {
    const { title, body, isAlarm, target } = message;
    await Notifications.scheduleNotificationAsync({
      identifier: target.notificationId,
      content: {
        title,
        body,
        data: target,
        sound: isAlarm ? ALARM_SOUND_FILE : true,
      },
      trigger:
        platform === 'android'
          ? { channelId: getAndroidChannelId(message) }
          : null,
    });
  },

  subscribeToTaps(listener) {
    function handleResponse(
      response: Notifications.NotificationResponse | null,
    ): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

import notifee, { AndroidCategory, AndroidImportance, type Notification } from 'react-native-notify-kit';

import type { AlertNotification } from '../entities/alertNotification';
import { getAlertSound, getSoundFileName } from '../entities/alertSound';

const escapeHtml = (text: string): string => text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

/** Also creates the notification's channel. A channel's sound is fixed at creation, so each sound has its own. */
export const createAndroidNotification = async ({
  id,
  title,
  body,
  soundId,
}: AlertNotification): Promise<Notification> => {
  const resourceName = getSoundFileName(soundId).replace('.wav', '');
  const behavior = { importance: AndroidImportance.HIGH, sound: resourceName };
  const channelName = `Alerts: ${getAlertSound(soundId).name}`;
  const channelId = await notifee.createChannel({ id: resourceName, name: channelName, ...behavior });

  return {
    id,
    // The library parses both as HTML.
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId,
      category: AndroidCategory.EVENT,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      // Android 7 has no channels, and reads these from the notification.
      ...behavior,
    },
  };
};

export const createIosNotification = ({ id, title, body, soundId }: AlertNotification): Notification => ({
  id,
  title,
  body,
  ios: { sound: getSoundFileName(soundId) },
});

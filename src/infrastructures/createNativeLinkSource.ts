import { Linking } from 'react-native';

import type { LinkSource } from '../clients/linkSource';
import { NativeLinkQueueIOS } from './specs/NativeLinkQueueIOS';

/**
 * The URL that launched the app is the initial URL on Android, and a queued event on iOS. That event is asynchronous, so
 * it reaches every listener that subscribes in the same React commit.
 */
export const createNativeLinkSource = (): LinkSource => ({
  subscribeToUrls: (listener) => {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    NativeLinkQueueIOS?.resumeDelivery();
    return () => subscription.remove();
  },
});

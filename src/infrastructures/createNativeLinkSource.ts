import { Linking } from 'react-native';

import type { LinkSource } from '../clients/linkSource';

export const createNativeLinkSource = (): LinkSource => ({
  subscribeToUrls: (listener) => {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
});

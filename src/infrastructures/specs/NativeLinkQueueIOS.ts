import { type TurboModule, TurboModuleRegistry } from 'react-native';

// Codegen requires an interface of this name.
export interface Spec extends TurboModule {
  /** Emits the URLs that have arrived since the scene connected as `Linking` events, and later ones as they arrive. */
  resumeDelivery(): void;
}

/** `null` on Android. */
export const NativeLinkQueueIOS = TurboModuleRegistry.get<Spec>('NativeLinkQueueIOS');

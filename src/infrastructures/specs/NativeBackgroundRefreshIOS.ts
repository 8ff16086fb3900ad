import { type TurboModule, TurboModuleRegistry } from 'react-native';

// Codegen requires an interface of this name.
export interface Spec extends TurboModule {
  /** Resolves when iOS has started a refresh task, or at once if one is waiting. */
  waitForTask(): Promise<void>;
  finishTask(): void;
}

/** `null` on Android. */
export const NativeBackgroundRefreshIOS = TurboModuleRegistry.get<Spec>('NativeBackgroundRefreshIOS');

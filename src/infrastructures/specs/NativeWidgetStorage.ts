import { type TurboModule, TurboModuleRegistry } from 'react-native';

type CommandFile = { name: string; text: string };

// Codegen requires an interface of this name.
export interface Spec extends TurboModule {
  /** Replaces the snapshot file atomically, then reloads all widgets. */
  writeSnapshot(json: string): Promise<void>;
  /** Oldest first. Empty if the directory does not exist. */
  listCommandFiles(): Promise<CommandFile[]>;
  /** `name` comes from `listCommandFiles`. Resolves if the file no longer exists. */
  deleteCommandFile(name: string): Promise<void>;
}

export const NativeWidgetStorage = TurboModuleRegistry.getEnforcing<Spec>('NativeWidgetStorage');

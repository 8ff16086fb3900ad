type CommandFile = { name: string; text: string };

/** The files that the app shares with its widgets and with Siri. */
export type WidgetStorage = {
  /** Replaces the snapshot file atomically, then reloads all widgets. */
  writeSnapshot: (json: string) => Promise<void>;
  /** Oldest first. */
  listCommandFiles: () => Promise<CommandFile[]>;
  deleteCommandFile: (name: string) => Promise<void>;
};

/** In-memory files. `commandFiles` maps a file's name to its text. */
export const createFakeWidgetStorage = () => {
  const commandFiles = new Map<string, string>();
  let snapshotText = 'null';

  return {
    commandFiles,
    /** `null` until a write has succeeded. */
    readSnapshot: () => JSON.parse(snapshotText),
    writeSnapshot: jest.fn(async (json: string) => {
      snapshotText = json;
    }),
    listCommandFiles: jest.fn(async () => [...commandFiles].map(([name, text]) => ({ name, text }))),
    deleteCommandFile: jest.fn(async (name: string) => {
      commandFiles.delete(name);
    }),
  };
};

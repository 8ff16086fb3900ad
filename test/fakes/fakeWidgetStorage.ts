/** In-memory files. `commandFiles` maps a file's name to its text. Set `failures` to make calls reject. */
export const createFakeWidgetStorage = () => {
  const commandFiles = new Map<string, string>();
  const failures = { writeSnapshot: false, deleteCommandFile: false };
  let snapshotText = 'null';

  return {
    commandFiles,
    failures,
    /** `null` until a write has succeeded. */
    readSnapshot: () => JSON.parse(snapshotText),
    writeSnapshot: jest.fn(async (json: string) => {
      if (failures.writeSnapshot) throw new Error('writeSnapshot failed');
      snapshotText = json;
    }),
    listCommandFiles: jest.fn(async () => [...commandFiles].map(([name, text]) => ({ name, text }))),
    deleteCommandFile: jest.fn(async (name: string) => {
      if (failures.deleteCommandFile) throw new Error(`deleteCommandFile failed for name ${name}`);
      commandFiles.delete(name);
    }),
  };
};

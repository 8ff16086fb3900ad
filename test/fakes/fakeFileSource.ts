/** `text` is `null` for a file that is not UTF-8. */
export const createFakeFile = (text: string | null, byteCount = Buffer.byteLength(text ?? '')) => ({
  getByteCount: jest.fn(async () => byteCount),
  readText: jest.fn(async () => text),
  deleteCopy: jest.fn(async () => {}),
});

/** The picker is cancelled unless a test mocks `pickFile`. `openFile` before the launch simulates a cold start. */
export const createFakeFileSource = () => {
  const launchFiles = [];
  let reportFile = (file) => launchFiles.push(file);

  return {
    pickFile: jest.fn(async () => null),
    subscribeToOpenedFiles: (listener) => {
      reportFile = listener;
      launchFiles.splice(0).forEach((file) => listener(file));
      return () => {};
    },
    openFile: (file) => reportFile(file),
  };
};

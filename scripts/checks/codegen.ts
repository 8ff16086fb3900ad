import { spawnSync } from 'node:child_process';

import { withTemporaryDirectory } from '../files';

/** React Native's codegen accepts the module and component specs of the app and its libraries, for both platforms. */
export const checkCodegen = (): string[] =>
  withTemporaryDirectory((outputDirectory) => {
    // Codegen prints its errors to standard output.
    const { status, stdout, stderr } = spawnSync(
      'npx',
      ['react-native', 'codegen', '--platform=all', `--outputPath=${outputDirectory}`],
      { encoding: 'utf8' },
    );
    return status === 0 ? [] : [`Codegen exited with code ${status}:\n${stdout}${stderr}`];
  });

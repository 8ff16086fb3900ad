import { execFileSync } from 'node:child_process';
import path from 'node:path';

type LinkedLibrary = {
  root: string;
  platforms: { ios: object | null; android: { sourceDir: string } | null };
};

/** Returns the command's standard output. Throws, with its standard error, when the exit code is not 0. */
export const runReactNative = (commandArguments: string[]): string =>
  execFileSync('npx', ['react-native', ...commandArguments], { encoding: 'utf8', stdio: 'pipe' });

/** Lists the libraries that CocoaPods and Gradle receive from autolinking. */
export const listLinkedLibraries = (): LinkedLibrary[] =>
  Object.values(JSON.parse(runReactNative(['config'])).dependencies);

/** Returns paths relative to the repository root. */
export const listAndroidLibraryDirectories = (): string[] =>
  listLinkedLibraries().flatMap(({ platforms }) =>
    platforms.android ? [path.relative('.', platforms.android.sourceDir)] : [],
  );

import { execFileSync } from 'node:child_process';

type LinkedLibrary = {
  name: string;
  root: string;
  platforms: { ios: object | null; android: { sourceDir: string } | null };
};

/** Returns the command's standard output. Throws, with its standard error, when the exit code is not 0. */
export const runReactNative = (commandArguments: string[]): string =>
  execFileSync('npx', ['react-native', ...commandArguments], { encoding: 'utf8', stdio: 'pipe' });

/** Lists the libraries that CocoaPods and Gradle receive from autolinking. */
export const listLinkedLibraries = (): LinkedLibrary[] =>
  Object.values(JSON.parse(runReactNative(['config'])).dependencies);

import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const GENERATED_DIRECTORY_NAMES = ['Pods', 'build', 'DerivedData'];

export const readText = (filePath: string): string => readFileSync(filePath, 'utf8');

export const readJson = <Content>(filePath: string): Content => JSON.parse(readText(filePath));

/** Lists the files under `directory` whose name ends in `suffix`, skipping hidden entries and build output. */
export const listFiles = (directory: string, suffix = ''): string[] =>
  readdirSync(directory, { withFileTypes: true })
    .filter(({ name }) => !name.startsWith('.') && !GENERATED_DIRECTORY_NAMES.includes(name))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      if (entry.isDirectory()) return listFiles(entryPath, suffix);
      return entry.name.endsWith(suffix) ? [entryPath] : [];
    });

export const withTemporaryDirectory = <Result>(callback: (directory: string) => Result): Result => {
  const directory = mkdtempSync(path.join(tmpdir(), 'sketchweek-'));
  try {
    return callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
};

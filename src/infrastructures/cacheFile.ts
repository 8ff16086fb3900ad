import { CachesDirectoryPath, writeFile } from 'react-native-fs';

/**
 * Resolves with the file's path. On Android, the caches directory is the only private one that react-native-share's
 * file provider serves.
 */
export const writeCacheFile = async (
  fileName: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<string> => {
  const filePath = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(filePath, content, encoding);
  return filePath;
};

export const toFileUrl = (filePath: string): string => `file://${encodeURI(filePath)}`;

import { existsSync } from 'node:fs';
import path from 'node:path';

import { listFiles, readJson } from '../files';
import { listXmlElements } from '../xml';

type AssetContents = { images?: { filename?: string }[] };

const LAUNCH_SCREEN = 'ios/Sketchweek/LaunchScreen.storyboard';

const listImageFiles = (contentsPath: string): string[] =>
  (readJson<AssetContents>(contentsPath).images ?? []).flatMap(({ filename }) =>
    filename ? [path.join(path.dirname(contentsPath), filename)] : [],
  );

const listLaunchScreenAssets = (tagName: string, extension: string): string[] =>
  listXmlElements(LAUNCH_SCREEN, tagName).map(
    (element) => `ios/Sketchweek/Images.xcassets/${element.getAttribute('name')}.${extension}`,
  );

/** Every image that an asset catalog lists exists, and so does every asset that the launch screen names. */
export const checkAssetCatalogs = (): string[] =>
  [
    ...listFiles('ios', 'Contents.json').flatMap(listImageFiles),
    ...listLaunchScreenAssets('image', 'imageset'),
    ...listLaunchScreenAssets('namedColor', 'colorset'),
  ]
    .filter((assetPath) => !existsSync(assetPath))
    .map((assetPath) => `${assetPath} is referenced but does not exist.`);

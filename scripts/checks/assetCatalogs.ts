import { existsSync } from 'node:fs';
import path from 'node:path';

import { listFiles, readJson, readText } from '../files';
import { listXmlElements } from '../xml';

type AssetContents = { images?: { filename?: string }[] };

const LAUNCH_SCREEN = 'ios/Sketchweek/LaunchScreen.storyboard';
const WIDGET_DIRECTORY = 'ios/SketchweekWidgets';

const listImageFiles = (contentsPath: string): string[] =>
  (readJson<AssetContents>(contentsPath).images ?? []).flatMap(({ filename }) =>
    filename ? [path.join(path.dirname(contentsPath), filename)] : [],
  );

const listLaunchScreenAssets = (tagName: string, extension: string): string[] =>
  listXmlElements(LAUNCH_SCREEN, tagName).map(
    (element) => `ios/Sketchweek/Images.xcassets/${element.getAttribute('name')}.${extension}`,
  );

const listWidgetColors = (): string[] =>
  listFiles(WIDGET_DIRECTORY, '.swift')
    .flatMap((filePath) => [...readText(filePath).matchAll(/\bColor\("(.*?)"\)/g)])
    .map(([, colorName]) => `${WIDGET_DIRECTORY}/Colors.xcassets/${colorName}.colorset`);

/** Every image that an asset catalog lists exists, and so does every asset that the launch screen or a widget names. */
export const checkAssetCatalogs = (): string[] =>
  [
    ...listFiles('ios', 'Contents.json').flatMap(listImageFiles),
    ...listLaunchScreenAssets('image', 'imageset'),
    ...listLaunchScreenAssets('namedColor', 'colorset'),
    ...listWidgetColors(),
  ]
    .filter((assetPath) => !existsSync(assetPath))
    .map((assetPath) => `${assetPath} is referenced but does not exist.`);

import { fileURLToPath } from 'node:url';

import Metro from 'metro';

const HOST = '127.0.0.1';
/** Must equal the `src` of the script in index.html, or Metro builds a second bundle. */
const BUNDLE_PATH = 'dev/main.bundle?platform=web';

const config = await Metro.loadConfig({ config: fileURLToPath(import.meta.resolve('./metro.config.js')) });
await Metro.runServer(config, { host: HOST, waitForBundler: true });

const previewUrl = `http://${HOST}:${config.server.port}/`;
console.log(`Sketchweek preview: ${previewUrl} (with sample timetables: ${previewUrl}?sample)`);

// A cold build takes up to a minute, so it starts before the first page request.
const response = await fetch(previewUrl + BUNDLE_PATH, { method: 'HEAD' });
console.log(response.ok ? 'The bundle is ready.' : `The bundle failed to build (HTTP ${response.status}).`);

import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { generateSW, type ManifestEntry } from 'workbox-build';

/** Above the size of CanvasKit, the largest file. */
const MAX_FILE_BYTES = 16 * 2 ** 20;

/** Writes a service worker that precaches every file in `outputDirectory`. */
export async function generateServiceWorker(outputDirectory: string): Promise<void> {
  // During a deployment, a host can answer a missing script with index.html. That must not be cached.
  function addIntegrity<Entry extends ManifestEntry>(entry: Entry): Entry {
    if (!/\.(js|wasm|ttf)$/.test(entry.url)) return entry;
    const content = readFileSync(path.join(outputDirectory, entry.url));
    return { ...entry, integrity: `sha256-${hash('sha256', content, 'base64')}` };
  }

  const { warnings } = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    manifestTransforms: [(entries) => ({ manifest: entries.map(addIntegrity) })],
    navigateFallback: '/index.html',
    clientsClaim: true,
    // An update waits until every page has closed, so a running page keeps the chunks of its own version.
    skipWaiting: false,
    swDest: path.join(outputDirectory, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  assert.deepEqual(warnings, []);
}

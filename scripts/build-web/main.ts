import { rmSync } from 'node:fs';

import { runExpo } from '../run-expo';
import { flattenAssets } from './flatten-assets';
import { writeProductionHtml } from './production-html';
import { generateServiceWorker } from './service-worker';

const OUTPUT_DIRECTORY = 'dist';

async function buildWebApp(): Promise<void> {
  runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]);
  rmSync(`${OUTPUT_DIRECTORY}/metadata.json`);
  flattenAssets(OUTPUT_DIRECTORY);
  writeProductionHtml(OUTPUT_DIRECTORY);
  await generateServiceWorker(OUTPUT_DIRECTORY);
}

void buildWebApp();

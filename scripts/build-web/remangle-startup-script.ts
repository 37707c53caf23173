import assert from 'node:assert/strict';
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { minify } from 'terser';

/** Metro mangles each module with its own alphabet. One alphabet for the whole script compresses 3% better. */
export async function remangleStartupScript(outputDirectory: string): Promise<void> {
  const [scriptPath] = globSync(`${outputDirectory}/_expo/static/js/web/main-*.js`);
  assert(scriptPath, `No startup script in ${outputDirectory}`);
  const { code } = await minify(readFileSync(scriptPath, 'utf8'), {
    compress: false,
    format: { ascii_only: true },
  });
  assert(code, `Terser returned no code for ${scriptPath}`);
  writeFileSync(scriptPath, code);
  console.log(`Startup script: ${(gzipSync(code).length / 1000).toFixed(1)} kB gzipped`);
}

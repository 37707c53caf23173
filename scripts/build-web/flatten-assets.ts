import { globSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/**
 * Moves the files under assets/node_modules/ to assets/, because many hosts upload no node_modules
 * directory. File names contain a content hash, so they cannot collide.
 */
export function flattenAssets(outputDirectory: string): void {
  const packageDirectory = `${outputDirectory}/assets/node_modules`;
  for (const entry of globSync(`${packageDirectory}/**`, { withFileTypes: true })) {
    if (entry.isFile())
      renameSync(path.join(entry.parentPath, entry.name), path.join(outputDirectory, 'assets', entry.name));
  }
  rmSync(packageDirectory, { recursive: true });

  for (const scriptPath of globSync(`${outputDirectory}/**/*.js`)) {
    const source = readFileSync(scriptPath, 'utf8');
    writeFileSync(scriptPath, source.replaceAll(/"\/assets\/node_modules\/[^"]*\//g, '"/assets/'));
  }
}

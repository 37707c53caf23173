import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives each test of the calling file an empty directory. Returns a function that resolves a name in it. */
export function registerTemporaryDirectory() {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'family-health-log-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return (fileName) => join(directory, fileName);
}

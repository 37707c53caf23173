import { readFileSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import { expect, test } from '@playwright/test';

/** wa-sqlite's AccessHandlePoolVFS stores each file behind a header of this size. */
const HEADER_SIZE = 4096;

/** Reads the database file out of the browser's origin private file system. */
export async function readDatabaseFile(page) {
  const { path, base64 } = await page.evaluate(async (headerSize) => {
    const root = await navigator.storage.getDirectory();
    for await (const directory of root.values()) {
      for await (const handle of directory.values()) {
        const content = (await handle.getFile()).slice(headerSize);
        if ((await content.slice(0, 6).text()) === 'SQLite')
          return { path: await root.resolve(handle), base64: (await content.bytes()).toBase64() };
      }
    }
    throw new Error('No SQLite file is in the origin private file system');
  }, HEADER_SIZE);
  return { path, bytes: Buffer.from(base64, 'base64') };
}

async function runOnCopy(page, sql) {
  const { path, bytes } = await readDatabaseFile(page);
  const copyPath = test.info().outputPath('copy.db');
  writeFileSync(copyPath, bytes);
  const sqlite = new DatabaseSync(copyPath);
  const rows = sqlite.prepare(sql).all();
  sqlite.close();
  return { path, rows, bytes: readFileSync(copyPath) };
}

export async function queryStoredDatabase(page, sql) {
  return (await runOnCopy(page, sql)).rows;
}

/** Leaves the app, applies `sql` to its database file, and returns the file's new content. */
export async function modifyStoredDatabase(page, sql) {
  const { path, bytes } = await runOnCopy(page, sql);
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  const writeFile = async ([[directoryName, fileName], base64, position]) => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle(directoryName);
    const stream = await (await directory.getFileHandle(fileName)).createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', position, data: Uint8Array.fromBase64(base64) });
    await stream.close();
  };
  // The file stays locked until the app's worker has terminated.
  await expect(() => page.evaluate(writeFile, [path, bytes.toString('base64'), HEADER_SIZE])).toPass();
  return bytes;
}

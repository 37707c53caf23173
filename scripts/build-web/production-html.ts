import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const CHARSET_TAG = '<meta charset="utf-8" />';

function createContentSecurityPolicy(html: string): string {
  const scriptHashes = Array.from(
    html.matchAll(/(?<=<script>).*?(?=<\/script>)/gs),
    // The HTML parser normalizes line endings before the browser hashes a script.
    ([script]) => `'sha256-${hash('sha256', script.replaceAll('\r\n', '\n'), 'base64')}'`,
  );
  return [
    "default-src 'self'",
    // SQLite and CanvasKit are WebAssembly.
    `script-src 'self' 'wasm-unsafe-eval' ${scriptHashes.join(' ')}`,
    // react-native-web, Tamagui and the printed report create their styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** Adds to index.html what would break the development server: the service worker and the policy. */
export function writeProductionHtml(outputDirectory: string): void {
  const htmlPath = path.join(outputDirectory, 'index.html');
  const registration = readFileSync(path.join(__dirname, 'register-service-worker.js'), 'utf8');
  const html = readFileSync(htmlPath, 'utf8').replace(
    '</body>',
    () => `<script>${registration}</script></body>`,
  );
  assert(html.includes(CHARSET_TAG), `${htmlPath} lacks ${CHARSET_TAG}`);
  const policyTag = `<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(html)}" />`;
  writeFileSync(htmlPath, html.replace(CHARSET_TAG, CHARSET_TAG + policyTag));
}

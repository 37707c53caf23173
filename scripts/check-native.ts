import assert from 'node:assert/strict';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './run-expo';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const HERMES_MAGIC = 'c61fbc03c103191f';
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'check-native-'));
after(() => rmSync(outputDirectory, { recursive: true }));

function findOutputFile(pattern: string): string {
  const [match, ...otherMatches] = globSync(pattern, { cwd: outputDirectory });
  assert(match && otherMatches.length === 0, `Expected exactly one file matching ${pattern}`);
  return path.join(outputDirectory, match);
}

function readOutputFile(pattern: string, encoding: BufferEncoding = 'utf8'): string {
  return readFileSync(findOutputFile(pattern), encoding);
}

function findManifest(sourceSet: string): string {
  return findOutputFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

async function readPermissions(manifestPath: string): Promise<{ name: string; mergeRule?: string }[]> {
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])].map(
    ({ $: attributes }) => ({ name: attributes['android:name'], mergeRule: attributes['tools:node'] }),
  );
}

void describe('generated projects', () => {
  before(() => {
    // Generating from a copy preserves a developer's own android/ and ios/ directories.
    for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
      cpSync(name, path.join(outputDirectory, name), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
    runExpo(['prebuild', outputDirectory, '--no-install']);
  });

  void it('android: a release removes every permission of the app and its libraries', async () => {
    const libraryManifests = globSync('node_modules/**/src/{main,release}/AndroidManifest*.xml');
    assert(libraryManifests.some((manifestPath) => manifestPath.includes('expo-file-system')));
    const libraryPermissions = (await Promise.all(libraryManifests.map(readPermissions))).flat();
    const appPermissions = await readPermissions(findManifest('{main,release}'));
    const removedNames = appPermissions
      .filter(({ mergeRule }) => mergeRule === 'remove')
      .map(({ name }) => name);
    assert.deepEqual(
      [...appPermissions, ...libraryPermissions].filter(({ name }) => !removedNames.includes(name)),
      [],
    );
  });

  void it('android: a debug build keeps INTERNET', async () => {
    for (const buildType of ['debug', 'debugOptimized'])
      assert.deepEqual(await readPermissions(findManifest(buildType)), [
        { name: 'android.permission.INTERNET', mergeRule: 'replace' },
      ]);
  });

  void it('android: cloud backup and device transfer exclude the database', async () => {
    const { $: attributes } = getMainApplicationOrThrow(await readAndroidManifestAsync(findManifest('main')));
    assert.equal(attributes['android:allowBackup'], 'false');
    assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
    const rules = readOutputFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    // expo-sqlite stores databases under getFilesDir(), which is the domain "file".
    for (const section of ['cloud-backup', 'device-transfer'])
      assert.match(
        rules,
        new RegExp(`<${section}>.*<exclude domain="file" path="\\." />.*</${section}>`, 's'),
      );
  });

  void it('ios: there is no usage description, background mode or entitlement', () => {
    assert.doesNotMatch(
      readOutputFile('ios/*/Info.plist'),
      /UsageDescription|UIBackgroundModes|UIFileSharingEnabled/,
    );
    assert.doesNotMatch(readOutputFile('ios/*/*.entitlements'), /<key>/);
  });

  void it('ios: the deployment target has a calendar dialog that needs no permission', () => {
    const properties = JSON.parse(readOutputFile('ios/Podfile.properties.json')) as Record<string, string>;
    assert(Number(properties['ios.deploymentTarget']) >= 17);
  });

  void it("ios: backups exclude expo-sqlite's directory", () => {
    assert.match(
      readFileSync('node_modules/expo-sqlite/ios/SQLiteModule.swift', 'utf8'),
      /documentDirectory\?\.appendingPathComponent\("SQLite"\)/,
    );
    assert.match(
      readOutputFile('ios/*/AppDelegate.swift'),
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*return super\.application/s,
    );
  });
});

void describe('production bundles', () => {
  before(() => {
    const options = ['--platform', 'android', '--platform', 'ios', '--source-maps'];
    if (!HAS_HERMES_COMPILER) options.push('--no-bytecode');
    runExpo(['export', ...options, '--output-dir', path.join(outputDirectory, 'bundles')]);
  });

  for (const platform of ['android', 'ios']) {
    const bundleDirectory = `bundles/_expo/static/js/${platform}`;

    void it(`${platform}: the bundle is Hermes bytecode`, { skip: !HAS_HERMES_COMPILER }, () => {
      assert.equal(
        readOutputFile(`${bundleDirectory}/*.hbc`, 'hex').slice(0, HERMES_MAGIC.length),
        HERMES_MAGIC,
      );
    });

    void it(`${platform}: the bundle has no development, test or browser module`, () => {
      const { sources } = JSON.parse(readOutputFile(`${bundleDirectory}/*.map`)) as { sources: string[] };
      assert(sources.includes('/src/adapters/phone/dependencies.ts'));
      assert.deepEqual(
        sources.filter((source) =>
          /^\/(benchmark|dev|e2e|scripts|test|src\/adapters\/browser)\/|\.test\.js$/.test(source),
        ),
        [],
      );
    });
  }
});

import { XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

let outputDirectory;

const readGeneratedFile = (relativePath) => readFileSync(path.join(outputDirectory, relativePath), 'utf8');

async function readManifest(sourceSet) {
  const { manifest } = await XML.parseXMLAsync(
    readGeneratedFile(`android/app/src/${sourceSet}/AndroidManifest.xml`),
  );
  return manifest;
}

async function readPermissions(sourceSet) {
  const attributes = (await readManifest(sourceSet))['uses-permission'].map((element) => element.$);
  const getNames = (mergeRule) =>
    attributes
      .filter((permission) => permission['tools:node'] === mergeRule)
      .map((permission) => permission['android:name'].replace('android.permission.', ''))
      .sort();
  return { requested: getNames(undefined), removed: getNames('remove') };
}

// Prebuild generates both projects from the template in the expo package, with no platform tool or network.
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'quotefold-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  it('removes the network permissions from release builds', async () => {
    expect(await readPermissions('release')).toEqual({
      requested: [],
      removed: ['ACCESS_NETWORK_STATE', 'INTERNET'],
    });
  });

  it('requests only vibration, and the network that debug builds need', async () => {
    expect((await readPermissions('main')).requested).toEqual(['INTERNET', 'VIBRATE']);
  });

  it('removes the camera, microphone, storage and overlay permissions of libraries', async () => {
    expect((await readPermissions('main')).removed).toEqual([
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('turns cloud backup off', async () => {
    expect((await readManifest('main')).application[0].$['android:allowBackup']).toBe('false');
  });

  it('has a monochrome layer in its adaptive icon', () => {
    expect(readGeneratedFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      '<monochrome',
    );
  });

  it('has a black splash screen in dark mode', () => {
    expect(readGeneratedFile('android/app/src/main/res/values-night/colors.xml')).toContain(
      '<color name="splashscreen_background">#000000</color>',
    );
  });
});

describe('iOS', () => {
  it('excludes Documents from iCloud backup before React Native starts', () => {
    expect(readGeneratedFile('ios/Quotefold/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*URL\.documentsDirectory.*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  it('explains access to photos, and to nothing else', () => {
    expect(readGeneratedFile('ios/Quotefold/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('follows the light or dark system appearance', () => {
    expect(readGeneratedFile('ios/Quotefold/Info.plist')).toMatch(
      /UIUserInterfaceStyle<\/key>\s*<string>Automatic/,
    );
  });

  it('writes a source map, which keeps debug information out of the bytecode', () => {
    expect(readGeneratedFile('ios/.xcode.env')).toMatch(/^export SOURCEMAP_FILE=/m);
  });

  it('runs on iPhone and iPad', () => {
    expect(readGeneratedFile('ios/Quotefold.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });

  it('supports all four orientations on iPad', () => {
    expect(readGeneratedFile('ios/Quotefold/Info.plist')).toMatch(
      /UISupportedInterfaceOrientations~ipad<\/key>\s*<array>(\s*<string>\w+<\/string>){4}/,
    );
  });

  it('declares no tracking and no collected data in its privacy manifest', () => {
    const privacyManifest = readGeneratedFile('ios/Quotefold/PrivacyInfo.xcprivacy');

    expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(privacyManifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });
});

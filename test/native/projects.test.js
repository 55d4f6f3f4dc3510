import {existsSync, readFileSync, readdirSync} from 'node:fs';
import app from '../../app.json';
import lockfile from '../../package-lock.json';
import {FONTS} from '../../src/themes/tokens';

const readText = path => readFileSync(path, 'utf8');
const appManifest = readText('android/app/src/main/AndroidManifest.xml');
const xcodeProject = readText('ios/Kempt.xcodeproj/project.pbxproj');

function readLibraryManifests() {
  return Object.keys(lockfile.packages)
    .map(packageDirectory => `${packageDirectory}/android/src/main`)
    .filter(existsSync)
    .flatMap(directory =>
      readdirSync(directory)
        .filter(fileName => fileName.startsWith('AndroidManifest'))
        .map(fileName => readText(`${directory}/${fileName}`)),
    );
}

const parsePermissionName = tag => tag.match(/android:name="[\w.]*\.(\w+)"/)[1];

function listMergedPermissions(manifests) {
  const tags = manifests.join().match(/<uses-permission[^>]*>/g);
  const removedNames = tags
    .filter(tag => tag.includes('tools:node="remove"'))
    .map(parsePermissionName);
  const declaredNames = new Set(tags.map(parsePermissionName));
  return [...declaredNames].filter(name => !removedNames.includes(name)).sort();
}

describe('Android', () => {
  test('the merged manifests request only the allowed permissions', () => {
    const manifests = [appManifest, ...readLibraryManifests()];
    expect(listMergedPermissions(manifests)).toEqual([
      'ACCESS_NETWORK_STATE',
      'BILLING',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('allowBackup is false', () => {
    expect(appManifest).toContain('android:allowBackup="false"');
  });

  test('dataExtractionRules excludes the database from cloud backup', () => {
    const resourceName = appManifest.match(/dataExtractionRules="@(.+)"/)[1];
    expect(readText(`android/app/src/main/res/${resourceName}.xml`)).toMatch(
      /<cloud-backup>.*<exclude domain="database" path="\."/s,
    );
  });

  test('versionName matches app.json', () => {
    expect(readText('android/app/build.gradle')).toContain(
      `versionName "${app.version}"`,
    );
  });

  test.each(Object.values(FONTS))('%s is an asset', font => {
    expect(existsSync(`android/app/src/main/assets/fonts/${font}.ttf`)).toBe(
      true,
    );
  });
});

describe('iOS', () => {
  test('the database is excluded from backup', () => {
    expect(readText('ios/Kempt/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });

  test('the privacy manifest is a bundle resource', () => {
    expect(xcodeProject).toContain('PrivacyInfo.xcprivacy in Resources');
  });

  test('the privacy manifest declares no data collection or tracking', () => {
    expect(readText('ios/Kempt/PrivacyInfo.xcprivacy')).toMatch(
      /CollectedDataTypes<\/key>\s*<array\/>\s*<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });

  test('MARKETING_VERSION matches app.json in Debug and Release', () => {
    expect(xcodeProject.match(/(?<=MARKETING_VERSION = ).*(?=;)/g)).toEqual([
      app.version,
      app.version,
    ]);
  });

  test.each(Object.values(FONTS))('%s is a registered resource', font => {
    expect(readText('ios/Kempt/Info.plist')).toContain(
      `<string>${font}.ttf</string>`,
    );
    expect(xcodeProject).toContain(`${font}.ttf in Resources`);
  });
});

test('the package version matches app.json', () => {
  expect(lockfile.version).toBe(app.version);
});

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import plist from 'plist';
import sharp from 'sharp';
import { makeTempFolder, removeFolder } from '../../support/folders.js';
import { appNames, appPackage, read, readXml } from './files.js';

const ROOT = 'app/ios';
const TARGET = `${ROOT}/LiquorSearch`;

const info = plist.parse(read(`${TARGET}/Info.plist`));
const project = read(`${TARGET}.xcodeproj/project.pbxproj`);
const delegate = read(`${TARGET}/AppDelegate.swift`);

describe('the iOS project', () => {
  it('says why it uses location, the camera and photos, and asks for nothing else', () => {
    const usages = Object.keys(info).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    assert.deepEqual(usages, [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of usages) assert.match(info[key], /^[A-Z].{30,}\.$/);
    assert.equal(
      plist.parse(read(`${TARGET}/PrivacyInfo.xcprivacy`)).NSPrivacyTracking,
      false,
    );
  });

  it('keeps reports and photos out of iCloud and the HTTP cache', () => {
    assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
    assert.match(delegate, /^ +excludeDocumentsFromBackup\(\)$/m);
    assert.match(
      delegate,
      /\.documentDirectory[^}]*isExcludedFromBackup = true/,
    );
    assert.match(
      delegate,
      /URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0/,
    );
  });

  it('allows cleartext in Debug only', () => {
    assert.deepEqual(info.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    assert.match(
      project,
      /CONFIGURATION\\" = Debug \]; then[^;]*NSAllowsLocalNetworking true/,
    );
  });

  it('names only files and objects that exist', () => {
    const files = [...project.matchAll(/path = (LiquorSearch\/[^;]+);/g)];
    assert.equal(files.length, 5);
    for (const [, file] of files)
      assert.ok(existsSync(`${ROOT}/${file}`), file);
    for (const [id] of project.matchAll(/\b[\dA-F]{24}\b/g)) {
      assert.match(project, RegExp(`^\\t\\t${id} (/\\* .*? \\*/ )?= \\{`, 'm'));
    }
    for (const font of info.UIAppFonts) {
      assert.ok(
        existsSync(
          `node_modules/@react-native-vector-icons/material-icons/fonts/${font}`,
        ),
      );
    }
    const { image } = readXml(`${TARGET}/LaunchScreen.storyboard`).document
      .resources;
    assert.ok(existsSync(`${TARGET}/Images.xcassets/${image.name}.imageset`));
  });

  it("has the app's name and version, a light look and landscape", () => {
    assert.equal(info.CFBundleDisplayName, appNames.displayName);
    assert.ok(delegate.includes(`withModuleName: "${appNames.name}"`));
    assert.deepEqual(
      [...new Set(project.match(/(?<=MARKETING_VERSION = )[^;]+/g))],
      [appPackage.version],
    );
    assert.equal(info.UIUserInterfaceStyle, 'Light');
    assert.equal(info.UISupportedInterfaceOrientations.length, 3);
  });

  it('has an icon that the App Store takes', async () => {
    const folder = `${TARGET}/Images.xcassets/AppIcon.appiconset`;
    const [{ filename }] = JSON.parse(read(`${folder}/Contents.json`)).images;

    const { hasAlpha, height, width } = await sharp(
      `${folder}/${filename}`,
    ).metadata();

    assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);
  });

  it("can apply the Podfile's patches to the installed libraries, twice", (t) => {
    const RESIZER = 'node_modules/@bam.tech/react-native-image-resizer';
    const PICKER = 'node_modules/react-native-image-picker';
    const copy = makeTempFolder();
    t.after(() => removeFolder(copy));
    for (const folder of [RESIZER, PICKER, 'app/patches']) {
      cpSync(folder, path.join(copy, folder), { recursive: true });
    }
    writeFileSync(path.join(copy, 'package.json'), '{}');
    const args = read(`${ROOT}/Podfile`)
      .match(/'patch-package', '(.+)',/)[1]
      .split("', '");
    const apply = () =>
      execFileSync(
        process.execPath,
        [
          path.resolve('node_modules/patch-package/index.js'),
          ...args,
          '--error-on-warn',
        ],
        { cwd: copy },
      );

    apply();
    apply();

    const patched = (file) => read(path.join(copy, file));
    assert.equal(readdirSync('app/patches').length, 2);
    assert.doesNotMatch(
      patched(`${RESIZER}/react-native-image-resizer.podspec`),
      /s\.dependency|AssetsLibrary/,
    );
    assert.doesNotMatch(
      patched(`${RESIZER}/ios/ImageResizer.mm`),
      /AssetsLibrary/,
    );
    assert.equal(
      patched(`${PICKER}/ios/ImagePickerManager.mm`).match(
        /photoSelected = NO;\s+\[self checkCameraPermissions/g,
      ).length,
      1,
    );
  });
});

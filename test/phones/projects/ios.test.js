import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import plist from 'plist';
import { LANGUAGES } from '../../../rules/messages/languages.js';
import { makeTempFolder, removeFolder } from '../../support/folders.js';
import { read } from './files.js';

const ROOT = 'app/ios';
const TARGET = `${ROOT}/LiquorSearch`;

const info = plist.parse(read(`${TARGET}/Info.plist`));
const project = read(`${TARGET}.xcodeproj/project.pbxproj`);
const delegate = read(`${TARGET}/AppDelegate.swift`);

const usages = Object.keys(info).filter((key) =>
  key.endsWith('UsageDescription'),
);

const promptsIn = (language) =>
  Object.fromEntries(
    read(`${TARGET}/${language}.lproj/InfoPlist.strings`)
      .trim()
      .split('\n')
      .map((line) => /^"(\w+)" = "([^"]+)";$/.exec(line).slice(1)),
  );

describe('the iOS project', () => {
  it('says why it uses location, the camera and photos, and asks for nothing else', () => {
    assert.deepEqual(usages, [
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of usages) assert.match(info[key], /^[A-Z].{30,}\.$/);
    assert.equal(
      plist.parse(read(`${TARGET}/PrivacyInfo.xcprivacy`)).NSPrivacyTracking,
      false,
    );
  });

  for (const language of Object.keys(LANGUAGES)) {
    it(`has each of those prompts in ${language}`, () => {
      const prompts = promptsIn(language);

      assert.deepEqual(Object.keys(prompts), usages);
      for (const key of usages) {
        const isEnglish = prompts[key] === info[key];
        assert.equal(isEnglish, language === 'en', key);
      }
      assert.ok(project.includes(`/${language}.lproj/InfoPlist.strings;`));
      assert.match(project, RegExp(`knownRegions = [^)]*\\b${language},`));
    });
  }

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

import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { appNames, appPackage, read, readXml } from './files.js';

const ROOT = 'app/android';
const MAIN = `${ROOT}/app/src/main`;

const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
const { application } = manifest;
const gradle = read(`${ROOT}/app/build.gradle`);
const [, namespace] = gradle.match(/namespace "(.+)"/);
const kotlin = (name) =>
  read(`${MAIN}/java/${namespace.replaceAll('.', '/')}/${name}.kt`);

const filesUnder = (folder) => readdirSync(folder, { recursive: true });

function librariesPermissions() {
  return Object.keys(appPackage.dependencies)
    .map((name) => `node_modules/${name}/android/src/main`)
    .filter((folder) => existsSync(folder))
    .flatMap((folder) =>
      readdirSync(folder)
        .filter((file) => file.startsWith('AndroidManifest'))
        .flatMap(
          (file) =>
            readXml(`${folder}/${file}`).manifest['uses-permission'] ?? [],
        ),
    );
}

describe('the Android project', () => {
  it("has, with its libraries', no permission that prompts but location", () => {
    const all = [...manifest['uses-permission'], ...librariesPermissions()];
    const removed = all
      .filter(({ node }) => node === 'remove')
      .map(({ name }) => name);
    const kept = all
      .map(({ name }) => name)
      .filter((name) => !removed.includes(name));

    assert.deepEqual(
      [...new Set(kept)].map((name) => name.split('.').at(-1)).sort(),
      [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'INTERNET',
      ],
    );
  });

  it('keeps its data out of backups, transfers and the HTTP cache', () => {
    assert.equal(application.allowBackup, 'false');
    const rules = readXml(
      `${MAIN}/res/${application.dataExtractionRules.slice(1)}.xml`,
    )['data-extraction-rules'];
    for (const kind of ['cloud-backup', 'device-transfer']) {
      assert.deepEqual(
        rules[kind].exclude.map(({ domain }) => domain),
        ['root', 'file', 'database', 'sharedpref'],
      );
    }
    assert.match(
      kotlin('MainApplication'),
      /setOkHttpClientFactory .*createClientBuilder\(\)/,
    );
  });

  it("leaves cleartext to React Native's plugin, which allows it in debug only", () => {
    assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}');
    assert.doesNotMatch(gradle, /usesCleartextTraffic/);
    assert.match(
      read(
        'node_modules/@react-native/gradle-plugin/react-native-gradle-plugin/src/main/kotlin/com/facebook/react/utils/AgpConfiguratorUtils.kt',
      ),
      /"release"\)\.apply \{\s+manifestPlaceholders\["usesCleartextTraffic"\] = "false"/,
    );
  });

  it('takes the map key from the same setting as the JavaScript', () => {
    assert.equal(application['meta-data'].value, '${mapsKey}');
    assert.match(gradle, /def mapsKey = System.getenv\("ANDROID_MAPS_KEY"\)/);
    assert.match(gradle, /manifestPlaceholders\["mapsKey"\] = mapsKey/);
  });

  it('names only paths that exist', () => {
    const within = (folder, text, pattern) =>
      [...text.matchAll(pattern)].map(([, file]) => path.join(folder, file));
    const paths = [
      ...within(
        ROOT,
        read(`${ROOT}/settings.gradle`),
        /includeBuild\(.(.+?).\)/g,
      ),
      ...within(`${ROOT}/app`, gradle, /\bfile\("(.+?)"\)/g),
      ...within(ROOT, gradle, /"\$rootDir\/(.+)%OS-BIN%/g),
      `${ROOT}/gradle/wrapper/gradle-wrapper.jar`,
    ];

    assert.equal(paths.length, 11);
    assert.deepEqual(
      paths.filter((file) => !existsSync(file)),
      [],
    );
  });

  it('refers only to resources that it has', () => {
    const files = filesUnder(MAIN).filter((file) => /\.(png|xml)$/.test(file));
    const xml = files
      .filter((file) => file.endsWith('.xml'))
      .map((file) => read(`${MAIN}/${file}`))
      .join('');
    const isDefined = ([, type, name]) =>
      xml.includes(`<${type} name="${name}"`) ||
      files.some(
        (file) => file.includes(type) && path.parse(file).name === name,
      );

    const missing = [...xml.matchAll(/@(\w+)\/(\w+)/g)].filter(
      (match) => !isDefined(match),
    );

    // AppCompat supplies the abc_ ones.
    assert.deepEqual(
      missing.map(([text]) => text).filter((text) => !text.includes('/abc_')),
      [],
    );
  });

  it("has the app's name, a light theme and any orientation", () => {
    assert.match(
      kotlin('MainActivity'),
      RegExp(`getMainComponentName.*"${appNames.name}"`),
    );
    assert.equal(
      readXml(`${MAIN}/res/values/strings.xml`).resources.string['#text'],
      appNames.displayName,
    );
    assert.match(
      readXml(`${MAIN}/res/values/styles.xml`).resources.style[0].parent,
      /\.Light\./,
    );
    assert.equal(application.activity.screenOrientation, undefined);
  });

  it('survives being restored after Android killed it', () => {
    assert.match(
      kotlin('MainActivity'),
      /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });
});

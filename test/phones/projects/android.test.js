import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { describe, it } from 'node:test';
import { appPackage, read, readXml } from './files.js';

const ROOT = 'app/android';
const MAIN = `${ROOT}/app/src/main`;

const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
const { application } = manifest;
const gradle = read(`${ROOT}/app/build.gradle`);
const [, namespace] = gradle.match(/namespace "(.+)"/);
const kotlin = (name) =>
  read(`${MAIN}/java/${namespace.replaceAll('.', '/')}/${name}.kt`);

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

  it('signs a release with the publisher’s key, and refuses the debug key', () => {
    assert.doesNotMatch(gradle, /signingConfigs\.debug/);
    assert.match(gradle, /release \{\s+signingConfig signingConfigs\.release/);
    assert.match(gradle, /"preReleaseBuild"[^]+CN=Android Debug.+\s+throw new/);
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
});

import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { describe, it } from 'node:test';
import { findHermesGaps } from '../../../app/scripts/hermesGaps.mjs';

const COMPILE =
  "require('@babel/core').transformFileSync('src/config.js').code";

const compileConfig = (env) =>
  spawnSync(process.execPath, ['-p', COMPILE], {
    cwd: 'app',
    encoding: 'utf8',
    env,
  });

describe('build settings', () => {
  it('are written into the code', () => {
    const { stdout } = compileConfig({
      ANDROID_MAPS_KEY: 'maps-key',
      API_URL: 'https://reports.example.gov',
      BABEL_ENV: 'production',
    });

    assert.match(stdout, /"https:\/\/reports\.example\.gov"/);
    assert.match(stdout, /Boolean\("maps-key"\)/);
    assert.doesNotMatch(stdout, /process\.env/);
  });

  it('must give a release build an https address', () => {
    for (const API_URL of [
      '',
      'http://reports.example.gov',
      'reports.example.gov',
    ]) {
      assert.match(
        compileConfig({ API_URL, BABEL_ENV: 'production' }).stderr,
        /needs the server's https address/,
      );
    }
  });
});

describe('the search for what Hermes lacks', () => {
  const namesIn = (script) => findHermesGaps(script).map(({ name }) => name);

  it('finds globals, statics, methods and iterator helpers', () => {
    const script = `structuredClone(a); Object.groupBy(a); a?.toSorted();
      a.values().map(b); AbortSignal.timeout(1); new RegExp(a, 'v');`;

    assert.deepEqual(namesIn(script), [
      'structuredClone',
      'Object.groupBy',
      'toSorted',
      'iterator.map',
      'AbortSignal.timeout',
      'RegExp flag v',
    ]);
  });

  it('passes look-alikes', () => {
    const script = `typeof TextDecoder; Object.values(a).map(b); a.structuredClone();
      (function (Buffer) { Buffer.from(a); })();`;

    assert.deepEqual(namesIn(script), []);
  });
});

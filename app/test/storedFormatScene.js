import { execFileSync } from 'node:child_process';
import { factsOf, readFixture } from '../../test/release/support/fixtures.js';
import { makeTempFolder, removeFolder } from '../../test/support/folders.js';
import { phone } from '../../test/support/phone/index.js';
import { startWorld } from '../../test/support/world.js';
import * as photoFiles from '../src/device/photoFiles.js';
import storage from '../src/device/storage.js';

/** This release's server on an earlier release's database, and a new phone for each test. */
export function upgradedWorld(release) {
  const scene = {};
  const env = { DATA_DIR: makeTempFolder() };
  beforeAll(async () => {
    execFileSync(
      process.execPath,
      ['test/release/support/restoreForToday.js', release],
      { env },
    );
    scene.world = await startWorld(env);
  });
  afterAll(async () => {
    await scene.world.stop();
    removeFolder(env.DATA_DIR);
  });
  beforeEach(() => {
    phone.reset();
    scene.world.network.set('pass');
  });
  return scene;
}

/** Puts on the phone what that release's app stored. Resolves to it, by key. */
export async function install(release) {
  const { madeAt, upload } = factsOf(release);
  const age = Date.now() - Date.parse(madeAt);

  // Times move up to today, except those of a report that the server already has.
  function asOfToday(name, value) {
    if (name === 'savedAt') return value + age;
    if (name !== 'occurredAt' || this.description?.startsWith('Unheard'))
      return value;
    return new Date(Date.parse(value) + age).toISOString();
  }

  const stored = readFixture('device', asOfToday, release);
  for (const [key, value] of stored) await storage.set(key, value);
  for (const name of JSON.stringify(stored).match(/[\w-]+\.jpg/g)) {
    await photoFiles.write(name, upload);
  }
  return Object.fromEntries(stored);
}

import { execFileSync } from 'node:child_process';
import { facts, readFixture } from '../../test/release/support/fixtures.js';
import { makeTempFolder, removeFolder } from '../../test/support/folders.js';
import { phone } from '../../test/support/phone/index.js';
import { startWorld } from '../../test/support/world.js';
import * as photoFiles from '../src/device/photoFiles.js';
import storage from '../src/device/storage.js';

/** This release's server on the first release's database, and a new phone for each test. */
export function upgradedWorld() {
  const scene = {};
  const env = { DATA_DIR: makeTempFolder() };
  beforeAll(async () => {
    execFileSync(
      process.execPath,
      ['test/release/support/restoreForToday.js'],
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

/** Moves times up to today, except those of a report that the server already has. */
function asOfToday(name, value) {
  const age = Date.now() - Date.parse(facts.madeAt);
  if (name === 'savedAt') return value + age;
  if (name !== 'occurredAt' || this.description?.startsWith('Unheard'))
    return value;
  return new Date(Date.parse(value) + age).toISOString();
}

/** Puts on the phone what the first release's app stored. Resolves to it, by key. */
export async function installFirstRelease() {
  const stored = readFixture('device', asOfToday);
  for (const [key, value] of stored) await storage.set(key, value);
  for (const name of JSON.stringify(stored).match(/[\w-]+\.jpg/g)) {
    await photoFiles.write(name, facts.upload);
  }
  return Object.fromEntries(stored);
}

import { startWorld } from './world.js';

// One server does for all the tests of a file, or of a batch of files.
let world;
afterAll(() => world?.stop());

/** Resolves to a world as it first started. */
export async function freshWorld(options) {
  if (!(await world?.reset(options))) {
    await world?.stop();
    world = await startWorld();
  }
  return world;
}

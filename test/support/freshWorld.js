import { startWorld } from './world.js';

// One server does for all the tests of a file.
let world;
afterAll(() => world?.stop());

/** Resolves to a world as it first started. */
export async function freshWorld() {
  if (!(await world?.reset())) {
    await world?.stop();
    world = await startWorld();
  }
  return world;
}

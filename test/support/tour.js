import { readdirSync } from 'node:fs';

/**
 * Each file of tours/ is a walk `(scene, visit)` that calls `visit(name)` at every
 * screen and state of its subject. It names controls through `app.t`, so that it
 * runs in each language.
 */
export const TOUR_NAMES = readdirSync('test/support/tours').map((file) =>
  file.replace('.js', ''),
);

export const takeTour = async (name, scene, visit) =>
  (await import(`./tours/${name}.js`)).default(scene, visit);

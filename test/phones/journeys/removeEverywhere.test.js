import {
  DEMO_PERMIT,
  DEMO_SECOND_PERMIT,
} from '../../../server/sample/demo.js';
import { staffedPermits } from '../../support/breachScenes.js';
import { freshWorld } from '../../support/freshWorld.js';
import storage from '../../../app/src/device/storage.js';
import AppStores from '../../../app/src/stores/AppStores.js';

test('a person is removed with no error when one holder has two ids', async () => {
  const world = await freshWorld();
  const permits = [DEMO_PERMIT, DEMO_SECOND_PERMIT];
  const { holder } = await staffedPermits({ world }, permits);
  // What an import does when only a permit's holder id changes.
  world.sql(
    `update permit_links set holder_id = '999' where permit_number = ?`,
    DEMO_PERMIT,
  );
  const account = (await holder.get('/account')).body;
  await storage.set('session', { account, token: holder.token });
  const { session } = await new AppStores(world.network.url).restore();
  const { links } = session.accountStores;
  await links.list.load();

  const [person] = links.people;
  expect(person.linkIds.size).toBe(2);
  await links.changes.remove(person);
  expect(links.people).toEqual([]);
});

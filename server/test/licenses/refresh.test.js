import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../rules/time.js';
import { eventually } from '../../../test/support/eventually.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { currentDataset } from '../../directory/licenses/queries.js';
import { claimRefresh } from '../../directory/licenses/queries.js';
import Refresher from '../../refresh/Refresher.js';
import { dataWarnings } from '../../directory/licenses/warnings.js';
import { onEachDatabase } from '../support/databases.js';
import { licenseFile, licenses } from '../support/dataFiles.js';
import { startPortal } from '../support/portal.js';

const log = { error() {}, info() {} };

onEachDatabase('the daily refresh', ({ newApp, newDatabase }) => {
  /** Ten permits that were imported `age` ago, and a portal with twelve. */
  async function setUp(age) {
    const portal = await startPortal(licenses(12));
    const { db, settings } = await newDatabase({ LICENSE_SOURCE: portal.url });
    await importLicenses(db, licenseFile(licenses(10)));
    const asOf = new Date(Date.now() - age).toISOString();
    await db.updateTable('editions').set({ asOf, touchedAt: asOf }).execute();
    return {
      db,
      newNode: () => new Refresher({ db, log, settings }),
      permits: async () => (await currentDataset(db)).permits,
      portal,
      warnings: async () => (await dataWarnings(db, settings)).join(' '),
    };
  }
  async function tick(node, later = 0) {
    await node.tick(Date.now() + later);
    await node.finished;
  }

  it('fills an empty server at start', async () => {
    const env = { LICENSE_SOURCE: licenseFile(licenses(3)) };
    const app = await newApp({ env, load() {} });
    const found = async () =>
      (await app.inject('/businesses?q=tavern')).json().total;
    assert.equal(await eventually(found, 'the first refresh'), 3);
  });

  it('waits until the data is a day old', async () => {
    const { newNode, permits, portal } = await setUp(23 * HOUR_MS);
    const node = newNode();
    await tick(node);
    assert.equal(portal.requests.length, 0);
    await tick(node, HOUR_MS);
    assert.equal(await permits(), 12);
  });

  it('runs on one node at a time', async () => {
    const { newNode, permits, portal } = await setUp(DAY_MS);
    await Promise.all([tick(newNode()), tick(newNode())]);
    assert.deepEqual([await permits(), portal.requests.length], [12, 3]);
  });

  it('takes over from a node that died', async () => {
    const { db, newNode, permits } = await setUp(DAY_MS);
    const [node, diedAt] = [newNode(), Date.now()];
    await claimRefresh(db, 'dead', diedAt);
    await node.tick(diedAt + 1000);
    await node.finished;
    assert.equal(await permits(), 10);
    await tick(node, MINUTE_MS);
    assert.equal(await permits(), 12);
  });

  it('goes on after a clock that ran ahead has dated an import, a claim and a failure', async () => {
    const { db, newNode, permits, warnings } = await setUp(-30 * DAY_MS);
    const ahead = Date.now() + 31 * DAY_MS;
    await claimRefresh(db, 'dead', ahead);
    const failure = { failedAt: new Date(ahead).toISOString(), failure: 'No.' };
    await db.updateTable('licenseRefresh').set(failure).execute();
    assert.match(await warnings(), /stale/);
    await tick(newNode());
    assert.deepEqual([await permits(), await warnings()], [12, '']);
  });

  it('keeps the data after a shrunken download, warns, and tries again', async () => {
    const { newNode, permits, portal, warnings } = await setUp(3 * DAY_MS);
    const node = newNode();
    portal.rows = licenses(4);
    await tick(node);
    assert.match(await warnings(), /stale.*refresh.*failed.*drop 6 of the 10/);
    portal.rows = licenses(12);
    await tick(node, MINUTE_MS);
    assert.equal(await permits(), 10);
    await tick(node, HOUR_MS);
    assert.deepEqual([await permits(), await warnings()], [12, '']);
  });

  it('keeps the source out of its public warning', async () => {
    const { db, settings } = await newDatabase({
      LICENSE_SOURCE: '/private/absent.csv',
    });
    await tick(new Refresher({ db, log, settings }));
    assert.match(
      (await dataWarnings(db, settings)).join(' '),
      /No license data.*no file at LICENSE_SOURCE/,
    );
  });

  it('stops with the server, and calls that no failure', async () => {
    const { newNode, permits, portal, warnings } = await setUp(DAY_MS);
    const node = newNode();
    portal.faults.push(() => {});
    await node.tick();
    await eventually(() => portal.requests.length, 'the download');
    await node.stop();
    assert.equal(await warnings(), '');
    await tick(newNode());
    assert.equal(await permits(), 12);
  });
});

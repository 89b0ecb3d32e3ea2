import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { licenseListeners } from '../../licenseListeners.js';
import { readyMessages } from '../../platform/mail/outbox.js';
import { readSettings } from '../../platform/settings.js';
import { lockUnannounced } from '../../reports/cases/queries.js';
import { DEMO_HOLDER_ID } from '../../sample/demo.js';
import { fileStory } from '../../sample/sampleReports/fileStory.js';
import { loadSample } from '../../sample/loadSample.js';
import { STORIES } from '../../sample/sampleReports/stories.js';
import { loadSampleReports } from '../../sample/sampleReports.js';
import { onEachDatabase } from '../support/databases.js';
import { license, licenseFile } from '../support/dataFiles.js';

onEachDatabase('the sample’s reports', ({ newDatabase }) => {
  it('come once, send nothing, and go with the first real import', async () => {
    const { db } = await newDatabase();
    const all = (table) => db.selectFrom(table).selectAll().execute();
    await loadSample(db);
    await Promise.all([loadSampleReports(db), loadSampleReports(db)]);

    const cases = await all('cases');
    assert.equal(cases.length, STORIES.length);
    const now = new Date().toISOString();
    for (const { closedAt, receivedAt, trial } of cases) {
      assert.ok(trial && receivedAt < now && (closedAt ?? '') < now);
    }
    for (const { permitNumber } of await all('breachReports')) {
      const { holderId } = await findPermit(db, permitNumber);
      assert.notEqual(holderId, DEMO_HOLDER_ID);
    }
    assert.deepEqual(await readyMessages(db, 1), []);
    assert.ok((await all('outbox')).every(({ state }) => state === 'sent'));
    assert.deepEqual(await lockUnannounced(db, [0, 1, 2]), []);

    const id = randomUUID();
    await fileStory(db, { ...STORIES[0], at: ['A bar', 'Waco'], id });
    await importLicenses(db, licenseFile([license(1)]), {
      listeners: licenseListeners(readSettings({})),
    });
    await loadSampleReports(db);
    const left = await Promise.all(
      ['cases', 'complaints', 'breachReports', 'reportEvents', 'outbox'].map(
        all,
      ),
    );
    assert.deepEqual(
      left.map((rows) => rows.map((row) => row.id)),
      [[id], [id], [], [], []],
    );
  });
});

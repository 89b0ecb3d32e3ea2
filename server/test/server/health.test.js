import assert from 'node:assert/strict';
import { it } from 'node:test';
import { newComplaint } from '../../../test/support/complaints.js';
import { smallLicenseFile } from '../../../test/support/smallLicenseFile.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { complaintDesk } from '../support/complaints.js';
import { onEachDatabase } from '../support/databases.js';

const AGENCY = { AGENCY_NAME: 'The Agency', SMTP_URL: 'smtp://127.0.0.1:1' };

const healthOf = async (app) => (await app.inject('/health')).json();

onEachDatabase('/health', ({ newApp }) => {
  const loadRealFile = (app) =>
    importLicenses(app.db, smallLicenseFile(app.settings.dataDir), {});

  it('answers before there is any data', async () => {
    const health = await healthOf(await newApp({ load: () => {} }));
    assert.deepEqual(
      [health.status, health.businesses, health.dataAsOf, health.trial],
      ['ok', 0, null, true],
    );
    assert.ok(health.warnings.some((warning) => /reviewer/.test(warning)));
  });

  it('ends the trial with real data, a mail server and an agency', async () => {
    const { app, file } = await complaintDesk(await newApp({ env: AGENCY }));
    const before = await healthOf(app);
    assert.deepEqual([before.trial, before.sample], [true, true]);
    assert.equal((await file(newComplaint())).trial, true);

    await loadRealFile(app);
    const after = await healthOf(app);
    assert.deepEqual(
      [after.trial, after.sample, after.businesses, after.agencyName],
      [false, false, 2, 'The Agency'],
    );
    assert.equal((await file(newComplaint())).trial, false);
  });

  it('warns of no street pins, no public cases and a .localhost sender', async () => {
    const app = await newApp({ env: AGENCY });
    await loadRealFile(app);
    const warnings = (await healthOf(app)).warnings.join('\n');
    for (const remedy of [
      /import addresses/,
      /import violations/,
      /MAIL_FROM/,
    ]) {
      assert.match(warnings, remedy);
    }
  });

  it('has no warning for the sample as it comes', async () => {
    assert.deepEqual((await healthOf(await newApp())).warnings, []);
  });

  for (const setting of Object.keys(AGENCY)) {
    it(`stays a trial without ${setting}`, async () => {
      const app = await newApp({ env: { ...AGENCY, [setting]: '' } });
      await loadRealFile(app);
      assert.equal((await healthOf(app)).trial, true);
    });
  }
});

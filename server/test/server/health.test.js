import assert from 'node:assert/strict';
import { it } from 'node:test';
import { newComplaint } from '../../../test/support/complaints.js';
import { smallLicenseFile } from '../../../test/support/smallLicenseFile.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import { importStreets } from '../../directory/streets/importStreets.js';
import { complaintDesk } from '../support/complaints.js';
import { onEachDatabase } from '../support/databases.js';
import { licenseFile, licenses } from '../support/dataFiles.js';
import { block, streetFile } from '../support/streetFiles.js';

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
    for (const remedy of [/import streets/, /import violations/, /MAIL_FROM/]) {
      assert.match(warnings, remedy);
    }
  });

  it('judges pins by the share of active Texas businesses on a street', async () => {
    const app = await newApp();
    const changes = {
      5: { license_status: 'Surrendered' },
      6: { city: 'Reno', county: '', state: 'NV', zip: '89501' },
    };
    await importLicenses(
      app.db,
      licenseFile(
        licenses(6, (n) => ({ address: `${1000 * n} ELM ST`, ...changes[n] })),
      ),
    );
    async function warningsWith(...numbers) {
      const line = [
        [-97.74, 30.26],
        [-97.739, 30.26],
      ];
      const blocks = numbers.map((first) =>
        block('Elm St', first, '78701', line),
      );
      await importStreets(app.db, [streetFile('addrfeat', blocks)]);
      return (await healthOf(app)).warnings.join('\n');
    }
    assert.match(
      await warningsWith(1000, 2000, 5000),
      /^50% of active.*import streets/m,
    );
    assert.doesNotMatch(await warningsWith(1000, 2000, 3000), /import streets/);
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

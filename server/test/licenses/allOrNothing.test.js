import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { it } from 'node:test';
import { EditionReplaced } from '../../directory/editions/editions.js';
import { importLicenses } from '../../directory/licenses/importLicenses.js';
import {
  currentDataset,
  findPermit,
  listedBusinesses,
} from '../../directory/licenses/queries.js';
import { onEachDatabase } from '../support/databases.js';
import {
  allBusinesses,
  csvOf,
  fileOf,
  license,
  licenseFile,
  licenses,
} from '../support/dataFiles.js';

const source = (file) =>
  JSON.stringify(new URL(`../../${file}`, import.meta.url));
const KILLED_WHILE_SAVING = `
  import { openDatabase } from ${source('platform/db/open.js')};
  import { importLicenses } from ${source('directory/licenses/importLicenses.js')};
  await importLicenses(openDatabase(JSON.parse(process.argv[1])), process.argv[2], {
    onProgress: (text) => text.startsWith('Saved') && process.kill(process.pid, 'SIGKILL'),
  });`;

onEachDatabase('a license import', ({ newDatabase }) => {
  async function withTwenty() {
    const { db, settings } = await newDatabase();
    await importLicenses(db, licenseFile(licenses(20)));
    const state = async () => [
      await currentDataset(db),
      await allBusinesses(db),
    ];
    const before = await state();
    return {
      db,
      settings,
      unchanged: async () => assert.deepEqual(await state(), before),
    };
  }
  const threeWith = (changes) => csvOf(licenses(20, (n) => n <= 3 && changes));

  const FORCEABLE = {
    'changes too many holders': [
      threeWith({ master_file_id: '1' }),
      /change the holder of 3 of the 20/,
    ],
    'deactivates too many': [
      threeWith({ license_status: 'Expired' }),
      /deactivate 3 of/,
    ],
    'drops too many': [csvOf(licenses(17)), /drop 3 of/],
    'has lost a column': [
      csvOf(licenses(20)).replace('legacy_clp', 'other'),
      /lost a column.*"Legacy CLP"/,
    ],
  };
  for (const [fault, [content, cause]] of Object.entries(FORCEABLE)) {
    it(`takes a file that ${fault} only by force`, async () => {
      const { db, unchanged } = await withTwenty();
      await assert.rejects(importLicenses(db, fileOf(content)), cause);
      await unchanged();
      await importLicenses(db, fileOf(content), { force: true });
      await assert.rejects(unchanged());
    });
  }

  it('takes a change of exactly a tenth', async () => {
    const { db } = await withTwenty();
    const { report } = await importLicenses(db, licenseFile(licenses(18)));
    assert.match(report, /0 new, 2 gone from the file/);
  });

  it('takes no broken file, even by force', async () => {
    const { db, unchanged } = await withTwenty();
    const whole = csvOf(licenses(21));
    for (const [content, cause] of [
      [whole.slice(0, -40), /cut short/],
      [whole.split('\n')[0], /no rows/],
      [csvOf([license(1, { license_id: '' })]), /No row.*\n.*license id/],
      [
        whole.replace('license_status', 'x'),
        /no column named "License Status"/,
      ],
      ['<html>Down for maintenance</html>', /error page/],
    ]) {
      await assert.rejects(
        importLicenses(db, fileOf(content), { force: true }),
        cause,
      );
    }
    await unchanged();
  });

  it('leaves no trace when it is killed, and does not block the next', async () => {
    const { db, settings, unchanged } = await withTwenty();
    const args = [JSON.stringify(settings), licenseFile(licenses(1500))];
    const child = spawn(process.execPath, [
      '--input-type=module',
      '-e',
      KILLED_WHILE_SAVING,
      ...args,
    ]);
    assert.deepEqual(await once(child, 'exit'), [null, 'SIGKILL']);
    await unchanged();
    assert.equal(await findPermit(db, '100021'), undefined);
    await importLicenses(db, licenseFile(licenses(21)));
    await importLicenses(db, licenseFile(licenses(22)));
    const stored = await db.selectFrom('businesses').select('id').execute();
    assert.equal(stored.length, 21 + 22);
  });

  it('keeps only the current and the previous edition', async () => {
    const { db } = await newDatabase();
    for (const count of [2100, 2, 1]) {
      await importLicenses(db, licenseFile(licenses(count)), { force: true });
    }
    const stored = await db
      .selectFrom('permitKeys')
      .select('edition')
      .distinct()
      .orderBy('edition')
      .execute();
    assert.deepEqual(stored, [{ edition: 2 }, { edition: 3 }]);
  });

  it('builds on another that finishes first', async () => {
    const { db } = await withTwenty();
    const files = [21, 22].map((n) =>
      licenseFile([...licenses(20), license(n)]),
    );
    await Promise.all(files.map((file) => importLicenses(db, file)));
    const extras = [
      await findPermit(db, '100021'),
      await findPermit(db, '100022'),
    ];
    assert.deepEqual(extras.map(({ status }) => status).sort(), [
      'active',
      'expired',
    ]);
    assert.equal((await allBusinesses(db)).length, 21);
  });

  it('never gives a reader a part of the businesses as the whole', async () => {
    const { db } = await withTwenty();
    const [patient, tooSlow] = [listedBusinesses(db), listedBusinesses(db)];
    await Promise.all([patient.next(), tooSlow.next()]);
    await importLicenses(db, licenseFile(licenses(21)));
    assert.equal((await patient.next()).done, true);
    await importLicenses(db, licenseFile(licenses(22)));
    await assert.rejects(tooSlow.next(), EditionReplaced);
  });
});

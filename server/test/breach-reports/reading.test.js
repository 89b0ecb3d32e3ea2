import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { parse } from 'csv-parse/sync';
import { useAgency } from '../support/agency.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';

const filed = async (who, permit, changes) =>
  answered(await who.file(permit, changes), 201);
const open = (who, { id }) => who.get(`/breach-reports/${id}`);
const codes = (reports) => reports.map(({ refCode }) => refCode);

onEachDatabase('reading breach of peace reports', ({ newApp }) => {
  const agency = useAgency(newApp);

  async function csvOf({ token }, query = '') {
    const reply = await fetch(
      `${agency.url}/breach-reports?format=csv${query}`,
      {
        headers: { authorization: `Bearer ${token}` },
      },
    );
    assert.match(reply.headers.get('content-type'), /^text\/csv/);
    return parse(await reply.text(), { columns: true });
  }

  it('shows a holder all of the permit’s, newest first, and anyone else their own', async () => {
    const holder = await agency.linkedHolder();
    const { owner, permit } = holder;
    const [sam, kim] = [await agency.hire(holder), await agency.hire(holder)];
    const reports = [];
    for (const filer of [sam, owner, kim]) {
      reports.unshift(await filed(filer, permit));
    }
    const [kims, owners, sams] = reports;
    const claimant = await agency.claimant(permit);

    assert.deepEqual(codes(await owner.reports()), codes(reports));
    assert.deepEqual(codes(await sam.reports()), [sams.refCode]);
    assert.deepEqual(codes(await csvOf(sam)), [sams.refCode]);
    assert.deepEqual(await claimant.reports(), []);
    assert.deepEqual(answered(await open(owner, kims), 200).addenda, []);
    answered(await open(sam, kims), 403);
    answered(await open(claimant, kims), 403);
    answered(await open(agency.nobody, kims), 401);
    answered(await open(owner, { id: randomUUID() }), 404);

    await agency.revoke(holder.link);
    assert.deepEqual(codes(await owner.reports()), [owners.refCode]);
    answered(await open(owner, owners), 200);
    answered(await open(owner, kims), 403);
  });

  it('pages them, filters by premises, and exports them all', async () => {
    const { owner, permits } = await agency.linkedHolder(
      { legacy_clp: 'MB4321' },
      {},
    );
    await owner.claim(permits[1]);
    const reports = [];
    for (let count = 0; count < 27; count += 1) {
      reports.unshift(await filed(owner, permits[count % 2]));
    }
    const list = async (query) =>
      answered(await owner.get(`/breach-reports?${query}`), 200);

    const pages = [await list(''), await list('page=2'), await list('page=3')];
    assert.deepEqual(
      pages.map(({ items, page, total }) => [items.length, page, total]),
      [
        [25, 1, 27],
        [2, 2, 27],
        [0, 3, 27],
      ],
    );
    assert.deepEqual(
      codes(pages.flatMap(({ items }) => items)),
      codes(reports),
    );
    assert.deepEqual(codes(await csvOf(owner)), codes(reports));

    const first = reports.filter((one) => one.permitNumber === permits[0]);
    assert.deepEqual(
      codes((await list('permitNumber=mb+4321')).items),
      codes(first),
    );
    assert.deepEqual(
      codes(await csvOf(owner, `&permitNumber=${permits[0]}`)),
      codes(first),
    );
    assert.equal((await list('permitNumber=404')).total, 0);
    answered(await owner.get('/breach-reports?format=xml'), 400);
  });

  it('exports what people typed as text, with the addenda', async () => {
    const { owner, permit } = await agency.linkedHolder();
    const description = 'He said "no", then left;\nla dueña llamó al 911.';
    const { id } = await filed(owner, permit, {
      description,
      locationOnPremises: '=HYPERLINK("http://evil.example")',
      witnesses: '@Jo',
    });
    await owner.post(`/breach-reports/${id}/addenda`, { policeCaseNo: '27-1' });
    const [row] = await csvOf(owner);
    assert.equal(row.description, description);
    assert.equal(row.locationOnPremises, `'=HYPERLINK("http://evil.example")`);
    assert.equal(row.witnesses, `'@Jo`);
    assert.match(row.addenda, /Ana Ruiz: Police case number 27-1\.$/);
  });
});

import assert from 'node:assert/strict';
import { it } from 'node:test';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { DAY_MS, texasDay } from '../../../rules/time.js';
import { masker } from '../../reports/cases/masking.js';
import { indexAgain } from '../../reports/indexAgain.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';
import { useReviewing } from '../support/reviewing.js';

const ROSA = {
  anonymous: false,
  reporterEmail: 'r.pena@people.example',
  reporterName: 'Rosa de la Peña-O’Neil',
  reporterPhone: '+1 (512) 555-0142 ext. 7',
};
const TRACE = /rosa|pe[nñ]a|neil|people\.example|0142/i;
const mask = masker([
  ROSA.reporterName,
  ROSA.reporterEmail,
  ROSA.reporterPhone,
]);

it('masks a name, an address and a number, however they are written', () => {
  for (const [text, expected] of [
    ['I am ROSA PENA.', 'I am [reporter].'],
    ["rosa's shift, Ms. Oneil", "[reporter]'s shift, Ms. [reporter]"],
    ['Mail (R.Pena@People.example).', 'Mail ([reporter]).'],
    ['Call 555 0142, or 5125550142.', 'Call [reporter], or [reporter].'],
    ['La rosada de la barra, 512-555-0199, bar@pub.example'],
  ]) {
    assert.equal(mask(text), expected ?? text);
  }
});

it('masks a name that is joined, parted or in another script', () => {
  for (const [name, text, expected] of [
    ['Ana De La Cruz', 'Ask Delacruz or @anadelacruz9', 'Ask X or @X9'],
    ['Ana DeLaCruz', 'la señora de la Cruz', 'la señora de la X'],
    ['Pat O’Neil', 'Mr O Neil', 'Mr O X'],
    ['Trần Đức', 'I am Duc Tran', 'I am X'],
    ['王伟', '我是王伟的朋友', '我是X的朋友'],
  ]) {
    assert.equal(masker([name])(text), expected.replaceAll('X', '[reporter]'));
  }
});

it('masks a number with any separators, in any text', () => {
  const separator = fc.constantFrom('', ' ', '-', '.', ') ', ' – ', '/');
  fc.assert(
    fc.property(fc.string(), separator, separator, (around, one, other) => {
      const text = `${around} 512${one}555${other}0142 ${around}`;
      assert.doesNotMatch(mask(text), /0142/);
    }),
    { seed: 27 },
  );
});

onEachDatabase('reporters and the audit record', ({ newApp }) => {
  const tools = useReviewing(newApp);
  const { agency, complain, download, post, read } = tools;
  const csvOf = async (path) => (await download(path)).text();
  const rowsOf = (csv) => parse(csv, { bom: true, columns: true });
  const trailOf = async ({ refCode }) =>
    (await read(`/audit?refCode=${refCode.toLowerCase()}`)).items;

  it('leaves a reporter out of every reply and text, unless asked', async () => {
    const description =
      'A kid saw Rosa get hurt. I am Rosa Peña, 512.555.0142, r.pena@people.example';
    const report = await complain({
      ...ROSA,
      description,
      placeName: 'Where Rosa works',
    });
    await tools.addTo(report, 'Ask for Rosa.');
    await post(`${report.path}/notes`, { text: 'Called Ms. Peña.' });
    const replies = [
      await tools.change(report, { outcome: 'referred' }),
      await post(`${report.path}/reopen`, { reason: 'Rosa called.' }),
      await tools.patch('/reports', { hold: true, ids: [report.id] }),
      await csvOf('/reports?format=csv'),
    ];
    for (const path of [
      report.path,
      `${report.path}/history`,
      '/reports',
      '/changes',
    ]) {
      replies.push(await read(path));
    }
    for (const reply of replies) {
      assert.doesNotMatch(JSON.stringify(reply), TRACE);
    }
    const opened = await read(`${report.path}?reporter=true`);
    assert.equal(opened.description, description);
    assert.equal(opened.additions[0].text, 'Ask for Rosa.');
  });

  it('finds no report by its own reporter, though it finds others that name them', async () => {
    const own = await complain({
      ...ROSA,
      description: 'I am Rosa Peña, 512-555-0142, and I saw a zebra.',
      placeName: 'Where Rosa works',
    });
    await tools.addTo(own, 'Ask for Ms. O’Neil about the zebra’s foal.');
    await post(`${own.path}/notes`, { text: 'Mailed r.pena@people.example' });
    const other = await complain({
      description: 'Rosa Peña served a zebra at the bar.',
    });
    async function check() {
      for (const [words, ...reports] of [
        ['foal', own],
        ['rosa+pena', other],
        ['rosa', other],
        ['5125550142'],
        ['oneil'],
        ['people.example'],
      ]) {
        const found = await tools.idsOf(`/reports?q=zebra+${words}`);
        assert.deepEqual(
          found,
          reports.map(({ id }) => id),
          words,
        );
      }
    }
    await check();
    const cases = await agency.rows('cases');
    await indexAgain(
      agency.db,
      cases.map(({ key }) => key),
    );
    await check();
  });

  it('masks a breach report’s filer and contact', async () => {
    const holder = await agency.linkedHolder();
    const { path } = await tools.fileBreach(holder, {
      contact: 'Joe Lim, the manager, 512-555-0177',
      description: 'Ana Ruiz and the manager saw it. Ask Joe on 555-0177.',
      policeCalled: true,
      policeCaseNo: 'Ana has it',
    });
    const { description, policeCaseNo } = await read(path);
    assert.equal(
      description,
      '[reporter] and the manager saw it. Ask [reporter] on [reporter].',
    );
    assert.equal(policeCaseNo, '[reporter] has it');
  });

  it('keeps a report’s trail by its code: opened, printed and exported', async () => {
    const report = await complain(ROSA);
    await read(report.path);
    await read(`${report.path}/history`);
    await read(`${report.path}/history?reporter=true`);
    answered(await post(`${report.path}/printed`), 204);
    await tools.change(report, { hold: false });
    await csvOf('/reports?format=csv');
    await csvOf('/reports?format=csv&reporter=true');
    const trail = await trailOf(report);
    assert.deepEqual(
      trail.map(({ action }) => action),
      [
        'report_opened',
        'reporter_details_opened',
        'report_printed',
        'report_opened',
        'reporter_details_exported',
      ],
    );
    assert.ok(trail.every(({ refCode }) => refCode === report.refCode));
    assert.deepEqual(await trailOf({ refCode: 'ZZZZZZZZ' }), []);
  });

  it('gives the audit record by day, and as CSV', async () => {
    const day = (days) => texasDay(Date.now() + days * DAY_MS);
    const { total } = await read(`/audit?from=${day(-1)}&to=${day(1)}`);
    assert.equal(total, (await read('/audit')).total);
    assert.equal((await read(`/audit?to=${day(-2)}`)).total, 0);
    assert.equal((await read(`/audit?from=${day(2)}`)).total, 0);

    const rows = rowsOf(await csvOf('/audit?format=csv&sort=newest'));
    assert.equal(rows.length, total + 1);
    assert.equal(rows[0].action, 'audit_exported');
    assert.match(rows[1].refCode, /^\w{8}$/);
    assert.match(rows[1].atLocal, /^\d{4}-\d\d-\d\d \d\d:\d\d$/);
  });
});

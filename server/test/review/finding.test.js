import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { parse } from 'csv-parse/sync';
import { DAY_MS, texasDay } from '../../../rules/time.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';
import { NAMED, useReviewing } from '../support/reviewing.js';

const FORMULA = '=HYPERLINK("http://x.example"), said Peña\nand then he left.';

onEachDatabase('finding reports', ({ newApp }) => {
  const { agency, change, complain, download, fileBreach, idsOf, post, read } =
    useReviewing(newApp);
  let business, plain, threat, named, late;

  before(async () => {
    const holder = await agency.linkedHolder({ county: 'Hays' });
    late = await fileBreach(holder, {
      injuries: true,
      occurredAt: new Date(Date.now() - 9 * DAY_MS).toISOString(),
      serious: false,
    });
    business = (await read(late.path)).businessId;
    plain = await complain({ description: 'Dice games. '.repeat(100) });
    threat = await complain({
      businessId: business,
      category: 'other',
      description: 'He will shoot my sister tonight',
    });
    named = await complain({ ...NAMED, description: FORMULA });
    await change(plain, { assignee: 'Waco Office', outcome: 'referred' });
    await change(named, { caseNumber: 'A-7731', hold: true });
    await post(`${named.path}/notes`, { text: 'Called the constable.' });
  });

  const finds = async (query, ...reports) =>
    assert.deepEqual(
      (await idsOf(`/reports?${query}`)).sort(),
      reports.map(({ id }) => id).sort(),
      query,
    );

  it('finds a report by its code, as a caller reads it out', async () => {
    const spoken = threat.refCode.toLowerCase().replace(/^..../, '$&-');
    await finds(`refCode=${spoken.replaceAll('0', 'o')}`, threat);
    await finds(`q=${spoken}`, threat);
    await finds('refCode=-');
    await finds(`q=${plain.refCode}&open=true&kind=breach&county=Hays`, plain);
  });

  it('finds all the words, whatever their accents and endings', async () => {
    await finds('q=SISTERS+shooting', threat);
    await finds('q=sister+dice');
    await finds('q=pena', named);
    await finds('q=constable', named);
    await finds('q=heron', threat, late);
    await finds('q=heron&open=true', threat, late);
    await finds('q=dice&open=true');
    await finds('q=dice&open=false', plain);
    await finds(`q=${encodeURIComponent('sister" *:&(\\')}`, threat);
    await finds('q=%25');
  });

  it('narrows by each filter', async () => {
    const day = (days) => texasDay(Date.now() + days * DAY_MS);
    await finds(`businessId=${business}`, threat, late);
    await finds('county=hays+County&kind=complaint', threat);
    await finds('priority=high', late);
    await finds('assignee=waco+office', plain);
    await finds('assigned=false&open=true', threat, named, late);
    await finds('outcome=referred', plain);
    await finds('late=true', late);
    await finds('hold=true&caseNumber=a-7731', named);
    await finds(`from=${day(-1)}&to=${day(0)}`, plain, threat, named, late);
    await finds('from=0001-01-01&to=9999-12-31&late=true', late);
    await finds(`from=${day(1)}`);
    await finds(`to=${day(-2)}`);
  });

  it('puts the urgent first when asked, with the reason and the start of the text', async () => {
    const { items } = await read('/reports?sort=priority');
    assert.deepEqual(
      items.map(({ priority }) => priority),
      ['urgent', 'high', 'normal', 'normal'],
    );
    assert.equal(items[0].priorityReason, 'Words of weapons: “shoot”');
    assert.equal(items[0].county, 'Hays');
    assert.equal(items.find(({ id }) => id === plain.id).excerpt.length, 200);
    assert.deepEqual(
      await idsOf('/reports?sort=newest'),
      (await idsOf('/reports')).reverse(),
    );
  });

  it('refuses a parameter that it does not know, and a day that is none', async () => {
    const refusal = async (query) =>
      answered(await agency.reviewer.get(`/admin/complaints?${query}`), 400);
    assert.ok((await refusal('catgory=fight')).fields.catgory);
    assert.ok((await refusal('from=2027-02-30')).fields.from);
  });

  it('counts the queue', async () => {
    assert.deepEqual(await read('/queue'), {
      byKind: { breach: 1, complaint: 2 },
      byPriority: { high: 1, normal: 1, urgent: 1 },
      counties: [],
      late: 1,
      mine: 0,
      open: 3,
      pendingClaims: 0,
      supervisor: true,
      unassigned: 3,
      unread: 0,
      unreportedFights: 0,
    });
  });

  it('exports local times beside those in UTC', async () => {
    const occurredAt = `${texasDay(Date.now() - 2 * DAY_MS)}T03:30:00Z`;
    const { refCode } = await complain({ occurredAt });
    const csv = await download(`/reports?format=csv&q=${refCode}`);
    const [row] = parse(await csv.text(), { columns: true });
    const evening = texasDay(Date.parse(occurredAt));
    assert.match(row.occurredAtLocal, new RegExp(`^${evening} 2[12]:30$`));
    assert.match(row.receivedAtLocal, /^\S{10} \d\d:00$/);
  });

  it('exports a list with text as text, and reporters only when asked', async () => {
    const csv = async (query) =>
      (await download(`/reports?format=csv&${query}`)).text();
    assert.doesNotMatch(await csv(''), /rosa|owner@|Ana Ruiz/i);
    assert.equal(parse(await csv(''), { columns: true }).length, 5);
    assert.equal(parse(await csv('q=nothing')).length, 1);

    const [row] = parse(await csv('q=pena&reporter=true'), { columns: true });
    assert.equal(row.description, `'${FORMULA}`);
    assert.match(row.lon, /^-97\./);
    assert.equal(row.reporterName, 'Rosa Witness');
    const { items } = await read('/audit?action=reports_exported&sort=newest');
    assert.deepEqual(items[0].detail, { filters: { q: '…' }, reporter: true });
  });
});

import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS, HOUR_MS, texasDay } from '../../../rules/time.js';
import { inBatches } from '../../directory/files/batches.js';
import { nightOf } from '../../reports/cases/openCase.js';
import { endOf, startOf } from '../../review/days.js';
import { onEachDatabase } from '../support/databases.js';
import { answered } from '../support/people.js';
import { useReviewing } from '../support/reviewing.js';

/** Hours past 24 run into the next morning. */
const night = (daysAgo, hour) => {
  const day = texasDay(Date.now() - daysAgo * DAY_MS);
  return new Date(Date.parse(startOf(day)) + hour * HOUR_MS).toISOString();
};

it('knows when a Texas day begins and ends, as the clocks change', () => {
  assert.equal(startOf('2027-03-14'), '2027-03-14T06:00:00.000Z');
  assert.equal(endOf('2027-03-14'), '2027-03-15T05:00:00.000Z');
});

it('ends a night at six by the clock of its county', () => {
  const nights = (time) =>
    ['Travis', 'El Paso'].map((one) => nightOf(time, one));
  assert.deepEqual(nights('2027-01-09T12:30:00Z'), [
    '2027-01-09',
    '2027-01-08',
  ]);
  assert.deepEqual(nights('2027-03-14T11:00:00Z'), [
    '2027-03-14',
    '2027-03-13',
  ]);
});

onEachDatabase('the view over many reports', ({ newApp }) => {
  const { agency, change, complain, fileBreach, idsOf, read } =
    useReviewing(newApp);
  const filed = [];

  it('shows a business whole', async () => {
    const holder = await agency.linkedHolder();
    const breach = await fileBreach(holder, { occurredAt: night(2, 25) });
    const { businessId } = await read(breach.path);
    const fight = (...when) =>
      complain({ businessId, category: 'fight', occurredAt: night(...when) });
    filed.push(await fight(20, 23), await fight(20, 26), await fight(3, 22));
    filed.push(await fight(2, 23), breach);

    const flags = ({ items }) =>
      items.map((row) => [row.likelyDuplicate, row.unreportedFight]);
    const whole = await read(`/businesses/${businessId}/reports`);
    assert.deepEqual(
      whole.items.map(({ id }) => id),
      filed.map(({ id }) => id),
    );
    const [both, neither] = [
      [true, true],
      [false, false],
    ];
    assert.deepEqual(flags(whole), [both, both, neither, neither, neither]);
    assert.deepEqual(
      (await idsOf('/reports?unreportedFight=true')).sort(),
      [filed[0].id, filed[1].id].sort(),
    );
    assert.equal((await read('/queue')).unreportedFights, 2);
    answered(await agency.reviewer.get('/admin/businesses/none/reports'), 404);
  });

  it('counts by month, category, county and outcome, with the time to close', async () => {
    const hours = [];
    for (const [index, outcome] of ['spam', 'spam', 'referred'].entries()) {
      const { closedAt, receivedAt } = await change(filed[index], { outcome });
      hours.push((Date.parse(closedAt) - Date.parse(receivedAt)) / HOUR_MS);
    }
    const stats = await read('/stats');
    const totals = (rows, name) =>
      rows.map((row) => `${row[name]} ${row.total}`);
    assert.deepEqual([stats.total, stats.open, stats.closed], [5, 2, 3]);
    assert.deepEqual(totals(stats.byCategory, 'category'), [
      'fight 4',
      'breach_of_peace 1',
    ]);
    assert.deepEqual(totals(stats.byCounty, 'county'), ['Travis 5']);
    assert.deepEqual(totals(stats.byOutcome, 'outcome'), [
      'spam 2',
      'referred 1',
    ]);
    assert.equal(stats.byMonth.at(-1).month, texasDay(Date.now()).slice(0, 7));
    assert.equal(stats.medianHoursToClose, hours.sort((a, b) => a - b)[1]);

    assert.equal(stats.byBusiness[0].total, 3);
    assert.deepEqual(stats.openByAssignee, [{ assignee: null, total: 2 }]);

    const none = await read('/stats?to=2020-01-01');
    assert.deepEqual([none.total, none.medianHoursToClose], [0, null]);
  });

  it('takes the last day of the calendar for no limit', async () => {
    for (const list of ['/audit', '/reports', '/stats']) {
      const { total } = await read(list);
      assert.ok(total > 0);
      assert.equal((await read(`${list}?to=9999-12-31`)).total, total);
    }
  });

  it('takes a late filing as a report of the fight, and another category as no duplicate', async () => {
    const holder = await agency.linkedHolder();
    const occurredAt = night(20, 23);
    const late = await fileBreach(holder, { occurredAt, serious: false });
    const { businessId } = await read(late.path);
    for (const category of ['fight', 'drugs']) {
      await complain({ businessId, category, occurredAt });
    }
    const { items } = await read(`/businesses/${businessId}/reports`);
    assert.deepEqual(
      items.map((row) => row.likelyDuplicate || row.unreportedFight),
      [false, false, false],
    );
  });

  it('counts each of some thousands once', async () => {
    const { total } = await read('/stats');
    const [model] = await agency.rows('cases');
    const copies = Array.from({ length: 4001 }, (_, n) => ({
      ...model,
      county: 'Bexar',
      hoursToClose: n,
      id: `copy ${n}`,
      key: n + 1,
      refCode: `COPY${n}`,
    }));
    for (const batch of inBatches(copies, 500)) {
      await agency.db.insertInto('cases').values(batch).execute();
    }
    assert.equal((await read('/stats')).total, total + 4001);
    const bexar = await read('/stats?county=Bexar');
    assert.deepEqual(
      [bexar.closed, bexar.meanHoursToClose, bexar.medianHoursToClose],
      [4001, 2000, 2000],
    );
  });
});

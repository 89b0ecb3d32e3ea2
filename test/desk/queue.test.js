import { readFileSync } from 'node:fs';
import { describeInChromium } from '../support/chromium.js';
import { deskScene } from './deskScene.js';

describeInChromium('the desk’s queue', () => {
  const scene = deskScene();
  const listed = async (query) =>
    (await scene.desk.admin(`reports?${query}`)).items;

  test('shows 20 rows in a laptop’s browser, and closes reports by two keys each', async () => {
    const { opened, page, rows, see, signIn } = scene.desk;
    await page.setViewportSize({ height: 650, width: 1366 });
    await signIn();
    const [first, second, third] = await listed('open=true&sort=priority');
    expect(first.priority).toBe('urgent');
    await opened(first.refCode);
    const { height, y } = await rows.nth(19).boundingBox();
    expect(y + height).toBeLessThanOrEqual(650);

    await page.keyboard.type('c4');
    await opened(second.refCode);
    await page.keyboard.type('c6');
    await opened(third.refCode);
    await see('1–23 of 23');
    const [one] = await listed(`refCode=${first.refCode}`);
    const [other] = await listed(`refCode=${second.refCode}`);
    expect([one.outcome, other.outcome]).toEqual(['referred', 'spam']);
  });

  test('steps across pages, filters, and finds a closed report by its code', async () => {
    const { find, opened, page, press, role, see, signIn, type } = scene.desk;
    await signIn();
    const onPage = (n) => listed(`sort=priority&page=${n}`);
    const [last, [next]] = [(await onPage(1)).at(-1), await onPage(2)];
    await press('All');
    await see('1–25 of 34');
    await role('link', last.refCode).first().click();
    await opened(last.refCode);
    await page.keyboard.press('j');
    await opened(next.refCode);
    await page.keyboard.press('k');
    await opened(last.refCode);

    await press('Filters');
    await role('combobox', 'Category').selectOption('Gambling');
    await see('1–3 of 3');
    await type('Assignee', 'Nobody at all');
    await page.keyboard.press('Enter');
    await see('No reports match');
    await see('No report is open.');
    await press('Show all open reports');
    await see('1–25 of 25');

    const [spam] = await listed('outcome=spam');
    await find(spam.refCode, spam.refCode.toLowerCase());
    expect(page.url()).not.toMatch(new RegExp(spam.refCode, 'i'));
    await press('Reopen');
    await press('Reopen', scene.desk.dialog);
    await see('Say why the report is reopened.');
    await type('Reason', 'Closed by mistake');
    await scene.desk.answer('Reopen');
    await see('Reopened · Status from Closed to Under review');
  });

  test('changes many of both kinds, but none that a colleague has just changed', async () => {
    const { admin, answer, press, role, see, signIn, type } = scene.desk;
    await signIn();
    const urgent = await listed('open=true&priority=urgent&sort=priority');
    expect(new Set(urgent.map(({ kind }) => kind)).size).toBe(2);
    await press(/^Urgent/);
    await see(`1–${urgent.length} of ${urgent.length}`);
    await role('checkbox', 'Tick all on this page').check();
    const theirs = urgent[0];
    const json = { assignee: 'Waco office' };
    await admin(`complaints/${theirs.id}`, { json, method: 'PATCH' });

    const assign = async () => {
      await press('Assign');
      await type('Person or office', 'Night team');
      await answer('Save');
    };
    await assign();
    await see('Nothing was changed');
    await see(`${theirs.refCode} is now unticked.`);
    await assign();
    const after = await listed('open=true&priority=urgent&sort=priority');
    expect(after.map(({ assignee }) => assignee)).toEqual([
      'Waco office',
      ...urgent.slice(1).map(() => 'Night team'),
    ]);
  });

  test('exports the list as filtered, with reporters only when asked', async () => {
    const { answer, page, press, see, signIn, type } = scene.desk;
    await signIn();
    await type('Search reports', 'poker');
    await see('1–1 of 1');
    async function exported(choice) {
      await press('Export');
      const [file] = await Promise.all([
        page.waitForEvent('download'),
        answer(choice),
      ]);
      return readFileSync(await file.path(), 'utf8');
    }
    const plain = await exported('Without reporters');
    expect(plain).toMatch(/^\uFEFFrefCode.*poker/s);
    expect(plain).not.toMatch(/Specimen|banjo/);
    expect(await exported(/^With reporters/)).toContain('Sam Specimen');
  });
});

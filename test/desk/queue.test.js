import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { MAX_REPORTS_PER_CHANGE } from '../../rules/review.js';
import { DAY_MS, texasDay } from '../../rules/time.js';
import { DEMO_REVIEWER_EMAIL, OTHER_PERMIT } from '../../server/sample/demo.js';
import { describeInChromium } from '../support/chromium.js';
import { deskScene } from './deskScene.js';

describeInChromium('the desk’s queue', () => {
  const scene = deskScene();
  const listed = (query) => scene.desk.listed(query);

  test('shows 20 rows in a laptop’s browser, and closes reports from the keyboard', async () => {
    const { choose, opened, page, rows, see, signIn } = scene.desk;
    await page.setViewportSize({ height: 650, width: 1366 });
    await signIn();
    const [first, second, third] = await listed('open=true&sort=priority');
    expect(first.priority).toBe('urgent');
    await opened(first.refCode);
    const { height, y } = await rows.nth(19).boundingBox();
    expect(y + height).toBeLessThanOrEqual(650);

    await choose('c', 4);
    await opened(second.refCode);
    await choose('c', 6);
    await opened(third.refCode);
    await see('1–23 of 23');
    const [one] = await listed(`refCode=${first.refCode}`);
    const [other] = await listed(`refCode=${second.refCode}`);
    expect([one.outcome, other.outcome]).toEqual(['referred', 'spam']);
  });

  test('steps across pages, filters, and finds a closed report by its code whatever filters are left', async () => {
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

  test('keeps several counties over a reload, with no word in the address', async () => {
    const { page, press, role, see, signIn } = scene.desk;
    await signIn();
    const [one, other] = ['Travis', 'Bexar'];
    const { length } = await listed(`open=true&county=${one},${other}`);
    expect(length).toBeGreaterThan(
      (await listed(`open=true&county=${one}`)).length,
    );
    await press('Filters');
    await role('combobox', 'County').selectOption(one);
    await role('combobox', 'County').selectOption(other);
    await see(`1–${length} of ${length}`);
    await page.reload();
    await role('button', `Remove ${other}`).waitFor();
    await see(`1–${length} of ${length}`);
    expect(page.url()).not.toMatch(/Travis|Bexar/);
  });

  test('a county that is typed into the menu adds none that it passes', async () => {
    const { page, press, role, signIn } = scene.desk;
    await signIn();
    await press('Filters');
    await role('option', 'Travis').waitFor({ state: 'attached' });
    await role('combobox', 'County').pressSequentially('Tr');
    await page.keyboard.press('Tab');
    await role('button', /^Remove /).waitFor();
    expect(await role('button', /^Remove /).count()).toBe(1);
  });

  test('says that a purged code was erased, and lists unreported fights', async () => {
    const { press, see, signIn, type } = scene.desk;
    await signIn();
    const fights = await listed('open=true&unreportedFight=true');
    await press(`Unreported fights ${fights.length}`);
    await see(`1–${fights.length} of ${fights.length}`);
    await see('Fight not reported by the holder');

    const [spam] = await listed('outcome=spam');
    const tomorrow = texasDay(Date.now() + DAY_MS);
    await scene.world.server.run('purge', '--before', tomorrow);
    await type('Search reports', spam.refCode);
    await see('That report was erased');
  });

  test('shows a crowd as one row, closes all that match, and undoes it', async () => {
    const { answer, dialog, press, role, rows, see, signIn } = scene.desk;
    const crowd = {
      businessId: `b${OTHER_PERMIT}`,
      category: 'human_trafficking',
    };
    await signIn();
    const open = async () =>
      (
        await scene.desk.admin(
          `reports?open=true&businessId=${crowd.businessId}&kind=complaint`,
        )
      ).total;
    for (let count = await open(); count < 30; count += 1)
      await scene.file(crowd);
    await scene.desk.page.reload();
    await press(/^Show the 30 reports at/);
    await role('button', /^Only at/).waitFor();
    await see('1–25 of 30');
    await rows.first().getByRole('checkbox').check();
    await press('Select all 30 that match');
    await press('Close', role('group', 'Ticked reports'));
    await see('Close all 30 reports');

    await scene.file(crowd);
    await press('Spam', dialog);
    await see('Nothing was changed: the list now has 31 reports.');
    await answer('Spam');
    await see('Closed 31 reports: Spam.');
    expect(await open()).toBe(0);
    await press('Undo');
    await see('Undone for 31 reports.');
    await see('1–25 of 31');
  });

  test('says what to do when more are ticked than one change takes', async () => {
    const { dialog, page, press, role, see, signIn } = scene.desk;
    await page.route(/\/admin\/reports\?.*page=/, async (route) => {
      const json = await (await route.fetch()).json();
      const copy = () => ({ ...json.items[0], id: randomUUID() });
      json.items.push(...Array.from({ length: MAX_REPORTS_PER_CHANGE }, copy));
      await route.fulfill({ json });
    });
    await signIn();
    await role('checkbox', 'Tick all on this page').check();
    await press('Hold', role('group', 'Ticked reports'));
    await press('Put on hold', dialog);
    await see('or all that the filters match', dialog);
    await page.unrouteAll({ behavior: 'wait' });
  });

  test('says what it will export, and leaves reporters out unless asked', async () => {
    const { answer, dialog, page, press, role, see, signIn } = scene.desk;
    await signIn();
    await press('Filters');
    await role('combobox', 'Category').selectOption('Gambling');
    await see('1–2 of 2');
    async function exported() {
      const [file] = await Promise.all([
        page.waitForEvent('download'),
        answer('Export'),
      ]);
      const text = readFileSync(await file.path(), 'utf8');
      return parse(text, { bom: true, columns: true });
    }
    await press('Export');
    await see('Only the Open tab');
    expect(await dialog.innerText()).toMatch(
      /can still identify its writer.*2 reports.*Category\s+Gambling/s,
    );
    const plain = await exported();
    expect(plain).toHaveLength(2);
    expect(plain[0].occurredAtLocal).toMatch(/^\d{4}-\d\d-\d\d \d\d:\d\d$/);
    expect(JSON.stringify(plain)).not.toContain('Specimen');

    await press('Export');
    await role('checkbox', 'Add the 1 report that this tab leaves out').check();
    await role('checkbox', /^Add the reporters/).check();
    await see('3 reports', dialog);
    const whole = await exported();
    expect(whole).toHaveLength(3);
    expect(JSON.stringify(whole)).toContain('Sam Specimen');
  });

  test('on a phone, opens nothing by itself, and then the report comes first with Directions', async () => {
    const { page, pane, press, role, rows } = scene.desk;
    await page.setViewportSize({ height: 700, width: 360 });
    await scene.desk.giveMailedCode(DEMO_REVIEWER_EMAIL);
    await rows.nth(12).click();
    await role('button', 'Directions').waitFor();
    const { y } = await pane.boundingBox();
    expect(y).toBeGreaterThan(0);
    expect(y).toBeLessThan(120);
    await page.evaluate(() => {
      globalThis.open = (link) => (globalThis.opened = link);
    });
    await press('Directions');
    expect(await page.evaluate(() => globalThis.opened)).toMatch(/^geo:.*q=./);
    await press('Back to the queue');
    await pane.waitFor({ state: 'detached' });
  });
});

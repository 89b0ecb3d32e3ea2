import { describeInChromium } from '../support/chromium.js';
import { deskScene } from './deskScene.js';

describeInChromium('keys, clicks and translation on the desk', () => {
  const scene = deskScene();

  async function queue(query = '') {
    await scene.desk.signIn();
    const reports = await scene.desk.listed(`open=true&sort=priority&${query}`);
    await scene.desk.opened(reports[0].refCode);
    return reports;
  }

  test('a run of typing does nothing, fast or slow, and closing offers Undo', async () => {
    const { choose, dialog, listed, opened, page, press, see } = scene.desk;
    await page.clock.install();
    const before = await queue();
    await page.clock.pauseAt(Date.now() + 5000);
    async function typeRun(text, gapMs) {
      for (const key of [...text, 'Enter']) {
        await page.keyboard.press(key);
        await page.clock.runFor(gapMs);
      }
    }
    for (const text of ['7C6XK2QD', 'c6xk2qd1', 'xa6 ns2', 'C6123456']) {
      await typeRun(text, 100);
      expect(await dialog.count()).toBe(0);
    }
    await opened(before[0].refCode);
    await typeRun('c6xk2qd1', 600);
    await page.clock.resume();
    await page.keyboard.press('Escape');
    expect(await page.getByText('ticked').count()).toBe(0);
    expect(await listed('open=true&sort=priority')).toEqual(before);

    await choose('c', 6);
    await see(`Closed ${before[0].refCode}: Spam.`);
    await press('Undo');
    await see('Undone for 1 report.');
    const [first] = await listed('open=true&sort=priority');
    expect(first).toMatchObject({ id: before[0].id, outcome: null });
  });

  test('the second half of a double click lands on nothing', async () => {
    const { dialog, opened, page, pane, press, role } = scene.desk;
    const [, second] = await queue();
    await press('Close', pane);
    const { x, y } = await role('button', 'Referred').boundingBox();
    await page.mouse.click(x + 200, y + 10);
    await dialog.waitFor({ state: 'hidden' });
    await opened(second.refCode);
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
    expect(page.url()).toContain(second.id);
  });

  test('j and k go on from where a report stood once it has left the list', async () => {
    const { answer, listed, opened, page, press, role, see, signIn } =
      scene.desk;
    await signIn();
    const reports = await listed('open=true&assigned=false&sort=priority');
    await press(/^Unassigned/);
    await see(`of ${reports.length}`);
    await role('link', reports[4].refCode).first().click();
    for (const [key, taken, next] of [
      ['j', 4, 5],
      ['k', 5, 3],
    ]) {
      await opened(reports[taken].refCode);
      await press(/^Assignee/);
      await answer('Assign to me');
      await page.keyboard.press(key);
      await opened(reports[next].refCode);
    }
  });

  test('a translated page keeps counting and working', async () => {
    const { answer, choose, opened, press, role, see, translate } = scene.desk;
    const [first, second, third] = await queue();
    await role('checkbox', `Tick ${second.refCode}`).check();
    await translate();
    await role('checkbox', `Tick ${third.refCode}`).check();
    await see('2 ticked');
    await press(/^Assignee/);
    await translate();
    await answer('Assign to me');
    await role('button', 'Assignee reviewer@agency.example').waitFor();
    await opened(first.refCode);
    await translate();
    await choose('c', 4);
    await opened(second.refCode);
    await role('button', 'Open 24').waitFor();
    await see('1–24 of 24');
  });
});

import { DAY_MS, texasDay } from '../../rules/time.js';
import { DEMO_PERMIT } from '../../server/sample/demo.js';
import { describeInChromium } from '../support/chromium.js';
import { call } from '../support/http.js';
import { makePhoto } from '../support/photos.js';
import { deskScene } from './deskScene.js';

const daysAgo = (days, time) =>
  `${texasDay(Date.now() - days * DAY_MS)}T${time}`;

describeInChromium('reports that come in or go out another way', () => {
  const scene = deskScene();

  test('a phoned report is entered once, though its answer is lost', async () => {
    const { go, listed, page, press, role, see, signIn, type } = scene.desk;
    await signIn();
    await go('Enter a report');
    await role('radio', 'Came by Phone').click();
    await type('When it came', daysAgo(3, '09:30'));
    await type('Or the name of another place', 'The Rusty Spur');
    await type('Its address', '12 Main St, Waco, TX 76701');
    await role('radio', /^Category Gambling/).click();
    await type('When it happened', daysAgo(2, '22:00'));
    await type('What happened', 'A roulette wheel stands in the back room.');
    await press('Enter report');
    await see('after the report came');
    await type('When it happened', daysAgo(4, '22:00'));

    await go('Queue');
    await go('Enter a report');
    const loseReply = async (route) => route.fetch().then(() => route.abort());
    await page.route('**/admin/complaints', loseReply, { times: 1 });
    await press('Enter report');
    await press('Try again');
    await role('link', 'Open the report').click();
    await see('Entered · Came by: Phone');
    expect(await listed('q=roulette')).toMatchObject([
      { anonymous: true, channel: 'phone', county: 'McLennan' },
    ]);
  });

  test('an e-mailed breach report is on time by when it came', async () => {
    const { go, listed, press, role, see, signIn, type } = scene.desk;
    await signIn();
    await go('Enter a report');
    await press('Breach of peace report');
    await press('Enter report');
    await see('Choose the business, and then its permit.');
    await role('radio', 'Came by E-mail').click();
    await type('When it came', daysAgo(18, '09:30'));
    await type('Licensed business', DEMO_PERMIT);
    await press(/^The Copper Armadillo/);
    await role('radio', new RegExp(`^${DEMO_PERMIT}`)).click();
    await type('When it happened', daysAgo(20, '23:00'));
    for (const question of ['Shooting', 'Anyone injured', 'Police called']) {
      await role('radio', new RegExp(`^${question}.* No$`)).click();
    }
    await type('Where on the premises', 'Patio');
    await type('What happened', 'Two patrons wrestled over a trombone.');
    await type('Persons involved', '2');
    await type('Name of whoever reported it', 'Rosa Vega');
    await press('Enter report');
    await see('Entered as');
    expect(await listed('q=trombone')).toMatchObject([
      { channel: 'email', kind: 'breach', late: false },
    ]);
  });

  test('a release copy has no notes, reporters or photos, and nothing of what is blacked out', async () => {
    const { admin, answer, page, press, role, see, signIn, type } = scene.desk;
    const description =
      'I am Rosa Vega, the 🎺 cook. My cousin Efrén saw the zebra too.';
    const named = await scene.file({
      anonymous: false,
      description,
      photos: [await makePhoto()],
      reporterName: 'Rosa Vega',
      reporterPhone: '512 555 0142',
    });
    const other = await scene.file({
      description: 'A zebra was served at the bar.',
    });
    await signIn();
    await admin(`complaints/${named.id}/notes`, {
      json: { text: 'Sting on Friday' },
    });
    await type('Search reports', 'zebra');
    await see('1–2 of 2');
    await role('checkbox', 'Tick all on this page').check();
    await press('Release copy', role('group', 'Ticked reports'));
    await type('Released to', 'The Daily Bugle');
    await answer('Make the copy');

    const select = (words) =>
      page.getByText(words).evaluate(({ firstChild: text }, wanted) => {
        const start = text.data.indexOf(wanted);
        globalThis
          .getSelection()
          .setBaseAndExtent(text, start, text, start + wanted.length);
      }, words);
    await select('cousin Efrén');
    await press('Black out');
    await select('cook');
    await press('Black out');
    await select('at the bar');
    await press('Black out');
    await press('Undo blackout');
    expect(await scene.desk.asksBeforeReload()).toBe(true);
    expect(await page.content()).not.toMatch(
      /Rosa|Vega|0142|Sting|Efrén|cook|blob:/,
    );

    await page.emulateMedia({ media: 'print' });
    const printed = await page.innerText('body');
    expect(printed).toMatch(
      /^Release copy\s+2 reports, released to The Daily Bugle/,
    );
    expect(printed).toContain('the 🎺 █████. My █████ saw the zebra too.');
    expect(printed).toContain('A zebra was served');
    const { items } = await admin('audit?action=report_released');
    expect(items.map(({ refCode }) => refCode).sort()).toEqual(
      [named.refCode, other.refCode].sort(),
    );
    expect(items[0].detail.recipient).toBe('The Daily Bugle');
    expect(await admin(`complaints/${named.id}?reporter=true`)).toMatchObject({
      description,
    });
  });

  test('a blackout stays in its report, though one act changed several', async () => {
    const { admin, answer, page, press, role, see, signIn, type } = scene.desk;
    const description = 'A zebra was served at the bar.';
    const reports = [
      await scene.file({ description }),
      await scene.file({ description }),
    ];
    await signIn();
    await admin('reports', {
      json: { assignee: 'Vice unit', ids: reports.map(({ id }) => id) },
      method: 'PATCH',
    });
    await type('Search reports', 'zebra');
    await see('1–2 of 2');
    await role('checkbox', 'Tick all on this page').check();
    await press('Release copy', role('group', 'Ticked reports'));
    await type('Released to', 'The county attorney');
    await role('checkbox', 'With private notes and history').check();
    await answer('Make the copy');
    const assignments = page.getByText('Assigned to Vice unit');
    await assignments.first().selectText();
    await press('Black out');
    await see('█████');
    expect(await assignments.count()).toBe(1);
  });

  test('an open fight loses its mark once a colleague enters the holder’s report', async () => {
    const { admin, find, role, see, signIn } = scene.desk;
    const occurredAt = new Date(Date.now() - 40 * DAY_MS).toISOString();
    await signIn();
    const { body } = await call(
      `${scene.world.server.url}/businesses?q=${DEMO_PERMIT}`,
    );
    const { refCode } = await scene.file({
      businessId: body.items[0].id,
      category: 'fight',
      occurredAt,
    });
    await find(refCode);
    await see('Other reports here');
    const mark = role('group', `Report ${refCode}`)
      .locator('.section')
      .first()
      .getByText('Fight not reported by the holder');
    await mark.waitFor();
    await admin('breach-reports', {
      json: {
        channel: 'mail',
        description: 'Two patrons wrestled over a trombone.',
        filerName: 'Rosa Vega',
        injuries: false,
        locationOnPremises: 'Patio',
        occurredAt,
        permitNumber: DEMO_PERMIT,
        personsInvolved: 2,
        policeCalled: false,
        receivedAt: occurredAt,
      },
    });
    await scene.desk.rows.first().click();
    await mark.waitFor({ state: 'hidden' });
  });
});

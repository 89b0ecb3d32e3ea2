import { describeJourney } from 'journey-driver';
import {
  DEMO_HOLDER_EMAIL,
  DEMO_PERMIT,
  DEMO_SECOND_PERMIT,
  DEMO_SUSPENDED_PERMIT,
} from '../../server/sample/demo.js';
import {
  openBreachForm,
  STAFF,
  staffedPermits,
  storedReports,
  writeAsEmployee,
} from '../support/breachScenes.js';
import { freshStart } from '../support/freshStart.js';
import { call } from '../support/http.js';
import {
  REF_CODE,
  signIn,
  WHAT_HAPPENED,
  writeBreachReport,
} from '../support/steps.js';

describeJourney('reporting a breach of peace', () => {
  const scene = freshStart();
  const stored = () => storedReports(scene);

  test('acceptance check 9: breach confirmation', async () => {
    const { app, world } = scene;
    await writeAsEmployee(scene);
    await app.see(app.t('home.trial'));
    await app.see(/^Due by \w{3} 11:59 PM C[SD]T/);
    await app.pressTwice('Submit report');
    await app.see(`Submitted, confirmation e-mailed to ${STAFF}`);
    const refCode = await app.see(REF_CODE);

    const { text } = await world.mail.waitFor(STAFF, ({ subject }) =>
      subject.includes(refCode),
    );
    expect(text).toContain(refCode);
    expect(text).toContain(WHAT_HAPPENED);
    await app.press('Go to My Reports');
    await app.see('Confirmation sent');
    expect(stored()).toHaveLength(1);
  });

  test('acceptance check 10: police case number', async () => {
    const { app, world } = scene;
    await writeAsEmployee(scene);
    await app.press('Were the police called? Yes');
    await app.press('Submit report');
    await app.see(/^Enter the police case number/);
    expect(world.sent('/breach-reports')).toEqual([]);
  });

  test('acceptance check 11: inactive permit', async () => {
    const { app } = scene;
    await writeAsEmployee(scene, DEMO_SUSPENDED_PERMIT);
    await app.press('Submit report');
    await app.see('Permit not active');
    await app.see(/^Nothing has been filed\./);
    expect(stored()).toEqual([]);
    expect(await app.valueOf('Description')).toBe(WHAT_HAPPENED);
  });

  test('a permit suspended since the form opened is no longer called active', async () => {
    const { app, world } = scene;
    await writeAsEmployee(scene);
    await app.see('Permit active');
    world.sql(
      `update businesses set public_record = replace(public_record, '"active"', '"suspended"')`,
    );
    world.network.set(({ url }) => url === '/permit-links' && 'stall');
    await app.press('Submit report');
    await app.see('Permit not active');
    await app.gone('Permit active');
  });

  test('without a connection the form is blocked, and keeps its text', async () => {
    const { app } = scene;
    await writeAsEmployee(scene);
    await app.setOnline(false);
    await app.see('No connection');
    await app.see(/Nothing has been filed\./);
    await app.see(/5 calendar days.*breachofpeace@tabc\.texas\.gov/);
    expect(await app.isDisabled('Submit report')).toBe(true);

    await app.relaunch(() => app.setOnline(true));
    await app.press('Breach of Peace');
    await app.press('Submit report');
    await app.see(REF_CODE);
    expect(stored()).toMatchObject([{ description: WHAT_HAPPENED }]);
  });

  test('a lost reply is called unconfirmed, and an edit after it doubles nothing', async () => {
    const { app, world } = scene;
    await writeAsEmployee(scene);
    world.network.set(({ url }) => url === '/breach-reports' && 'dropReply');
    await app.press('Submit report');
    await app.see(/do not count this report as filed/);
    world.network.set('pass');
    const [{ ref_code: refCode }] = stored();

    await app.type('Number of persons involved', '3');
    await app.press('Submit report');
    await app.see(new RegExp(`Its reference code is ${refCode}`));
    await app.relaunch();
    await app.press('Breach of Peace');
    await app.see('This report is already filed.');
    await app.type('Number of persons involved', '2');
    await app.press('Submit report');
    await app.see(refCode);
    expect(stored()).toHaveLength(1);
  });

  test('an expired token leads to sign-in and back, with nothing lost', async () => {
    const { app, world } = scene;
    await writeAsEmployee(scene);
    const { token } = JSON.parse((await app.storage()).session);
    await call(`${world.server.url}/auth/sign-out`, { json: {}, token });
    await app.press('Submit report');
    await app.see(/^Your sign-in has expired/);
    await signIn(scene, STAFF);
    expect(await app.valueOf('Description')).toBe(WHAT_HAPPENED);
    expect(await app.texts('Sign in to continue.')).toEqual([]);
    await app.press('Submit report');
    await app.see(REF_CODE);
  });

  test('with several permits one is chosen, and its zone is named', async () => {
    const { app, world } = scene;
    await staffedPermits(scene, [DEMO_PERMIT, DEMO_SECOND_PERMIT]);
    await openBreachForm(scene, DEMO_HOLDER_EMAIL);
    await writeBreachReport(app);
    await app.press('Submit report');
    await app.see('Choose the premises.');
    await app.press(new RegExp(DEMO_SECOND_PERMIT));
    await app.see(/^Due by .* M[SD]T/);

    world.mail.refuse();
    await app.press('Submit report');
    await app.see(/^Submitted, confirmation to .* pending$/);
    await app.until(async () => {
      // The retries take minutes, and one that is under way undoes this.
      world.sql(`update outbox set state = 'failed' where state = 'pending'`);
      return (await app.texts(/^Submitted, but the e-mail .* failed$/))[0];
    });
    await app.press('Go to My Reports');
    await app.see('Confirmation pending');
    expect(
      JSON.parse(world.sent('/breach-reports')[0].body).occurredAt,
    ).toMatch(/[+-]\d\d:\d\d$/);
    world.mail.accept();
    await app.press('Resend');
    await app.see('Confirmation sent');
  });
});

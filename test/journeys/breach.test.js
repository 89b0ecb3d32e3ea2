import { describeJourney } from 'journey-driver';
import { TRIAL_NOTICE } from '../../rules/regulator.js';
import {
  DEMO_HOLDER_EMAIL,
  DEMO_PERMIT,
  DEMO_SECOND_PERMIT,
  DEMO_SUSPENDED_PERMIT,
} from '../../server/sample/demo.js';
import { signInByMail } from '../../server/test/support/people.js';
import { freshStart } from '../support/freshStart.js';
import { call } from '../support/http.js';
import {
  linkPermit,
  REF_CODE,
  signIn,
  WHAT_HAPPENED,
  writeBreachReport,
} from '../support/steps.js';
import { translator } from '../../rules/messages/translator.js';

const STAFF = 'sam@people.example';

describeJourney('reporting a breach of peace', () => {
  const scene = freshStart();
  const stored = () => scene.world.sql('select * from breach_reports');

  /** Leaves a linked employee at a filled form. Resolves to the holder. */
  async function writeAsEmployee(permit = DEMO_PERMIT) {
    const holder = await signInByMail(
      scene.world.server.url,
      scene.world.mail,
      DEMO_HOLDER_EMAIL,
    );
    await scene.app.press('Breach of Peace');
    await signIn(scene, STAFF);
    await linkPermit(
      scene.app,
      permit,
      (await holder.claim(permit)).body.authCode,
    );
    await writeBreachReport(scene.app);
    return holder;
  }

  test('acceptance check 9: breach confirmation', async () => {
    const { app, world } = scene;
    await writeAsEmployee();
    await app.see(translator()(TRIAL_NOTICE));
    await app.see(/^Report within 5 calendar days/);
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
    await writeAsEmployee();
    await app.press('Were the police called? Yes');
    await app.press('Submit report');
    await app.see(/^Enter the police case number/);
    expect(world.sent('/breach-reports')).toEqual([]);
  });

  test('acceptance check 11: inactive permit', async () => {
    const { app } = scene;
    await writeAsEmployee(DEMO_SUSPENDED_PERMIT);
    await app.press('Submit report');
    await app.see('Permit not active');
    await app.see(/^Nothing has been filed\./);
    expect(stored()).toEqual([]);
    expect(await app.valueOf('Description')).toBe(WHAT_HAPPENED);
  });

  test('without a connection the form is blocked, and keeps its text', async () => {
    const { app } = scene;
    await writeAsEmployee();
    await app.setOnline(false);
    await app.see('No connection');
    await app.see(/Nothing has been filed\.[^]*breachofpeace@tabc\.texas\.gov/);
    expect(await app.isDisabled('Submit report')).toBe(true);

    await app.relaunch(() => app.setOnline(true));
    await app.press('Breach of Peace');
    await app.press('Submit report');
    await app.see(REF_CODE);
    expect(stored()).toMatchObject([{ description: WHAT_HAPPENED }]);
  });

  test('a lost reply is called unconfirmed, and an edit after it doubles nothing', async () => {
    const { app, world } = scene;
    await writeAsEmployee();
    world.network.set(({ url }) => url === '/breach-reports' && 'dropReply');
    await app.press('Submit report');
    await app.see(/do not count this report as filed/);
    world.network.set('pass');
    const [{ ref_code: refCode }] = stored();

    await app.type('Number of persons involved', '3');
    await app.press('Submit report');
    await app.see(new RegExp(`Its reference code is ${refCode}`));
    await app.type('Number of persons involved', '2');
    await app.press('Submit report');
    await app.see(refCode);
    expect(stored()).toHaveLength(1);
  });

  test('an expired token leads to sign-in and back, with nothing lost', async () => {
    const { app, world } = scene;
    await writeAsEmployee();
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

  test('a revoked employee is told that nothing was filed', async () => {
    const { app } = scene;
    const holder = await writeAsEmployee();
    await holder.post('/permit-links/regenerate', {
      permitNumber: DEMO_PERMIT,
    });
    await app.press('Submit report');
    await app.see(
      /^Your link to the permit was revoked\. Nothing has been filed/,
    );
    expect(stored()).toEqual([]);
  });

  test('with several permits one is chosen, and its zone is named', async () => {
    const { app, world } = scene;
    const holder = await signInByMail(
      world.server.url,
      world.mail,
      DEMO_HOLDER_EMAIL,
    );
    await holder.claim(DEMO_PERMIT);
    await holder.claim(DEMO_SECOND_PERMIT);
    await app.press('Breach of Peace');
    await signIn(scene, DEMO_HOLDER_EMAIL);
    await writeBreachReport(app);
    await app.press('Submit report');
    await app.see('Choose the premises.');
    await app.press(new RegExp(`Permit ${DEMO_SECOND_PERMIT}$`));
    await app.see(/M[SD]T/);

    world.mail.refuse();
    await app.press('Submit report');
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

import { describeJourney } from 'journey-driver';
import {
  DEMO_PERMIT,
  DEMO_REVIEWER_EMAIL,
  OTHER_PERMIT,
} from '../../server/sample/demo.js';
import { signInByMail } from '../../server/test/support/people.js';
import {
  openBreachForm,
  STAFF,
  staffedPermits,
  storedReports,
} from '../support/breachScenes.js';
import { freshStart } from '../support/freshStart.js';
import {
  linkPermit,
  REF_CODE,
  signIn,
  WHAT_HAPPENED,
  writeBreachReport,
} from '../support/steps.js';

const OWNER = 'rosa@people.example';

describeJourney('a breach of peace report by someone who cannot file', () => {
  const scene = freshStart();
  const asReviewer = () =>
    signInByMail(scene.world.server.url, scene.world.mail, DEMO_REVIEWER_EMAIL);

  test('is written before signing in, e-mailed, and filed once the link is approved', async () => {
    const { app } = scene;
    await app.press('Breach of Peace');
    await app.press('Write the report now');
    await app.see(/Nothing has been filed\.$/);
    await app.type('Business name or permit number', 'moonrise cantina');
    await app.press(new RegExp(OTHER_PERMIT));
    await writeBreachReport(app);
    expect(await app.controlNames('Submit report')).toEqual([]);
    await app.press('E-mail the regulator');
    await app.see(/^The app has filed nothing\. You must send the e-mail/);
    const { searchParams } = new URL((await app.openedLinks()).at(-1));
    for (const part of [OTHER_PERMIT, WHAT_HAPPENED, 'Liquor Search app']) {
      expect(searchParams.get('body')).toContain(part);
    }

    await app.relaunch();
    await openBreachForm(scene, OWNER);
    await linkPermit(app, OTHER_PERMIT);
    await app.see('Continue your draft');
    const reviewer = await asReviewer();
    const claims = await reviewer.get(`/admin/permit-links?email=${OWNER}`);
    await reviewer.post(
      `/admin/permit-links/${claims.body.items[0].id}/approve`,
    );
    expect(storedReports(scene)).toEqual([]);

    await app.press('Refresh');
    await app.see(/^This is your draft from /);
    await app.press('Submit report');
    await app.see(REF_CODE);
    expect(storedReports(scene)).toMatchObject([
      { description: WHAT_HAPPENED, permit_number: OTHER_PERMIT },
    ]);
  });

  test('the agency’s question is read and answered, and its list names the permit', async () => {
    const { app } = scene;
    const { employee } = await staffedPermits(scene);
    const { id } = (await employee.file(DEMO_PERMIT)).body;
    const reviewer = await asReviewer();
    const path = `/admin/breach-reports/${id}`;
    await reviewer.post(`${path}/messages`, { text: 'Who called the police?' });
    await reviewer.request('PATCH', path, {
      outcome: 'not_enough_information',
    });

    await openBreachForm(scene, STAFF);
    await app.press('Back');
    await app.press('My reports');
    await app.press('Breach of peace');
    await app.see('Question from the agency');
    await app.press(/Copper Armadillo/);
    await app.see('Who called the police?');
    await app.see(/did not have enough information\.$/);
    await app.press('Add to this report');
    await app.type('What do you want to add?', 'The bartender did.');
    await app.press('Submit addendum');
    await app.see('Addendum 1');
    await app.gone(/^To answer, choose/);

    await app.relaunch();
    await app.press('Settings');
    await app.press(/^Sign out/);
    await app.press(/^Sign in or register/);
    await signIn(scene, DEMO_REVIEWER_EMAIL);
    await app.press(/^Report status/);
    await app.press('Breach of Peace');
    await app.see(new RegExp(`^Permit ${DEMO_PERMIT}`));
  });
});

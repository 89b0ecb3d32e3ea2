import { describeJourney } from 'journey-driver';
import { DEMO_REVIEWER_EMAIL } from '../../server/sample/demo.js';
import { signInByMail } from '../../server/test/support/people.js';
import { codeFrom } from '../support/authenticator.js';
import { freshStart } from '../support/freshStart.js';
import {
  REF_CODE,
  signIn,
  signInFromSettings,
  writeComplaint,
} from '../support/steps.js';

describeJourney('review and settings', () => {
  const scene = freshStart();

  test('a reviewer’s change reaches the reporter, and the status screen', async () => {
    const { app, world } = scene;
    await writeComplaint(app);
    await app.press('Submit report');
    const refCode = await app.see(REF_CODE);
    const reviewer = await signInByMail(
      world.server.url,
      world.mail,
      DEMO_REVIEWER_EMAIL,
    );
    const found = await reviewer.get(`/admin/complaints?refCode=${refCode}`);
    const [{ id }] = found.body.items;
    await reviewer.request('PATCH', `/admin/complaints/${id}`, {
      status: 'under_review',
    });

    await app.press('Go to My Reports');
    await app.see('Under review');
    await app.press('Back');

    await app.press('Settings');
    await app.see('A fictional sample');
    await app.press(/^Sign in or register/);
    await signIn(scene, DEMO_REVIEWER_EMAIL);
    await app.press(/^Report status/);
    await app.see(refCode);
    await app.press('Closed');
    await app.see('No such reports');
    await app.press('Back');

    await app.press(/^Sign out/);
    await app.see('Sign in or register');
    await app.until(() => world.sent('/auth/sign-out')[0]?.status === 204);
    await app.press('Back');
    world.network.set('refuse');
    await app.press('My reports');
    await app.see('Offline');
    await app.see(refCode);
    await app.see('Under review');
  });

  test('a reviewer sets up an authenticator before the status screen opens', async () => {
    const { app, world } = scene;
    await world.server.run('reviewer', 'add', 'pat@commission.example');
    await signInFromSettings(scene, 'pat@commission.example');
    await app.press(/^Report status/);
    await app.seeImage('QR code for an authenticator app');
    const key = await app.see(/^(\w{4} ){7}\w{4}$/);
    const uri = `otpauth://totp/app?secret=${key.replaceAll(' ', '')}`;
    await app.type('Code from the authenticator app', codeFrom(uri));
    await app.press('Continue');
    await app.see('No such reports');

    await app.press('Back');
    await app.press(/^Report status/);
    await app.see('No such reports');
  });
});

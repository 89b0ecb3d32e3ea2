import { describeJourney } from 'journey-driver';
import { DEMO_HOLDER_EMAIL } from '../../server/sample/demo.js';
import { openBreachForm, staffedPermits } from '../support/breachScenes.js';
import { freshStart } from '../support/freshStart.js';
import { signIn, WHAT_HAPPENED, writeBreachReport } from '../support/steps.js';

describeJourney('deleting an account', () => {
  const scene = freshStart();

  test('warns the last holder, says so only once it is done, and leaves nothing on the device', async () => {
    const { app, world } = scene;
    const stored = async () => JSON.stringify(await app.storage());
    const { holder } = await staffedPermits(scene);
    await openBreachForm(scene, DEMO_HOLDER_EMAIL);
    await writeBreachReport(app);
    await app.until(async () => (await stored()).includes(WHAT_HAPPENED));
    await app.press('Back');
    await app.press('Settings');
    await app.press(/^Delete account/);
    await app.see(/^You are the only linked holder of The Copper Armadillo/);
    await app.see('What stays, and why');
    await app.until(async () => !(await app.isDisabled('Delete my account')));

    world.network.set(({ method }) => method === 'DELETE' && 'refuse');
    await app.press('Delete my account');
    await app.press('Delete it');
    await app.see(app.t('common.unreachable'));
    expect((await holder.get('/account')).status).toBe(200);

    world.network.set('pass');
    await app.press('Delete my account');
    await app.press('Delete it');
    await app.see('Your account is deleted');
    expect((await holder.get('/account')).status).toBe(401);
    await app.until(
      async () => !/copperarmadillo|Two guests/.test(await stored()),
    );
    await app.press('Back');
    await app.see('Sign in or register');
  });

  test('on another device leaves nothing of it here once its address signs in again, and loses no draft', async () => {
    const { app } = scene;
    const stored = async () => JSON.stringify(await app.storage());
    const { holder } = await staffedPermits(scene);
    const { userId } = (await holder.get('/account')).body;
    await openBreachForm(scene, DEMO_HOLDER_EMAIL);
    await writeBreachReport(app);
    expect((await holder.request('DELETE', '/account')).status).toBe(204);

    await app.press('Submit report');
    await app.see(app.t('account.expired'));
    await signIn(scene, DEMO_HOLDER_EMAIL);
    await app.press('Continue your draft');
    expect(await app.valueOf('Description')).toBe(WHAT_HAPPENED);
    await app.until(async () => !(await stored()).includes(userId));
  });
});

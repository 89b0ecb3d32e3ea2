import { DEMO_HOLDER_EMAIL, DEMO_PERMIT } from '../../server/sample/demo.js';
import {
  openBreachForm,
  staffedPermits,
  writeAsEmployee,
} from '../support/breachScenes.js';
import { describeInChromium } from '../support/chromium.js';
import { freshStart } from '../support/freshStart.js';
import { openArmadillo, writeBreachReport } from '../support/steps.js';

describeInChromium('on a small screen, in Spanish', () => {
  const viewport = { height: 568, width: 320 };
  const scene = freshStart({ language: 'es', viewport });

  /** How much shows of the panel with this title, with the form scrolled to its top. */
  async function roomFor(title) {
    const { page, t } = scene.app;
    const heading = page.getByText(t(title), { exact: true });
    await page
      .getByRole('main')
      .locator('> [tabindex]')
      .evaluate((form) => form.scrollTo(0, 0));
    const submit = page.getByRole('button', { name: t('common.submitReport') });
    return (await submit.boundingBox()).y - (await heading.boundingBox()).y;
  }

  test('no notice pushes the breach form’s first question off the screen', async () => {
    const { app, world } = scene;
    await staffedPermits(scene);
    await openBreachForm(scene, DEMO_HOLDER_EMAIL);
    await writeBreachReport(app);
    await app.setOnline(false);
    await app.see(app.t('breach.notFiled.noConnection'));
    expect(await roomFor('breach.sections.premises')).toBeGreaterThan(100);

    await app.setOnline(true);
    world.network.set(({ url }) => url === '/breach-reports' && 'dropReply');
    await app.press(app.t('common.submitReport'));
    await app.see(app.t('breach.notFiled.unconfirmed'));
    expect(await roomFor('breach.sections.premises')).toBeGreaterThan(100);
  });

  test('a submit that meets a revoked link says at once that nothing was filed', async () => {
    const { app } = scene;
    const holder = await writeAsEmployee(scene);
    await holder.post('/permit-links/regenerate', {
      permitNumber: DEMO_PERMIT,
    });
    await app.press(app.t('common.submitReport'));
    const revoked = new RegExp(`^${app.t('breach.notFiled.revoked')}`);
    await app.see(revoked);
    const { height, y } = await app.page
      .locator('#root')
      .getByText(revoked)
      .boundingBox();
    expect(y + height).toBeLessThan(viewport.height / 2);
  });

  test('with a business chosen, a trial’s notice leaves “What happened?” on the screen', async () => {
    const { app } = scene;
    await app.page.setViewportSize({ ...viewport, height: 640 });
    await openArmadillo(app);
    await app.press(app.t('business.report'));
    await app.see(app.t('complaint.place.change'));
    expect(await roomFor('complaint.steps.category')).toBeGreaterThan(60);
  });
});

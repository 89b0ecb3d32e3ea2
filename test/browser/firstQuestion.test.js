import { DEMO_HOLDER_EMAIL } from '../../server/sample/demo.js';
import { openBreachForm, staffedPermits } from '../support/breachScenes.js';
import { describeInChromium } from '../support/chromium.js';
import { freshStart } from '../support/freshStart.js';
import { writeBreachReport } from '../support/steps.js';

describeInChromium('on a small screen, in Spanish', () => {
  const viewport = { height: 568, width: 320 };
  const scene = freshStart({ language: 'es', viewport });

  /** How much of the premises' panel shows, with the form scrolled to its top. */
  async function roomForPremises() {
    const { page, t } = scene.app;
    const heading = page.getByText(t('breach.sections.premises'), {
      exact: true,
    });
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
    expect(await roomForPremises()).toBeGreaterThan(100);

    await app.setOnline(true);
    world.network.set(({ url }) => url === '/breach-reports' && 'dropReply');
    await app.press(app.t('common.submitReport'));
    await app.see(app.t('breach.notFiled.unconfirmed'));
    expect(await roomForPremises()).toBeGreaterThan(100);
  });
});

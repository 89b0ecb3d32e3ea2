import { describeJourney } from 'journey-driver';
import { DEMO_HOLDER_EMAIL } from '../../server/sample/demo.js';
import { openBreachForm, staffedPermits } from '../support/breachScenes.js';
import { freshStart } from '../support/freshStart.js';
import {
  REF_CODE,
  WHAT_HAPPENED,
  writeBreachReport,
} from '../support/steps.js';

describeJourney('the record of a breach of peace, in Spanish', () => {
  const scene = freshStart({ language: 'es' });

  test('is filed, opened, amended once through a lost reply, and resent', async () => {
    const { app, world } = scene;
    const { t } = app;
    const { holder } = await staffedPermits(scene);
    await openBreachForm(scene, DEMO_HOLDER_EMAIL);
    await writeBreachReport(app);
    await app.press(t('common.submitReport'));
    await app.see(t('breach.receipt.sent.title', { email: holder.email }));
    const refCode = await app.see(REF_CODE);
    const mails = () =>
      world.mail.messages.filter(({ subject }) => subject.includes(refCode));
    expect(mails()[0].text).toMatch(
      /reporte autorizado[^]*authorized incident/,
    );

    await app.press(t('myReports.goThere'));
    await app.see(t('breach.confirmation.sent'));
    expect(await app.texts(t('common.remove'))).toEqual([]);
    await app.press(/Copper Armadillo/);
    await app.see(WHAT_HAPPENED);
    await app.see(t('breach.roles.holder'));

    await app.press(t('breach.addendum.add'));
    await app.type(t('breach.facts.policeCaseNo'), 'APD-27-0042');
    world.network.set(({ url }) => url.endsWith('/addenda') && 'dropReply');
    await app.press(t('breach.addendum.submit'));
    await app.see(t('common.unreachable'));
    world.network.set('pass');
    await app.press(t('breach.addendum.submit'));
    await app.see(t('breach.addendum.heading', { number: 1 }));
    await app.see('APD-27-0042');
    expect(await app.texts(/^Anexo \d/)).toHaveLength(1);

    await app.press(t('breach.confirmation.resend'));
    await app.until(() => mails().length === 3);
  });
});

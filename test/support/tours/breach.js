import {
  DEMO_HOLDER_EMAIL,
  DEMO_PERMIT,
  DEMO_SECOND_PERMIT,
  DEMO_SUSPENDED_PERMIT,
} from '../../../server/sample/demo.js';
import { openBreachForm, staffedPermits } from '../breachScenes.js';
import { answer, REF_CODE, writeBreachReport } from '../steps.js';

export default async function breach(scene, visit) {
  const { app } = scene;
  const { t } = app;
  const { employee } = await staffedPermits(scene, [
    DEMO_PERMIT,
    DEMO_SECOND_PERMIT,
    DEMO_SUSPENDED_PERMIT,
  ]);
  await employee.file(DEMO_SECOND_PERMIT);
  await openBreachForm(scene, DEMO_HOLDER_EMAIL);
  await app.press(t('breach.whatToReport.title'));
  await visit('breach-premises');
  await app.press(t('breach.whatToReport.title'));
  await app.setOnline(false);
  await app.see(t('breach.notFiled.noConnection'));
  await visit('breach-offline');
  await app.setOnline(true);
  await app.gone(t('breach.notFiled.noConnection'));
  await app.press(new RegExp(DEMO_SUSPENDED_PERMIT));
  await writeBreachReport(app);
  await app.press(t('common.submitReport'));
  await app.see(t('problems.permit_not_active'));
  await app.press(t('breach.otherChannel.button'));
  await visit('breach-refused');

  await app.press(t('breach.form.changePremises'));
  await app.press(new RegExp(DEMO_PERMIT));
  await answer(app, 'serious', true);
  await answer(app, 'policeCalled', true);
  await app.type(t('breach.facts.policeCaseNo'), 'APD-27-0042');
  await visit('breach');
  await app.press(t('common.submitReport'));
  await app.see(REF_CODE);
  await visit('breach-receipt');

  await app.press(t('breach.record.open'));
  await app.press(t('breach.addendum.add'));
  await app.type(t('breach.addendum.text'), 'It was the side patio.');
  await visit('breach-addendum');
  await app.press(t('breach.addendum.submit'));
  await app.see(t('breach.addendum.heading', { number: 1 }));
  await app.gone(t('breach.addendum.added'));
  await visit('breach-record');

  await app.press(t('common.back'));
  await app.press(t('myReports.goThere'));
  await app.see(/El Paso/);
  await visit('my-reports-breach');
  await app.press(new RegExp(`^${t('breach.list.link')}`));
  await app.see(t('breach.list.count', { count: 2 }));
  await visit('breach-list');
}

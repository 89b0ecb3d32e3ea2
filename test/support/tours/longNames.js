import { REF_CODE, searchFor, WHAT_I_SAW } from '../steps.js';

// Longer than any name, owner, address or word seen in the state's file.
const LONG =
  'THE EXTRAORDINARILY LONG-NAMED ROADHOUSE/STEAKHOUSE/DANCEHALL/ICEHOUSE/TAPROOM & BENEVOLENT PROTECTIVE ORDER OF IMAGINARY ARMADILLOS LODGE #123456';

export default async function longNames({ app, world }, visit) {
  const { t } = app;
  await world.importLicenses([
    `1,BQ,Temporarily Surrendered,${LONG},${LONG} LLC,12345 ${LONG} PKWY,North Richland Hills,TX,76180`,
  ]);
  await searchFor(app, 'roadhouse');
  await app.see(/^The Extraordinarily/);
  await visit('long-search');
  await app.press(/^The Extraordinarily/);
  await app.see(t('business.cases.notLoaded'));
  await visit('long-business');
  await app.press(t('business.report'));
  await app.press(t('terms.categories.gambling'));
  await app.type(t('common.description'), WHAT_I_SAW);
  await visit('long-report');
  await app.press(t('common.submitReport'));
  await app.see(REF_CODE);
  await visit('long-receipt');
  await app.press(t('myReports.goThere'));
  await visit('long-my-reports');
}

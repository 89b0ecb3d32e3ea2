import { makePhoto } from '../photos.js';
import { WHAT_I_SAW } from '../steps.js';

export default async function writingComplaint({ app }, visit) {
  const { t } = app;
  const press = (key) => app.press(t(key));

  await press('common.titles.complaint');
  await visit('report');
  await press('search.there.ask');
  await app.see(t('search.there.choose'));
  await visit('report-nearest');
  await press('common.titles.safety');
  await visit('safety');
  await press('common.back');
  await press('complaint.place.find');
  await visit('choose-business');
  await press('common.back');
  await press('complaint.place.type');
  await app.type(t('common.address'), '4000 N Mesa, El Paso');
  await press('complaint.position.add');
  await press('terms.categories.human_trafficking');
  await visit('report-hotline');
  await app.addPhoto(await makePhoto());
  await app.seeImage(t('photos.numbered', { number: 1 }));
  await app.addPhoto(Buffer.from('No picture'));
  await app.see(t('photos.leftOut', { count: 1 }));
  await press('complaint.reporter.anonymous');
  await visit('report-reporter');
  await press('common.submitReport');
  await visit('report-errors');
  await app.type(t('common.description'), WHAT_I_SAW);
  await press('common.back');
  await visit('report-leave');
  await press('safety.leave.no');
  await press('safety.exit');
  await visit('neutral');
}

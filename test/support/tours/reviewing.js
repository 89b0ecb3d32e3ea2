import { DEMO_REVIEWER_EMAIL } from '../../../server/sample/demo.js';
import { newComplaint } from '../complaints.js';
import { sendComplaint } from '../http.js';
import { REF_CODE, signInFromSettings } from '../steps.js';

export default async function reviewing({ app, world }, visit) {
  await sendComplaint(world.server.url, newComplaint());
  await signInFromSettings({ app, world }, DEMO_REVIEWER_EMAIL);
  await app.press(new RegExp(`^${app.t('common.titles.review')}`));
  await app.see(REF_CODE);
  await visit('review');
}

import { DEMO_REVIEWER_EMAIL } from '../../../server/sample/demo.js';
import { newComplaint } from '../complaints.js';
import { sendComplaint } from '../http.js';
import { REF_CODE, signIn } from '../steps.js';

export default async function reviewing({ app, world }, visit) {
  await sendComplaint(world.server.url, newComplaint());
  await app.press('Settings');
  await app.press(/^Sign in or register/);
  await signIn({ app, world }, DEMO_REVIEWER_EMAIL);
  await app.press(/^Report status/);
  await app.see(REF_CODE);
  await visit('review');
}

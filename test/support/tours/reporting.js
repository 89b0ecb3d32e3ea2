import { makePhoto } from '../photos.js';
import {
  ARMADILLO,
  REF_CODE,
  searchFor,
  WHAT_I_SAW,
  writeComplaint,
} from '../steps.js';

export default async function reporting({ app, world }, visit) {
  await app.press('My reports');
  await visit('my-reports-empty');
  await app.press('Back');
  await searchFor(app, 'copper armadillo');
  await app.press(ARMADILLO);
  await app.press('Report');
  await app.press('Alcohol served to a minor');
  await visit('report');
  await app.press('Human trafficking');
  await app.addPhoto(await makePhoto());
  await app.seeImage('Photo 1');
  await app.press('Use my location');
  await app.press('Report anonymously');
  await app.press('Submit report');
  await visit('report-errors');
  await app.press('Report anonymously');
  await app.press('Alcohol served to a minor');
  await app.type('Description', WHAT_I_SAW);
  await app.press('Submit report');
  await app.see(REF_CODE);
  await visit('receipt');
  await app.press('Done');
  await writeComplaint(app);
  world.network.set('refuse');
  await app.press('Submit report');
  await app.see('Will send when online');
  await visit('receipt-queued');
  await app.press('Go to My Reports');
  await app.see('Offline');
  await visit('my-reports-offline');
  await app.press(/^Remove the report/);
  await visit('question');
  await app.press('Cancel');
  await app.press('Back');
  await visit('home-queued');
}

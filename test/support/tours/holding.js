import {
  DEMO_HOLDER_EMAIL,
  DEMO_PERMIT,
  DEMO_SUSPENDED_PERMIT,
  OTHER_PERMIT,
} from '../../../server/sample/demo.js';
import { signInByMail } from '../../../server/test/support/people.js';
import {
  askForCode,
  linkPermit,
  REF_CODE,
  writeBreachReport,
} from '../steps.js';

export default async function holding({ app, world }, visit) {
  await app.press('Breach of Peace');
  await visit('sign-in');
  await app.type('Code', await askForCode({ app, world }, DEMO_HOLDER_EMAIL));
  await visit('sign-in-code');
  await app.press('Sign in');
  await app.type('Permit number', OTHER_PERMIT);
  await visit('link-number');
  await app.press('Find permit');
  await app.press(/^Employee/);
  await visit('link-role');
  await app.press('This is not my permit');
  await linkPermit(app, OTHER_PERMIT);
  await app.see('Pending');
  await visit('link-pending');
  await app.press('Link a permit');
  await linkPermit(app, DEMO_PERMIT);
  await writeBreachReport(app);
  await app.gone(/^Linked to/);
  await visit('breach');
  await app.press('Submit report');
  await app.see(REF_CODE);
  await visit('breach-receipt');
  await app.press('Go to My Reports');
  await app.see('Confirmation sent');
  await visit('my-reports-breach');
  await app.press('Back');
  await app.press('Settings');
  await visit('settings');
  await app.press('My permits');
  const employee = await signInByMail(
    world.server.url,
    world.mail,
    'sam.villanueva@people.example',
  );
  await employee.join(DEMO_PERMIT, await app.see(/^[0-9A-Z]{6}$/), {
    displayName: 'Sam Villanueva',
  });
  await app.press('Link a permit');
  await linkPermit(app, DEMO_SUSPENDED_PERMIT);
  await app.press('Refresh');
  await app.see('Sam Villanueva');
  await visit('permits');
  await app.relaunch();
  await app.press('Breach of Peace');
  await app.press(new RegExp(`${DEMO_SUSPENDED_PERMIT}$`));
  await writeBreachReport(app);
  await app.press('Submit report');
  await app.see('Permit not active');
  await visit('breach-refused');
  await app.setOnline(false);
  await app.see('No connection');
  await visit('breach-offline');
}

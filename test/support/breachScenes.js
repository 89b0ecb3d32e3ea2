import { DEMO_HOLDER_EMAIL, DEMO_PERMIT } from '../../server/sample/demo.js';
import { answered, signInByMail } from '../../server/test/support/people.js';
import { signIn, writeBreachReport } from './steps.js';

export const STAFF = 'sam@people.example';

const overHttp = ({ world }, email) =>
  signInByMail(world.server.url, world.mail, email);

/** The sample's holder, linked to `permits`, and an employee of each. */
export async function staffedPermits(scene, permits = [DEMO_PERMIT]) {
  const holder = await overHttp(scene, DEMO_HOLDER_EMAIL);
  const employee = await overHttp(scene, STAFF);
  for (const permit of permits) {
    const claim = await holder.claim(permit, { displayName: 'Dana Reyes' });
    await employee.join(permit, answered(claim, 200).authCode, {
      displayName: 'Sam Lee',
    });
  }
  return { employee, holder };
}

export async function openBreachForm(scene, email) {
  await scene.app.press(scene.app.t('common.titles.breach'));
  await signIn(scene, email);
}

/** Leaves a linked employee at a filled form. Resolves to the holder. */
export async function writeAsEmployee(scene, permit = DEMO_PERMIT) {
  const { holder } = await staffedPermits(scene, [permit]);
  await openBreachForm(scene, STAFF);
  await writeBreachReport(scene.app);
  return holder;
}

export const storedReports = ({ world }) =>
  world.sql('select * from breach_reports');

import { DEMO_REVIEWER_EMAIL } from '../../../server/sample/demo.js';
import { answered, signInByMail } from '../../../server/test/support/people.js';
import { savedOn } from './complaint.js';

export const FOLLOW_UP_KEY = /^\w{4}(-\w{4}){3}$/;
export const QUESTION = 'Which door did they leave by?';

/** A reviewer at work on the complaint with this code. */
export async function reviewerOf(world, refCode) {
  const reviewer = await signInByMail(
    world.server.url,
    world.mail,
    DEMO_REVIEWER_EMAIL,
  );
  const [{ id }] = world.sql(
    'select id from complaints where ref_code = ?',
    refCode,
  );
  const path = `/admin/complaints/${id}`;
  return {
    ask: async (text = QUESTION) =>
      answered(await reviewer.post(`${path}/messages`, { text }), 201),
    change: async (changes) =>
      answered(await reviewer.request('PATCH', path, changes), 200),
    history: async () => (await reviewer.get(`${path}/history`)).body.items,
  };
}

/** From My Reports. */
export async function addByCode(app, refCode, key) {
  await app.press(app.t('followUp.byCode.open'));
  await app.type(app.t('common.referenceCode'), refCode);
  if (key) await app.type(app.t('followUp.key'), key);
}

export const allOnDevice = async (app) => JSON.stringify(await savedOn(app));

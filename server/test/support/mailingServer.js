import { eventually } from '../../../test/support/eventually.js';
import { startMailServer } from '../../../test/support/mailServer.js';
import { startServer } from '../../../test/support/server.js';
import { DEMO_HOLDER_EMAIL, DEMO_PERMIT } from '../../sample/demo.js';
import { answered, signInByMail } from './people.js';

export const allSent = (owner) =>
  eventually(async () =>
    (await owner.reports()).every(
      (one) => one.confirmationEmailState === 'sent',
    ),
  );

/** A server process, its mail server and a linked holder, until the test `t` ends. */
export async function startMailingServer(t, newEnv) {
  const mail = await startMailServer();
  const env = { ...(await newEnv()), SMTP_URL: mail.url };
  const server = await startServer(env);
  t.after(() => server.stop().then(mail.stop));
  const owner = await signInByMail(server.url, mail, DEMO_HOLDER_EMAIL);
  answered(await owner.claim(DEMO_PERMIT), 200);
  const copiesOf = ({ refCode }) =>
    mail.messages.filter(({ subject }) => subject.includes(refCode)).length;
  return { copiesOf, env, mail, owner, server };
}

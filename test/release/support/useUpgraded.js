import { after, before, mock } from 'node:test';
import { recordSecondFactor } from '../../../server/people/accounts/sessions.js';
import { person } from '../../../server/test/support/people.js';
import { startMailServer } from '../../support/mailServer.js';
import { factsOf } from './fixtures.js';
import { restoreDatabase } from './restoreDatabase.js';

/**
 * Gives a suite this release's server on an earlier one's database, with the clock stopped
 * at the upgrade and the mail server still refusing. `people` has everyone by name.
 */
export function useUpgraded({ newApp, newEnv }, release = '0.1.0') {
  const facts = factsOf(release);
  const scene = {};
  before(async () => {
    mock.timers.enable({ apis: ['Date'], now: Date.parse(facts.madeAt) });
    scene.mail = await startMailServer();
    scene.mail.refuse();
    const env = {
      ...(await newEnv()),
      AGENCY_NAME: 'Texas Test Commission',
      SMTP_URL: scene.mail.url,
    };
    await restoreDatabase(env, {}, release);
    const app = await newApp({ env, load: () => {} });
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    await recordSecondFactor(app.db, facts.tokens.reviewer);
    const people = Object.fromEntries(
      Object.entries({ ...facts.tokens, nobody: undefined }).map(
        ([name, token]) => [name, person(url, { token })],
      ),
    );
    Object.assign(scene, { app, people, url });
  });
  after(() => {
    mock.timers.reset();
    return scene.mail?.stop();
  });
  return scene;
}

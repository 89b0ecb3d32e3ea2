import {
  DEMO_HOLDER_EMAIL,
  DEMO_PERMIT,
  DEMO_SECOND_PERMIT,
  OTHER_PERMIT,
} from '../../../server/sample/demo.js';
import { signInByMail } from '../../../server/test/support/people.js';
import { askForCode, linkPermit } from '../steps.js';

export default async function holding({ app, world }, visit) {
  const { t } = app;
  const other = (email) => signInByMail(world.server.url, world.mail, email);
  await app.press(t('common.titles.breach'));
  await visit('sign-in');
  const code = await askForCode({ app, world }, DEMO_HOLDER_EMAIL);
  await app.type(t('account.code'), code);
  await visit('sign-in-code');
  await app.press(t('account.signIn'));
  await app.type(t('links.find.name'), 'moonrise cantina');
  await app.see(new RegExp(OTHER_PERMIT));
  await visit('link-find');
  await app.press(new RegExp(OTHER_PERMIT));
  await app.press(new RegExp(`^${t('links.roles.employee')}`));
  await visit('link-role');
  await app.press(t('links.role.notMine'));
  await linkPermit(app, OTHER_PERMIT);
  await app.see(t('links.states.pending'));
  await visit('link-pending');
  await app.press(t('breach.draft.write'));
  await app.see(new RegExp(t('breach.notFiled.draftOnly')));
  await visit('breach-draft');
  await app.press(t('common.back'));

  const owner = await other(DEMO_HOLDER_EMAIL);
  const { authCode } = (await owner.claim(DEMO_PERMIT)).body;
  const { items } = (await owner.claimAll(DEMO_PERMIT)).body;
  await owner.remove(items.at(-1));
  const sam = await other('sam.villanueva@people.example');
  await sam.join(DEMO_PERMIT, authCode, { displayName: 'Sam Villanueva' });
  await sam.claim(DEMO_SECOND_PERMIT);
  const partner = await other('lee@people.example');
  await owner.approve((await partner.claim(DEMO_PERMIT)).body);
  await app.press(t('common.back'));
  await app.press(t('common.titles.settings'));
  await visit('settings');
  await app.press(new RegExp(`^${t('settings.name')}`));
  await visit('name');
  await app.press(t('common.back'));
  await app.press(t('common.titles.permits'));
  await app.see(t('links.claims.title'));
  await visit('permits');
  await app.press(t('links.people.title'));
  await app.see('Sam Villanueva');
  await visit('people');
  await app.press(t('common.back'));
  await app.press(new RegExp(DEMO_PERMIT));
  await app.see(t('links.otherHolders'));
  await visit('permit');
}

import { describeJourney } from 'journey-driver';
import {
  DEMO_DOMAIN,
  DEMO_HOLDER_EMAIL,
  DEMO_PERMIT,
  DEMO_REVIEWER_EMAIL,
  DEMO_SECOND_PERMIT,
  OTHER_PERMIT,
} from '../../server/sample/demo.js';
import { signInByMail } from '../../server/test/support/people.js';
import { freshStart } from '../support/freshStart.js';
import {
  chooseRole,
  linkPermit,
  signInFromSettings,
} from '../support/steps.js';

const CODE = /^[0-9A-Z]{6}$/;

const othersIn = (scene) => (email) =>
  signInByMail(scene.world.server.url, scene.world.mail, email);

describeJourney('My permits', () => {
  const scene = freshStart();
  const other = othersIn(scene);

  async function openWith(permit) {
    await signInFromSettings(scene, DEMO_HOLDER_EMAIL);
    await scene.app.press('My permits');
    await scene.app.see('No permits linked');
    await scene.app.press('Link a permit');
    await linkPermit(scene.app, permit);
  }

  test('a holder removes one employee, then regenerates the code for all', async () => {
    const { app } = scene;
    await openWith(DEMO_PERMIT);
    const code = await app.see(CODE);
    expect(JSON.stringify(await app.storage())).not.toContain(code);

    const sam = await other('sam@people.example');
    const kim = await other('kim@people.example');
    await sam.join(DEMO_PERMIT, code, { displayName: 'Sam' });
    await kim.join(DEMO_PERMIT, code, { displayName: 'Kim' });
    await app.press('Refresh');
    await app.press('Remove Sam');
    await app.press('Remove employee');
    await app.gone(code);
    expect((await sam.linkTo(DEMO_PERMIT)).state).toBe('revoked');
    expect((await kim.linkTo(DEMO_PERMIT)).state).toBe('linked');

    await app.press('Regenerate');
    await app.see(/^All employees will be unlinked/);
    await app.press('Unlink all');
    await app.see(/^None yet/);
    expect((await kim.linkTo(DEMO_PERMIT)).state).toBe('revoked');
  });

  test('the old code is never shown after Regenerate’s reply is lost', async () => {
    const { app, world } = scene;
    await openWith(DEMO_PERMIT);
    const old = await app.see(CODE);
    await app.press('Regenerate');
    world.network.set(({ method }) =>
      method === 'GET' ? 'refuse' : 'dropReply',
    );
    await app.press('Unlink all');
    await app.see('Could not update your permits');
    expect(await app.texts(CODE)).toEqual([]);

    world.network.set('pass');
    await app.press('Try again');
    expect(await app.see(CODE)).not.toBe(old);
    await app.gone('Could not update your permits');
  });

  test('a holder refuses one claim, approves another, and removes that holder', async () => {
    const { app } = scene;
    await openWith(DEMO_PERMIT);
    await app.see(CODE);
    const cook = await other(`cook@${DEMO_DOMAIN}`);
    const partner = await other('partner@people.example');
    await cook.claim(DEMO_PERMIT);
    await partner.claim(DEMO_SECOND_PERMIT, { displayName: 'Lee' });
    const stateOf = async (who) => (await who.links())[0].state;

    await app.press('Refresh');
    await app.press(`Refuse ${cook.email}`);
    await app.gone(cook.email);
    await app.press(`Approve ${partner.email}`);
    await app.press('Make holder');
    await app.see('Other holders');
    expect([await stateOf(cook), await stateOf(partner)]).toEqual([
      'revoked',
      'linked',
    ]);

    await app.press('Remove Lee');
    await app.press('Remove holder');
    await app.gone('Other holders');
    expect(await stateOf(partner)).toBe('revoked');
  });

  test('a chain’s holder finds a person, and removes them everywhere', async () => {
    const { app } = scene;
    const holder = await other(DEMO_HOLDER_EMAIL);
    await holder.claim(DEMO_PERMIT);
    const { items } = (await holder.claimAll(DEMO_PERMIT)).body;
    const sam = await other('sam@people.example');
    const kim = await other('kim@people.example');
    for (const { authCode, permitNumber } of items) {
      await sam.join(permitNumber, authCode, { displayName: 'Sam' });
      await kim.join(permitNumber, authCode, { displayName: 'Kim' });
    }
    await signInFromSettings(scene, DEMO_HOLDER_EMAIL);
    await app.press('My permits');
    await app.press('People');
    await app.see('2 people');
    await app.type('Search people', 'sam');
    await app.see('1 person');
    await app.press('Remove everywhere: Sam');
    await app.press('Remove from all permits');
    await app.see(/^Nobody matches/);
    const statesOf = async (who) =>
      new Set((await who.links()).map(({ state }) => state));
    expect(await statesOf(sam)).toEqual(new Set(['revoked']));
    expect(await statesOf(kim)).toEqual(new Set(['linked']));
  });

  test('Refuse and Remove do nothing from a list that has gone stale', async () => {
    const { app } = scene;
    await openWith(DEMO_PERMIT);
    const holder = await other(DEMO_HOLDER_EMAIL);
    const sam = await other('sam@people.example');
    const lee = await other('lee@people.example');
    await sam.join(DEMO_PERMIT, await app.see(CODE), { displayName: 'Sam' });
    const claim = (await lee.claim(DEMO_PERMIT)).body;
    await app.press('Refresh');
    await app.see(lee.email);
    await holder.approve(claim);
    await app.press(`Refuse ${lee.email}`);
    await app.see(/^Nothing was done/);

    await holder.approve((await sam.claim(DEMO_PERMIT)).body);
    await app.press('Remove Sam');
    await app.press('Remove employee');
    await app.see(/^None yet/);
    await app.see(/^Nothing was done/);
    for (const who of [lee, sam]) {
      expect(await who.links()).toMatchObject([
        { role: 'holder', state: 'linked' },
      ]);
    }
  });

  test('a name is corrected in Settings', async () => {
    const { app } = scene;
    await openWith(DEMO_PERMIT);
    await app.see(CODE);
    await app.press('Back');
    await app.see('Dana Reyes');
    await app.press(/^Name on reports/);
    await app.type('Your name', 'Dana Reyes Soto');
    await app.press('Save');
    await app.see('Dana Reyes Soto');
    const holder = await other(DEMO_HOLDER_EMAIL);
    expect((await holder.file(DEMO_PERMIT)).body.filerName).toBe(
      'Dana Reyes Soto',
    );
  });

  test('a claimant asks for a new letter, withdraws, and dismisses a refusal', async () => {
    const { app } = scene;
    const reviewer = await other(DEMO_REVIEWER_EMAIL);
    async function decide(action) {
      await app.see(/^To confirm that you are the holder/);
      const path = `/admin/permit-links?email=${DEMO_HOLDER_EMAIL}`;
      const [{ id }] = (await reviewer.get(path)).body.items;
      await reviewer.post(`/admin/permit-links/${id}/${action}`);
      await app.press('Refresh');
    }
    await openWith(OTHER_PERMIT);
    await decide('letter');
    await app.press('Ask for a new letter');
    await app.see(/^You asked for a new letter/);
    await app.press('Withdraw request');
    await app.press(/^Withdraw$/);
    await app.see('No permits linked');

    await app.press('Link a permit');
    await linkPermit(app, OTHER_PERMIT);
    await decide('refuse');
    await app.see(/was refused/);
    await app.press('Dismiss');
    await app.see('No permits linked');
  });
});

describeJourney('linking in Spanish', () => {
  const scene = freshStart({ language: 'es' });

  test('a holder finds a permit by name, links the rest, and changes language', async () => {
    const { app } = scene;
    const desktop = await othersIn(scene)(DEMO_HOLDER_EMAIL);
    const language = async () => (await desktop.get('/account')).body.language;
    await signInFromSettings(scene, DEMO_HOLDER_EMAIL);
    expect(await language()).toBe('es');
    await app.press('Mis permisos');
    await app.press('Vincular un permiso');
    await app.type('Nombre del negocio', 'copper armadillo');
    await app.press(new RegExp(DEMO_PERMIT));
    await chooseRole(app);
    await app.press(/^Vincular los \d/);
    await app.press(new RegExp(DEMO_SECOND_PERMIT));
    await app.see(CODE);

    for (let screens = 3; screens > 0; screens -= 1) await app.press('Atrás');
    await app.press('English');
    await app.until(async () => (await language()) === 'en');
  });
});

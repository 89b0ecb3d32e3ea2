import { describeJourney } from 'journey-driver';
import { DEMO_PERMIT } from '../../server/sample/demo.js';
import {
  openBreachForm,
  STAFF,
  staffedPermits,
  storedReports,
  writeAsEmployee,
} from '../support/breachScenes.js';
import { freshStart } from '../support/freshStart.js';
import { answer, signIn, WHAT_HAPPENED } from '../support/steps.js';

describeJourney('a breach of peace report that is not filed yet', () => {
  const scene = freshStart();
  const drafts = async () =>
    Object.keys(await scene.app.storage()).filter((key) =>
      key.startsWith('draft:'),
    );

  /** Submits over a link that holds the report back. Resolves to its release. */
  async function submitSlowly() {
    const { app, world } = scene;
    let release;
    world.network.set(({ method, url }) => {
      // The token must outlast the report that carries it.
      if (url === '/auth/sign-out') return 'refuse';
      if (method !== 'POST' || url !== '/breach-reports') return 'pass';
      return new Promise((resolve) => (release = () => resolve('pass')));
    });
    await app.press('Submit report');
    await app.until(() => Boolean(release));
    return async () => {
      release();
      await app.until(() => world.sent('/breach-reports')[0]?.status === 201);
    };
  }

  async function lastMail() {
    const { app } = scene;
    await app.press('E-mail the regulator');
    await app.see(/^The app has filed nothing\. You must send the e-mail/);
    const { pathname, searchParams } = new URL(
      (await app.openedLinks()).at(-1),
    );
    expect(pathname).toBe('breachofpeace@tabc.texas.gov');
    return searchParams.get('body');
  }

  test('Home tells of one that failed after its form was left', async () => {
    const { app, world } = scene;
    await writeAsEmployee(scene);
    world.network.set(({ method }) => method === 'POST' && 'refuse');
    await app.press('Submit report');
    await app.press('Back');
    await app.see('Your breach of peace report has no reference code yet');
    await app.press('Continue it');
    await app.see('Not confirmed');
  });

  test('whatever was entered is kept, and a form that was only opened leaves nothing', async () => {
    const { app } = scene;
    await staffedPermits(scene);
    await openBreachForm(scene, STAFF);
    await app.press('What must be reported?');
    await app.see(/The rule itself \(16 TAC §35\.1\) decides/);
    expect(await drafts()).toEqual([]);

    await answer(app, 'serious', true);
    await answer(app, 'policeCalled', true);
    await app.type('Police case number', 'APD-7');
    await app.type('Number of persons involved', '4');
    await app.press('Back');
    await app.relaunch();
    await app.press('Breach of Peace');
    expect(await app.valueOf('Police case number')).toBe('APD-7');
    expect(await app.valueOf('Number of persons involved')).toBe('4');
    await app.see(/^Due by /);
    await app.see(/^This is your draft from /);
    await app.see(/^You never set the date and time/);
  });

  test('a reply that comes after Back leaves Home alone, and is told at the form', async () => {
    const { app } = scene;
    await writeAsEmployee(scene);
    const arrive = await submitSlowly();
    await app.press('Back');
    await arrive();
    await app.until(async () => (await drafts()).length === 0);
    await app.press('Breach of Peace');
    const [{ ref_code: refCode }] = storedReports(scene);
    await app.see(
      `Your last report was filed, with reference code ${refCode}.`,
    );
    expect(await app.valueOf('Description')).toBe('');
  });

  test('a reply that comes after signing out shows the next account nothing', async () => {
    const { app } = scene;
    await writeAsEmployee(scene);
    const arrive = await submitSlowly();
    await app.press('Back');
    await app.press('Settings');
    await app.press(/^Sign out/);
    await app.press(/^Sign in/);
    await signIn(scene, 'next@people.example');
    await arrive();
    await app.press('Back');
    await app.press('My reports');
    await app.press('Breach of peace');
    await app.see('No reports yet');
    const [{ ref_code: refCode }] = storedReports(scene);
    expect(JSON.stringify(await app.storage())).not.toContain(refCode);
  });

  test('someone who cannot link gets an e-mail to the regulator, filled in', async () => {
    const { app } = scene;
    await openBreachForm(scene, 'bartender@people.example');
    await app.type('Permit number', DEMO_PERMIT);
    await app.press('Find permit');
    await app.see('This is not my permit');
    expect(await app.texts(/Nothing has been filed/)).toEqual([]);
    expect(await lastMail()).toMatch(
      new RegExp(
        `Permit number: ${DEMO_PERMIT}\r\n[^]*E-mail: bartender@[^]*Date and time: \r\n`,
      ),
    );
  });

  test('that e-mail carries the draft of someone whose link was revoked', async () => {
    const { app } = scene;
    const holder = await writeAsEmployee(scene);
    await app.type('Witnesses (optional)', 'Jo & Mel?\ncc=#1 100%');
    await holder.post('/permit-links/regenerate', {
      permitNumber: DEMO_PERMIT,
    });
    await app.press('Submit report');
    await app.see(
      /^Your link to the permit was revoked\. Nothing has been filed/,
    );
    const body = await lastMail();
    for (const part of [
      DEMO_PERMIT,
      WHAT_HAPPENED,
      'Jo & Mel?\r\ncc=#1 100%',
    ]) {
      expect(body).toContain(part);
    }
    expect(storedReports(scene)).toEqual([]);
  });
});

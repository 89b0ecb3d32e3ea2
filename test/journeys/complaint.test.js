import { describeJourney } from 'journey-driver';
import { freshStart } from '../support/freshStart.js';
import { makePhoto } from '../support/photos.js';
import {
  ARMADILLO,
  openArmadillo,
  REF_CODE,
  SEARCH_BOX,
  WHAT_I_SAW,
  writeComplaint,
} from '../support/steps.js';

describeJourney('reporting a violation', () => {
  const scene = freshStart();
  const stored = () => scene.world.sql('select * from complaints');

  test('from search to a reference code, with the trial notice all the way', async () => {
    const { app } = scene;
    await app.see(app.t('home.trial'));
    await openArmadillo(app);
    await app.press('Report');
    await app.see('In an emergency, call 911');
    await app.see(app.t('home.trial'));
    await app.press('Human trafficking');
    await app.see('Call 1-888-373-7888');
    await app.see('Text 233733');
    await app.press('Keep nothing on this phone');
    await app.type('Description', `  ${WHAT_I_SAW} 😟\nIt’s “not right”.  `);
    await app.pressTwice('Submit report');

    const refCode = await app.see(REF_CODE);
    await app.see(app.t('home.trial'));
    expect(stored()).toMatchObject([
      {
        business_id: 'b5551001',
        category: 'human_trafficking',
        description: `${WHAT_I_SAW} 😟\nIt’s “not right”.`,
        ref_code: refCode,
      },
    ]);

    await app.press('Go to My Reports');
    await app.see(refCode);
    await app.see('Trial: reached no regulator');
  });

  test('acceptance check 6: description validation', async () => {
    const { app, world } = scene;
    await writeComplaint(app, '1234567890');
    await app.press('Submit report');
    const error = await app.see(
      'Describe what happened in at least 20 characters.',
    );
    expect(await app.announcements()).toContain(error);
    expect(world.sent('/complaints')).toEqual([]);

    await app.type('Description', WHAT_I_SAW);
    await app.gone(error);
  });

  test('a named report needs a name and one way to reach the reporter', async () => {
    const { app } = scene;
    await writeComplaint(app);
    await app.press('Report anonymously');
    await app.press('Submit report');
    await app.see('Enter your name.');
    await app.see('Enter an e-mail address or a phone number.');

    await app.type('Your name', ' Rosa  Ibarra ');
    await app.type('Phone', '(512) 555-0142');
    await app.press('Use my location');
    await app.see('Location added');
    await app.press('Submit report');
    await app.see(REF_CODE);
    expect(stored()).toMatchObject([
      {
        anonymous: 0,
        lat: 30.2672,
        reporter_name: 'Rosa Ibarra',
        reporter_phone: '(512) 555-0142',
      },
    ]);
  });

  test('the business can be picked from search, and photos added and removed', async () => {
    const { app, world } = scene;
    await app.press('Report a Violation');
    await app.press('Find the business');
    await app.type(SEARCH_BOX, 'MB 5501');
    await app.press(ARMADILLO);
    await app.see('412 Jackalope St, Austin');
    await app.press('Gambling');
    await app.type('Description', WHAT_I_SAW);
    for (const number of [1, 2, 3]) {
      await app.addPhoto(await makePhoto());
      await app.seeImage(`Photo ${number}`);
    }
    expect(await app.controlNames('Choose photo')).toEqual([]);
    await app.press('Remove photo 2');
    await app.press('Submit report');
    await app.see(REF_CODE);
    expect(world.sql('select * from photos')).toHaveLength(2);
  });
});

describeJourney('reporting a violation in Spanish', () => {
  const scene = freshStart({ language: 'es' });

  test('from an empty form to a reference code', async () => {
    const { app } = scene;
    await writeComplaint(app, 'Poco');
    await app.press('Enviar reporte');
    await app.see('Describa lo que pasó con 20 caracteres como mínimo.');
    await app.type('Descripción', WHAT_I_SAW);
    await app.press('Enviar reporte');
    expect(await app.see(REF_CODE)).toHaveLength(8);
  });
});

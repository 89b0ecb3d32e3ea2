import { describeJourney } from 'journey-driver';
import { freshStart } from '../support/freshStart.js';
import { call } from '../support/http.js';
import { ARMADILLO, SEARCH_BOX, WHAT_I_SAW } from '../support/steps.js';

const NEAR_ROW = /, (about )?[\d.]+ (ft|mi)$/;

describeJourney('reporting the place where one is', () => {
  const scene = freshStart();

  test('from Home to a filed report in five taps, with no name and no position', async () => {
    const { app, world } = scene;
    await app.press('Report a Violation');
    await app.press('I am there now');
    const rows = await app.until(async () => {
      const names = await app.controlNames(NEAR_ROW);
      return names.length === 5 && names;
    });
    await app.press(rows[1]);
    await app.see('Change');
    expect(await app.controlNames(/I am there|Use my location/)).toEqual([]);
    await app.press(app.t('terms.categories.minor_served'));
    await app.type(app.t('common.description'), WHAT_I_SAW);
    await app.press('Submit report');

    const filed = await app.until(
      () => world.sql('select business_id from complaints')[0],
    );
    const { body } = await call(
      `${world.server.url}/businesses?lat=30.2672&lon=-97.7431&status=active`,
    );
    expect(filed.business_id).toBe(body.items[1].id);
    expect(world.sent('/complaints')[0].body.toString()).not.toContain(
      'name="lat"',
    );
    expect(JSON.stringify(await app.storage())).not.toContain('30.267');
  });

  test('only active businesses are offered, and a ZIP’s center is called what it is', async () => {
    const { app, world } = scene;
    await world.importLicenses([
      '1,MB,Expired,OLD OWL,O,1 ELM ST,Austin,TX,78701',
      '2,MB,Active,NEW OWL,N,2 ELM ST,Austin,TX,78701',
    ]);
    await app.press('Report a Violation');
    await app.press('I am there now');
    await app.see(/^Some are known only to their ZIP code/);
    expect(await app.controlNames(NEAR_ROW)).toEqual([
      'New Owl, 2 Elm St, about 1 mi',
    ]);
  });

  test('with no connection or no location, it says so, and the other ways stay', async () => {
    const { app, world } = scene;
    await app.press('Report a Violation');
    await app.see('I am there now');
    world.network.set('refuse');
    await app.press('I am there now');
    await app.see(/^The nearest businesses could not be loaded/);

    world.network.set('pass');
    await app.relaunch(app.denyLocation);
    await app.press('Report a Violation');
    await app.press('I am there now');
    await app.see(/^Location is off for this app/);
    await app.press('Find the business');
    await app.type(SEARCH_BOX, 'copper armadillo');
    expect(await app.controlNames('Has public cases')).toEqual([]);
    await app.press(ARMADILLO);
    await app.press('Change');
    await app.see('Type a place');
    await app.press('Keep');
    await app.gone('Type a place');
  });
});

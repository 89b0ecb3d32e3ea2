import { describeJourney } from 'journey-driver';
import { freshStart } from '../support/freshStart.js';
import { call } from '../support/http.js';
import {
  ARMADILLO,
  openArmadillo,
  SEARCH_BOX,
  searchFor,
} from '../support/steps.js';

const ROW = /, (Active|Expired|Suspended|Cancelled), /;

describeJourney('search and business detail', () => {
  const scene = freshStart();

  test('acceptance check 1: search filter', async () => {
    const { app } = scene;
    await searchFor(app, 'Austin');
    await app.see(/^\d+ businesses in Austin$/);
    await app.press('Brewery');

    const { body } = await call(
      `${scene.world.server.url}/businesses?q=Austin&type=brewery`,
    );
    await app.see(`${body.total} businesses in Austin`);
    const rows = await app.until(async () => {
      const names = await app.controlNames(ROW);
      return names.length === body.total && names;
    });
    expect(rows.length).toBeGreaterThan(2);
    for (const row of rows) {
      expect(row).toMatch(
        /, Austin, (Active|Expired|Suspended|Cancelled), Brewery(, \d+ public cases?, .*)?$/,
      );
    }

    await app.press('Search names instead');
    await app.see('Austin Daydream Brewing');
    await app.press('List Austin instead');
    await app.see(`${body.total} businesses in Austin`);
  });

  test('acceptance check 2: business detail', async () => {
    const { app } = scene;
    await openArmadillo(app);
    await app.see('Copper Armadillo Hospitality LLC');
    await app.see(/412 Jackalope St, Austin, TX 78701/);
    await app.see('Mixed Beverage Permit (MB)');
    await app.see('Permit 5551001, formerly MB5501');
    await app.see('Sale during prohibited hours');
    await app.seeImage(/^Map showing The Copper Armadillo/);

    await app.press('Directions');
    const { body } = await call(
      `${scene.world.server.url}/businesses/b5551001`,
    );
    const link = await app.until(async () => (await app.openedLinks())[0]);
    expect(link).toMatch(/^(geo|maps):/);
    expect(decodeURIComponent(link)).toContain(`${body.lat},${body.lon}`);
  });

  test('acceptance check 3: denied location', async () => {
    const { app } = scene;
    await app.denyLocation();
    await app.press('Search');
    await app.press('Near me');
    await app.see('Location is off for this app. Enter a city instead.');

    await app.type('City', '78702');
    await app.see(/, Austin$/);
    await app.type('City', 'el passo');
    await app.press('El Paso');
    await app.see(/, El Paso$/);
    await app.press('Map');
    const pins = await app.until(() =>
      scene.world.network.requests.find(({ url }) => url.includes('/pins')),
    );
    expect(pins.url).toBe('/businesses/pins?city=El+Paso');
  });

  test('near me lists the nearest first, and tells the server a coarse position', async () => {
    const { app, world } = scene;
    await app.press('Search');
    await app.press('Near me');
    await app.see(/businesses within 25 miles$/);
    await app.see(/ · [\d.]+ mi$/);
    expect(world.network.requests.map(({ url }) => url)).toContain(
      '/businesses?lat=30.267&lon=-97.743&page=1',
    );
  });

  test('accents and apostrophes make no difference', async () => {
    const { app } = scene;
    await searchFor(app, 'penas moonrise');
    await app.see(/^Peña.s Moonrise Cantina$/);
    await app.type(SEARCH_BOX, 'ma tumbleweed’s');
    await app.see(/^Ma Tumbleweed.s Smokehouse$/);
  });

  test('an empty result offers to report the place', async () => {
    const { app } = scene;
    await searchFor(app, 'z');
    await app.see('Type at least 2 characters.');
    await app.type(SEARCH_BOX, 'Zzyzx Speakeasy');
    await app.see('No licensed businesses match.');
    await app.press('Report a place that is not listed');
    expect(await app.valueOf('Name of the place')).toBe('Zzyzx Speakeasy');
  });

  test('pins on one spot open as a list that leads to the detail', async () => {
    const { app } = scene;
    await searchFor(app, 'firefly market way');
    await app.see(/^4 businesses/);
    await app.press('Map');
    await app.press(/^4 businesses at one spot/);
    await app.see(/^4 businesses here/);
    await app.press(/^Café Luciérnaga, /);
    await app.see('Public violations');
  });

  test('close matches have their own heading, and the place can still be reported', async () => {
    const { app } = scene;
    await searchFor(app, 'tumbleweed’s smokehouse honky tonk');
    await app.see(/^No exact match · \d+ close match/);
    await app.see('Close matches');
    await app.see(/^Ma Tumbleweed.s Smokehouse$/);
    await app.press('Report a place that is not listed');
    expect(await app.valueOf('Name of the place')).toMatch(/honky tonk$/);
  });

  test('a chip lists only those with public cases, and rows count them', async () => {
    const { app } = scene;
    await searchFor(app, 'copper armadillo');
    await app.press('Has public cases');
    await app.until(async () => {
      const rows = await app.controlNames(ROW);
      return (
        rows.length > 0 &&
        rows.every((row) => /public cases?, Latest/.test(row))
      );
    });
    await app.see(/^\d+ public cases?$/);
  });

  test('public cases can be listed newest first, each row with its latest', async () => {
    const { app, world } = scene;
    await app.press('Search');
    await app.press('Has public cases');
    await app.press('Show newest first');
    await app.see(/^\d+ businesses · newest case first$/);
    const { body } = await call(
      `${world.server.url}/businesses?hasViolations=true&sort=newestCase`,
    );
    const [{ latestCase, tradeName }] = body.items;
    await app.until(async () =>
      (await app.controlNames(ROW)).some(
        (row) =>
          row.toLowerCase().startsWith(tradeName.toLowerCase()) &&
          row.includes(`Latest: ${latestCase.category}, `),
      ),
    );
    await app.press('Show the usual order');
    await app.see(/^\d+ businesses$/);
  });

  test('with no cases loaded, the chip says so', async () => {
    const { app, world } = scene;
    await world.importLicenses(['1,MB,Active,OWL,O,1 ELM ST,Waco,TX,76701']);
    await app.press('Search');
    await app.press('Has public cases');
    await app.see('Violation records are not loaded on this server.');
    expect(await app.texts('No licensed businesses match.')).toEqual([]);
    await app.press('Turn off “Has public cases”');
    await app.see('Find a licensed business');
  });

  test('a typed “near me” turns Near me on, for as long as it is typed', async () => {
    const { app, world } = scene;
    await searchFor(app, 'bars near me');
    await app.see(/^Bar · \d+ businesses within 25 miles$/);
    const asked = world.network.requests.filter(({ url }) => /q=/.test(url));
    expect(asked.filter(({ url }) => !url.includes('lat='))).toEqual([]);
    await app.type(SEARCH_BOX, 'bars near Waco');
    await app.see(/^Bar · \d+ business(es)? in Waco$/);
    await app.type(SEARCH_BOX, 'bars near me');
    await app.see(/within 25 miles$/);
    await app.press('Near me');
    await app.see(/^Bar · \d+ businesses$/);
    expect(await app.valueOf(SEARCH_BOX)).toBe('bars');
  });

  test('an empty result names what hides a match, and lifts it', async () => {
    const { app, world } = scene;
    await world.importLicenses([
      '1,MB,Active,OWL TAVERN,O,1 ELM ST,Waco,TX,76701',
      '2,BW,Active,HERON BEER,H,2 ELM ST,Austin,TX,78701',
    ]);
    await searchFor(app, 'heron');
    await app.press('Near me');
    await app.press('Bar');
    await app.see('The filter “Bar” hides 1 match.');
    await app.see('No licensed businesses match.');
    await app.type(SEARCH_BOX, 'owl');
    await app.see('1 match is over 25 miles away.');
    await app.press('Brewery');
    await app.see('Together, the filters hide 1 match.');
    await app.press('Turn off the filters');
    await app.see('Owl Tavern');
    await app.see('1 business');
  });
});

describeJourney('search in Spanish', () => {
  const scene = freshStart({ language: 'es' });

  test('from a kind and a city to a business and its permit', async () => {
    const { app } = scene;
    await searchFor(app, 'bares en austin');
    await app.see(/^Bar · \d+ negocios en Austin$/);
    await app.type(app.t('search.box'), 'copper armadillo');
    await app.press(ARMADILLO);
    await app.see('Permiso de bebidas mezcladas (MB)');
    await app.see('Infracciones públicas');
  });
});

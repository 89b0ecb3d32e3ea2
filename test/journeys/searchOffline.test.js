import { describeJourney } from 'journey-driver';
import { freshStart } from '../support/freshStart.js';
import {
  ARMADILLO,
  openArmadillo,
  SEARCH_BOX,
  searchFor,
} from '../support/steps.js';

describeJourney('search without a connection', () => {
  const scene = freshStart();

  test('offline, saved rows are tagged and never passed off as another search’s', async () => {
    const { app, world } = scene;
    await openArmadillo(app);
    await app.relaunch();
    await app.see('Liquor Search');
    world.network.set('refuse');

    await app.press('Search');
    await app.see('Offline');
    await app.see(/^Below is your last search \(“copper armadillo”\)/);
    await app.type(SEARCH_BOX, 'Copper Armadillo');
    await app.see(/^These results were saved/);
    await app.type(SEARCH_BOX, 'waco');
    await app.see(/Below is an earlier one \(“copper armadillo”\)/);

    await app.press(ARMADILLO);
    await app.see(/^These details were saved/);
    await app.see('Sale during prohibited hours');

    world.network.set('pass');
    await app.gone(/^These details were saved/);
    await app.press('Back');
    await app.see(/^\d+ businesses in Waco$/);
    await app.gone('Offline');
  });

  test('reconnecting leaves the last search’s rows, and takes the tag away', async () => {
    const { app, world } = scene;
    await openArmadillo(app);
    await app.relaunch();
    await app.see('Liquor Search');
    world.network.set('refuse');
    await app.press('Search');
    await app.see(/^Below is your last search/);
    world.network.set('pass');
    await app.see('Your last search: “copper armadillo”');
    await app.gone('Offline');
    await app.press(ARMADILLO);
    await app.see('Sale during prohibited hours');
  });

  test('a business never opened shows its saved row, and can be reported', async () => {
    const { app, world } = scene;
    await searchFor(app, 'firefly market way');
    await app.see(/^4 businesses/);
    await app.press('Map');
    await app.press(/^4 businesses at one spot/);
    world.network.set('refuse');
    await app.press(/^Café Luciérnaga, /);
    await app.see(/^These details were saved/);
    await app.see('Luciérnaga Coffee LLC');
    await app.see('The list of public violations needs a connection.');
    await app.press('Report');
    await app.see('Gambling');
  });

  test('with nothing saved, a failed search says so and mends itself', async () => {
    const { app, world } = scene;
    await app.see('Liquor Search');
    world.network.set('loginPage');
    await searchFor(app, 'waco');
    await app.see('Search is not available');
    world.network.set('pass');
    await app.see(/^\d+ businesses in Waco$/);
  });
});

import { ARMADILLO, SEARCH_BOX } from '../steps.js';

export default async function searching({ app, world }, visit) {
  await app.see(/^This is a trial/);
  await visit('home');
  await app.press('Search');
  await visit('search-start');
  await app.type(SEARCH_BOX, 'Austin');
  await app.see(/businesses in Austin$/);
  await visit('search');
  await app.type(SEARCH_BOX, 'zzyzx');
  await app.see('No licensed businesses match.');
  await visit('search-empty');
  await app.type(SEARCH_BOX, 'firefly market way');
  await app.see('4 businesses');
  await app.press('Map');
  await app.press('4 businesses at one spot');
  await visit('map-card');
  await app.press('Clear search');
  await app.denyLocation();
  await app.press('Near me');
  await app.type('City', 'Austin');
  await app.press(/businesses, zoom in$/);
  await visit('map-city');
  await app.press('List');
  await app.press('Near me');
  await app.type(SEARCH_BOX, 'copper armadillo');
  await app.press(ARMADILLO);
  await app.see('Public violations');
  await visit('business');
  await app.press('Back');
  world.network.set('refuse');
  await app.type(SEARCH_BOX, 'waco');
  await app.see('Offline');
  await visit('search-offline');
  await app.press(/^Copper Armadillo Cantina|El Paso/);
  await app.see('Could not load public violations');
  await visit('business-offline');
}

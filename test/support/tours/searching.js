import { ARMADILLO } from '../steps.js';

/** Matches a message whatever its count. */
const anyCount = (text) => new RegExp(text.replace('99', '\\d+'));

export default async function searching({ app, world }, visit) {
  const { t } = app;
  const search = (text) => app.type(t('search.box'), text);
  await app.see(new RegExp(t('terms.trialNotice').split(':')[0]));
  await visit('home');
  await app.press(t('common.titles.search'));
  await visit('search-start');
  await search('Austin');
  await app.see(t('search.namesInstead'));
  await visit('search');
  await search('zzyzx');
  await app.see(t('search.none.title'));
  await visit('search-empty');
  await search('armadillo honky tonk');
  await app.see(t('search.close.title'));
  await visit('search-close');
  await search('firefly market way');
  await app.press(t('search.map'));
  await app.press(new RegExp(t('map.oneSpot', { count: 4 })));
  await visit('map-card');
  await app.press(t('search.clear'));
  await app.press(t('search.list'));
  await app.press(t('search.nearMe'));
  await app.see(anyCount(t('search.businesses', { count: 99 })));
  await visit('search-near');
  await app.press(t('search.nearMe'));
  await app.relaunch(app.denyLocation);
  await app.press(t('common.titles.search'));
  await app.press(t('search.nearMe'));
  await app.type(t('search.city.label'), 'Aus');
  await app.see('Austin');
  await visit('search-city');
  await app.press('Austin');
  await app.press(t('search.map'));
  await app.press(anyCount(t('map.cluster', { count: 99 })));
  await visit('map-city');
  await app.press(t('search.list'));
  await app.press(t('search.nearMe'));
  await search('copper armadillo');
  await app.press(ARMADILLO);
  await app.see(t('business.cases.title'));
  await visit('business');
  await app.press(t('common.back'));
  world.network.set('refuse');
  await search('waco');
  await app.see(t('common.offline'));
  await visit('search-offline');
  await app.press(/^Copper Armadillo Cantina/);
  await app.see(t('business.cases.needConnection'));
  await visit('business-offline');
}

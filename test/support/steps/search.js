import { translator } from '../../../rules/messages/translator.js';

/** In English. In any language it is `app.t('search.box')`. */
export const SEARCH_BOX = translator()('search.box');
export const ARMADILLO = /^The Copper Armadillo, 412 Jackalope St/;

export async function searchFor(app, text) {
  await app.press(app.t('common.titles.search'));
  await app.type(app.t('search.box'), text);
}

export async function openArmadillo(app) {
  await searchFor(app, 'copper armadillo');
  await app.press(ARMADILLO);
  await app.see(app.t('business.cases.title'));
}

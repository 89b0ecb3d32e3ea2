export const SEARCH_BOX = 'Search by name, owner, city or permit number';
export const ARMADILLO = /^The Copper Armadillo, 412 Jackalope St/;

export async function searchFor(app, text) {
  await app.press('Search');
  await app.type(SEARCH_BOX, text);
}

export async function openArmadillo(app) {
  await searchFor(app, 'copper armadillo');
  await app.press(ARMADILLO);
  await app.see('Public violations');
}

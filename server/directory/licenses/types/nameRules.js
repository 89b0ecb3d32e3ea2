import * as words from './vocabulary.js';

const SERVING = ['drinks', 'beerAndWine'];
const SHOPS = ['takeAway'];
const RETAIL = [...SERVING, ...SHOPS];

function rule(type, trades, list, { unless, unlessFood = false } = {}) {
  const toPattern = (text) => {
    const choices = text
      .split(/,\s*/)
      .join('|')
      .replace(/ (?![?])/g, ' ?');
    return new RegExp(`\\b(?:${choices})S?\\b`);
  };
  const pattern = toPattern(list);
  const exception = unless && toPattern(unless.join(','));
  return {
    matches: (name) => pattern.test(name) && !exception?.test(name),
    trades,
    type,
    unlessFood,
  };
}

const EATING = [words.EATING_PLACES, words.RESTAURANT_CHAINS];
const EATING_OR_DRINKING = [...EATING, words.GRILLS, words.BARS];

/**
 * The first rule that fits a business's trade (see businessType.js) and name
 * gives its type. `unlessFood` rules yield to a food and beverage certificate.
 */
export const NAME_RULES = [
  rule('other', RETAIL, words.CINEMAS),
  rule('other', [...RETAIL, 'package'], words.HOTELS, {
    unless: [...EATING_OR_DRINKING, 'GOLF, LIQUOR'],
  }),
  rule('liquor_store', [...SHOPS, 'package'], words.LIQUOR_STORES),
  rule('convenience_store', RETAIL, words.CONVENIENCE_CHAINS),
  rule('grocery', SHOPS, words.GROCERY_CHAINS, { unless: ['FUEL, GAS'] }),
  rule('grocery', SERVING, words.GROCERY_CHAINS, {
    unless: EATING_OR_DRINKING,
  }),
  rule('other', [...SHOPS, 'package'], words.PHARMACIES),

  rule('other', SERVING, '(?:NAIL|BEAUTY|BLOW DRY) (?:BAR|LOUNGE)'),
  rule('restaurant', SERVING, words.RESTAURANT_CHAINS),
  rule('bar', SERVING, words.SPORTS_BARS, { unless: ['RESTAURANTE?'] }),
  rule(
    'brewery',
    [...SERVING, 'supplier'],
    'BREWERY, BREWING, BREW PUB, BEER CO(?:MPANY)?',
    { unless: ['COFFEE, RESTAURANT'] },
  ),
  rule('winery', [...RETAIL, 'supplier'], 'WINERY, VINEYARD, VINTNER', {
    unless: EATING_OR_DRINKING,
  }),
  rule('winery', ['supplier'], 'CELLAR, ESTATE, CHATEAU, DOMAINE'),
  rule(
    'distillery',
    [...SERVING, 'supplier'],
    'DISTILLERY, DISTILLING, DISTILLER',
    { unless: EATING_OR_DRINKING },
  ),
  rule('sports_venue', SERVING, words.SPORTS_VENUES, {
    unless: [...EATING_OR_DRINKING, words.DISHES],
  }),
  rule('other', RETAIL, words.INSTITUTIONS, { unless: EATING_OR_DRINKING }),

  rule('restaurant', SERVING, words.EATING_PLACES),
  rule('restaurant', SERVING, words.GRILLS, {
    unless: ['PUB, TAVERN, SALOON, ICE HOUSE, LOUNGE, MARKET, STORE, MART'],
  }),
  rule('bar', SERVING, words.BARS),
  rule('restaurant', SERVING, words.DISHES),
  rule('other', RETAIL, 'INN', { unlessFood: true }),
  rule('bar', ['beerAndWine'], 'CLUB, WINE, BEER, TAP, PLACE', {
    unlessFood: true,
  }),

  rule('convenience_store', SHOPS, words.CONVENIENCE),
  rule('grocery', [...SHOPS, 'beerAndWine'], words.GROCERIES, {
    unlessFood: true,
  }),
  rule('convenience_store', ['beerAndWine'], `${words.CONVENIENCE}, STORE`, {
    unlessFood: true,
  }),
  rule('liquor_store', SHOPS, words.BOTTLE_SHOPS),
  rule('restaurant', SHOPS, words.EATING_PLACES, {
    unless: ['MARKET, STORE, DELI'],
  }),
];

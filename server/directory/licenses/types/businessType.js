import { wordsOf } from '../../geocoding/capitalWords.js';
import { NAME_RULES } from './nameRules.js';

const classes = (groups) =>
  new Map(
    Object.entries(groups).flatMap(([kind, codes]) =>
      codes.split(' ').map((code) => [code, kind]),
    ),
  );

const MAKERS = classes({
  brewery: 'BW B BA BP BN BS U',
  distillery: 'D',
  winery: 'G DS',
});

// What a permit lets its holder do, in the order that decides for a business
// with several.
const TRADES = {
  wholesale: 'BB BC W X LX BI',
  supplier: 'S',
  package: 'P',
  drinks: 'MB RM N NB',
  beerAndWine: 'BG BE',
  takeAway: 'BQ BF Q',
  lodge: 'NE',
};
const TRADE_OF = classes(TRADES);

// The type when the name tells nothing.
const USUAL_TYPES = {
  beerAndWine: 'restaurant',
  drinks: 'bar',
  lodge: 'other',
  package: 'liquor_store',
  supplier: 'distributor',
  takeAway: 'convenience_store',
  wholesale: 'distributor',
};

export const makerType = ({ certificates, permit }) =>
  MAKERS.get(permit.class) ??
  (certificates.includes('BP') ? 'brewery' : undefined);

function typeByName(name, trade) {
  const words = wordsOf(name).join(' ');
  return NAME_RULES.find(
    (rule) => rule.trades.includes(trade) && rule.matches(words),
  );
}

// Owners are often shells ("Lone Star Beverage LLC") that say nothing of the place.
const typeByOwner = (name, trade) =>
  typeByName(name.replace(/\b(?:beverages?|catering|foods?)\b/gi, ''), trade);

/**
 * The type of the business that has these licenses, the best first: from their
 * classes and certificates, then from its names.
 */
export function businessType(licenses) {
  const maker = licenses.map(makerType).find(Boolean);
  if (maker) return maker;
  const [{ ownerName, permit, tradeName }] = licenses;
  // Permits that have lapsed say what the place was, not what it is.
  const held = licenses.filter((one) => one.permit.status === permit.status);
  const trade = Object.keys(TRADES).find((kind) =>
    held.some((one) => TRADE_OF.get(one.permit.class) === kind),
  );
  if (!trade) return 'other';
  const rule = typeByName(tradeName, trade) ?? typeByOwner(ownerName, trade);
  const servesFood =
    (trade === 'drinks' || trade === 'beerAndWine') &&
    held.some(
      (one) => one.certificates.includes('FB') || one.permit.class === 'RM',
    );
  if (servesFood && (!rule || rule.unlessFood)) return 'restaurant';
  return rule?.type ?? USUAL_TYPES[trade];
}

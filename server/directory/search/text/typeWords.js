// What people call each type of business, in English and Spanish, as plain text.
// Each is `singular/plural`.
const NAMES = {
  bar: 'bar/bars, bar/bares',
  brewery: `brewery/breweries, brewpub/brewpubs, microbrewery/microbreweries,
    cerveceria/cervecerias`,
  convenience_store: `convenience store/convenience stores,
    gas station/gas stations, gasolinera/gasolineras,
    tienda de conveniencia/tiendas de conveniencia`,
  distillery: 'distillery/distilleries, destileria/destilerias',
  distributor: `distributor/distributors, wholesaler/wholesalers,
    distribuidor/distribuidores, distribuidora/distribuidoras`,
  grocery: `grocery store/grocery stores, grocery/groceries,
    supermarket/supermarkets, supermercado/supermercados,
    tienda de abarrotes/tiendas de abarrotes`,
  liquor_store: `liquor store/liquor stores, package store/package stores,
    licoreria/licorerias, tienda de licores/tiendas de licores`,
  restaurant: 'restaurant/restaurants, restaurante/restaurantes',
  sports_venue: `sports venue/sports venues, stadium/stadiums, estadio/estadios,
    centro deportivo/centros deportivos`,
  winery: `winery/wineries, vinicola/vinicolas, vineria/vinerias,
    vinedo/vinedos, bodega de vino/bodegas de vino`,
};

const LINKS = [[], ['in'], ['near'], ['en'], ['de'], ['cerca', 'de']];

// By first word, the longest first. "Bars in" is one way to say "bars".
const KINDS = new Map();
for (const [type, names] of Object.entries(NAMES)) {
  for (const forms of names.split(/,\s*/)) {
    forms.split('/').forEach((form, place) => {
      const [first, ...rest] = form.split(' ');
      const ways = LINKS.map((link) => ({
        isPlural: place > 0,
        type,
        words: [first, ...rest, ...link],
      }));
      const all = [...(KINDS.get(first) ?? []), ...ways];
      KINDS.set(
        first,
        all.sort((a, b) => b.words.length - a.words.length),
      );
    });
  }
}

/** Where a query's words name a type: `{ firstWord, isPlural, nextWord, type }`. */
export function kindsIn(words) {
  const kinds = [];
  words.forEach((word, firstWord) => {
    const kind = KINDS.get(word)?.find((one) =>
      one.words.every((wanted, i) => words[firstWord + i] === wanted),
    );
    if (!kind) return;
    const { isPlural, type } = kind;
    const nextWord = firstWord + kind.words.length;
    kinds.push({ firstWord, isPlural, nextWord, type });
  });
  return kinds;
}

/** Words that say what sort of place it is, or join others, and never which place. */
export const TRADE_WORDS = new Set(
  `a and at by de del el en for in la las le los my n near no of on the to y
  co company corp corporation enterprises group inc llc lp ltd tx texas usa
  big city country main new old east north south west downtown st street
  ale bar bars beer beers beverage beverages brew brewery breweries brewhouse
  brewing brewpub cantina cellars cerveceria cider club cocktail cocktails
  distillery distilling ice icehouse liquor liquors lounge nightclub pub saloon
  spirits sports tap taphouse taproom tavern vineyard vineyards wine wines winery
  bakery barbecue bbq bistro burger burgers cafe catering chicken cocina coffee
  cuisine deli diner eatery food foods grill grille house kitchen mariscos patio
  pizza pizzeria restaurant restaurante restaurants ristorante room seafood
  smokehouse steak steakhouse sushi taco tacos taqueria wings
  american asian chinese indian italian japanese mex mexican tex thai
  center convenience express gas grocery hall hotel inn market mart place shop
  station stop store stores suites supermarket`.split(/\s+/),
);

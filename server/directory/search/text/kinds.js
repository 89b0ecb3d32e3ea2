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

// What the rest of the sample is made of. Only the cities and ZIPs are real.
const list = (text) => text.split(/,\s*/);

/** city -> [how many businesses, its ZIPs] */
export const CITIES = {
  Austin: [88, '78701 78702 78703 78704 78705 78722 78745 78751 78756 78757'],
  Houston: [55, '77002 77003 77004 77006 77007 77008 77019 77098'],
  Dallas: [44, '75201 75204 75206 75208 75219 75226'],
  'San Antonio': [44, '78204 78205 78209 78210 78212 78215'],
  'Fort Worth': [33, '76102 76104 76107 76110 76164'],
  'El Paso': [22, '79902 79903 79912 79925'],
  Lubbock: [11, '79401 79410 79411'],
  Amarillo: [11, '79101 79106 79109'],
  Waco: [11, '76701 76707 76710'],
  McAllen: [11, '78501 78504'],
  Fredericksburg: [11, '78624'],
};

export const ADJECTIVES = list(
  'Velvet, Wandering, Midnight, Whistling, Bashful, Marigold, Drowsy, Tin, Indigo, Dapper, Moonlit, Barefoot, Clockwork, Polka Dot, Gingham, Yodeling, Origami, Juggling, Turquoise, Stargazing, Waltzing, Peppermint',
);

export const NOUNS = list(
  'Jackalope, Roadrunner, Javelina, Mockingbird, Tumbleweed, Horned Toad, Bluebonnet, Coyote, Firefly, Catfish, Windmill, Ocelot, Pelican, Longhorn, Prairie Dog, Cicada, Grackle, Possum, Tortoise',
);

export const STREETS = list(
  'Jackalope St, Storybook Ln, Daydream Blvd, Tall Tale Rd, Paper Lantern Ave, Whistlestop Loop, Mirage Mesa Dr, Pecan Whistle Rd, Moonbeam Pkwy, Calle Imaginaria, Fable Creek Dr, Lullaby Ridge Trl, Make Believe Ave, Wishbone Way',
);

/** [permit class, endings of the name]. Businesses take these in turn. */
export const KINDS = [
  ['MB', 'Saloon, Tavern, Lounge, Cocktail Bar'],
  ['MB', 'Grill, Kitchen, Steakhouse'],
  ['P', 'Liquor, Wine & Spirits, Bottle Shop'],
  ['BW', 'Brewing Co., Brewery, Aleworks'],
  ['BQ', 'Quick Stop, Fuel Stop, Corner Store'],
  ['BG', 'Cafe, Taqueria, Pizza Kitchen'],
  ['BQ', 'Grocers, Supermarket'],
  ['G', 'Vineyards, Winery, Cellars'],
  ['MB', 'Ballpark, Arena, Stadium'],
  ['MB', 'Icehouse, Pub, Sports Bar'],
  ['D', 'Distilling Co., Distillery'],
  ['BG', 'Smokehouse, Diner, Bistro'],
  ['BB', 'Distributing, Beverage Supply'],
  ['MB', 'Hotel, Cinema'],
].map(([permitClass, endings]) => [permitClass, list(endings)]);

export const CHAIN = {
  class: 'BQ',
  ownerName: 'Pronto Possum Stores Inc.',
  tradeName: 'Pronto Possum Quick Stop',
};

export const INACTIVE_STATUSES = list(
  'Expired - Original Required, Expired - Original Required, Surrendered, Suspended, Temporarily Surrendered, Cancelled',
);

export const CASES = [
  ['Sale to a minor', 'Civil penalty of $2,400'],
  ['Sale to an intoxicated person', 'Permit suspended for 8 days'],
  ['Sale during prohibited hours', 'Civil penalty of $1,500'],
  ['Breach of the peace not reported', 'Written warning'],
  ['Required sign not posted', 'Written warning'],
];

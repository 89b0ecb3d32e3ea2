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

const SERVING = ['drinks', 'beerAndWine'];
const rule = (type, trades, words, more) => ({
  pattern: new RegExp(`\\b(?:${words})S?\\b`),
  trades,
  type,
  ...more,
});
export const NAME_RULES = [
  rule('other', SERVING, 'HOTEL|CINEMA|THEATER|INN'),
  rule('sports_venue', SERVING, 'STADIUM|ARENA|BALLPARK|GOLF|LANES|SPEEDWAY'),
  rule('restaurant', SERVING, 'GRILL|CAFE|KITCHEN|RESTAURANT'),
  rule('bar', SERVING, 'BAR|SALOON|TAVERN|LOUNGE'),
  rule('grocery', ['takeAway'], 'GROCER|SUPERMARKET'),
];

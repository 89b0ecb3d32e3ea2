export default {
  aboutFeet: 'about {{feet}} ft',
  aboutMiles: 'about {{miles}} mi',
  alsoKnownAs: 'Also known as {{names}}',
  area: {
    address: 'At a known address',
    away: '{{distance}} away',
    city: 'Somewhere in {{city}}',
    notice:
      'These places are known only to their ZIP code, so the nearest may not be first. Type a name or street to find yours.',
    zip: 'Somewhere in ZIP {{zip}}',
  },
  box: 'Search by name, owner, city or permit number',
  boxHint: 'Name, owner, city or permit',
  businesses_one: '{{count, number}} business',
  businesses_other: '{{count, number}} businesses',
  cases_one: '{{count, number}} public case',
  cases_other: '{{count, number}} public cases',
  city: {
    choose: 'Choose a city',
    chooseText: 'Tap a suggestion above, or keep typing.',
    hint: 'City or ZIP code',
    label: 'City',
    why: {
      denied: 'Location is off for this app. Enter a city instead.',
      unavailable: 'Your location could not be found. Enter a city instead.',
    },
  },
  cityInstead: 'List {{city}} instead',
  clear: 'Clear search',
  close: {
    count_one: '{{count}} close match',
    count_other: '{{count}} close matches',
    only: 'No exact match',
    text: 'A sign often differs from its license. Check the street.',
    title: 'Close matches',
  },
  failed: 'Search is not available',
  hidden: {
    all: {
      lift: 'Turn off the filters',
      text_one: 'Together, the filters hide {{count, number}} match.',
      text_other: 'Together, the filters hide {{count, number}} matches.',
    },
    city: {
      lift: 'Search all of Texas',
      text_one: '{{count, number}} match is outside {{name}}.',
      text_other: '{{count, number}} matches are outside {{name}}.',
    },
    filter: {
      lift: 'Turn off “{{name}}”',
      text_one: 'The filter “{{name}}” hides {{count, number}} match.',
      text_other: 'The filter “{{name}}” hides {{count, number}} matches.',
    },
    range: {
      lift: 'Search all of Texas',
      text_one: '{{count, number}} match is over 25 miles away.',
      text_other: '{{count, number}} matches are over 25 miles away.',
    },
  },
  inCity: 'in {{city}}',
  inRange: 'within 25 miles',
  lastSearch: 'Your last search: {{search}}',
  latestCase: 'Latest: {{category}}, {{day}}',
  latestFormerCase:
    'Latest, before the permit changed hands: {{category}}, {{day}}',
  list: 'List',
  locating: 'Finding your location',
  map: 'Map',
  miles: '{{miles}} mi',
  namesInstead: 'Search names instead',
  nearMe: 'Near me',
  noAddress: 'No address on file',
  none: {
    inRange:
      'Near me looks only within 25 miles. You can report a place even if it has no license.',
    text: 'Try its street, or turn off a filter. You can report a place even if it has no license.',
    title: 'No licensed businesses match.',
  },
  order: {
    isNewest: 'newest case first',
    nearest: 'Show nearest first',
    newest: 'Show newest first',
    usual: 'Show the usual order',
  },
  saved: {
    earlier:
      'This search needs a connection. Below is an earlier one ({{search}}), saved {{when}}.',
    last: 'Below is your last search ({{search}}), saved {{when}}.',
    these: 'These results were saved {{when}}.',
  },
  searching: 'Searching…',
  start: {
    text: 'Type the name on the sign, an owner, a street, a city or a permit number, or choose a filter.',
    title: 'Find a licensed business',
    tooShort: 'Type at least {{min}} characters.',
  },
  there: {
    again: 'Look again',
    approximate:
      'This device gave only an approximate location, so check the street.',
    ask: 'I am there now',
    choose: 'These are the nearest. Tap the one where it happened.',
    hint: 'Lists the nearest businesses. Your position is not added to the report.',
    keep: 'Keep',
    rough:
      'Some are known only to their ZIP code, so a nearer one may be missing. If it is, find it by its name or street.',
    troubles: {
      denied:
        'Location is off for this app. Find the business, or type a place.',
      none: 'No active business is within 25 miles. Find the business, or type a place.',
      offline:
        'The nearest businesses could not be loaded. Try again, or type a place.',
      unavailable:
        'Your location could not be found. Try again, find the business, or type a place.',
    },
  },
  typeInstead: 'List this type instead',
  unlisted: 'Report a place that is not listed',
  withCases: 'Has public cases',
};

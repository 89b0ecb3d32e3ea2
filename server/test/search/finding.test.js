import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { indexOf } from '../support/searchIndex.js';

// Each name, then ways that people type it.
const TYPED = [
  [
    'Chuy’s',
    'chuys',
    "chuy's",
    'CHUY’S',
    'chuy‘s',
    'chuy`s',
    'chuy s',
    'chuy llano',
  ],
  ['Peña Blanca', 'pena', 'peña', 'pen\u0303a blanca', 'PENA BL'],
  ['Cafe Ole', 'café olé'],
  ['HEB FOOD STORE #052', 'h-e-b', 'h.e.b.', 'H E B', 'heb 52', 'heb #0052'],
  ['H.E.B. CENTRAL MARKET', 'heb central', 'centralmarket'],
  [
    '7-ELEVEN #35437A',
    '7 eleven',
    '7eleven',
    '711',
    '7-11',
    '7/11',
    'seven eleven',
    '7 elev',
  ],
  [
    'WAL-MART SUPERCENTER',
    'walmart',
    'walm',
    'wal mart super center',
    'wamlart',
  ],
  ['QUIKTRIP', 'quik trip', 'quick trip', 'quicktrip'],
  ["BUC-EE'S", 'bucees', 'buc ees', 'buckees'],
  ["P F CHANG'S", 'pf changs', 'p.f. chang', 'pfchangs'],
  [
    'Rock & Roll Sushi',
    'rock and roll',
    'rock n roll',
    'rockandroll',
    'rockroll',
    'rock &',
  ],
  ['The Salty Dog Bar & Grill', 'thesaltydogbargrill', 'saltydogbargrill'],
  ['Salt and Time', 'salt & time', 'salt&time', 'salt time'],
  ['Ft. Griffin Saloon', 'fort griffin', 'ft griffin', 'fortgriffin'],
  ['Saint Arnold Brewing Company', 'st arnold', 'st. arnold brewing co'],
  ['St Elmo Brewing', 'saint elmo'],
  ['The Tavern', 'tavern', 'the tavern', 'thetavern'],
  ['Ginger Man', 'the ginger man', 'gingerman', 'man ginger'],
  ["Carl's Bar-B-Q", 'carls bbq', 'carls barbecue'],
  ['Smørrebrød™ Haus', 'smorrebrod haus'],
  ['寿司 Corner', '寿司'],
  [
    'Whataburger',
    'whatburger',
    'whataburgger',
    'whatabruger',
    'whatavurger',
    'qhataburger',
    'whatbur',
  ],
  ['Taco Cabana', 'tako cabana', 'tco cabana', 'tacoc abana', 'tcao'],
];

describe('a name is found however it is typed', async () => {
  const { names } = await indexOf(TYPED.map(([name]) => name));
  for (const [name, ...queries] of TYPED) {
    it(name, () => {
      for (const q of queries) assert.ok(names(q).includes(name), q);
    });
  }
});

describe('the other fields', async () => {
  const { names } = await indexOf([
    {
      address: '400 E 6th Street',
      city: 'Fort Worth',
      legacyNumber: 'MB494696',
      number: '100000351',
      ownerName: 'Ramona Quill',
      tradeName: 'Wanted',
      zip: '76102',
    },
    { address: '9 S Pecan St', tradeName: 'Third' },
    { address: '4767 S R L Thornton Fwy', tradeName: 'Fourth' },
    { address: '12 3rd Ave', legacyNumber: 'N 040137', tradeName: 'Another' },
  ]);
  const finds = (name, ...queries) => {
    for (const q of queries) assert.deepEqual(names(q), name ? [name] : [], q);
  };

  it('finds by owner, street and city', () =>
    finds(
      'Wanted',
      'quill',
      '6th st',
      'east sixth',
      'wanted ft worth',
      'wanted, Fort Worth, TX 76102',
    ));

  it('finds by either permit number', () => {
    finds(
      'Wanted',
      'MB 494696',
      'mb-0494696',
      '494696',
      'mb4946',
      '100000351',
      '100000351.0',
      '100 000 351',
      'MB 100000351',
      'wanted 494696',
    );
    finds('Another', 'N40137', 'n 040137', '040137');
  });

  it('matches no number by typo', () =>
    finds(
      null,
      'MB 494697',
      'MC494696',
      '100000315',
      '10000351',
      '401 e 6th',
      '123',
    ));

  it('finds a street by its initials', () =>
    finds('Fourth', 's r l thornton', 'R.L. Thornton Freeway'));

  it('takes no direction for the start of a street', () => finds(null, 'spec'));

  it('needs every word, and only the last may be unfinished', () =>
    finds(null, 'wanted llano', 'wa quill', 'wanted zebra', '?!'));
});

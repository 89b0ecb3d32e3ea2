import fc from 'fast-check';
import {
  expiresSoon,
  peopleOf,
  searchIn,
  sortLinks,
  textsOfLink,
  textsOfPerson,
} from '../src/stores/account/linkLists.js';

const link = (permitNumber, tradeName, more) => ({
  business: { address: '12 W 6th St', city: 'Austin', tradeName },
  permitClass: 'MB',
  permitNumber,
  permitStatus: 'active',
  state: 'linked',
  ...more,
});
const numbersOf = (links) => links.map(({ permitNumber }) => permitNumber);

test('waiting claims come first, then permits that are not active, the last used, and revoked links last', () => {
  const links = [
    link('1', 'Zydeco', { state: 'pending' }),
    link('8', 'Wisteria', { permitStatus: 'suspended' }),
    link('6', 'Alamo', { permitStatus: 'expired' }),
    link('2', 'Yucca'),
    link('3', 'Mesquite'),
    link('4', 'agave'),
    link('5', 'Bluebonnet'),
    link('7', 'Abilene', { state: 'revoked' }),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(links, { minLength: 8 }), (shuffled) => {
      expect(sortLinks(shuffled, ['7', '2', '3'])).toEqual(links);
    }),
    { numRuns: 20, seed: 1 },
  );
});

test('a link is found by words of its name, place and number, however typed', () => {
  const find = searchIn(
    [link('101', 'Peña’s'), link('202', 'H-E-B #12')],
    textsOfLink,
  );
  for (const typed of ["pena's", 'PEÑAS austin', ' mb 101 ', 'MB101']) {
    expect(numbersOf(find(typed))).toEqual(['101']);
  }
  expect(numbersOf(find('heb 6th'))).toEqual(['202']);
  expect(numbersOf(find(''))).toEqual(['101', '202']);
  expect(find('heb dallas')).toEqual([]);
});

test('a person is listed once, and is removed once for each holder', () => {
  const sam = (id) => ({ displayName: 'Sam Peña', email: 'sam@a.example', id });
  const ana = {
    displayName: '',
    email: 'ana@a.example',
    id: 'd',
    removable: false,
  };
  const people = peopleOf([
    link('1', 'Yucca', { employees: [sam('a')], permitHolderId: 'h1' }),
    link('2', 'Agave', { holders: [sam('b'), ana], permitHolderId: 'h1' }),
    link('3', 'Alamo', { employees: [sam('c')], permitHolderId: 'h2' }),
  ]);
  expect(
    people.map(({ linkIds, removable, role }) => [
      role,
      removable,
      [...linkIds.values()],
    ]),
  ).toEqual([
    ['holder', false, ['d']],
    ['holder', true, ['b', 'c']],
  ]);
  expect(searchIn(people, textsOfPerson)('pena alamo')).toEqual([people[1]]);
});

test('an active permit is warned of from 60 days before its last day', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 23, 30) });
  const warns = (permitExpiresAt, permitStatus = 'active') =>
    expiresSoon({ permitExpiresAt, permitStatus });
  const days = ['2027-01-14', '2027-01-15', '2027-03-16', '2027-03-17', null];
  expect(days.map((day) => warns(day))).toEqual([
    false,
    true,
    true,
    false,
    false,
  ]);
  expect(warns('2027-02-01', 'cancelled')).toBe(false);
  jest.useRealTimers();
});

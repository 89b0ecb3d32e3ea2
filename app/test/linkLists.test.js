import fc from 'fast-check';
import {
  expiresSoon,
  finderOf,
  inUsefulOrder,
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

test('waiting claims come first, then the last used, and revoked links last', () => {
  const links = [
    link('1', 'Zydeco', { state: 'pending' }),
    link('2', 'Yucca'),
    link('3', 'Mesquite'),
    link('4', 'agave'),
    link('5', 'Bluebonnet'),
    link('6', 'Alamo', { permitStatus: 'expired' }),
    link('7', 'Abilene', { state: 'revoked' }),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(links, { minLength: 7 }), (shuffled) => {
      expect(inUsefulOrder(shuffled, ['7', '2', '3'])).toEqual(links);
    }),
    { numRuns: 20, seed: 1 },
  );
});

test('a link is found by words of its name, place and number, however typed', () => {
  const find = finderOf([link('101', 'Peña’s'), link('202', 'H-E-B #12')]);
  for (const typed of ["pena's", 'PEÑAS austin', ' mb 101 ', 'MB101']) {
    expect(numbersOf(find(typed))).toEqual(['101']);
  }
  expect(numbersOf(find('heb 6th'))).toEqual(['202']);
  expect(numbersOf(find(''))).toEqual(['101', '202']);
  expect(find('heb dallas')).toEqual([]);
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

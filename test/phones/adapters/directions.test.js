import { Linking, Platform } from 'react-native';
import { openDirections } from '../../../app/src/device/directions.js';
import { phone } from '../../support/phone/index.js';

const BAR = {
  address: '12 Elm St #4',
  city: 'Austin',
  lat: 30.25,
  locationPrecision: 'address',
  lon: -97.75,
  state: 'TX',
  tradeName: 'Salt & Lime (East)',
  zip: '78701',
};
const ADDRESS = '12%20Elm%20St%20%234%2C%20Austin%2C%20TX%2C%2078701';

beforeEach(phone.reset);

test.each([
  [
    'an exact pin goes by its coordinates',
    BAR,
    {
      android: 'geo:30.25,-97.75?q=30.25,-97.75(Salt%20%26%20Lime%20East)',
      ios: 'maps:?daddr=30.25,-97.75',
    },
  ],
  [
    'an approximate pin goes with its street address',
    { ...BAR, locationPrecision: 'zip' },
    {
      android: `geo:30.25,-97.75?q=${ADDRESS}`,
      ios: `maps:?daddr=${ADDRESS}&sll=30.25,-97.75`,
    },
  ],
  [
    'a business with no pin goes by its address',
    { ...BAR, lat: null, locationPrecision: 'none', lon: null },
    {
      android: `geo:0,0?q=${ADDRESS}`,
      ios: `maps:?daddr=${ADDRESS}`,
    },
  ],
])('%s', async (title, business, links) => {
  await openDirections(business);

  expect(phone.openedLinks()).toEqual([links[Platform.OS]]);
});

test.each([
  ['2000 N STEMMONS FWY INCLUDING 2050 AND 2100', '2000 N STEMMONS FWY'],
  ["5100 BELT LINE ROAD '740'", '5100 BELT LINE ROAD'],
  ['LOVE FIELD, 8008 HERB KELLEHER WAY STE C2546', '8008 HERB KELLEHER WAY'],
  ['11510 SPACE CENTER BLVD #G', '11510 SPACE CENTER BLVD #G'],
  ['9 W Old Space Center Blvd Space 4', '9 W Old Space Center Blvd'],
  ['3426 W, Kingsley Rd.', '3426 W Kingsley Rd.'],
  ['305 W, FM1382 suite 114', '305 W FM1382'],
  ['ONE ALLEN CENTER, 6TH FLOOR, 340 WEST DALLAS', '340 WEST DALLAS'],
  ['THE TERMINAL BUILDING 8008 CEDAR WAY', '8008 CEDAR WAY'],
  ['105 MILES WAY STE 105', '105 MILES WAY'],
  ['HWY 80 E', 'HWY 80 E'],
  ['HWY 146 EAST SIDE 3 MI NORTH', 'HWY 146 EAST SIDE 3 MI NORTH'],
])('%s is handed over as %s', async (address, street) => {
  await openDirections({ ...BAR, address, locationPrecision: 'zip' });

  expect(decodeURIComponent(phone.openedLinks()[0])).toContain(
    `=${street}, Austin, TX`,
  );
});

test('the link opens although canOpenURL says no', async () => {
  await openDirections(BAR);

  const [link] = phone.openedLinks();
  expect(await Linking.canOpenURL(link)).toBe(false);
});

test('it rejects when no app takes the link', async () => {
  phone.removeMapsApp();

  await expect(openDirections(BAR)).rejects.toThrow('Could not open');
});

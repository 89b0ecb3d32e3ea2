import {
  fireEvent,
  render as renderAlone,
  screen,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { project } from '../../rules/geometry.js';
import BusinessMap from '../src/components/map/BusinessMap.js';
import MiniMap from '../src/components/map/MiniMap.js';
import {
  scaleBar,
  whereabouts,
} from '../src/components/map/outline/measures.js';
import { StoresContext } from '../src/stores/context.js';

const EL_PASO = { lat: 31.76, lon: -106.49 };
const pin = (id, lat, lon) => ({
  address: `${id} St`,
  id,
  lat,
  lon,
  tradeName: `Bar ${id}`,
});
const PINS = [
  pin('A', 30.25, -97.75),
  pin('B', 30.25, -97.75),
  pin('C', 30.3, -97.7),
  pin('D', EL_PASO.lat, EL_PASO.lon),
];

// A server that has yet to answer.
const stores = { directory: { streets: () => new Promise(() => {}) } };
const wrapper = (props) => <StoresContext {...props} value={stores} />;
const render = (element) => renderAlone(element, { wrapper });

const marker = (name) => screen.getByRole('button', { name });
const platformMaps = () => screen.UNSAFE_queryAllByType('RNMapsMapView');

function show(props) {
  const onSelect = jest.fn();
  const map = (more) => (
    <BusinessMap onSelect={onSelect} pins={PINS} {...props} {...more} />
  );
  render(map());
  return { onSelect, update: (more) => screen.rerender(map(more)) };
}

test('a cluster zooms in, pins on one spot open together, and a pin alone', () => {
  const { onSelect } = show();

  fireEvent.press(marker('3 businesses, zoom in'));
  fireEvent.press(marker('Bar C, C St'));
  fireEvent.press(marker('2 businesses at one spot'));

  expect(onSelect.mock.calls).toEqual([[[PINS[2]]], [PINS.slice(0, 2)]]);
  expect(screen.queryByRole('button', { name: /Bar D/ })).toBeNull();
});

test('a redraw leaves the view alone, and new results move it', () => {
  const { update } = show();
  fireEvent.press(marker('3 businesses, zoom in'));

  update({ pins: [...PINS], selectedId: 'C' });
  expect(marker('Bar C, C St')).toBeTruthy();

  update({ pins: PINS.slice(3) });
  expect(marker('Bar D, D St')).toBeTruthy();
});

test('the pins that a pan brings leave the view alone', () => {
  const onView = jest.fn();
  const pins = [{ ...PINS[0], locationPrecision: 'street' }];
  const { update } = show({ around: pins, isOnStreets: true, onView, pins });
  onView.mockClear();

  update({ pins: [] });
  expect(onView).not.toHaveBeenCalled();
});

test('a pin counts for all that it stands for, and names their public cases', () => {
  const group = { ...PINS[0], count: 40, violationCount: 3 };
  show({
    pins: [
      group,
      { ...PINS[3], bounds: [-106.6, 31.7, -106.4, 31.8], count: 1200 },
    ],
  });

  expect(marker('40 businesses at one spot, 3 public cases')).toBeTruthy();
  expect(marker('1,200 businesses, zoom in')).toBeTruthy();
});

test('the map shows where the user is', () => {
  show({ here: EL_PASO });

  if (Platform.OS === 'ios')
    expect(platformMaps()[0].props.showsUserLocation).toBe(true);
  else expect(screen.getByRole('img', { name: 'You are here' })).toBeTruthy();
});

test('a given center wins over the pins', () => {
  show({ center: EL_PASO });

  expect(marker('Bar D, D St')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /businesses/ })).toBeNull();
});

test("an Android build with no key never mounts Google's map", () => {
  show({ pins: [] });
  const expected = Platform.OS === 'ios' ? 1 : 0;
  expect(platformMaps()).toHaveLength(expected);

  render(<MiniMap business={PINS[0]} />);
  expect(platformMaps()).toHaveLength(expected);
});

if (Platform.OS === 'ios') {
  test("the platform map's tap clears the selection, unless it was on a marker", () => {
    const { onSelect } = show();
    const tap = (latitude, longitude) =>
      fireEvent.press(platformMaps()[0], {
        nativeEvent: { coordinate: { latitude, longitude } },
      });

    tap(EL_PASO.lat, EL_PASO.lon);
    expect(onSelect).not.toHaveBeenCalled();
    tap(34, -102);
    expect(onSelect.mock.calls).toEqual([[[]]]);
  });
}

test('the mini map shows an area when the position is approximate, and nothing without one', () => {
  const areas = (locationPrecision) => {
    render(<MiniMap business={{ ...PINS[0], locationPrecision }} />);
    screen.getByRole('img', { name: 'Map showing Bar A' });
    return screen.UNSAFE_root.findAll(({ props }) => props.strokeWidth === 2)
      .length;
  };
  expect(areas('address')).toBe(0);
  expect(areas('zip')).toBeGreaterThan(0);

  render(<MiniMap business={{ lat: null, locationPrecision: 'none' }} />);
  expect(screen.toJSON()).toBeNull();
});

test('the outline map knows where it is and how large a mile is', () => {
  expect(whereabouts(project({ lat: 30.2747, lon: -97.7404 }))).toBe(
    'Near Austin, Travis County',
  );
  expect(whereabouts(project({ lat: 27, lon: -95 }))).toBeUndefined();

  // At zoom 12 and 30 degrees north, a point is 33.1 meters.
  const { text, width } = scaleBar(
    { ...project({ lat: 30, lon: -97 }), zoom: 12 },
    80,
  );
  expect([text, Math.round(width)]).toEqual(['1 mi', 49]);
});

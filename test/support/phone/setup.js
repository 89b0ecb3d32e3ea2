import { dropConnections } from './networking.js';
import { removeFolders, resetState, state } from './state.js';

// Only what is native is replaced. The libraries' JavaScript runs for real.

const standIn = (file) => jest.requireActual(`./${file}`);
const esModule = (exports) => ({ __esModule: true, ...exports });

jest.doMock('react-native/Libraries/BatchedBridge/NativeModules', () =>
  esModule({
    default: {
      ...jest.requireActual(
        '@react-native/jest-preset/jest/mocks/NativeModules',
      ).default,
      ...standIn('nativeModules.js').nativeModules,
    },
  }),
);

// The preset replaces these whole.
for (const name of ['AppState/AppState', 'Linking/Linking']) {
  const file = `react-native/Libraries/${name}`;
  jest.doMock(file, () => jest.requireActual(file));
}

jest.doMock(
  'react-native/Libraries/Components/AccessibilityInfo/AccessibilityInfo',
  () =>
    esModule({
      default: {
        ...jest.requireActual(
          '@react-native/jest-preset/jest/mocks/AccessibilityInfo',
        ).default,
        announceForAccessibility: (text) => state.announcements.push(text),
      },
    }),
);

jest.doMock('react-native-maps/src/specs/NativeComponentMapView', () => {
  const { mapCommands, NativeMapView } = standIn('views.js');
  return esModule({ Commands: mapCommands, default: NativeMapView });
});

jest.doMock(
  'react-native-safe-area-context/lib/commonjs/NativeSafeAreaProvider',
  () => standIn('views.js'),
);

// Rows are short, so that a whole page of them is drawn.
jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { SCREEN } = standIn('views.js');
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureFirstChildLayout: () => SCREEN,
    measureItemLayout: () => ({ ...SCREEN, height: 44 }),
    measureParentSize: () => SCREEN,
  };
});

// As on a phone: React Native's XMLHttpRequest, which axios then prefers.
Object.defineProperty(globalThis, 'XMLHttpRequest', {
  get: () =>
    jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
});

resetState();

afterAll(() => {
  dropConnections();
  removeFolders();
});

// Spares the journeys bookkeeping, by React and Jest, that no test reads.

// In development React makes an Error for each element, until it has counted too many.
Object.defineProperty(
  jest.requireActual('react')
    .__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

// Each use of one of these exports calls `require`, which Jest resolves anew.
jest.doMock('react-native', () => {
  const known = Object.create(null);
  return new Proxy(jest.requireActual('react-native'), {
    get: (all, name) => (known[name] ??= all[name]),
  });
});

// The preset's clock is a mock, which would record each of React's many calls.
performance.now = Date.now;

// `writeEdition` says what a kind is.

export const BUSINESSES = {
  name: 'businesses',
  tables: { businesses: 'id', permitKeys: 'key' },
};

export const STREETS = {
  cumulative: true,
  name: 'streets',
  tables: { streets: 'name' },
};

export const VIOLATIONS = { name: 'violations', tables: { violations: 'id' } };

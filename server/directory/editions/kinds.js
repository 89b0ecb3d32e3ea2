// `writeEdition` says what a kind is.

export const BUSINESSES = {
  name: 'businesses',
  tables: { businesses: 'id', permitKeys: 'key' },
};

export const ADDRESSES = {
  cumulative: true,
  name: 'addresses',
  tables: { addressPoints: 'name' },
};

export const STREETS = {
  cumulative: true,
  name: 'streets',
  tables: { addressRanges: 'zip', streetTiles: 'tile', streetFiles: 'file' },
};

export const VIOLATIONS = { name: 'violations', tables: { violations: 'id' } };

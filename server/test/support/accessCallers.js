// The kinds of caller in the access table, in the order in which they call. All
// but the last five stand in some way to the one permit of ./accessScene.js.
// `reviewer` has that permit's county, and `otherReviewer` another.
export const CALLERS = [
  'nobody',
  'citizen',
  'pending',
  'employee',
  'revoked',
  'revokedHolder',
  'otherHolder',
  'holder',
  'colleague',
  'otherReviewer',
  'reviewer',
  'supervisor',
  'readingToken',
  'writingToken',
];

export const everyone = (status) =>
  Object.fromEntries(CALLERS.map((caller) => [caller, status]));

export const agencyStaff = (status) => ({
  otherReviewer: status,
  readingToken: status,
  reviewer: status,
  supervisor: status,
  writingToken: status,
});

/** A service token belongs to no account, and is valid only under /admin. */
export const signedIn = (status) => ({
  ...everyone(status),
  nobody: 401,
  readingToken: 401,
  writingToken: 401,
});

export const only = (allowed) => ({ ...signedIn(403), ...allowed });

export const inAdmin = (allowed) => only({ ...agencyStaff(403), ...allowed });

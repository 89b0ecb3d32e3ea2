import { listReviewers } from '../people/accounts/queries.js';
import {
  addReviewer,
  NO_REVIEWER,
  removeReviewer,
  resetSecondFactor,
} from '../people/accounts/reviewers.js';
import { withDatabase, withExistingDatabase } from './withDatabase.js';

const roleOf = ({ counties, supervisor }) =>
  supervisor
    ? 'supervisor'
    : `reviewer for ${counties.join(', ') || 'all counties'}`;

export const add = withDatabase(async ({ db }, email, options) => {
  const role = await addReviewer(db, email, options);
  console.log(
    `${email} is a ${roleOf(role)}. A new reviewer sets up an authenticator app at the first sign-in.`,
  );
});

export const remove = withExistingDatabase(async ({ db }, email) => {
  await removeReviewer(db, email);
  console.log(`${email} is no longer a reviewer.`);
});

export const reset = withExistingDatabase(async ({ db }, email) => {
  await resetSecondFactor(db, email);
  console.log(
    `${email} is signed out, and sets up an authenticator app at the next sign-in.`,
  );
});

export const list = withExistingDatabase(async ({ db }) => {
  const reviewers = await listReviewers(db);
  for (const one of reviewers) console.log(`${one.email}\t${roleOf(one)}`);
  if (reviewers.length === 0) console.error(NO_REVIEWER);
});

import { addReviewer, removeReviewer } from '../people/accounts/reviewers.js';
import { withDatabase } from './withDatabase.js';

export const add = withDatabase(async ({ db }, email) => {
  await addReviewer(db, email);
  console.log(`${email} is a reviewer, and signs in like anyone.`);
});

export const remove = withDatabase(async ({ db }, email) => {
  await removeReviewer(db, email);
  console.log(`${email} is no longer a reviewer.`);
});

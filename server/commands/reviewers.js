import { addReviewer, removeReviewer } from '../review/reviewers.js';

export async function add({ db }, email) {
  await addReviewer(db, email);
  console.log(`${email} is a reviewer, and signs in like anyone.`);
}

export async function remove({ db }, email) {
  await removeReviewer(db, email);
  console.log(`${email} is no longer a reviewer.`);
}

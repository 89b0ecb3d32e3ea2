import { listTokens } from '../review/tokens/queries.js';
import { addToken, removeToken } from '../review/tokens/serviceTokens.js';
import { withDatabase, withExistingDatabase } from './withDatabase.js';

const rights = (mayWrite) => (mayWrite ? 'reads and writes' : 'reads');

export const add = withDatabase(async ({ db }, name, { write }) => {
  const token = await addToken(db, name, { write });
  console.error(`This token ${rights(write)} reports. It is shown only once.`);
  console.log(token);
});

export const remove = withExistingDatabase(async ({ db }, name) => {
  await removeToken(db, name);
  console.log(`The token “${name}” no longer works.`);
});

export const list = withExistingDatabase(async ({ db }) => {
  const tokens = await listTokens(db);
  for (const { createdAt, mayWrite, name } of tokens) {
    console.log([name, rights(mayWrite), createdAt].join('\t'));
  }
  if (tokens.length === 0) console.error('There are no tokens.');
});

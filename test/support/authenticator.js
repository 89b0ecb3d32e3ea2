import assert from 'node:assert/strict';
import { URI } from 'otpauth';
import { call } from './http.js';

const STEP_MS = 30_000;

/** An authenticator app that has scanned `uri`. Gives its code, `steps` from now. */
export const codeFrom = (uri, steps = 0) =>
  URI.parse(uri).generate({ timestamp: Date.now() + steps * STEP_MS });

const scanned = new Map();

/** Takes a reviewer's new token through the second factor, setting it up if need be. */
export async function giveSecondFactor(origin, token) {
  const { body } = await call(`${origin}/account`, { token });
  if (!['setup', 'code'].includes(body.secondFactor)) return;
  const post = (path, json) => call(`${origin}/auth/${path}`, { json, token });
  const isFirst = body.secondFactor === 'setup';
  if (isFirst)
    scanned.set(body.userId, (await post('second-factor/setup', {})).body.uri);
  // A code works once, and the next one is already good.
  const code = codeFrom(scanned.get(body.userId), isFirst ? 0 : 1);
  assert.equal((await post('second-factor', { code })).status, 204);
}

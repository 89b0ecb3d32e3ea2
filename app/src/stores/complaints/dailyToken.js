import { texasDay } from '../../../../rules/time.js';
import { newId } from '../../device/ids.js';
import { bestEffort } from '../StorageStore.js';

const KEY = 'deviceToken';

/** Returns a function that gives the day's random token for the daily limit. */
export default function dailyToken(storage) {
  let today;

  async function tokenFor(day) {
    const stored = await bestEffort(storage.get(KEY));
    if (stored?.day === day) return stored.token;
    const token = newId();
    await bestEffort(storage.set(KEY, { day, token }));
    return token;
  }

  return () => {
    const day = texasDay(Date.now());
    if (today?.day !== day) today = { day, token: tokenFor(day) };
    return today.token;
  };
}

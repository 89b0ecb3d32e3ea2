// Restores a release's database into DATA_DIR, for a server that runs on today's clock.
import { texasDay } from '../../../rules/time.js';
import { restoreDatabase } from './restoreDatabase.js';

await restoreDatabase(
  process.env,
  { sessions: { last_used_day: texasDay(Date.now()) } },
  process.argv[2],
);

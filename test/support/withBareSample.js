// Runs `liquor-search start` with the sample's businesses already in place, so that
// it adds none of the sample's reports. Tests can then count their own.
import { currentDataset } from '../../server/directory/licenses/queries.js';
import { connect } from '../../server/platform/db/connect.js';
import { readSettings } from '../../server/platform/settings.js';
import { loadSample } from '../../server/sample/loadSample.js';

const db = await connect(readSettings(process.env));
if (!(await currentDataset(db))) await loadSample(db);
await db.destroy();

await import('../../server/cli.js');

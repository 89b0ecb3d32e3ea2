// The process that runs one refresh, so that the server spends neither its time
// nor its memory on it. It is sent the settings, and answers with the outcome.
import { once } from 'node:events';
import { connect } from '../platform/db/connect.js';
import OperatorError from '../platform/OperatorError.js';
import { importLicenses } from '../directory/licenses/importLicenses.js';
import { licenseListeners } from '../licenseListeners.js';

// An import can be stopped at any point, so this one ends with its server.
process.on('disconnect', () => process.exit());

const [settings] = await once(process, 'message');
const db = await connect(settings);
try {
  const { report } = await importLicenses(db, settings.licenseSource, {
    appToken: settings.licenseAppToken,
    listeners: licenseListeners(settings),
  });
  process.send({ report });
} catch (error) {
  process.send(
    error instanceof OperatorError
      ? { refusal: error.message }
      : { crash: error.stack },
  );
}
await db.destroy();
process.disconnect();

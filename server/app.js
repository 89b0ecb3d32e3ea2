import Fastify, { LogController } from 'fastify';
import { MINUTE_MS } from '../rules/time.js';
import accountRoutes from './accounts/routes.js';
import breachReportRoutes from './breach-reports/routes.js';
import businessRoutes from './businesses/routes.js';
import complaintRoutes from './complaints/routes.js';
import { loadSecret } from './db/secret.js';
import healthRoutes from './health/routes.js';
import { isTrial } from './health/trial.js';
import licenseRefresh from './licenses/refreshPlugin.js';
import counterSweep from './limits/sweepJob.js';
import mail from './mail/plugin.js';
import pageRoutes from './pages/routes.js';
import permitLinkRoutes from './permit-links/routes.js';
import addressLimits from './plugins/addressLimits.js';
import { answerClientError } from './plugins/clientErrors.js';
import everyRequest from './plugins/everyRequest.js';
import problemReplies, { replyWithProblem } from './plugins/problemReplies.js';
import reference from './plugins/reference.js';
import schemas from './plugins/schemas.js';
import reviewRoutes from './review/routes.js';

const PLUGINS = [
  problemReplies,
  schemas,
  everyRequest,
  addressLimits,
  reference,
];

const JOBS = [mail, licenseRefresh, counterSweep];

const ROUTES = [
  businessRoutes,
  complaintRoutes,
  accountRoutes,
  permitLinkRoutes,
  breachReportRoutes,
  reviewRoutes,
  healthRoutes,
  pageRoutes,
];

/** Builds the server on a migrated database, which stays the caller's to close. */
export async function buildApp({ db, logger, settings }) {
  const app = Fastify({
    bodyLimit: 64 * 1024,
    childLoggerFactory: (parent) => parent,
    clientErrorHandler: answerClientError,
    frameworkErrors: replyWithProblem,
    // Even the time of a request can tie a report to a sign-in just before it.
    logController: new LogController({ disableRequestLogging: true }),
    loggerInstance: logger,
    // Building the search index of a large file is part of getting ready.
    pluginTimeout: 0,
    // Long enough for three photos on a poor connection.
    requestTimeout: 10 * MINUTE_MS,
    return503OnClosing: false,
    trustProxy: settings.trustProxy,
  });
  app.decorate('db', db);
  app.decorate('settings', settings);
  app.decorate('secret', await loadSecret(db));
  app.decorate('isTrial', () => isTrial(db, settings));

  for (const plugin of [...PLUGINS, ...JOBS, ...ROUTES]) app.register(plugin);
  return app;
}

import Fastify, { LogController } from 'fastify';
import { MINUTE_MS } from '../rules/time.js';
import accountRoutes from './people/accounts/routes.js';
import breachReportRoutes from './reports/breach-reports/routes.js';
import businessRoutes from './directory/search/routes.js';
import complaintRoutes from './reports/complaints/routes.js';
import { loadSecret } from './platform/db/secret.js';
import { watchVersion } from './platform/db/watchVersion.js';
import deletionRoute from './people/deletionRoute.js';
import healthRoutes from './health/routes.js';
import { isTrial } from './platform/trial.js';
import jobs from './jobs.js';
import mail from './platform/mail/plugin.js';
import pageRoutes from './pages/routes.js';
import permitLinkRoutes from './people/permit-links/routes.js';
import addressLimits from './platform/http/addressLimits.js';
import { answerClientError } from './platform/http/clientErrors.js';
import everyRequest from './platform/http/everyRequest.js';
import problemReplies, {
  replyWithProblem,
} from './platform/http/problemReplies.js';
import reference from './platform/http/reference.js';
import { compilersFactory } from './platform/http/schemas.js';
import reviewRoutes from './review/routes.js';
import streetRoutes from './directory/streets/routes.js';

const PLUGINS = [problemReplies, everyRequest, addressLimits, reference, mail];

const ROUTES = [
  businessRoutes,
  streetRoutes,
  complaintRoutes,
  accountRoutes,
  deletionRoute,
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
    // Three full photos take 16 minutes at 128 kbit/s. A stalled upload ends sooner.
    requestTimeout: 30 * MINUTE_MS,
    return503OnClosing: false,
    schemaController: { compilersFactory },
    trustProxy: settings.trustProxy,
  });
  app.decorate('db', db);
  app.decorate('databaseVersion', watchVersion(db, app.log));
  app.decorate('settings', settings);
  app.decorate('secret', await loadSecret(db));
  app.decorate('isTrial', () => isTrial(db, settings));

  for (const plugin of [...PLUGINS, jobs, ...ROUTES]) app.register(plugin);
  return app;
}

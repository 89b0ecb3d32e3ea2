import { describeOlderReports } from '../reports/cases/openCase.js';
import { KINDS } from '../reports/kinds.js';
import { confirmWriter, requireAgency, requireSupervisor } from './access.js';
import { addAuditRoute } from './auditRoute.js';
import { addDomainRoutes } from './domainRoutes.js';
import { addFeedRoute } from './finding/feedRoute.js';
import { addListRoutes } from './finding/listRoutes.js';
import { addLinkRoutes } from './linkRoutes.js';
import { addOverviewRoutes } from './overview/routes.js';
import { addViolationRoutes } from './violationRoutes.js';
import { addChangeRoutes } from './working/changeRoutes.js';
import { addEntryRoutes } from './working/entryRoutes.js';
import { addRecordRoutes } from './working/recordRoutes.js';
import { addReleaseRoute } from './working/releaseRoute.js';

/** For reviewers and service tokens, each with the reports that they may see. */
async function reportRoutes(app) {
  addListRoutes(app);
  addRecordRoutes(app);
  addChangeRoutes(app);
  addEntryRoutes(app);
  addOverviewRoutes(app);
  addFeedRoute(app);
}

/** These name people, decide who may act, or change what the public sees. */
async function supervisorRoutes(app) {
  // Before the body is read, and again once it has arrived.
  for (const hook of ['preParsing', 'preHandler']) {
    app.addHook(hook, async ({ account }) => requireSupervisor(account));
  }
  addLinkRoutes(app);
  addDomainRoutes(app);
  addViolationRoutes(app);
  addReleaseRoute(app);
  addAuditRoute(app);
}

export default async function reviewRoutes(app) {
  requireAgency(app, 'Review');
  app.addHook('preHandler', confirmWriter);
  app.addHook('onReady', () => describeOlderReports(app.db, KINDS));
  app.register(reportRoutes);
  app.register(supervisorRoutes);
}

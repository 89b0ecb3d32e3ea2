import { REPORT_KINDS } from '../../rules/review.js';
import { describeOlderReports } from '../reports/cases/openCase.js';
import { confirmWriter, requireAgency, requirePerson } from './access.js';
import { addAuditRoute } from './auditRoute.js';
import { addDomainRoutes } from './domainRoutes.js';
import { addFeedRoute } from './finding/feedRoute.js';
import { addListRoutes } from './finding/listRoutes.js';
import { addLinkRoutes } from './linkRoutes.js';
import { addOverviewRoutes } from './overview/routes.js';
import { addViolationRoutes } from './violationRoutes.js';
import { addEvidenceRoutes } from './working/evidenceRoutes.js';
import { addHistoryRoutes } from './working/historyRoutes.js';
import { addRecordRoutes } from './working/recordRoutes.js';

async function reportRoutes(app) {
  app.addHook('preHandler', confirmWriter);
  addListRoutes(app);
  for (const kind of REPORT_KINDS) {
    addRecordRoutes(app, kind);
    addHistoryRoutes(app, kind);
  }
  addEvidenceRoutes(app);
  addOverviewRoutes(app);
  addFeedRoute(app);
}

/** These name people or decide who may act, so no service token opens them. */
async function reviewersOwnRoutes(app) {
  app.addHook('preParsing', async ({ account }) => requirePerson(account));
  addLinkRoutes(app);
  addDomainRoutes(app);
  addViolationRoutes(app);
  addAuditRoute(app);
}

export default async function reviewRoutes(app) {
  requireAgency(app, 'Review');
  app.addHook('onReady', () => describeOlderReports(app.db));
  app.register(reportRoutes);
  app.register(reviewersOwnRoutes);
}

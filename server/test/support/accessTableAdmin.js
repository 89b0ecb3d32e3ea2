import { randomUUID } from 'node:crypto';
import { newComplaint } from '../../../test/support/complaints.js';
import { newBreachReport } from '../../../test/support/permitHolders.js';
import { agencyStaff, inAdmin } from './accessCallers.js';

// The rows of ./accessTable.js under /admin. A service token reads reports, and
// changes them only if it was made to write. It gets nothing that names people,
// decides who may act, or changes what the public sees. Whatever a route answers,
// `secretsOf` holds it to showing `otherReviewer` nothing of the scene's reports.

const reading = (path) => ({ expect: inAdmin(agencyStaff(200)), path });
const readingOne = (path) => ({
  expect: inAdmin({ ...agencyStaff(200), otherReviewer: 403 }),
  path,
});
const writing = (status, path, json) => ({
  expect: inAdmin({
    reviewer: status,
    supervisor: status,
    writingToken: status,
  }),
  json,
  path,
});
const supervisors = (path, json) => ({
  expect: inAdmin({ supervisor: 200 }),
  json,
  path,
});
const recasting = (row) => ({ ...row, recasts: true });

const onClaim = (action) =>
  recasting(supervisors((s) => `/admin/permit-links/${s.claimId}/${action}`));
const domainPath = (s) => `/admin/holders/${s.holderId}/domain`;
const aChange = () => ({ caseNumber: randomUUID() });
const aText = () => ({ text: 'Which door was it?' });

// Anyone at the agency may take a call, whatever its county.
const entering = (formOf) => ({
  expect: inAdmin({
    otherReviewer: 201,
    reviewer: 201,
    supervisor: 201,
    writingToken: 201,
  }),
  json: (s) => ({
    ...formOf(s),
    channel: 'phone',
    receivedAt: new Date().toISOString(),
  }),
});

function onReports(name, idOf) {
  const list = `/admin/${name}`;
  const at = (rest) => (s) => `${list}/${idOf(s)}${rest}`;
  const close = (s) =>
    s.callers.supervisor.request('PATCH', at('')(s), { outcome: 'referred' });
  return {
    [`GET ${list}`]: reading(),
    [`PATCH ${list}`]: writing(200, undefined, (s) => ({
      ...aChange(),
      ids: [idOf(s)],
    })),
    [`GET ${list}/:id`]: readingOne(at('?reporter=true')),
    [`PATCH ${list}/:id`]: writing(200, at(''), aChange),
    [`GET ${list}/:id/history`]: readingOne(at('/history')),
    [`POST ${list}/:id/notes`]: writing(201, at('/notes'), aText),
    [`POST ${list}/:id/messages`]: writing(201, at('/messages'), aText),
    [`POST ${list}/:id/printed`]: writing(204, at('/printed')),
    [`POST ${list}/:id/reopen`]: {
      ...writing(200, at('/reopen'), () => ({ reason: 'A new witness.' })),
      ready: close,
    },
  };
}

export const ADMIN_ACCESS = {
  ...onReports('complaints', (s) => s.complaintId),
  ...onReports('breach-reports', (s) => s.reportId),
  'POST /admin/complaints': entering(() => newComplaint()),
  'POST /admin/breach-reports': entering((s) => ({
    ...newBreachReport(s.permit),
    filerName: 'A caller',
  })),
  'GET /admin/complaints/:id/suggestions': readingOne(
    (s) => `/admin/complaints/${s.complaintId}/suggestions`,
  ),
  'GET /admin/photos/:photoId': readingOne((s) => `/admin/photos/${s.photoId}`),
  'GET /admin/businesses/:id/reports': reading(
    (s) => `/admin/businesses/${s.businessId}/reports`,
  ),
  'GET /admin/reports': reading(),
  'PATCH /admin/reports': writing(200, undefined, (s) => ({
    ...aChange(),
    ids: [s.complaintId, s.reportId],
  })),
  'POST /admin/undo/:id': {
    expect: inAdmin({ supervisor: 200 }),
    path: (s) => `/admin/undo/${s.undoId}`,
  },
  'GET /admin/reviewers': {
    expect: inAdmin({ otherReviewer: 200, reviewer: 200, supervisor: 200 }),
  },
  'GET /admin/counties': reading(),
  'GET /admin/queue': reading(),
  'GET /admin/stats': reading(),
  'GET /admin/changes': reading(),

  'POST /admin/releases': supervisors(undefined, (s) => ({
    ids: [s.complaintId, s.reportId],
    recipient: 'The county attorney',
  })),
  'GET /admin/audit': supervisors(),
  'DELETE /admin/violations/:id': supervisors(
    (s) => `/admin/violations/${s.violationId}`,
  ),
  'PUT /admin/holders/:permitHolderId/domain': recasting(
    supervisors(domainPath, () => ({ domain: 'new.example' })),
  ),
  'DELETE /admin/holders/:permitHolderId/domain': recasting(
    supervisors(domainPath),
  ),
  'GET /admin/permit-links': supervisors(),
  'POST /admin/permit-links/letters': supervisors(undefined, (s) => ({
    ids: [s.claimId],
  })),
  'POST /admin/permit-links/letters/printed': supervisors(undefined, (s) => ({
    ids: [s.claimId],
  })),
  'POST /admin/permit-links/:id/letter': onClaim('letter'),
  'POST /admin/permit-links/:id/approve': onClaim('approve'),
  'POST /admin/permit-links/:id/refuse': onClaim('refuse'),
  'POST /admin/permit-links/:id/revoke': recasting(
    supervisors(
      (s) => `/admin/permit-links/${s.callers.colleague.link.id}/revoke`,
    ),
  ),
};

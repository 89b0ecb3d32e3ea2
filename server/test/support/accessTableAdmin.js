import { randomUUID } from 'node:crypto';
import { agencyStaff, inAdmin } from './accessCallers.js';

// The rows of ./accessTable.js under /admin. A service token reads reports, and
// changes them only if it was made to write. It gets nothing that names people,
// decides who may act, or changes what the public sees.

const reading = (path) => ({ expect: inAdmin(agencyStaff(200)), path });
const writing = (status, path, json) => ({
  expect: inAdmin({ reviewer: status, writingToken: status }),
  json,
  path,
});
const reviewers = (path, json) => ({
  expect: inAdmin({ reviewer: 200 }),
  json,
  path,
});
const recasting = (row) => ({ ...row, recasts: true });

const onClaim = (action) =>
  recasting(reviewers((s) => `/admin/permit-links/${s.claimId}/${action}`));
const domainPath = (s) => `/admin/holders/${s.holderId}/domain`;
const aChange = () => ({ caseNumber: randomUUID() });
const aText = () => ({ text: 'Which door was it?' });

function onReports(name, idOf) {
  const list = `/admin/${name}`;
  const at = (rest) => (s) => `${list}/${idOf(s)}${rest}`;
  const close = (s) =>
    s.callers.reviewer.request('PATCH', at('')(s), { outcome: 'referred' });
  return {
    [`GET ${list}`]: reading(),
    [`PATCH ${list}`]: writing(200, undefined, (s) => ({
      ...aChange(),
      ids: [idOf(s)],
    })),
    [`GET ${list}/:id`]: reading(at('')),
    [`PATCH ${list}/:id`]: writing(200, at(''), aChange),
    [`GET ${list}/:id/history`]: reading(at('/history')),
    [`POST ${list}/:id/notes`]: writing(201, at('/notes'), aText),
    [`POST ${list}/:id/reopen`]: {
      ...writing(200, at('/reopen'), () => ({ reason: 'A new witness.' })),
      ready: close,
    },
  };
}

export const ADMIN_ACCESS = {
  ...onReports('complaints', (s) => s.complaintId),
  ...onReports('breach-reports', (s) => s.reportId),
  'POST /admin/complaints/:id/messages': writing(
    201,
    (s) => `/admin/complaints/${s.complaintId}/messages`,
    aText,
  ),
  'GET /admin/complaints/:id/suggestions': reading(
    (s) => `/admin/complaints/${s.complaintId}/suggestions`,
  ),
  'GET /admin/photos/:photoId': reading((s) => `/admin/photos/${s.photoId}`),
  'GET /admin/businesses/:id/reports': reading(
    (s) => `/admin/businesses/${s.businessId}/reports`,
  ),
  'GET /admin/reports': reading(),
  'GET /admin/queue': reading(),
  'GET /admin/stats': reading(),
  'GET /admin/changes': reading(),

  'GET /admin/audit': reviewers(),
  'DELETE /admin/violations/:id': reviewers(
    (s) => `/admin/violations/${s.violationId}`,
  ),
  'PUT /admin/holders/:permitHolderId/domain': recasting(
    reviewers(domainPath, () => ({ domain: 'new.example' })),
  ),
  'DELETE /admin/holders/:permitHolderId/domain': recasting(
    reviewers(domainPath),
  ),
  'GET /admin/permit-links': reviewers(),
  'POST /admin/permit-links/letters': reviewers(undefined, (s) => ({
    ids: [s.claimId],
  })),
  'POST /admin/permit-links/letters/printed': reviewers(undefined, (s) => ({
    ids: [s.claimId],
  })),
  'POST /admin/permit-links/:id/letter': onClaim('letter'),
  'POST /admin/permit-links/:id/approve': onClaim('approve'),
  'POST /admin/permit-links/:id/refuse': onClaim('refuse'),
  'POST /admin/permit-links/:id/revoke': recasting(
    reviewers(
      (s) => `/admin/permit-links/${s.callers.colleague.link.id}/revoke`,
    ),
  ),
};

import {
  complaintForm,
  newComplaint,
} from '../../../test/support/complaints.js';
import { newBreachReport } from '../../../test/support/permitHolders.js';
import { newEmail } from './people.js';

// Who may call what. Every route of the server has a row: `expect` is the status
// for each kind of caller. `path`, `json` and `form` are made from the scene in
// ../accounts/access.test.js, whose report was filed by the employee.

export const CALLERS = [
  'nobody',
  'citizen',
  'pending',
  'employee',
  'revoked',
  'revokedHolder',
  'otherHolder',
  'holder',
  'reviewer',
];

const everyone = (status) =>
  Object.fromEntries(CALLERS.map((caller) => [caller, status]));
const signedIn = (status) => ({ ...everyone(status), nobody: 401 });
const only = (allowed) => ({ ...signedIn(403), ...allowed });

const open = (path) => ({ expect: everyone(200), path });
const admin = (path, json) => ({ expect: only({ reviewer: 200 }), json, path });
const onClaim = (action) =>
  admin((s) => `/admin/permit-links/${s.claimId}/${action}`);
const domainPath = (s) => `/admin/holders/${s.holderId}/domain`;
const complaintPath = (s) => `/admin/complaints/${s.complaintId}`;
const reportPath = (s) => `/admin/breach-reports/${s.reportId}`;
const received = () => ({ status: 'received' });

export const ACCESS = {
  'GET /health': open(),
  'GET /openapi.json': open(),
  'GET /docs': open(),
  'GET /docs/*': open(() => '/docs/json'),
  // The browser build's files. None of the server's own is among them.
  'GET /*': { expect: everyone(404), path: () => '/package.json' },

  'GET /businesses': open(() => '/businesses?q=heron'),
  'GET /businesses/pins': open(() => '/businesses/pins?q=heron'),
  'GET /businesses/:id': open((s) => `/businesses/${s.businessId}`),
  'POST /complaints': {
    expect: everyone(201),
    form: () => complaintForm(newComplaint()),
  },
  'GET /complaints/status': open(
    (s) => `/complaints/status?refCodes=${s.complaintCode}`,
  ),

  'POST /auth/code': {
    expect: everyone(202),
    json: () => ({ email: newEmail() }),
  },
  'POST /auth/verify': {
    expect: everyone(401),
    json: () => ({ code: '000000', email: newEmail() }),
  },
  'POST /auth/sign-out': { expect: signedIn(204) },
  'GET /account': { expect: signedIn(200) },

  'GET /permits/:permitNumber': {
    expect: signedIn(200),
    path: (s) => `/permits/${s.permit}`,
  },
  'GET /permit-links': { expect: signedIn(200) },
  'POST /permit-links': {
    expect: signedIn(200),
    json: (s) => ({ permitNumber: s.permit, role: 'holder' }),
  },
  'POST /permit-links/confirm': {
    expect: only({ pending: 200 }),
    json: (s) => ({ code: s.letterCode, permitNumber: s.permit }),
    makesHolder: 'pending',
  },
  'POST /permit-links/regenerate': {
    expect: only({ holder: 200 }),
    json: (s) => ({ permitNumber: s.permit }),
  },
  'DELETE /permit-links/:id': {
    expect: only({ holder: 200 }),
    path: (s) => `/permit-links/${s.employeeLinkId}`,
  },

  'POST /breach-reports': {
    expect: only({ employee: 201, holder: 201 }),
    json: (s) => newBreachReport(s.permit),
  },
  'GET /breach-reports': { expect: signedIn(200) },
  'POST /breach-reports/:id/resend': {
    expect: only({ employee: 200 }),
    path: (s) => `/breach-reports/${s.reportId}/resend`,
  },

  'GET /admin/complaints': admin(),
  'GET /admin/complaints/:id': admin(complaintPath),
  'PATCH /admin/complaints/:id': admin(complaintPath, received),
  'GET /admin/photos/:photoId': admin((s) => `/admin/photos/${s.photoId}`),
  'GET /admin/breach-reports': admin(),
  'GET /admin/breach-reports/:id': admin(reportPath),
  'PATCH /admin/breach-reports/:id': admin(reportPath, received),
  'PUT /admin/holders/:permitHolderId/domain': admin(domainPath, () => ({
    domain: 'new.example',
  })),
  'DELETE /admin/holders/:permitHolderId/domain': admin(domainPath),
  'GET /admin/permit-links': admin(),
  'POST /admin/permit-links/:id/letter': onClaim('letter'),
  'POST /admin/permit-links/:id/approve': onClaim('approve'),
  'POST /admin/permit-links/:id/revoke': onClaim('revoke'),
  'GET /admin/audit': admin(),
};

import { randomUUID } from 'node:crypto';
import {
  complaintForm,
  newComplaint,
} from '../../../test/support/complaints.js';
import { newBreachReport } from '../../../test/support/permitHolders.js';
import { everyone, only, signedIn } from './accessCallers.js';
import { ADMIN_ACCESS } from './accessTableAdmin.js';
import { newEmail } from './people.js';

// Who may call what. Every route of the server has a row: `expect` is the status
// for each kind of caller. `path`, `json` and `form` are made from the scene in
// ./accessScene.js. A row that `recasts` changes who the callers are, and so gets
// a scene of its own. `ready` runs before each call that should succeed.

const open = (path) => ({ expect: everyone(200), path });
const thePermit = (s) => ({ permitNumber: s.permit });
const reportPath = (rest) => (s) => `/breach-reports/${s.reportId}${rest}`;
const claimPath = (action) => (s) => `/permit-links/${s.claimId}/${action}`;
const filerOrHolder = (status) => only({ employee: status, holder: status });

export const ACCESS = {
  'GET /health': open(),
  'GET /openapi.json': open(),
  'GET /docs': open(),
  'GET /docs/*': open(() => '/docs/json'),
  'GET /privacy': open(),
  'GET /delete-account': open(),
  // The page holds no report, and has no power of its own.
  'GET /desk': open(),
  'GET /b/:businessId': open((s) => `/b/${s.businessId}`),
  'GET /b/:businessId/': open((s) => `/b/${s.businessId}/`),
  // The browser build's files. None of the server's own is among them.
  'GET /*': { expect: everyone(404), path: () => '/package.json' },

  'GET /businesses': open(() => '/businesses?q=heron'),
  'GET /businesses/pins': open(() => '/businesses/pins?q=heron'),
  'GET /businesses/:id': open((s) => `/businesses/${s.businessId}`),
  'GET /streets/:z/:x/:y': open(() => '/streets/14/3743/6745'),
  'GET /cities': open(() => '/cities?q=aus'),

  'POST /complaints': {
    expect: everyone(201),
    form: () => complaintForm(newComplaint()),
  },
  'POST /complaints/cancel': {
    expect: everyone(200),
    json: () => ({ id: randomUUID() }),
  },
  'GET /complaints/status': open(
    (s) => `/complaints/status?refCodes=${s.pair.refCode}`,
  ),
  'POST /complaints/thread': { expect: everyone(200), json: (s) => s.pair },
  'POST /complaints/threads': {
    expect: everyone(200),
    json: (s) => ({ reports: [s.pair] }),
  },
  'POST /complaints/messages': {
    expect: everyone(201),
    form: (s) => complaintForm({ ...s.pair, text: 'It happened again.' }),
    // An answer to a question is not held to the daily limit.
    ready: (s) => s.askReporter('Has it happened again?'),
  },

  'POST /auth/code': {
    expect: everyone(202),
    json: () => ({ email: newEmail() }),
  },
  'POST /auth/verify': {
    expect: everyone(401),
    json: () => ({ code: '000000', email: newEmail() }),
  },
  // The scene's reviewers have passed this step without a key.
  'POST /auth/second-factor': {
    expect: only({ otherReviewer: 401, reviewer: 401, supervisor: 401 }),
    json: () => ({ code: '000000' }),
  },
  'POST /auth/second-factor/setup': {
    expect: only({ otherReviewer: 200, reviewer: 200, supervisor: 200 }),
  },
  'POST /auth/sign-out': { expect: signedIn(204), recasts: true },
  'GET /account': { expect: signedIn(200) },
  'PATCH /account': { expect: signedIn(200), json: () => ({ language: 'es' }) },

  'GET /permits/:permitNumber': {
    expect: signedIn(200),
    path: (s) => `/permits/${s.permit}`,
  },
  'GET /permit-links': { expect: signedIn(200) },
  'POST /permit-links': {
    expect: signedIn(200),
    json: (s) => ({ ...thePermit(s), role: 'holder' }),
    recasts: true,
  },
  'POST /permit-links/all': { expect: only({ holder: 200 }), json: thePermit },
  'POST /permit-links/confirm': {
    expect: only({ pending: 200 }),
    json: (s) => ({ ...thePermit(s), code: s.letterCode }),
    makesHolder: 'pending',
    recasts: true,
  },
  'POST /permit-links/regenerate': {
    expect: only({ holder: 200 }),
    json: thePermit,
    recasts: true,
  },
  'POST /permit-links/:id/approve': {
    expect: only({ holder: 200 }),
    path: claimPath('approve'),
    recasts: true,
  },
  'POST /permit-links/:id/refuse': {
    expect: only({ holder: 200 }),
    path: claimPath('refuse'),
    recasts: true,
  },
  'POST /permit-links/:id/letter': {
    expect: only({ pending: 200 }),
    path: claimPath('letter'),
  },
  'DELETE /permit-links/:id': {
    expect: only({ colleague: 200, holder: 200 }),
    path: (s) => `/permit-links/${s.callers.colleague.link.id}`,
    recasts: true,
  },

  'POST /breach-reports': {
    expect: only({ colleague: 201, employee: 201, holder: 201 }),
    json: (s) => newBreachReport(s.permit),
  },
  'GET /breach-reports': { expect: signedIn(200) },
  'GET /breach-reports/:id': {
    expect: filerOrHolder(200),
    path: reportPath(''),
  },
  'POST /breach-reports/:id/resend': {
    expect: filerOrHolder(200),
    path: reportPath('/resend'),
  },
  'POST /breach-reports/:id/addenda': {
    expect: filerOrHolder(201),
    json: () => ({ policeCaseNo: '27-0042' }),
    path: reportPath('/addenda'),
  },

  ...ADMIN_ACCESS,

  // Last, since it deletes the supervisor who sets the scenes.
  'DELETE /account': { expect: signedIn(204), recasts: true },
};

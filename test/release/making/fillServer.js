import { answered, person } from '../../../server/test/support/people.js';
import { newComplaint } from '../../support/complaints.js';
import { eventually } from '../../support/eventually.js';
import { sendComplaint } from '../../support/http.js';
import { newBreachReport } from '../../support/permitHolders.js';
import { makePhoto } from '../../support/photos.js';
import { linkPeople } from './linkPeople.js';

const NAMED = {
  anonymous: false,
  reporterEmail: 'Rosa@people.example',
  reporterName: 'Rosa  Peña',
  reporterPhone: '(512) 555-0142',
};
const at = (businessId) => ({
  businessId,
  placeAddress: undefined,
  placeName: undefined,
});
const BY_STATUS = {
  submitted: {
    ...at('b700001'),
    description: 'The doorman showed a gun 😟\nIt’s “not right”. ',
  },
  received: { placeAddress: '200 Elm St, Dallas, TX 75201' },
  under_review: { category: 'fight', lat: 30.2672, lon: -97.7431 },
  closed: at('b700004'),
};

async function fileComplaints(url, reviewer, photo) {
  const filed = [];
  for (const [status, place] of Object.entries(BY_STATUS)) {
    for (const reporter of [{}, NAMED]) {
      const fields = newComplaint({ ...place, ...reporter });
      const reply = await sendComplaint(url, { ...fields, photos: [photo] });
      const { id, refCode } = answered(reply, 201);
      const path = `/admin/complaints/${id}`;
      answered(await reviewer.request('PATCH', path, { status }), 200);
      filed.push({ fields, refCode, status });
    }
  }
  return filed;
}

/** What 0.1.0 answers about all that it holds, as `{ as, path, reply }`. */
async function readBack(url, people, { breachReports, complaints }) {
  const { reviewer, signedOut, ...others } = people;
  const codes = complaints.map(({ refCode }) => refCode);
  const under = (name) => (one) => `/admin/${name}/${one.fields.id}`;
  const paths = {
    nobody: [
      ...[1, 2, 3, 4, 5, 6].map((n) => `/businesses/b70000${n}`),
      '/businesses?q=zephyr',
      `/complaints/status?refCodes=${codes}`,
    ],
    ...Object.fromEntries(
      Object.keys(others).map((as) => [
        as,
        ['/account', '/permit-links', '/breach-reports'],
      ]),
    ),
    reviewer: [
      ...complaints.map(under('complaints')),
      ...breachReports.map(under('breach-reports')),
      '/admin/permit-links',
      '/admin/audit',
      '/admin/audit?page=2',
    ],
  };
  const shown = [];
  for (const [as, list] of Object.entries(paths)) {
    for (const path of list) {
      const reply = await (people[as] ?? person(url)).get(path);
      shown.push({ as, path, reply: answered(reply, 200) });
    }
  }
  return shown;
}

/** Makes every kind of record through the API. `finish` adds those that need mail to fail. */
export async function fillServer({ db, importNextDay, mail, url }) {
  const { authCode, letterCode, people, startSignIn } = await linkPeople(
    url,
    mail,
  );
  const { partner, reviewer } = people;
  const upload = await makePhoto({ height: 12, width: 16 });
  const complaints = await fileComplaints(url, reviewer, upload);
  const breachReports = [];

  async function fileBreach(as, permit, status, changes) {
    const fields = newBreachReport(permit, changes);
    const reply = await people[as].post('/breach-reports', fields);
    const { id, refCode } = answered(reply, 201);
    const path = `/admin/breach-reports/${id}`;
    answered(await reviewer.request('PATCH', path, { status }), 200);
    breachReports.push({ as, fields, refCode, status });
  }
  const police = {
    injuries: true,
    policeCalled: true,
    policeCaseNo: 'not issued yet',
  };
  await fileBreach('cook', '700001', 'received', { ...police, contact: 'Sam' });
  await fileBreach('seller', '700005', 'closed');
  await importNextDay();

  const owed = db.prepare("select * from outbox where state = 'pending'");
  const hurry = db.prepare(
    "update outbox set due_at = ? where state = 'pending'",
  );

  async function finish() {
    const signIn = await startSignIn();
    await eventually(() => !owed.get());
    mail.refuse();
    await fileBreach('owner', '700002', 'submitted');
    // Saves the four minutes that five retries take.
    await eventually(() => !hurry.run(new Date().toISOString()).changes);
    await fileBreach('cook', '700001', 'submitted');
    answered(
      await partner.claim('700001', { displayName: 'Pat partner' }),
      200,
    );
    const facts = { breachReports, complaints, letterCode, signIn };
    const shown = await readBack(url, people, facts);
    const tokens = Object.entries(people).map(([as, { token }]) => [as, token]);
    return {
      facts: {
        ...facts,
        madeAt: new Date().toISOString(),
        tokens: Object.fromEntries(tokens),
        upload: upload.toString('base64'),
      },
      shown,
    };
  }
  return { authCode, finish };
}

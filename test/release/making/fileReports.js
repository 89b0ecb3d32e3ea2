import { randomUUID } from 'node:crypto';
import { newFollowUpKey } from '../../../rules/followUp.js';
import { DAY_MS, texasDay } from '../../../rules/time.js';
import { complaintForm, newComplaint } from '../../support/complaints.js';
import { call, sendComplaint } from '../../support/http.js';
import { newBreachReport } from '../../support/permitHolders.js';
import { ok } from './linkPeople.js';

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

/** Violation reports in every state, with all that can be done to one. */
export async function fileComplaints({
  people: { reviewer },
  photo,
  run,
  url,
}) {
  const pathOf = ({ fields }) => `/admin/complaints/${fields.id}`;
  const change = (one, json) =>
    ok(reviewer.request('PATCH', pathOf(one), json));
  const write = (one, what, text) =>
    ok(reviewer.post(`${pathOf(one)}/${what}`, { text }), 201);
  async function file(changes) {
    const fields = newComplaint({ followUpKey: newFollowUpKey(), ...changes });
    const { refCode } = await ok(
      sendComplaint(url, { ...fields, photos: [photo] }),
      201,
    );
    return { fields, refCode };
  }

  const purged = await file({
    description: 'Purged: nothing of this is left.',
  });
  await change(purged, { outcome: 'no_violation_found', status: 'closed' });
  await run('purge', '--before', texasDay(Date.now() + DAY_MS));

  const complaints = [];
  for (const [status, place] of Object.entries(BY_STATUS)) {
    for (const reporter of [{}, NAMED]) {
      complaints.push(await file({ ...place, ...reporter }));
      await change(complaints.at(-1), { status });
    }
  }
  const [gun, , asked, , assigned, reopened, duplicate, held] = complaints;
  await write(asked, 'messages', 'Which door did they leave by?');
  const addition = {
    followUpKey: asked.fields.followUpKey,
    id: randomUUID(),
    refCode: asked.refCode,
    text: 'By the kitchen door.',
  };
  const body = complaintForm({ ...addition, photos: [photo] });
  await ok(call(`${url}/complaints/messages`, { body, method: 'POST' }), 201);
  await write(assigned, 'notes', 'A sting is planned for Friday.');
  await change(assigned, {
    assignee: 'Waco office',
    businessId: 'b700003',
    caseNumber: 'C-27-1',
    priority: 'high',
  });
  await change(reopened, { outcome: 'referred' });
  await ok(
    reviewer.post(`${pathOf(reopened)}/reopen`, { reason: 'New facts.' }),
  );
  await change(duplicate, { duplicateOf: gun.refCode, outcome: 'duplicate' });
  await change(held, { hold: true });

  const canceledId = randomUUID();
  await ok(call(`${url}/complaints/cancel`, { json: { id: canceledId } }));
  return { addition, canceledId, complaints, purged };
}

/** Resolves to the report as it was sent, with its code. */
export async function fileBreach({ people }, as, permit, changes) {
  const fields = newBreachReport(permit, changes);
  const { refCode } = await ok(people[as].post('/breach-reports', fields), 201);
  return { as, fields, refCode };
}

/** Breach reports in every state: one with an addendum, a late one, and a seller's. */
export async function fileBreachReports(scene) {
  const { cook, reviewer } = scene.people;
  const reports = [
    await fileBreach(scene, 'cook', '700001', {
      contact: 'Sam',
      injuries: true,
      policeCalled: true,
      policeCaseNo: 'not issued yet',
      witnesses: 'Uma Witness, 512-555-0177',
    }),
    await fileBreach(scene, 'seller', '700005'),
    await fileBreach(scene, 'third', '700002', {
      occurredAt: new Date(Date.now() - 3 * DAY_MS).toISOString(),
      serious: true,
    }),
  ];
  const [withAddendum, sellers] = reports.map(
    ({ fields }) => `/breach-reports/${fields.id}`,
  );
  const addendum = {
    id: randomUUID(),
    policeCaseNo: '27-0042',
    text: 'One of them came back.',
  };
  await ok(cook.post(`${withAddendum}/addenda`, addendum), 201);
  await ok(
    reviewer.request('PATCH', `/admin${withAddendum}`, { status: 'received' }),
  );
  await ok(
    reviewer.request('PATCH', `/admin${sellers}`, { outcome: 'action_taken' }),
  );
  return { addendum, breachReports: reports };
}

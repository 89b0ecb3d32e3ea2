import { eventually } from '../../../test/support/eventually.js';
import { makePhoto } from '../../../test/support/photos.js';
import { importViolations } from '../../directory/violations/importViolations.js';
import { addReviewer } from '../../people/accounts/reviewers.js';
import { findComplaint } from '../../reports/complaints/queries.js';
import { addToken } from '../../review/tokens/serviceTokens.js';
import { fileOf } from './dataFiles.js';
import { fileWithKey } from './followUps.js';
import { answered } from './people.js';

const STAFF = ['reviewer', 'supervisor', 'readingToken', 'writingToken'];
const REPORTER = {
  anonymous: false,
  description: 'The doorman takes cash to let schoolboys in.',
  reporterName: 'Rosa Witness',
  reporterPhone: '512-555-0100',
};
const NOTE = 'The caller may be the doorman’s cousin.';

/** Imports many holders at once, which is slow. Gives a way to link the next. */
async function stockHolders(agency, count) {
  const rows = Array.from({ length: count }, (_, n) => ({
    master_file_id: String(9000 + n),
  }));
  const { permits } = await agency.licenses.addHolder(...rows);
  return async () => {
    const [id, permit] = [rows.pop().master_file_id, permits.pop()];
    answered(await agency.recordDomain(id, `heron-${id}.example`), 200);
    const owner = await agency.signIn(`owner@heron-${id}.example`);
    const link = answered(await owner.claim(permit), 200);
    return { id, link, owner, permit };
  };
}

async function reviewerFor(agency, counties) {
  const email = `agent@${counties.toLowerCase()}.example`;
  await addReviewer(agency.db, email, { counties });
  return agency.signIn(email);
}

/** One permit, with a caller of each kind, and a report that `employee` filed. */
async function newCast(agency, holder, { otherEmail, tokens }) {
  const { owner, permit } = holder;
  const revoked = await agency.hire(holder);
  const revokedHolder = await agency.coHolder(holder);
  answered(await agency.revoke(revoked.link), 200);
  answered(await agency.revoke(revokedHolder.link), 200);
  const employee = await agency.hire(holder);
  const pending = await agency.claimant(permit);
  const report = answered(await employee.file(permit), 201);
  const addenda = `/breach-reports/${report.id}/addenda`;
  answered(await employee.post(addenda, { text: 'One of them left.' }), 201);
  return {
    businessId: holder.link.business.id,
    callers: {
      ...tokens,
      citizen: await agency.signIn(),
      colleague: await agency.hire(holder),
      employee,
      holder: owner,
      nobody: agency.nobody,
      otherHolder: await agency.signIn(otherEmail),
      pending,
      otherReviewer: await reviewerFor(agency, 'Harris'),
      reviewer: await reviewerFor(agency, 'Travis'),
      supervisor: await agency.signIn(agency.reviewer.email),
      revoked,
      revokedHolder,
    },
    authCode: (await owner.linkTo(permit)).authCode,
    claimId: pending.link.id,
    holderId: holder.id,
    letterCode: answered(await agency.issueLetter(pending.link), 200).code,
    permit,
    reportCode: report.refCode,
    reportId: report.id,
  };
}

async function namedComplaint(agency) {
  const photos = [await makePhoto()];
  const filed = await fileWithKey(agency, { ...REPORTER, photos });
  const { followUpKey, id, refCode } = filed;
  const notes = `/admin/complaints/${id}/notes`;
  answered(await agency.reviewer.post(notes, { text: NOTE }), 201);
  const hold = { hold: true };
  const held = await agency.reviewer.request(
    'PATCH',
    `/admin/complaints/${id}`,
    hold,
  );
  return {
    undoId: answered(held, 200).undoId,
    askReporter: filed.ask,
    complaintId: id,
    pair: { followUpKey, refCode },
    photoId: (await findComplaint(agency.db, id)).photoIds[0],
  };
}

async function publicCase({ db, nobody }, { businessId, permit }) {
  const csv = `Permit,Date,Category,Outcome\n${permit},2024-03-08,Sign,Fine\n`;
  await importViolations(db, fileOf(csv));
  const read = () => nobody.get(`/businesses/${businessId}`);
  return (await eventually(async () => (await read()).body.violations?.[0])).id;
}

/** Gives `sceneFor(row)`. Rows that recast nobody share one scene. */
export async function setScenes(agency, rows) {
  const recasting = rows.filter(({ recasts }) => recasts);
  const nextHolder = await stockHolders(agency, recasting.length + 2);
  const service = async (write) => ({
    token: await addToken(agency.db, `writes: ${write}`, { write }),
  });
  const outsiders = {
    otherEmail: (await nextHolder()).owner.email,
    tokens: {
      readingToken: await service(false),
      writingToken: await service(true),
    },
  };
  const recast = async () => newCast(agency, await nextHolder(), outsiders);
  const cast = await recast();
  const shared = {
    ...cast,
    ...(await namedComplaint(agency)),
    violationId: await publicCase(agency, cast),
  };
  return async ({ recasts }) =>
    recasts ? { ...shared, ...(await recast()) } : shared;
}

/** What no reply may hold, each with the callers who are excepted. */
export const secretsOf = (scene, { makesHolder }) => [
  [`"${scene.authCode}"`, ['holder', makesHolder]],
  [scene.reportCode, ['employee', 'holder', ...STAFF]],
  [
    scene.callers.employee.email,
    ['employee', 'holder', 'reviewer', 'supervisor', makesHolder],
  ],
  [scene.pair.followUpKey, []],
  [scene.complaintId, STAFF],
  [REPORTER.description, STAFF],
  [REPORTER.reporterName, ['reviewer', 'supervisor']],
  [REPORTER.reporterPhone, ['reviewer', 'supervisor']],
  [NOTE, STAFF],
  ['PO Box', ['supervisor']],
];

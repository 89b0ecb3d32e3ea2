import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import path from 'node:path';
import { it } from 'node:test';
import { newComplaint } from '../../../test/support/complaints.js';
import { eventually } from '../../../test/support/eventually.js';
import { newBreachReport } from '../../../test/support/permitHolders.js';
import { makePhoto } from '../../../test/support/photos.js';
import { runTool } from '../../../test/support/postgres.js';
import { runCommand } from '../../../test/support/server.js';
import { isEncrypted } from '../../platform/db/encryption/Cipher.js';
import { onEachDatabase } from '../support/databases.js';
import { bytesIn, storedValues } from '../support/encryption.js';
import { answered, signInByMail } from '../support/people.js';
import { useReviewing } from '../support/reviewing.js';

// Every canary holds this, which is its own stem, and too long to turn up in base64.
const CANARY = 'zyzzyvaqx';
const text = (what) => `The ${what} tells of a ${CANARY} with a gun.`;
const email = (name) => `${name}.${CANARY}@people.example`;
// Another word than the canary itself, since search leaves a reporter's name out.
const NAME = `Rosa ${CANARY}son`;
const PHONE = '(512) 555-0142';
const POSITION = { lat: 30.2671234, lon: -97.7431234 };

const BREACH = {
  contact: text('contact'),
  description: text('breach'),
  locationOnPremises: text('location'),
  policeAgency: text('agency'),
  policeCalled: true,
  policeCaseNo: CANARY,
  witnesses: text('witness'),
};

const COMPLAINT = {
  anonymous: false,
  description: text('complaint'),
  placeAddress: `9 ${CANARY} St, Austin, TX 78701`,
  placeName: text('place'),
  reporterEmail: email('reporter'),
  reporterName: NAME,
  reporterPhone: PHONE,
};

function asDouble(number) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(number);
  return bytes;
}

onEachDatabase(
  'canaries sent through every route',
  ({ name, newApp, newEnv }) => {
    const tools = useReviewing(newApp);
    const { agency, change, post } = tools;

    async function linkPeople() {
      const holder = await agency.linkedHolder();
      const employee = await signInByMail(
        agency.url,
        agency.mail,
        email('cook'),
      );
      const displayName = NAME;
      answered(
        await employee.join(holder.permit, holder.authCode, { displayName }),
        200,
      );
      const partner = await agency.coHolder(holder, email('partner'));
      answered(await agency.revoke(partner.link), 200);
      const claimant = await agency.claimant(holder.permit, email('claimant'));
      answered(await agency.issueLetter(claimant.link), 200);
      await signInByMail(agency.url, agency.mail, agency.reviewer.email);
      return { owner: employee, permit: holder.permit };
    }

    async function fileAndWork(filer) {
      const photos = [await makePhoto()];
      const complaint = await tools.complain({
        ...COMPLAINT,
        ...POSITION,
        photos,
      });
      await tools.addTo(complaint, text('addition'), photos);
      const breach = await tools.fileBreach(filer, BREACH);
      const addendum = { policeCaseNo: CANARY, text: text('addendum') };
      answered(await filer.owner.post(`${breach.path}/addenda`, addendum), 201);
      for (const report of [complaint, breach]) {
        answered(
          await post(`${report.path}/notes`, { text: text('note') }),
          201,
        );
        await change(report, { outcome: 'referred', status: 'closed' });
        answered(
          await post(`${report.path}/reopen`, { reason: text('reason') }),
          200,
        );
        answered(
          await post(`${report.path}/messages`, { text: text('message') }),
          201,
        );
      }
      await (await tools.download(`/reports?format=csv&q=${CANARY}`)).text();
      return complaint;
    }

    async function enterAndRelease({ permit }) {
      const how = { channel: 'phone', receivedAt: new Date().toISOString() };
      const filer = { filerEmail: email('filer'), filerName: NAME };
      const entered = [
        await post('/complaints', newComplaint({ ...COMPLAINT, ...how })),
        await post(
          '/breach-reports',
          newBreachReport(permit, {
            ...BREACH,
            ...filer,
            ...how,
            serious: false,
          }),
        ),
      ];
      const ids = entered.map((reply) => answered(reply, 201).id);
      answered(
        await post('/releases', { ids, recipient: text('recipient') }),
        200,
      );
    }

    async function leaveMailQueued(complaint) {
      await agency.inboxOf();
      agency.mail.refuse();
      await post(`${complaint.path}/messages`, { text: text('question') });
      await eventually(async () => (await agency.rows('lastMailFailure'))[0]);
    }

    /** What only the server can read, and would be a leak as well. */
    async function secrets() {
      const column = async (table, pick) =>
        (await agency.rows(table)).map(pick);
      const mailbox = COMPLAINT.reporterEmail.replaceAll('.', '');
      return [
        ...(await column('photos', ({ jpeg }) => jpeg.subarray(-64))),
        ...(await column('secrets', ({ value }) => value)),
        ...(await column('secondFactors', ({ secret }) => secret)),
        ...(await column('authCodes', ({ code }) => code)),
        ...(await column('complaints', ({ fingerprint }) => fingerprint)),
        ...(await column('breachReports', ({ fingerprint }) => fingerprint)),
        createHash('sha256').update(`receipts\n${mailbox}`).digest('hex'),
      ];
    }

    async function copies() {
      const { databaseUrl, dataDir } = agency.app.settings;
      if (databaseUrl) {
        return { dump: Buffer.from(await runTool('pg_dump', databaseUrl)) };
      }
      const { DATA_DIR: folder } = await newEnv();
      const backup = ['backup', path.join(folder, 'backup')];
      assert.equal((await runCommand(backup, { DATA_DIR: dataDir })).code, 0);
      return { backup: bytesIn(folder), 'data folder': bytesIn(dataDir) };
    }

    it(`are in no copy that ${name} gives`, async () => {
      const filer = await linkPeople();
      await enterAndRelease(filer);
      await leaveMailQueued(await fileAndWork(filer));
      assert.equal((await tools.idsOf(`/reports?q=${CANARY}`)).length, 4);
      for (const [column, values] of Object.entries(
        await storedValues(agency.db),
      )) {
        assert.ok(values.length > 0, `No route wrote to ${column}.`);
        assert.ok(values.every(isEncrypted), column);
      }

      const traces = [
        ...[CANARY, PHONE, '5125550142', 'with a gun'],
        ...Object.values(POSITION).flatMap((degrees) => [
          String(degrees),
          asDouble(degrees),
        ]),
        ...(await secrets()),
      ].flatMap((trace) => [trace, Buffer.from(trace).toString('hex')]);
      for (const [copy, bytes] of Object.entries(await copies())) {
        assert.ok(bytes.includes('minor_served'), copy);
        assert.deepEqual(
          traces.filter((trace) => bytes.includes(trace)),
          [],
          copy,
        );
      }
    });
  },
);

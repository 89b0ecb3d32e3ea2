import { newComplaint } from '../../../test/support/complaints.js';
import { sendComplaint } from '../../../test/support/http.js';
import { findPermit } from '../../directory/licenses/queries.js';
import { addReviewer } from '../../people/accounts/reviewers.js';
import { addToken } from '../../review/tokens/serviceTokens.js';
import { useAgency } from './agency.js';
import { answered, newEmail, person } from './people.js';

export const NAMED = {
  anonymous: false,
  reporterEmail: 'rosa@people.example',
  reporterName: 'Rosa Witness',
};

const FOLLOW_UP_KEY = '0123456789ABCDEF';

/** `useAgency`, with short ways to file reports and to work on them. */
export function useReviewing(newApp, options) {
  const agency = useAgency(newApp, options);
  const patch = (path, body) =>
    agency.reviewer.request('PATCH', `/admin${path}`, body);
  const read = async (path) =>
    answered(await agency.reviewer.get(`/admin${path}`), 200);
  const pairOf = ({ refCode }) => ({ followUpKey: FOLLOW_UP_KEY, refCode });

  return {
    agency,
    patch,
    read,
    post: (path, body) => agency.reviewer.post(`/admin${path}`, body),
    change: async ({ path }, body) => answered(await patch(path, body), 200),
    historyOf: async ({ path }) => (await read(`${path}/history`)).items,
    idsOf: async (path) => (await read(path)).items.map(({ id }) => id),

    async complain(changes) {
      const complaint = newComplaint({
        followUpKey: FOLLOW_UP_KEY,
        ...changes,
      });
      const filed = answered(await sendComplaint(agency.url, complaint), 201);
      return { ...filed, complaint, path: `/complaints/${filed.id}` };
    },

    async fileBreach({ owner, permit }, changes) {
      const filed = answered(await owner.file(permit, changes), 201);
      return { ...filed, path: `/breach-reports/${filed.id}` };
    },

    async addTo(report, text, photos = []) {
      const body = new FormData();
      const fields = { ...pairOf(report), id: crypto.randomUUID(), text };
      for (const entry of Object.entries(fields)) body.append(...entry);
      for (const photo of photos) body.append('photos', new Blob([photo]));
      const url = `${agency.url}/complaints/messages`;
      const reply = await fetch(url, { body, method: 'POST' });
      answered({ body: await reply.json(), status: reply.status }, 201);
    },

    threadOf: (report) =>
      agency.nobody.post('/complaints/thread', pairOf(report)),

    download: (path, { token } = agency.reviewer) =>
      fetch(`${agency.url}/admin${path}`, {
        headers: { authorization: `Bearer ${token}` },
      }),

    async reviewerFor(counties) {
      const email = newEmail();
      await addReviewer(agency.db, email, { counties });
      return agency.signIn(email);
    },

    /** Resolves to a new business's id. */
    async businessIn(county, row) {
      const { permit } = await agency.licenses.addHolder({ ...row, county });
      return (await findPermit(agency.db, permit)).business.id;
    },

    service: async (name, rights) =>
      person(agency.url, { token: await addToken(agency.db, name, rights) }),
  };
}

import * as z from 'zod';
import { displayNames } from '../../../rules/licensedNames.js';
import { PATH_OF } from '../../../rules/review.js';
import { texasDay } from '../../../rules/time.js';
import {
  directoryApi,
  replies,
  secondFactorApi,
  shareFile,
  signedInRequester,
} from '../../src/shared.js';

// For what takes in every report that matches.
const LONG = { timeout: 600_000 };

const { listReply, NO_CONTENT, pageReply, receiptReply } = replies;
const having = (name, schema) => z.looseObject({ [name]: schema });
const withTotal = having('total', z.number());
const withCount = having('count', z.number());
const withItems = having('items', z.array(z.unknown()));
const withId = having('id', z.string());
const withDomain = having('domain', z.string().nullish());
const fileOf = (type) =>
  z.instanceof(Blob).refine((blob) => blob.type.startsWith(type));

const withDisplayNames = (reply) => ({
  ...reply,
  items: reply.items.map(displayNames),
});

const at = (...parts) => `/admin/${parts.map(encodeURIComponent).join('/')}`;
const on = ({ id, kind }, ...more) => at(PATH_OF[kind], id, ...more);

/** `session` is `{ currentToken, onExpired }`. */
export default function deskApi(baseUrl, session) {
  const { get, post, send } = signedInRequester(baseUrl, session);
  const directory = directoryApi(baseUrl);
  const summary = () => get(having('open', z.number()), at('queue'));

  /** A refusal arrives as bytes too, so a plain request finds out its cause. */
  const download = (type, url, config) =>
    send('get', fileOf(type), url, { ...config, responseType: 'blob' }).catch(
      async (error) => {
        await summary();
        throw error;
      },
    );

  async function saveCsv(path, query) {
    const params = { ...query, format: 'csv' };
    const text = await download('text/csv', at(path), { ...LONG, params });
    const name = `${path}-${texasDay(Date.now())}.csv`;
    await shareFile({ name, text, type: text.type });
  }

  const changeList = (data, params) =>
    send('patch', withCount, at('reports'), { ...LONG, data, params });

  return {
    ...secondFactorApi({ get, post }),
    business: (id) => directory.business(id).then(displayNames),
    search: (query) => directory.search(query).then(withDisplayNames),
    summary,
    counties: () => get(withItems, at('counties')),
    reviewers: () => get(withItems, at('reviewers')),
    signOut: () => post(NO_CONTENT, '/auth/sign-out'),

    reports: (query) => get(pageReply, at('reports'), query),
    saveReports: (query) => saveCsv('reports', query),
    reportsAt: (id, query) =>
      get(pageReply, at('businesses', id, 'reports'), query),

    report: (report, query) => get(withId, on(report), query),
    history: (report, query) => get(listReply, on(report, 'history'), query),
    suggestions: (report) =>
      get(listReply, on(report, 'suggestions')).then(withDisplayNames),
    photo: (id) => download('image/jpeg', at('photos', id)),
    recordPrinting: (report) => post(NO_CONTENT, on(report, 'printed')),
    release: (request) => post(withItems, at('releases'), request),
    enter: (kind, report) => post(receiptReply, at(PATH_OF[kind]), report),

    // Each act names what its reviewer saw: the reports' versions, or their count.
    change: (report, fields) =>
      send('patch', withId, on(report), {
        data: { ...fields, version: report.version },
      }),
    changeMany: (reports, fields) =>
      changeList({
        ...fields,
        ids: reports.map(({ id }) => id),
        versions: Object.fromEntries(
          reports.map(({ id, version }) => [id, version]),
        ),
      }),
    changeAll: ({ sort, ...filters }, total, fields) =>
      changeList({ ...fields, all: true, total }, filters),
    reopen: (report, reason) =>
      post(withId, on(report, 'reopen'), { reason, version: report.version }),
    /** `what` is notes or messages. */
    write: (report, what, body) =>
      post(withId, on(report, what), { ...body, version: report.version }),
    undo: (undoId) =>
      send('post', withCount, at('undo', undoId), { ...LONG, data: {} }),

    links: (query) => get(pageReply, at('permit-links'), query),
    decideLink: (id, decision) =>
      post(withId, at('permit-links', id, decision)),
    writeLetters: (ids) =>
      post(listReply, at('permit-links', 'letters'), { ids }),
    confirmLetters: (letters) =>
      post(
        having('ids', z.array(z.string())),
        at('permit-links', 'letters', 'printed'),
        {
          ids: letters.map(({ id }) => id),
        },
      ),
    recordDomain: (holderId, domain) =>
      send('put', withDomain, at('holders', holderId, 'domain'), {
        data: { domain },
      }),
    withdrawDomain: (holderId) =>
      send('delete', withDomain, at('holders', holderId, 'domain')),

    withdrawCase: (id) => send('delete', withId, at('violations', id)),
    statistics: (query) => get(withTotal, at('stats'), query),
    audit: (query) => get(withTotal, at('audit'), query),
    saveAudit: (query) => saveCsv('audit', query),
  };
}

import * as z from 'zod';
import { displayNames } from '../../../rules/licensedNames.js';
import { PATH_OF } from '../../../rules/review.js';
import {
  directoryApi,
  replies,
  secondFactorApi,
  signedInRequester,
} from '../../src/shared.js';

const EXPORT_TIMEOUT_MS = 600_000;

const { listReply, pageReply } = replies;
const having = (name, schema) => z.looseObject({ [name]: schema });
const counted = having('total', z.number());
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
  const counts = () => get(having('open', z.number()), at('queue'));

  /** A refusal arrives as bytes too, so a plain request finds out its cause. */
  const download = (type, url, config) =>
    send('get', fileOf(type), url, { ...config, responseType: 'blob' }).catch(
      async (error) => {
        await counts();
        throw error;
      },
    );

  const onRecord = (method, url, data) =>
    send(method, withId, url, { data, params: { reporter: false } });

  return {
    ...secondFactorApi({ get, post }),
    business: (id) => directory.business(id).then(displayNames),
    search: (query) => directory.search(query).then(withDisplayNames),
    counts,
    signOut: () => post(replies.NO_CONTENT, '/auth/sign-out'),

    reports: (query) => get(pageReply, at('reports'), query),
    reportsCsv: (query) =>
      download('text/csv', at('reports'), {
        params: { ...query, format: 'csv' },
        timeout: EXPORT_TIMEOUT_MS,
      }),
    reportsAt: (id) => get(pageReply, at('businesses', id, 'reports')),

    report: (report) => onRecord('get', on(report)),
    /** The server records that the reporter was shown. */
    reportWithReporter: (report) => get(withId, on(report)),
    history: (report) => get(listReply, on(report, 'history')),
    suggestions: (report) =>
      get(listReply, on(report, 'suggestions')).then(withDisplayNames),
    photo: (id) => download('image/jpeg', at('photos', id)),

    change: (report, fields) =>
      onRecord('patch', on(report), { ...fields, version: report.version }),
    changeMany: (kind, reports, fields) =>
      send('patch', listReply, at(PATH_OF[kind]), {
        data: {
          ...fields,
          ids: reports.map(({ id }) => id),
          versions: Object.fromEntries(
            reports.map(({ id, version }) => [id, version]),
          ),
        },
      }),
    reopen: (report, reason) =>
      onRecord('post', on(report, 'reopen'), {
        reason,
        version: report.version,
      }),
    /** `what` is notes or messages. */
    write: (report, what, body) => post(withId, on(report, what), body),

    links: (query) => get(pageReply, at('permit-links'), query),
    approve: (id) => post(withId, at('permit-links', id, 'approve')),
    revoke: (id) => post(withId, at('permit-links', id, 'revoke')),
    issueLetters: (ids) =>
      post(listReply, at('permit-links', 'letters'), { ids }),
    recordDomain: (holderId, domain) =>
      send('put', withDomain, at('holders', holderId, 'domain'), {
        data: { domain },
      }),
    withdrawDomain: (holderId) =>
      send('delete', withDomain, at('holders', holderId, 'domain')),

    withdrawCase: (id) => send('delete', withId, at('violations', id)),
    statistics: (query) => get(counted, at('stats'), query),
    audit: (query) => get(counted, at('audit'), query),
  };
}

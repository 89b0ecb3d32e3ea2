import { COMPLAINT_STATUSES } from '../../../rules/complaints.js';
import {
  ADDITIONS_PER_REPORT_PER_DAY,
  checkAddition,
  MAX_ADDITIONS_PER_REPORT,
  REPORTER_OUTCOMES,
} from '../../../rules/followUp.js';
import { message } from '../../../rules/messages/message.js';
import { DAY_MS } from '../../../rules/time.js';
import { spend, untilTexasMidnight } from '../../platform/limits/counters.js';
import { Problem, valid } from '../../platform/problems.js';
import { addOnce } from '../history/addOnce.js';
import { eventsOf } from '../history/queries.js';
import { additionContent } from './content.js';
import { withoutKeys } from './followUpKeys.js';
import { COMPLAINT } from './kind.js';
import { insertPhotos } from './queries.js';

const ADDITION = 'reporter_message';
const QUESTION = 'agency_message';

const PER_DAY = {
  max: ADDITIONS_PER_REPORT_PER_DAY,
  name: 'additions',
  problem: 'too_many_additions',
  window: untilTexasMidnight,
};

function statusesOf({ status }, events) {
  const had = events.flatMap(({ data }) => [
    data.status?.from,
    data.status?.to,
  ]);
  return COMPLAINT_STATUSES.slice(
    0,
    COMPLAINT_STATUSES.indexOf(status) + 1,
  ).filter((each) => ['submitted', status, ...had].includes(each));
}

/** What a reporter may read of a case. It never holds their own words, and it writes nothing. */
export async function readThread(db, record) {
  const { id, outcome, refCode, status } = record;
  const events = await eventsOf(db, 'complaint', [id]);
  const ofType = (...types) =>
    events.filter(({ type }) => types.includes(type));
  return {
    additionIds: ofType(ADDITION).map((event) => event.id),
    anonymous: Boolean(record.anonymous),
    createdAt: record.receivedAt,
    erased: Boolean(record.erased),
    messages: ofType(ADDITION, QUESTION).map(({ at, data, type }) =>
      type === QUESTION
        ? { at, from: 'agency', text: data.text }
        : { at, from: 'reporter' },
    ),
    outcome:
      status === 'closed' && REPORTER_OUTCOMES.includes(outcome)
        ? outcome
        : null,
    refCode,
    status,
    statuses: statusesOf(record, events),
    trial: Boolean(record.trial),
  };
}

/** A question from the agency can always be answered, however much came before it. */
async function countAddition(trx, id) {
  const events = await eventsOf(trx, 'complaint', [id], [ADDITION, QUESTION]);
  const max = MAX_ADDITIONS_PER_REPORT;
  const additions = events.filter(({ type }) => type === ADDITION);
  if (events.at(-1)?.type === QUESTION) return;
  if (additions.length >= max) {
    throw new Problem('too_many_additions', {
      retryAfter: DAY_MS / 1000,
      title: message('requests.noMoreAdditions', { max }),
    });
  }
  await spend(trx, PER_DAY, id);
}

/** Adds a reporter's words and photos once. Resolves to `{ isRepeat, event }`. */
export function addToComplaint({ db, secret }, id, { accept, fields, photos }) {
  async function prepare() {
    const { followUpKey, text = '' } = valid(
      checkAddition(fields, photos.length),
    );
    return {
      jpegs: await accept(),
      text: await withoutKeys({ db, secret }, text, followUpKey),
    };
  }

  async function store(trx, addition, { jpegs, text }) {
    await countAddition(trx, id);
    const owner = { additionId: addition.id, complaintId: id };
    return { photoIds: await insertPhotos(trx, owner, jpegs), text };
  }

  return addOnce(db, {
    content: additionContent(fields, photos),
    id: fields.id,
    kind: COMPLAINT,
    prepare,
    reportId: id,
    store,
    type: ADDITION,
  });
}

import { texasDay } from '../../../../rules/time.js';
import { newId } from '../../device/ids.js';
import { bestEffort } from '../StorageStore.js';
import { photosOf } from './SavedReports.js';
import { keepBothVersions } from './upgrade.js';

const TOKEN_KEY = 'deviceToken';

/** The changes to an entry that will not be filed under its id. */
export const withdrawn = (errors) => ({
  errors,
  mayHaveArrived: false,
  status: 'failed',
});

const receiptOf = ({ refCode, trial }) => ({
  heldUntil: undefined,
  refCode,
  status: 'submitted',
  trial,
});

/** Returns a function that gives the day's random token for the daily limit. */
function dailyToken(storage) {
  let today;
  async function tokenFor(day, keepNothing) {
    const stored = await bestEffort(storage.get(TOKEN_KEY));
    if (stored?.day === day) return stored.token;
    const token = newId();
    if (!keepNothing) await bestEffort(storage.set(TOKEN_KEY, { day, token }));
    return token;
  }
  return ({ keepNothing }) => {
    const day = texasDay(Date.now());
    if (today?.day !== day) today = { day, token: tokenFor(day, keepNothing) };
    return today.token;
  };
}

// Our own server's word that it will never take this: it is invalid, or an
// addition to a report that the server does not have.
const isFinal = ({ kind }, { problem }) =>
  [400, ...(kind === 'addition' ? [404, 410, 422] : [])].includes(
    problem?.status,
  );

/** What the outbox asks of the server. Each call saves what it learns. */
export default function delivery({
  api,
  delay,
  isOffline,
  photos,
  saved,
  storage,
  tell,
}) {
  const deviceToken = dailyToken(storage);

  // A photo whose file is gone does not hold up the rest. The reporter is told.
  async function upload(entry, transfer) {
    const { followUpKey, keepNothing, kind, unsent } = entry;
    const names = unsent.photosAdditionId ? [] : photosOf(entry);
    const read = await Promise.all(names.map((name) => photos.readPhoto(name)));
    const options = { ...transfer, photos: read.filter(Boolean) };
    const reply = await (kind === 'addition'
      ? api.sendAddition({ ...options, fields: unsent.fields })
      : api.sendComplaint({
          ...options,
          deviceToken: await deviceToken(entry),
          fields: {
            ...unsent.fields,
            followUpKey,
            ...(keepNothing && { sendMail: false }),
          },
        }));
    return { ...reply, photosLost: read.length - options.photos.length };
  }

  function queuePhotos(entry, reply) {
    const { anonymous, createdAt, keepNothing, reportId, unsent } = entry;
    const { followUpKey, refCode } = { ...entry, ...unsent.fields, ...reply };
    const id = unsent.photosAdditionId;
    return saved.add({
      anonymous,
      createdAt,
      id,
      keepNothing,
      kind: 'addition',
      mayHaveArrived: false,
      reportId: reportId ?? entry.id,
      status: 'queued',
      unsent: {
        fields: { followUpKey, id, refCode },
        form: { photos: photosOf(entry), text: '' },
      },
    });
  }

  async function takeReceipt(entry, reply) {
    const { id, kind, reportId, unsent } = entry;
    const { photosLost } = reply;
    await delay.beginAfter(entry);
    if (unsent.photosAdditionId) await queuePhotos(entry, reply);
    if (kind === 'addition') {
      await saved.update(reportId, { lastAdditionId: reply.id, photosLost });
      await saved.remove(id);
    } else {
      await saved.update(id, {
        ...receiptOf(reply),
        photosLost,
        unsent: undefined,
      });
    }
    if (!unsent.photosAdditionId)
      await bestEffort(photos.deletePhotos(photosOf(entry)));
  }

  async function takeError(entry, error) {
    if (isFinal(entry, error)) {
      const errors = error.fields ?? { report: error.message };
      await saved.update(entry.id, withdrawn(errors));
    } else if (error.code === 'report_state_conflict') {
      // Edit has stopped it at the server, and did not hear so.
      await saved.update(entry.id, withdrawn({}));
    } else if (error.code === 'id_reused') {
      await delay.beginAfter(entry);
      await keepBothVersions(saved, entry, receiptOf(error.problem));
    } else {
      // The server looks for a repeat before it looks for room.
      const isNotStored =
        error.code === 'no_room_for_photos' ||
        (entry.mayHaveArrived === false &&
          (error.refused || error.status === 413));
      if (isNotStored) await saved.update(entry.id, { mayHaveArrived: false });
      throw error;
    }
  }

  async function send(entry, transfer) {
    if (entry.mayHaveArrived === false) {
      // The system may be wrong about the network, and a probe leaves no doubt behind.
      if (isOffline()) await api.health(transfer.signal);
      const marked = await saved.update(entry.id, { mayHaveArrived: true });
      if (marked?.status !== 'queued') return;
    }
    const { error, reply } = await upload(entry, transfer).then(
      (reply) => ({ reply }),
      (error) => ({ error }),
    );
    // Another tab may have sent, edited or removed it meanwhile.
    if ((await saved.read(entry.id))?.status !== 'queued') return;
    await (reply ? takeReceipt(entry, reply) : takeError(entry, error));
  }

  async function cancel({ id, keepNothing }, { signal }) {
    const reply = await api.cancelComplaint(id, signal);
    await (reply.filed
      ? saved.update(id, { ...receiptOf(reply), removedTooLate: true })
      : saved.remove(id));
    if (!keepNothing)
      tell(reply.filed ? 'myReports.tooLate.title' : 'myReports.stopped');
  }

  return {
    /** One try of whatever an entry waits for. Rejects if it is to be tried again. */
    async deliver(id, transfer) {
      const entry = await saved.read(id);
      if (entry?.status === 'cancelling') await cancel(entry, transfer);
      if (entry?.status === 'queued') await send(entry, transfer);
    },

    /** If it was not, it never will be. The server can be asked only about a report. */
    async wasFiled(entry) {
      const { id, kind, status } = entry;
      const reply =
        kind === 'complaint' && (await bestEffort(api.cancelComplaint(id)));
      if (!reply) throw new Error('myReports.mayHaveGone');
      if (!reply.filed) return false;
      if (status === 'queued') await takeReceipt(entry, reply);
      else await keepBothVersions(saved, entry, receiptOf(reply));
      return true;
    },
  };
}

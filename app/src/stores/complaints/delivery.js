import { newId } from '../../device/ids.js';
import { bestEffort } from '../StorageStore.js';
import { photosOf } from './ComplaintBook.js';
import dailyToken from './dailyToken.js';

const filed = ({ refCode, trial }) => ({ refCode, status: 'submitted', trial });

const failed = (error) => ({
  errors: error.fields ?? { report: error.message },
  status: 'failed',
});

/**
 * Returns `deliver(id, transfer)`: one try of whatever the entry waits for, with
 * its result written in the book. It rejects if the entry is to be tried again.
 * `transfer` is `{ signal, timeouts }`.
 */
export default function delivery({
  api,
  book,
  isOffline = () => false,
  photos,
  spacing,
  storage,
  tell,
}) {
  const deviceToken = dailyToken(storage);

  // A photo whose file is gone does not hold up the rest. The reporter is told.
  async function upload(entry, send) {
    const read = await Promise.all(
      photosOf(entry).map((name) => photos.readPhoto(name)),
    );
    const kept = read.filter(Boolean);
    const reply = await send(kept).catch(async (error) => {
      if (error.code === 'id_reused') await spacing.beginAfter(entry);
      throw error;
    });
    await spacing.beginAfter(entry);
    return { photosLost: read.length - kept.length || undefined, reply };
  }

  async function sendComplaint(entry, transfer) {
    const { followUpKey, id, unsent } = entry;
    if (entry.mayHaveArrived === false && !isOffline()) {
      await bestEffort(book.update(id, { mayHaveArrived: true }));
    }
    try {
      const { photosLost, reply } = await upload(entry, async (kept) =>
        api.sendComplaint({
          ...transfer,
          deviceToken: await deviceToken(),
          fields: { ...unsent.fields, followUpKey },
          photos: kept,
        }),
      );
      await book.update(id, { ...filed(reply), photosLost, unsent: undefined });
      await book.deletePhotosOf(entry);
    } catch (error) {
      if (error.code === 'id_reused') {
        await book.update(id, filed(error.problem));
      } else if (error.problem?.status === 400) {
        await book.update(id, { ...failed(error), mayHaveArrived: false });
      } else throw error;
    }
  }

  async function sendAddition(entry, transfer) {
    const { id, reportId, unsent } = entry;
    try {
      const { photosLost } = await upload(entry, (kept) =>
        api.sendAddition({ ...transfer, fields: unsent.fields, photos: kept }),
      );
      await book.update(reportId, { lastAdditionId: id, photosLost });
      await book.remove(id);
    } catch (error) {
      if (error.code === 'id_reused') {
        // It was changed after a first version had arrived, so it follows that one.
        const fields = { ...unsent.fields, id: newId() };
        await book.update(id, { unsent: { ...unsent, fields } });
      } else if (error.refused && ![408, 429].includes(error.status)) {
        await book.update(id, failed(error));
      } else throw error;
    }
  }

  async function cancel({ id }, { signal }) {
    const reply = await api.cancelComplaint(id, signal);
    await (reply.filed
      ? book.update(id, { ...filed(reply), removedTooLate: true })
      : book.remove(id));
    tell?.(reply.filed ? 'myReports.tooLate.title' : 'myReports.stopped');
  }

  return async (id, transfer) => {
    const entry = await book.reread(id);
    if (entry?.status === 'cancelling') await cancel(entry, transfer);
    if (entry?.status !== 'queued') return;
    const send = entry.kind === 'addition' ? sendAddition : sendComplaint;
    await send(entry, transfer);
  };
}

import { reportByCode } from '../../../../rules/followUp.js';
import { validate } from '../../../../rules/validate.js';
import { newId } from '../../device/ids.js';
import FormState from '../FormState.js';

const FIELD_BY_CODE = { unknownCode: 'refCode', wrongKey: 'followUpKey' };

const refusal = (code) =>
  Object.assign(new Error(`followUp.byCode.${code}`), { code });

/** The form that brings a filed report to this device. It gives the entry's id. */
export default function codeForm({ api, book }) {
  async function statusOf({ followUpKey, refCode }) {
    const [found] = (await api.complaintStatuses([refCode])).items;
    if (!found) throw refusal('unknownCode');
    if (followUpKey) {
      await api.complaintThread({ followUpKey, refCode }).catch((error) => {
        if (error.status !== 404) throw error;
        throw refusal('wrongKey');
      });
    }
    return found.status;
  }

  async function send({ followUpKey, refCode }) {
    const status = await statusOf({ followUpKey, refCode });
    const known = book.entries.find((entry) => entry.refCode === refCode);
    const keepsNothing = !known && form.values.keepNothing;
    const entry = {
      createdAt: new Date().toISOString(),
      id: newId(),
      kind: 'complaint',
      ...(keepsNothing && { inMemoryOnly: true, keepNothing: true }),
      ...known,
      ...(followUpKey && { followUpKey }),
      refCode,
      status,
    };
    await book.put(entry).catch(() => {
      throw new Error('followUp.notSaved');
    });
    return entry.id;
  }

  const form = new FormState({
    check: (values) => validate(reportByCode, values),
    fieldByCode: FIELD_BY_CODE,
    initial: () => ({ followUpKey: '', keepNothing: false, refCode: '' }),
    send,
  });
  return form;
}

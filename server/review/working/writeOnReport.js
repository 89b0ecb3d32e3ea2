import { audit } from '../../platform/audit.js';
import { addOnce } from '../../reports/history/addOnce.js';
import { KINDS } from '../reportKinds.js';

const AUDITED_AS = { agency_message: 'message_sent', note: 'note_added' };

/** Adds a private note or a message to the reporter: `{ isRepeat, event }`. */
export const writeOnReport = (
  { db, settings },
  actor,
  { id, kind, reportId, text, type },
) =>
  addOnce(db, {
    actor,
    content: { text },
    id,
    kind,
    reportId,
    async store(trx) {
      await audit(trx, actor, AUDITED_AS[type], reportId);
      if (type === 'agency_message') {
        await KINDS[kind].tell?.(trx, settings, reportId, 'message');
      }
      return { text };
    },
    type,
  });

import dayjs from 'dayjs';
import {
  NOT_IN_FILE,
  permitClassName,
} from '../../../../rules/permitClasses.js';
import BodyText from '../../common/BodyText.js';
import StaticRow from '../../common/StaticRow.js';
import { formatDay, joined } from '../../formats.js';
import { isKnownMessage, t } from '../../i18n.js';
import StatusLine from './StatusLine.js';

/** What the file adds to the status. A translation stands beside the regulator's words. */
function statusNote({ status, statusText }) {
  if (statusText === NOT_IN_FILE) return t('business.permits.notInFile');
  const name = statusText?.toLowerCase().replace(/[^a-z]+/g, '_');
  if (!name || name === status) return undefined;
  const key = `business.statusWords.${name}`;
  const meaning = isKnownMessage(key) ? t(key) : statusText;
  const isTranslated = meaning.toLowerCase() !== statusText.toLowerCase();
  return t('business.permits.regulatorSays', {
    words: isTranslated ? `“${statusText}” (${meaning})` : statusText,
  });
}

export default function PermitFacts({ permit }) {
  const { class: code, expiresAt, legacyNumber, number, status } = permit;
  const isActivePastExpiry =
    status === 'active' && expiresAt && dayjs().isAfter(expiresAt, 'day');
  const notes = [
    isActivePastExpiry && t('business.permits.pastExpiry'),
    statusNote(permit),
  ];

  return (
    <StaticRow>
      {Boolean(code) && (
        <BodyText kind="label">{`${t(permitClassName(code))} (${code})`}</BodyText>
      )}
      <BodyText kind="note" selectable>
        {joined([
          t('links.permit', { number }),
          legacyNumber &&
            t('business.permits.formerly', { number: legacyNumber }),
        ])}
      </BodyText>
      <StatusLine
        facts={[
          expiresAt &&
            t('business.permits.expiry', { day: formatDay(expiresAt) }),
        ]}
        status={status}
      />
      {notes.filter(Boolean).map((note) => (
        <BodyText key={note} kind="caption">
          {note}
        </BodyText>
      ))}
    </StaticRow>
  );
}

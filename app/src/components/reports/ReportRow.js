import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import StaticRow from '../../common/StaticRow.js';
import WrappingRow from '../../common/WrappingRow.js';
import TaskButton from '../../common/TaskButton.js';
import { announce } from '../../device/announce.js';
import { useStores } from '../../stores/context.js';
import ConfirmationState from './ConfirmationState.js';
import ReportSummary from './ReportSummary.js';
import ResendButton from './ResendButton.js';
import UnsentState from './UnsentState.js';
import { formatMoment, joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { reportTag } from '../statusTags.js';

const styles = StyleSheet.create({
  end: {
    justifyContent: 'flex-end',
    marginBottom: -12,
    marginRight: -12,
    marginTop: -6,
  },
});

function removalWarning({ kind, refCode }) {
  if (kind === 'breach') {
    return 'The report stays filed with your account, and is listed again the next time you sign in.';
  }
  return refCode
    ? 'The report stays filed, but this device will forget it and its reference code.'
    : 'The server has not confirmed this report. It will be deleted from this device and not sent again.';
}

function useStatusAnnouncement({ place, status }) {
  const known = useRef(status);
  useEffect(() => {
    if (known.current !== status)
      announce(`${place}: ${reportTag(status)?.text}`);
    known.current = status;
  }, [place, status]);
}

export default function ReportRow({ entry }) {
  const { myReports } = useStores();
  const isBreach = entry.kind === 'breach';
  useStatusAnnouncement(entry);

  return (
    <StaticRow>
      <ReportSummary
        {...entry}
        what={
          isBreach
            ? joined(['Breach of peace', entry.filerName], ' · ')
            : joined(
                [
                  entry.category && t(`terms.categories.${entry.category}`),
                  entry.anonymous && 'Anonymous',
                ],
                ' · ',
              )
        }
        when={formatMoment(entry.createdAt, entry.timeZone)}
      />
      {isBreach && <ConfirmationState report={entry} />}
      {entry.unsent && <UnsentState entry={entry} />}
      <WrappingRow style={styles.end}>
        {entry.canResend && <ResendButton report={entry} />}
        <TaskButton
          icon="delete-outline"
          label={`Remove ${entry.refCode ?? `the report about ${entry.place}`}`}
          look="text"
          question={{
            text: removalWarning(entry),
            title: 'Remove from this device?',
            yes: 'Remove it',
          }}
          task={() => myReports.remove(entry)}
          title="Remove"
        />
      </WrappingRow>
    </StaticRow>
  );
}

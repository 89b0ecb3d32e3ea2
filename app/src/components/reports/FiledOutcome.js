import Outcome from '../../common/Outcome.js';
import { t } from '../../i18n.js';
import ReportCodes from './ReportCodes.js';
import { placeOf } from './wordsOf.js';

function textOf(entry) {
  if (entry.keepNothing) return undefined;
  return t(entry.anonymous ? 'myReports.filedAnonymously' : 'myReports.filed', {
    place: placeOf(entry),
  });
}

/** The receipt of a complaint that the server has. */
export default function FiledOutcome({ entry }) {
  return (
    <Outcome
      icon="check"
      text={textOf(entry)}
      title={t(entry.unsent ? 'myReports.alreadyFiled' : 'myReports.submitted')}
      tone="good"
    >
      <ReportCodes entry={entry} />
    </Outcome>
  );
}

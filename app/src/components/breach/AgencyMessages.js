import BodyText from '../../common/BodyText.js';
import Fact from '../../common/Fact.js';
import Panel from '../../common/Panel.js';
import { formatMoment } from '../../formats.js';
import { t } from '../../i18n.js';

/** What the agency has asked about a report, and how it ended. */
export default function AgencyMessages({ children, report }) {
  const { messages = [], outcome, timeZone } = report;
  if (messages.length === 0 && !outcome) return null;
  return (
    <Panel title={t('breach.agency.title')}>
      {messages.map(({ at, text }, index) => (
        <Fact key={index} label={formatMoment(at, timeZone)} value={text} />
      ))}
      {outcome && (
        <BodyText kind="label">
          {`${t('breach.agency.closed')} ${t(`breach.outcomes.${outcome}`)}`}
        </BodyText>
      )}
      {children}
    </Panel>
  );
}

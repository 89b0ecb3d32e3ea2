import { useIsFocused } from '@react-navigation/native';
import BodyText from '../../common/BodyText.js';
import Fact from '../../common/Fact.js';
import Panel from '../../common/Panel.js';
import ScrollingColumn from '../../common/ScrollingColumn.js';
import { PrintSheet } from '../../device/printing.js';
import { t } from '../../i18n.js';
import TrialNotice from '../TrialNotice.js';
import AgencyMessages from './AgencyMessages.js';
import RecordHeading from './RecordHeading.js';
import { recordDocument } from './reportText.js';

const Block = ({ facts, quotation, title }) => (
  <Panel title={title}>
    {facts?.map(([label, value]) => (
      <Fact key={label} label={label} value={value} />
    ))}
    {quotation && <BodyText selectable>{quotation}</BodyText>}
  </Panel>
);

/** A whole report. Children are notices, and go above it. */
export default function BreachRecord({ children, report }) {
  const isShown = useIsFocused();
  const document = recordDocument(report);
  return (
    <ScrollingColumn>
      {children}
      <TrialNotice trial={report.trial} />
      <AgencyMessages report={report}>
        {report.awaitsAnswer && (
          <BodyText kind="caption">{t('breach.agency.howToAnswer')}</BodyText>
        )}
      </AgencyMessages>
      <RecordHeading document={document} report={report} />
      {document.blocks.map((block) => (
        <Block key={block.title} {...block} />
      ))}
      {isShown && <PrintSheet {...document} />}
    </ScrollingColumn>
  );
}

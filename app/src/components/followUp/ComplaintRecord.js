import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import Panel from '../../common/Panel.js';
import ScrollingColumn from '../../common/ScrollingColumn.js';
import ComplaintSummary from '../reports/ComplaintSummary.js';
import RemoveButton from '../reports/RemoveButton.js';
import ReportCodes from '../reports/ReportCodes.js';
import ReportNotices from '../reports/ReportNotices.js';
import StaleNotice from '../reports/StaleNotice.js';
import UnsentNotice from '../reports/UnsentNotice.js';
import Conversation from './Conversation.js';
import StatusOnly from './StatusOnly.js';
import Steps from './Steps.js';

const styles = StyleSheet.create({
  summary: { gap: 6 },
});

/** A complaint's own page. `update` is the Loadable that brings it up to date. */
export default observer(function ComplaintRecord({ entry, onRemoved, update }) {
  const { followUpKey, keepNothing, lost, refCode, unsent } = entry;
  const isFiled = refCode && !lost;
  const wasAsked = entry.messagesSent > 0;
  const codes = refCode && (
    <Panel>
      <ReportCodes entry={entry} />
    </Panel>
  );

  return (
    <ScrollingColumn>
      <StaleNotice error={update.error} reload={update.load} />
      <Panel>
        <View style={styles.summary}>
          <ComplaintSummary entry={entry} heading={2} />
        </View>
        {unsent && !refCode && <UnsentNotice entry={entry} />}
        <ReportNotices entry={entry} />
      </Panel>
      {keepNothing && codes}
      {isFiled && !wasAsked && <Steps entry={entry} />}
      {isFiled && followUpKey && (
        <Conversation entry={entry} loading={update.loading} />
      )}
      {isFiled && wasAsked && <Steps entry={entry} />}
      {isFiled && !followUpKey && <StatusOnly entry={entry} />}
      {!keepNothing && codes}
      <Panel>
        <RemoveButton entry={entry} onRemoved={onRemoved} />
      </Panel>
    </ScrollingColumn>
  );
});

import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import useWhileShown from '../../common/form/useWhileShown.js';
import Panel from '../../common/Panel.js';
import ScrollingColumn from '../../common/ScrollingColumn.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import ComplaintSummary from '../reports/ComplaintSummary.js';
import RemoveButton from '../reports/RemoveButton.js';
import ReportCodes from '../reports/ReportCodes.js';
import ReportNotices from '../reports/ReportNotices.js';
import StaleNotice from '../reports/StaleNotice.js';
import Unsent from '../reports/Unsent.js';
import useUpdates from '../reports/useUpdates.js';
import Conversation from './Conversation.js';
import Steps from './Steps.js';

const styles = StyleSheet.create({
  summary: { gap: 6 },
});

/** A report's own page. */
export default observer(function ComplaintRecord({ entry }) {
  const navigation = useNavigation();
  const whileShown = useWhileShown();
  const { id, keepNothing, lastAdditionId, lost, refCode, unsent } = entry;
  const additions = useStores().complaints.saved.additionsTo(id);
  const update = useUpdates({ id, isOn: Boolean(refCode) });
  const knownAddition = useRef(lastAdditionId);
  useEffect(() => {
    if (knownAddition.current !== lastAdditionId) update.load();
    knownAddition.current = lastAdditionId;
  }, [lastAdditionId, update]);

  const isFiled = refCode && !lost;
  const wasAsked = entry.messagesSent > 0;
  const codes = refCode && (
    <Panel>
      <ReportCodes entry={entry} />
    </Panel>
  );

  return (
    <ScrollingColumn onRefresh={update.load}>
      <StaleNotice error={update.error} reload={update.load} />
      <Panel>
        <View style={styles.summary}>
          <ComplaintSummary entry={entry} heading={2} />
        </View>
        {unsent && <Unsent entry={entry} />}
        <ReportNotices entry={entry} />
      </Panel>
      {additions.map((addition) => (
        <Panel key={addition.id} title={t('followUp.additionUnsent')}>
          <Unsent entry={addition} />
          <RemoveButton entry={addition} />
        </Panel>
      ))}
      {keepNothing && codes}
      {isFiled && !wasAsked && <Steps entry={entry} />}
      {isFiled && <Conversation entry={entry} loading={update.loading} />}
      {isFiled && wasAsked && <Steps entry={entry} />}
      {!keepNothing && codes}
      <Panel>
        <RemoveButton
          entry={entry}
          onRemoved={whileShown(() => navigation.goBack())}
        />
      </Panel>
    </ScrollingColumn>
  );
});

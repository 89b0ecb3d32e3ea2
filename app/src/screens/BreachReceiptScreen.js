import { observer } from 'mobx-react';
import { emailAsTyped } from '../../../rules/emailAddress.js';
import ActionButton from '../common/ActionButton.js';
import BodyText from '../common/BodyText.js';
import Outcome from '../common/Outcome.js';
import useConfirmationState from '../components/breach/useConfirmationState.js';
import Receipt from '../components/Receipt.js';
import ReferenceCode from '../components/ReferenceCode.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';
import BreachRecordScreen from './BreachRecordScreen.js';

const Filed = observer(function Filed({ onOpen, report }) {
  const state = useConfirmationState(report);
  const email = emailAsTyped(report.filerEmail);
  return (
    <Receipt title={t('common.titles.breach')} trial={report.trial}>
      <Outcome
        icon="check"
        title={t(`breach.receipt.${state}.title`, { email })}
        tone="good"
      >
        <ReferenceCode code={report.refCode} />
        <BodyText kind="note">{t(`breach.receipt.${state}.text`)}</BodyText>
        <ActionButton
          look="text"
          onPress={onOpen}
          title={t('breach.record.open')}
        />
      </Outcome>
    </Receipt>
  );
});

export default observer(function BreachReceiptScreen({ navigation, route }) {
  const { id } = route.params;
  const report = useStores().session.accountStores?.breachReports.receiptOf(id);
  // A browser's Forward can lead here under another account.
  if (!report) return <BreachRecordScreen route={route} />;
  return (
    <Filed
      onOpen={() => navigation.navigate('BreachRecord', { id })}
      report={report}
    />
  );
});

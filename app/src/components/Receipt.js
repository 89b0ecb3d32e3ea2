import { useNavigation } from '@react-navigation/native';
import ActionButton from '../common/ActionButton.js';
import Page from '../common/Page.js';
import Panel from '../common/Panel.js';
import ScrollingColumn from '../common/ScrollingColumn.js';
import Tag from '../common/Tag.js';
import WrappingRow from '../common/WrappingRow.js';
import { t } from '../i18n.js';
import TrialNotice from './TrialNotice.js';

/** The page after a report: its outcome, and the way on to its `tab` of My Reports. */
export default function Receipt({
  action,
  children,
  tab = 'breach',
  title,
  trial,
}) {
  const navigation = useNavigation();
  return (
    <Page action={action} title={title}>
      <ScrollingColumn>
        {trial && (
          <WrappingRow>
            <Tag text={t('myReports.trial')} tone="warning" />
          </WrappingRow>
        )}
        {children}
        <TrialNotice trial={trial} />
        <Panel>
          <ActionButton
            onPress={() => navigation.popTo('MyReports', { tab })}
            title={t('myReports.goThere')}
          />
          <ActionButton
            look="outline"
            onPress={() => navigation.popToTop()}
            title={t('common.done')}
          />
        </Panel>
      </ScrollingColumn>
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import ActionButton from '../common/ActionButton.js';
import Page from '../common/Page.js';
import Panel from '../common/Panel.js';
import ScrollingColumn from '../common/ScrollingColumn.js';
import TrialNotice from './TrialNotice.js';

/** The page after a report: its outcome, and the way on to My Reports. */
export default function Receipt({ afterComplaint, children, title, trial }) {
  const navigation = useNavigation();
  return (
    <Page title={title}>
      <ScrollingColumn>
        <View>
          <TrialNotice trial={trial} />
          {children}
        </View>
        <Panel>
          <ActionButton
            onPress={() => navigation.replace('MyReports', { afterComplaint })}
            title="Go to My Reports"
          />
          <ActionButton
            look="outline"
            onPress={() => navigation.popToTop()}
            title="Done"
          />
        </Panel>
      </ScrollingColumn>
    </Page>
  );
}

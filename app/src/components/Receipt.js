import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import ActionButton from '../common/ActionButton.js';
import Page from '../common/Page.js';
import Panel from '../common/Panel.js';
import Stacked from '../common/Stacked.js';
import TrialNotice from './TrialNotice.js';

/** The page after a report: its outcome, and the way on to My Reports. */
export default function Receipt({ afterComplaint, children, title, trial }) {
  const navigation = useNavigation();
  return (
    <Page title={title}>
      <Stacked>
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
      </Stacked>
    </Page>
  );
}

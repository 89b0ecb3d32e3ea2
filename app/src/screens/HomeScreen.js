import IntroBand from '../common/IntroBand.js';
import MenuRow from '../common/MenuRow.js';
import Page from '../common/Page.js';
import Panel from '../common/Panel.js';
import ScrollingColumn from '../common/ScrollingColumn.js';
import useComplaintOpener from '../components/complaint/useComplaintOpener.js';
import DrinkingNote from '../components/DrinkingNote.js';
import Tile from '../components/home/Tile.js';
import UnsentNotices from '../components/home/UnsentNotices.js';
import TrialNotice from '../components/TrialNotice.js';
import { useStores } from '../stores/context.js';

export default function HomeScreen({ navigation }) {
  const complaint = useComplaintOpener();
  const { session } = useStores();

  function openBreachForm() {
    session.accountStores?.breachDraft.begin();
    navigation.navigate('Breach');
  }

  return (
    <Page
      action={{
        icon: 'settings',
        label: 'Settings',
        onPress: () => navigation.navigate('Settings'),
      }}
      title="Liquor Search"
    >
      <ScrollingColumn>
        <IntroBand
          text="Look up who holds the license, and report what you see."
          title="Alcohol businesses in Texas"
        >
          <TrialNotice />
        </IntroBand>
        <UnsentNotices />
        <Tile
          detail="Any business licensed to sell, serve or make alcohol"
          icon="search"
          onPress={() => navigation.navigate('Search')}
          title="Search"
        />
        <Tile
          detail="Tell what you saw, anonymously if you wish"
          icon="campaign"
          onPress={() => complaint.open()}
          title="Report a Violation"
          tone="warning"
        />
        <Tile
          detail="For permit holders and their employees"
          icon="local-police"
          onPress={openBreachForm}
          title="Breach of Peace"
        />
        <Panel flush>
          <MenuRow
            icon="assignment"
            leadsOn
            onPress={() => navigation.navigate('MyReports')}
            title="My reports"
          />
        </Panel>
        <DrinkingNote />
      </ScrollingColumn>
    </Page>
  );
}

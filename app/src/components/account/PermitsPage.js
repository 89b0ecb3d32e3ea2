import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import ActionButton from '../../common/ActionButton.js';
import Notice from '../../common/Notice.js';
import Outcome from '../../common/Outcome.js';
import Page from '../../common/Page.js';
import Panel from '../../common/Panel.js';
import Spinner from '../../common/Spinner.js';
import ScrollingColumn from '../../common/ScrollingColumn.js';
import LinkCard from './LinkCard.js';

/** The account's permits. Children go above them. */
export default observer(function PermitsPage({ children, links }) {
  const navigation = useNavigation();
  const { error, load, loading, value } = links.list;

  return (
    <Page
      action={{ icon: 'refresh', label: 'Refresh', onPress: load }}
      title="My permits"
    >
      <ScrollingColumn>
        {children}
        {error && (
          <Notice
            actions={[{ onPress: load, title: 'Try again' }]}
            text={error.message}
            title="Could not update your permits"
            tone="bad"
          />
        )}
        {loading && !value && <Spinner />}
        {value?.length === 0 && (
          <Outcome
            icon="link"
            text="Link a permit to file breach of peace reports for it."
            title="No permits linked"
          />
        )}
        {links.all.map((link) => (
          <LinkCard key={link.id} link={link} />
        ))}
        <Panel>
          <ActionButton
            icon="add-link"
            look="outline"
            onPress={() => navigation.navigate('LinkPermit')}
            title="Link a permit"
          />
        </Panel>
      </ScrollingColumn>
    </Page>
  );
});

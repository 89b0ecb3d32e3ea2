import { observer } from 'mobx-react';
import IntroBand from '../common/IntroBand.js';
import MenuRow from '../common/MenuRow.js';
import Page from '../common/Page.js';
import Panel from '../common/Panel.js';
import ScrollingColumn from '../common/ScrollingColumn.js';
import DrinkingNote from '../components/DrinkingNote.js';
import LanguageSwitch from '../components/home/LanguageSwitch.js';
import LaunchState from '../components/home/LaunchState.js';
import Tile from '../components/home/Tile.js';
import { t } from '../i18n.js';

const JOBS = [
  {
    detail: 'home.search',
    icon: 'search',
    look: 'teal',
    screen: 'Search',
    title: 'common.titles.search',
  },
  {
    detail: 'home.complaint',
    icon: 'campaign',
    look: 'amber',
    screen: 'Complaint',
    title: 'common.titles.complaint',
  },
  {
    detail: 'home.breach',
    icon: 'local-police',
    look: 'ink',
    screen: 'Breach',
    title: 'common.titles.breach',
  },
];

/** It shows before the stores exist, so it needs none. */
export default observer(function HomeScreen({ launch, navigation }) {
  const goTo = (screen) => () => navigation.navigate(screen);
  return (
    <Page
      action={{
        icon: 'settings',
        label: t('common.titles.settings'),
        onPress: goTo('Settings'),
      }}
      leading={<LanguageSwitch />}
      title={t('home.name')}
    >
      <ScrollingColumn>
        <IntroBand text={t('home.promise')} title={t('home.title')} />
        {JOBS.map(({ detail, screen, title, ...look }) => (
          <Tile
            busy={launch.wanted?.name === screen && !launch.error}
            detail={t(detail)}
            key={screen}
            onPress={goTo(screen)}
            title={t(title)}
            {...look}
          />
        ))}
        <Panel flush>
          <MenuRow
            dot={
              launch.app?.stores.complaints.filed.hasNewMessage &&
              t('followUp.newMessage')
            }
            icon="assignment"
            leadsOn
            onPress={goTo('MyReports')}
            title={t('home.myReports')}
          />
        </Panel>
        <LaunchState launch={launch} />
        <DrinkingNote />
      </ScrollingColumn>
    </Page>
  );
});

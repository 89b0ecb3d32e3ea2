import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import { BUSINESS_TYPES } from '../../../../rules/businesses.js';
import Page from '../../common/Page.js';
import Pill from '../../common/Pill.js';
import PillStrip from '../../common/PillStrip.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import useWhenReachable from '../useWhenReachable.js';
import { TYPE_ICONS } from '../wording.js';
import CityPrompt from './CityPrompt.js';
import ResultList from './ResultList.js';
import ResultMap from './ResultMap.js';
import SearchBox from './SearchBox.js';

const Filters = observer(function Filters({ search, withCases }) {
  return (
    <PillStrip>
      <Pill
        icon="near-me"
        on={search.nearMe.on}
        onPress={search.toggleNearMe}
        title={t('search.nearMe')}
      />
      {withCases && (
        <Pill
          icon="gavel"
          on={search.hasViolations}
          onPress={search.toggleHasViolations}
          title={t('search.withCases')}
        />
      )}
      {BUSINESS_TYPES.map((type) => (
        <Pill
          icon={TYPE_ICONS[type]}
          key={type}
          on={search.type === type}
          onPress={() => search.chooseType(type)}
          title={t(`terms.businessTypes.${type}`)}
        />
      ))}
    </PillStrip>
  );
});

/** A whole search page. `onChoose` must keep its identity, or every row renders again. */
export default observer(function BusinessFinder({
  exit,
  onChoose,
  onUnlisted,
  title,
  withCases,
}) {
  const { directory, server } = useStores();
  const [search] = useState(() => directory.newSearch());
  useEffect(() => {
    server.check();
    return search.start(() => server.unreachable);
  }, [search, server]);
  // Under a report that is to leave no trace, a reload would fill the cache again.
  const isFocused = useIsFocused();
  useWhenReachable(isFocused && search.isStale, search.retry);
  useWhenReachable(isFocused && search.map.isStale, search.map.retry);
  useEffect(() => {
    if (isFocused && search.isStale) server.check();
  }, [isFocused, search, server]);
  const { showsMap } = search;
  const toggle = {
    icon: showsMap ? 'view-list' : 'map',
    label: t(showsMap ? 'search.list' : 'search.map'),
    labeled: true,
    onPress: () => search.showMap(!showsMap),
  };

  return (
    <Page
      action={exit ?? toggle}
      secondAction={exit && toggle}
      belowTitle={<SearchBox text={search.text} />}
      title={title}
    >
      <Filters search={search} withCases={withCases} />
      <CityPrompt nearMe={search.nearMe} />
      {search.hasMapToShow ? (
        <ResultMap onChoose={onChoose} search={search} />
      ) : (
        <ResultList
          onChoose={onChoose}
          onUnlisted={() => onUnlisted(search.words)}
          search={search}
        />
      )}
    </Page>
  );
});

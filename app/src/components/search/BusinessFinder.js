import { observer } from 'mobx-react';
import { useCallback, useEffect, useState } from 'react';
import Page from '../../common/Page.js';
import PagedRows from '../../common/PagedRows.js';
import { useStores } from '../../stores/context.js';
import BusinessRow from './BusinessRow.js';
import CityPrompt from './CityPrompt.js';
import Filters from './Filters.js';
import NoResults from './NoResults.js';
import ResultMap from './ResultMap.js';
import ResultSummary from './ResultSummary.js';
import SearchBox from './SearchBox.js';

/** A whole search page. `onChoose` must keep its identity, or every row renders again. */
export default observer(function BusinessFinder({
  onChoose,
  onUnlisted,
  title,
}) {
  const { directory } = useStores();
  const [search] = useState(() => directory.newSearch());
  useEffect(() => search.start(), [search]);
  const { results, showsMap } = search;
  const renderItem = useCallback(
    ({ item }) => <BusinessRow business={item} onPress={onChoose} />,
    [onChoose],
  );
  const summary = <ResultSummary search={search} />;

  return (
    <Page
      action={{
        icon: showsMap ? 'view-list' : 'map',
        onPress: () => search.showMap(!showsMap),
        label: showsMap ? 'List' : 'Map',
        labeled: true,
      }}
      belowTitle={<SearchBox text={search.text} />}
      title={title}
    >
      <Filters search={search} />
      <CityPrompt nearMe={search.nearMe} />
      {search.hasMapToShow ? (
        <ResultMap onOpen={onChoose} search={search}>
          {summary}
        </ResultMap>
      ) : (
        <PagedRows
          empty={<NoResults onUnlisted={onUnlisted} search={search} />}
          failureTitle="Search is not available"
          header={summary}
          pages={results}
          renderItem={renderItem}
        />
      )}
    </Page>
  );
});

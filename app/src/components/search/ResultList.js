import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../common/ActionButton.js';
import Notice from '../../common/Notice.js';
import PagedRows from '../../common/PagedRows.js';
import { t } from '../../i18n.js';
import { SIZE } from '../../theme.js';
import BusinessRow from './BusinessRow.js';
import GroupHeading, { areaOf } from './GroupHeading.js';
import NoResults from './NoResults.js';
import ResultSummary from './ResultSummary.js';

const styles = StyleSheet.create({
  end: { padding: SIZE.gutter },
});

/** The key of its messages, and what they name. */
function wordsFor(filters, { city, type }) {
  if (filters.length > 1) return ['all'];
  if (filters[0] === 'nearMe') return [city ? 'city' : 'range', city];
  const name =
    filters[0] === 'type' ? `terms.businessTypes.${type}` : 'search.withCases';
  return ['filter', t(name)];
}

/** Names each filter that keeps matches from the list, and offers to lift it. */
const HiddenMatches = observer(function HiddenMatches({ search }) {
  return search.hidden.map(({ count, filters }) => {
    const [key, name] = wordsFor(filters, search.query);
    return (
      <Notice
        actions={[
          {
            onPress: () => search.turnOff(filters),
            title: t(`search.hidden.${key}.lift`, { name }),
          },
        ]}
        icon="filter-alt"
        key={filters.join()}
        live
        text={t(`search.hidden.${key}.text`, { count, name })}
      />
    );
  });
});

/** Only rows that go by distance stand in groups by area. */
const isGrouped = ({ earlierQuery, query }) => !(earlierQuery ?? query)?.sort;

const AreaNotice = observer(function AreaNotice({ search }) {
  const rows = search.results.head?.items ?? [];
  const isMostlyAreas = rows.filter(areaOf).length > rows.length / 2;
  return (
    isMostlyAreas &&
    !search.query?.q &&
    isGrouped(search) && <Notice text={t('search.area.notice')} />
  );
});

/** The rows in their groups. A place that is not among them can be reported. */
export default observer(function ResultList({ onChoose, onUnlisted, search }) {
  const { earlierQuery, results } = search;
  const byArea = isGrouped(search);
  const unlisted = (
    <ActionButton
      look="outline"
      onPress={onUnlisted}
      title={t('search.unlisted')}
    />
  );

  function renderItem({ index, item }) {
    const isLast = index === results.items.length - 1 && !results.hasMore;
    return (
      <View>
        <GroupHeading
          business={item}
          byArea={byArea}
          previous={results.items[index - 1]}
        >
          {unlisted}
        </GroupHeading>
        <BusinessRow
          business={item}
          isInGroup={byArea && Boolean(areaOf(item))}
          onPress={onChoose}
        />
        {isLast && !item.closeMatch && (
          <View style={styles.end}>{unlisted}</View>
        )}
      </View>
    );
  }

  return (
    <PagedRows
      empty={<NoResults search={search}>{unlisted}</NoResults>}
      failureTitle={t('search.failed')}
      header={
        <>
          <ResultSummary search={search} />
          <HiddenMatches search={search} />
          <AreaNotice search={search} />
        </>
      }
      // This search's own rows begin at the top, when they replace an earlier one's.
      key={earlierQuery ? 'earlier' : 'own'}
      pages={results}
      renderItem={renderItem}
    />
  );
});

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

const AreaNotice = observer(function AreaNotice({ search }) {
  const rows = search.results.head?.items ?? [];
  const isMostlyAreas = rows.filter(areaOf).length > rows.length / 2;
  return (
    isMostlyAreas &&
    !search.text.term && <Notice text={t('search.area.notice')} />
  );
});

/** The rows in their groups. A place that is not among them can be reported. */
export default function ResultList({ onChoose, onUnlisted, search }) {
  const { results } = search;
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
        <GroupHeading business={item} previous={results.items[index - 1]}>
          {unlisted}
        </GroupHeading>
        <BusinessRow business={item} onPress={onChoose} />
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
          <AreaNotice search={search} />
        </>
      }
      pages={results}
      renderItem={renderItem}
    />
  );
}

import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import WrappingRow from '../../common/WrappingRow.js';
import Notice from '../../common/Notice.js';
import useAnnouncement from '../../common/useAnnouncement.js';
import { SIZE } from '../../theme.js';
import { counted } from '../wording.js';
import { formatMoment, joined } from '../../formats.js';
import { t } from '../../i18n.js';

const styles = StyleSheet.create({
  count: { paddingVertical: 14 },
  line: { paddingLeft: SIZE.gutter, paddingRight: 4, rowGap: 0 },
});

const describe = ({ city, lat, q, type }) =>
  joined([
    q && `“${q}”`,
    type && t(`terms.businessTypes.${type}`),
    city,
    lat != null && 'near you',
  ]);

function SavedNotice({ onRetry, savedAt, savedQuery }) {
  const when = formatMoment(savedAt);
  return (
    <Notice
      actions={[{ onPress: onRetry, title: 'Try again' }]}
      icon="cloud-off"
      live
      text={
        savedQuery
          ? `This search needs a connection. Below is an earlier one, for ${describe(savedQuery)}, saved ${when}.`
          : `These results were saved ${when}.`
      }
      title="Offline"
      tone="warning"
    />
  );
}

function countOf({ matchedCity, savedQuery, total }, query) {
  if (savedQuery || total === 0) return undefined;
  return joined(
    [
      counted(total, 'business', 'businesses'),
      matchedCity && `in ${matchedCity}`,
      query.lat != null && 'within 25 miles',
    ],
    ' ',
  );
}

/** What the rows answer, and whether they come from the cache. */
export default observer(function ResultSummary({ search }) {
  const { query, results } = search;
  const { head, loading } = results;
  const count = head && query && !loading ? countOf(head, query) : undefined;
  useAnnouncement(count);
  if (!head || !query) return null;
  const saved = [head, results.tail].find(({ savedAt }) => savedAt);

  return (
    <View>
      {saved && <SavedNotice {...saved} onRetry={search.retry} />}
      {(loading || count || search.listsCity) && (
        <WrappingRow spread style={styles.line}>
          <BodyText kind="caption" style={styles.count}>
            {loading ? 'Searching…' : count}
          </BodyText>
          {search.listsCity && (
            <ActionButton
              look="text"
              onPress={search.searchNames}
              title="Search names instead"
            />
          )}
        </WrappingRow>
      )}
    </View>
  );
});

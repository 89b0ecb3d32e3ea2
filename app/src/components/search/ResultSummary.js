import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import useAnnouncement from '../../common/useAnnouncement.js';
import WrappingRow from '../../common/WrappingRow.js';
import { formatMoment, joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import { SIZE } from '../../theme.js';
import OfflineNotice from '../business/OfflineNotice.js';

const styles = StyleSheet.create({
  count: { flexShrink: 1, paddingVertical: 14 },
  line: { paddingLeft: SIZE.gutter, paddingRight: 4, rowGap: 0 },
});

const typeName = (type) => type && t(`terms.businessTypes.${type}`);

const describe = ({ city, hasViolations, lat, q, type }) =>
  joined([
    q && `“${q}”`,
    typeName(type),
    hasViolations && t('search.withCases'),
    city,
    lat != null && t('search.nearMe'),
  ]);

function savedText({ savedAt, savedQuery }, query) {
  const when = formatMoment(savedAt);
  if (!savedQuery) return t('search.saved.these', { when });
  const search = describe(savedQuery);
  return t(query ? 'search.saved.earlier' : 'search.saved.last', {
    search,
    when,
  });
}

function countOf({ items, matchedCity, matchedType, total }, query) {
  // Close matches are all on the first page.
  const close = items.filter(({ closeMatch }) => closeMatch).length;
  const full = [
    total > close
      ? t('search.businesses', { count: total - close })
      : t('search.close.only'),
    matchedCity && t('search.inCity', { city: matchedCity }),
    query.lat != null && t('search.inRange'),
  ];
  return joined(
    [
      typeName(matchedType),
      joined(full, ' '),
      close > 0 && t('search.close.count', { count: close }),
    ],
    ' · ',
  );
}

/** What the rows answer, and whether they come from the cache. */
export default observer(function ResultSummary({ search }) {
  const { server } = useStores();
  const { answer, query, results, saved } = search;
  const count = answer?.total > 0 ? countOf(answer, query) : undefined;
  const isList =
    search.text.term && (answer?.matchedCity || answer?.matchedType);
  useAnnouncement(count);
  const line = query && results.loading ? t('search.searching') : count;

  return (
    <View>
      {saved && (
        <OfflineNotice
          onRetry={query ? search.retry : server.check}
          text={savedText(saved, query)}
        />
      )}
      {Boolean(line || isList) && (
        <WrappingRow spread style={styles.line}>
          <BodyText kind="caption" style={styles.count}>
            {line}
          </BodyText>
          {Boolean(isList) && (
            <ActionButton
              look="text"
              onPress={search.searchNames}
              title={t('search.namesInstead')}
            />
          )}
        </WrappingRow>
      )}
    </View>
  );
});

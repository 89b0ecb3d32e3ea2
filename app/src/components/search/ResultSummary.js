import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import useAnnouncement from '../../common/useAnnouncement.js';
import WrappingRow from '../../common/WrappingRow.js';
import { formatMoment, joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { countFullMatches } from '../../stores/search/hiddenMatches.js';
import { SIZE } from '../../theme.js';
import OfflineNotice from '../business/OfflineNotice.js';

const styles = StyleSheet.create({
  count: { flexShrink: 1, paddingHorizontal: SIZE.gap, paddingVertical: 14 },
  line: { columnGap: 0, paddingHorizontal: 4, rowGap: 0 },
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

function savedText({ earlierQuery, query, saved }) {
  const when = formatMoment(saved.savedAt);
  if (!earlierQuery) return t('search.saved.these', { when });
  const search = describe(earlierQuery);
  return t(query ? 'search.saved.earlier' : 'search.saved.last', {
    search,
    when,
  });
}

function countOf(answer, query) {
  const { matchedCity, matchedType, total } = answer;
  const close = total - countFullMatches(answer);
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
      query.sort && t('search.order.isNewest'),
    ],
    ' · ',
  );
}

/** The way from a list of a city or a type to names that hold its words, and back. */
function namesTitle({ answer, asNames, query }) {
  if (!query?.q || !answer) return undefined;
  if (!query.match) {
    return (
      (answer.matchedCity || answer.matchedType) && t('search.namesInstead')
    );
  }
  const city = asNames.matchedCity;
  return t(city ? 'search.cityInstead' : 'search.typeInstead', { city });
}

function orderTitle({ answer, query, showsMap }) {
  if (showsMap || !query?.hasViolations || !answer?.total) return undefined;
  if (!query.sort) return t('search.order.newest');
  if (query.lat != null) return t('search.order.nearest');
  return t('search.order.usual');
}

function statusOf({ earlierQuery, query, results, saved }) {
  if ((query && results.loading) || results.refreshing) {
    return t('search.searching');
  }
  return (
    earlierQuery &&
    !saved &&
    t('search.lastSearch', { search: describe(earlierQuery) })
  );
}

/** What the rows answer, and whether they come from the cache. */
export default observer(function ResultSummary({ search }) {
  const { answer, query, saved } = search;
  const count = answer?.total > 0 ? countOf(answer, query) : undefined;
  useAnnouncement(count);
  const line = statusOf(search) || count;
  const buttons = [
    { onPress: search.toggleNames, title: namesTitle(search) },
    { onPress: search.toggleNewestFirst, title: orderTitle(search) },
  ].filter(({ title }) => title);

  return (
    <View>
      {saved && (
        <OfflineNotice onRetry={search.retry} text={savedText(search)} />
      )}
      {(Boolean(line) || buttons.length > 0) && (
        <WrappingRow spread style={styles.line}>
          <BodyText kind="caption" style={styles.count}>
            {line}
          </BodyText>
          {buttons.map((button) => (
            <ActionButton key={button.title} look="text" {...button} />
          ))}
        </WrappingRow>
      )}
    </View>
  );
});

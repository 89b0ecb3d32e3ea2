import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';

/** The key of its messages, and what they name. */
function wordsFor(filters, { city, type }) {
  if (filters.length > 1) return ['all'];
  if (filters[0] === 'nearMe') return [city ? 'city' : 'range', city];
  const name =
    filters[0] === 'type' ? `terms.businessTypes.${type}` : 'search.withCases';
  return ['filter', t(name)];
}

/** Names each filter that keeps matches from the list, and offers to lift it. */
export default observer(function HiddenMatches({ search }) {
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

import { observer } from 'mobx-react';
import { QUERY_LENGTH } from '../../../../rules/businesses.js';
import Outcome from '../../common/Outcome.js';
import Placeholder from '../../common/Placeholder.js';
import { t } from '../../i18n.js';

/** Why there are no rows. Children are what to do when nothing matches. */
export default observer(function NoResults({ children, search }) {
  const { nearMe, query, text } = search;
  if (nearMe.state === 'locating')
    return <Placeholder label={t('search.locating')} rows={6} />;
  if (nearMe.suggestions.length > 0) {
    return (
      <Outcome
        icon="place"
        text={t('search.city.chooseText')}
        title={t('search.city.choose')}
      />
    );
  }
  if (!query) {
    return (
      <Outcome
        icon="storefront"
        text={t(
          text.tooShort ? 'search.start.tooShort' : 'search.start.text',
          QUERY_LENGTH,
        )}
        title={t('search.start.title')}
      />
    );
  }
  return (
    <Outcome
      icon="search-off"
      text={t('search.none.text')}
      title={t('search.none.title')}
    >
      {children}
    </Outcome>
  );
});

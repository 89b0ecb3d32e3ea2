import { observer } from 'mobx-react';
import { QUERY_LENGTH } from '../../../../rules/businesses.js';
import ActionButton from '../../common/ActionButton.js';
import Outcome from '../../common/Outcome.js';
import Placeholder from '../../common/Placeholder.js';
import { t } from '../../i18n.js';

/** Why there are no rows. Children are what to do when nothing matches. */
export default observer(function NoResults({ children, search }) {
  const { answer, nearMe, query, text } = search;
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
  if (answer?.violationsAsOf === null) {
    return (
      <Outcome icon="gavel" title={t('business.cases.notLoaded')}>
        <ActionButton
          look="outline"
          onPress={search.toggleHasViolations}
          title={t('search.hidden.filter.lift', {
            name: t('search.withCases'),
          })}
        />
      </Outcome>
    );
  }
  return (
    <Outcome
      icon="search-off"
      text={t(query.lat == null ? 'search.none.text' : 'search.none.inRange')}
      title={t('search.none.title')}
    >
      {children}
    </Outcome>
  );
});

import { observer } from 'mobx-react';
import { QUERY_LENGTH } from '../../../../rules/businesses.js';
import ActionButton from '../../common/ActionButton.js';
import Outcome from '../../common/Outcome.js';
import Spinner from '../../common/Spinner.js';

export default observer(function NoResults({ onUnlisted, search }) {
  if (search.nearMe.state === 'locating')
    return <Spinner label="Finding your location" />;
  if (!search.query) {
    return (
      <Outcome
        icon="storefront"
        text={
          search.text.tooShort
            ? `Type at least ${QUERY_LENGTH.min} characters.`
            : 'Type a name, owner, street, city or permit number, or choose a filter.'
        }
        title="Find a licensed business"
      />
    );
  }
  return (
    <Outcome
      icon="search-off"
      text="Try fewer words, or turn off a filter. You can report a place even if it has no license."
      title="No licensed businesses match."
    >
      <ActionButton
        look="outline"
        onPress={() => onUnlisted(search.text.settled)}
        title="Report a place that is not listed"
      />
    </Outcome>
  );
});

import { observer } from 'mobx-react';
import { useState } from 'react';
import ActionButton from '../../common/ActionButton.js';
import FieldFrame from '../../common/form/FieldFrame.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import NameSearch from '../account/NameSearch.js';
import PermitHeading, { asHeading } from '../account/PermitHeading.js';
import PermitRows from '../account/PermitRows.js';

/** One of the account's `links`, or any permit that the search finds. */
export default observer(function PremisesStep({ draft, links }) {
  const { premisesSearch } = useStores().session;
  const [isChanging, setChanging] = useState(false);
  const [isSearching, setSearching] = useState(false);
  const { failure, link, premises } = draft;
  // The server's refusal is newer than the status that the link came with.
  const isOutdated =
    failure?.code === 'permit_not_active' && link?.permitStatus === 'active';
  const isChosen = premises && !isChanging;

  function choose(chosen) {
    draft.choose(chosen);
    premisesSearch.text.type('');
    setChanging(false);
    setSearching(false);
  }

  return (
    <Panel title={t('breach.sections.premises')}>
      <FieldFrame
        errorFirst
        label={
          !isChosen && links.length === 0 && t('breach.draft.findPremises')
        }
        name="permitNumber"
      >
        {isChosen && (
          <PermitHeading
            {...premises}
            permitStatus={isOutdated ? undefined : premises.permitStatus}
          />
        )}
        {!isChosen && links.length > 0 && (
          <PermitRows
            chosen={link?.permitNumber ?? ''}
            links={links}
            onPress={choose}
          />
        )}
      </FieldFrame>
      {!isChosen && (isSearching || links.length === 0) && (
        <NameSearch
          label={t('breach.draft.findPremises')}
          onChoose={(permit) => choose(asHeading(permit))}
          search={premisesSearch}
        />
      )}
      {!isChosen && !isSearching && links.length > 0 && (
        <ActionButton
          look="text"
          onPress={() => setSearching(true)}
          title={t('breach.draft.otherPremises')}
        />
      )}
      {isChosen && (
        <ActionButton
          look="text"
          onPress={() => setChanging(true)}
          title={t('breach.form.changePremises')}
        />
      )}
    </Panel>
  );
});

import { observer } from 'mobx-react';
import { useState } from 'react';
import ActionButton from '../../common/ActionButton.js';
import FieldFrame from '../../common/form/FieldFrame.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import PermitHeading from '../account/PermitHeading.js';
import PermitRows from '../account/PermitRows.js';

export default observer(function PremisesStep({ draft, links }) {
  const [isChanging, setChanging] = useState(false);
  const { failure, form, link } = draft;
  // The server's refusal is newer than the status that the link came with.
  const isOutdated =
    failure?.code === 'permit_not_active' && link?.permitStatus === 'active';

  function choose({ permitNumber }) {
    form.set({ permitNumber });
    setChanging(false);
  }

  return (
    <Panel title={t('breach.sections.premises')}>
      <FieldFrame errorFirst name="permitNumber">
        {link && !isChanging ? (
          <PermitHeading
            {...link}
            permitStatus={isOutdated ? undefined : link.permitStatus}
          />
        ) : (
          <PermitRows
            chosen={link?.permitNumber ?? ''}
            links={links}
            onPress={choose}
          />
        )}
      </FieldFrame>
      {link && !isChanging && links.length > 1 && (
        <ActionButton
          look="outline"
          onPress={() => setChanging(true)}
          title={t('breach.form.changePremises')}
        />
      )}
    </Panel>
  );
});

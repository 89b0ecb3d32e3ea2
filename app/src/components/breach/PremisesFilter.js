import { observer } from 'mobx-react';
import { useState } from 'react';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import ButtonRow from '../../common/ButtonRow.js';
import Panel from '../../common/Panel.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import PermitHeading from '../account/PermitHeading.js';
import PermitRows from '../account/PermitRows.js';
import ExportButton from '../ExportButton.js';

/** Says which reports are listed, changes that, and exports them. */
export default observer(function PremisesFilter({ links, reports }) {
  const [isChoosing, setChoosing] = useState(false);
  const { pages, permitNumber } = reports;
  const link = links.find((one) => one.permitNumber === permitNumber);
  const count = pages.head?.total;

  function show(chosen) {
    setChoosing(false);
    reports.show(chosen?.permitNumber);
  }

  if (isChoosing) {
    return (
      <Panel title={t('breach.list.choose')}>
        <ActionButton
          look="outline"
          onPress={() => show()}
          title={t('breach.list.allPremises')}
        />
        <PermitRows chosen={permitNumber ?? ''} links={links} onPress={show} />
      </Panel>
    );
  }
  return (
    <Panel>
      {link ? (
        <PermitHeading {...link} />
      ) : (
        <BodyText kind="subtitle">{t('breach.list.allPremises')}</BodyText>
      )}
      {count > 0 && (
        <BodyText kind="caption">{t('breach.list.count', { count })}</BodyText>
      )}
      <ButtonRow>
        {links.length > 1 && (
          <ActionButton
            icon="filter-list"
            look="outline"
            onPress={() => setChoosing(true)}
            title={t('breach.list.choose')}
          />
        )}
        {count > 0 && (
          <ExportButton
            fetchCsv={reports.csv}
            name={joined(['breach-reports', permitNumber], '-')}
            title={t('breach.list.export')}
          />
        )}
      </ButtonRow>
    </Panel>
  );
});

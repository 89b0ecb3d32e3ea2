import { observer } from 'mobx-react';
import { BUSINESS_TYPES } from '../../../../rules/businesses.js';
import Pill from '../../common/Pill.js';
import PillStrip from '../../common/PillStrip.js';
import { TYPE_ICONS } from '../wording.js';
import { t } from '../../i18n.js';

export default observer(function Filters({ search, withCases }) {
  return (
    <PillStrip>
      <Pill
        icon="near-me"
        on={search.nearMe.on}
        onPress={search.toggleNearMe}
        title={t('search.nearMe')}
      />
      {withCases && (
        <Pill
          icon="gavel"
          on={search.hasViolations}
          onPress={search.toggleHasViolations}
          title={t('search.withCases')}
        />
      )}
      {BUSINESS_TYPES.map((type) => (
        <Pill
          icon={TYPE_ICONS[type]}
          key={type}
          on={search.type === type}
          onPress={() => search.chooseType(type)}
          title={t(`terms.businessTypes.${type}`)}
        />
      ))}
    </PillStrip>
  );
});

import { View } from 'react-native';
import { fullAddress } from '../../../../rules/businesses.js';
import { displayName } from '../../../../rules/licensedNames.js';
import BodyText from '../../common/BodyText.js';
import Fact from '../../common/Fact.js';
import { useCorners } from '../../common/insetContext.js';
import Panel from '../../common/Panel.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { PALETTE } from '../../theme.js';
import MiniMap from '../map/MiniMap.js';

/** Where it is and whose. A pin knows no owner. */
export default function BusinessFacts({ business }) {
  const { aliases = [], county, locationPrecision, ownerName } = business;
  const address = joined(
    [fullAddress(business), county && t('business.county', { county })],
    '\n',
  );
  return (
    <View style={[useCorners(), { backgroundColor: PALETTE.surface }]}>
      <MiniMap business={business} />
      <Panel>
        {['city', 'street', 'zip'].includes(locationPrecision) && (
          <BodyText kind="caption">
            {t(`business.approximate.${locationPrecision}`)}
          </BodyText>
        )}
        <Fact
          label={t('common.address')}
          value={address || t('business.noneOnFile')}
        />
        {ownerName !== undefined && (
          <Fact
            label={t('business.owner')}
            value={ownerName || t('business.noneOnFile')}
          />
        )}
        {aliases.length > 0 && (
          <Fact
            label={t('business.aliases')}
            value={joined(aliases.map(displayName), '\n')}
          />
        )}
      </Panel>
    </View>
  );
}

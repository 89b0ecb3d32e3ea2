import { View } from 'react-native';
import { fullAddress } from '../../../../rules/businesses.js';
import BodyText from '../../common/BodyText.js';
import Fact from '../../common/Fact.js';
import Panel from '../../common/Panel.js';
import MiniMap from '../map/MiniMap.js';
import { joined } from '../../formats.js';

const APPROXIMATE = {
  city: 'Approximate: the map shows the center of the city.',
  zip: 'Approximate: the map shows the center of the ZIP code.',
};

export default function BusinessFacts({ business }) {
  const { county, lat, locationPrecision, ownerName } = business;
  const caveat = APPROXIMATE[locationPrecision];
  return (
    <View>
      {lat != null && <MiniMap business={business} />}
      <Panel>
        {caveat && <BodyText kind="caption">{caveat}</BodyText>}
        <Fact
          label="Address"
          value={
            joined(
              [fullAddress(business), county && `${county} County`],
              '\n',
            ) || 'None on file'
          }
        />
        <Fact label="Owner" value={ownerName || 'None on file'} />
      </Panel>
    </View>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BUSINESS_TYPES, fullAddress } from '../../../../rules/businesses.js';
import { formatMoment } from '../../../../rules/time.js';
import ActionButton from '../../common/ActionButton.js';
import ButtonRow from '../../common/ButtonRow.js';
import Copy from '../../common/Copy.js';
import Line from '../../common/Line.js';
import Medallion from '../../common/Medallion.js';
import Notice from '../../common/Notice.js';
import Panel from '../../common/Panel.js';
import Tag from '../../common/Tag.js';
import { openDirections } from '../../device/directions.js';
import { SIZE } from '../../theme.js';
import useComplaintOpener from '../complaint/useComplaintOpener.js';
import { PERMIT_TAGS, TYPE_ICONS } from '../wording.js';

const styles = StyleSheet.create({
  identity: { alignItems: 'flex-start', flexDirection: 'row', gap: SIZE.gap },
  words: { flex: 1, gap: 4 },
});

/** The name, the status, and the two things to do about a business. */
export default function BusinessHeading({ business }) {
  const complaint = useComplaintOpener();
  const [noMapsApp, setNoMapsApp] = useState(false);
  const tag = PERMIT_TAGS[business.status];

  return (
    <View>
      {business.savedAt && (
        <Notice
          icon="cloud-off"
          live
          text={`These details were saved ${formatMoment(business.savedAt)}.`}
          title="Offline"
          tone="warning"
        />
      )}
      {business.listed === false && (
        <Notice text="This business is no longer in the state’s license file." />
      )}
      <Panel>
        <View style={styles.identity}>
          <Medallion icon={TYPE_ICONS[business.type]} size={56} />
          <View style={styles.words}>
            <Copy heading={2} kind="title" selectable>
              {business.tradeName}
            </Copy>
            <Line>
              <Tag {...tag} />
              <Copy kind="caption">{BUSINESS_TYPES[business.type]}</Copy>
            </Line>
          </View>
        </View>
        <ButtonRow>
          {business.lat != null && (
            <ActionButton
              icon="directions"
              look="outline"
              onPress={() =>
                openDirections(business).catch(() => setNoMapsApp(true))
              }
              title="Directions"
            />
          )}
          <ActionButton
            icon="campaign"
            onPress={() => complaint.open({ business })}
            title="Report"
          />
        </ButtonRow>
      </Panel>
      {noMapsApp && (
        <Notice
          live
          text={fullAddress(business)}
          title="No maps app opened. Copy this address:"
          tone="warning"
        />
      )}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fullAddress } from '../../../../rules/businesses.js';
import ActionButton from '../../common/ActionButton.js';
import ButtonRow from '../../common/ButtonRow.js';
import BodyText from '../../common/BodyText.js';
import WrappingRow from '../../common/WrappingRow.js';
import IconDisc from '../../common/IconDisc.js';
import Notice from '../../common/Notice.js';
import Panel from '../../common/Panel.js';
import Tag from '../../common/Tag.js';
import { openDirections } from '../../device/directions.js';
import { SIZE } from '../../theme.js';
import { TYPE_ICONS } from '../wording.js';
import { formatMoment } from '../../formats.js';
import { t } from '../../i18n.js';
import { permitTag } from '../statusTags.js';

const styles = StyleSheet.create({
  identity: { alignItems: 'flex-start', flexDirection: 'row', gap: SIZE.gap },
  words: { flex: 1, gap: 4 },
});

/** The name, the status, and the two things to do about a business. */
export default function BusinessHeading({ business }) {
  const navigation = useNavigation();
  const [noMapsApp, setNoMapsApp] = useState(false);
  const tag = permitTag(business.status);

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
          <IconDisc icon={TYPE_ICONS[business.type]} size={56} />
          <View style={styles.words}>
            <BodyText heading={2} kind="title" selectable>
              {business.tradeName}
            </BodyText>
            <WrappingRow>
              <Tag {...tag} />
              <BodyText kind="caption">
                {t(`terms.businessTypes.${business.type}`)}
              </BodyText>
            </WrappingRow>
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
            onPress={() =>
              navigation.navigate('Complaint', { businessId: business.id })
            }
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

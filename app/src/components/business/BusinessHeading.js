import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fullAddress } from '../../../../rules/businesses.js';
import { displayName } from '../../../../rules/licensedNames.js';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import ButtonRow from '../../common/ButtonRow.js';
import IconDisc from '../../common/IconDisc.js';
import Notice from '../../common/Notice.js';
import Panel from '../../common/Panel.js';
import { openDirections } from '../../device/directions.js';
import { t } from '../../i18n.js';
import { SIZE } from '../../theme.js';
import { TYPE_ICONS } from '../wording.js';
import StatusLine from './StatusLine.js';

const styles = StyleSheet.create({
  identity: { alignItems: 'flex-start', flexDirection: 'row', gap: SIZE.gap },
  words: { flex: 1, gap: 4 },
});

/** The name, the status, and the two things to do about a business. */
export default function BusinessHeading({ business, onReport }) {
  const [noMapsApp, setNoMapsApp] = useState(false);

  return (
    <Panel>
      <View style={styles.identity}>
        <IconDisc icon={TYPE_ICONS[business.type]} size={56} />
        <View style={styles.words}>
          <BodyText heading={2} kind="title" selectable>
            {displayName(business.tradeName)}
          </BodyText>
          <StatusLine
            cases={business.violationCount}
            facts={[t(`terms.businessTypes.${business.type}`)]}
            status={business.status}
          />
        </View>
      </View>
      {business.listed === false && <Notice text={t('business.unlisted')} />}
      <ButtonRow>
        {business.lat != null && (
          <ActionButton
            icon="directions"
            look="outline"
            onPress={() =>
              openDirections(business).catch(() => setNoMapsApp(true))
            }
            title={t('business.directions')}
          />
        )}
        <ActionButton
          icon="campaign"
          onPress={onReport}
          title={t('business.report')}
        />
      </ButtonRow>
      {noMapsApp && (
        <Notice
          live
          text={fullAddress(business)}
          title={t('business.noMapsApp')}
          tone="warning"
        />
      )}
    </Panel>
  );
}

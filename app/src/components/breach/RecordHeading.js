import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../../rules/licensedNames.js';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import ButtonRow from '../../common/ButtonRow.js';
import Panel from '../../common/Panel.js';
import Tag from '../../common/Tag.js';
import WrappingRow from '../../common/WrappingRow.js';
import { print } from '../../device/printing.js';
import { t } from '../../i18n.js';
import ReferenceCode from '../ReferenceCode.js';
import ShareButton from '../ShareButton.js';
import { reportTag } from '../statusTags.js';
import Confirmation from './Confirmation.js';
import { dueBy, plainText } from './reportText.js';

const styles = StyleSheet.create({
  state: { gap: 6 },
});

/** Where a report stands, and what can be done with it. */
export default function RecordHeading({ document, report }) {
  const navigation = useNavigation();
  const { canAdd, dueAt, id, late, refCode, status, tradeName, trial } = report;
  const count = report.addenda.length;
  return (
    <Panel>
      <ReferenceCode code={refCode} />
      <View style={styles.state}>
        <BodyText kind="subtitle">{displayName(tradeName)}</BodyText>
        {dueAt && <BodyText kind="caption">{dueBy(report)}</BodyText>}
        <WrappingRow>
          <Tag {...reportTag(status)} />
          {dueAt && !trial && (
            <Tag
              text={t(late ? 'breach.deadline.late' : 'breach.deadline.onTime')}
              tone={late ? 'warning' : 'good'}
            />
          )}
          {count > 0 && (
            <Tag
              icon="post-add"
              text={t('breach.addendum.count', { count })}
              tone="info"
            />
          )}
        </WrappingRow>
        <Confirmation always report={report} />
      </View>
      {canAdd && (
        <ActionButton
          icon="post-add"
          onPress={() => navigation.navigate('BreachAddendum', { id })}
          title={t('breach.addendum.add')}
        />
      )}
      <ButtonRow>
        <ShareButton
          text={() => plainText(document)}
          title={t('common.share')}
        />
        {print && (
          <ActionButton
            icon="print"
            look="outline"
            onPress={print}
            title={t('breach.record.print')}
          />
        )}
      </ButtonRow>
    </Panel>
  );
}

import { StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import WrappingRow from '../../common/WrappingRow.js';
import Tag from '../../common/Tag.js';
import { streetAndCity } from '../wording.js';
import { permitTag } from '../statusTags.js';

const styles = StyleSheet.create({
  heading: { gap: 4 },
});

/** The premises that a permit is for. Children are further tags. */
export default function PermitHeading({
  business,
  children,
  permitNumber,
  permitStatus,
}) {
  const tag = permitTag(permitStatus);
  return (
    <View style={styles.heading}>
      <BodyText kind="subtitle">{business.tradeName}</BodyText>
      <BodyText kind="caption">{`${streetAndCity(business)}\nPermit ${permitNumber}`}</BodyText>
      <WrappingRow>
        {children}
        {tag && <Tag {...tag} text={`Permit ${tag.text.toLowerCase()}`} />}
      </WrappingRow>
    </View>
  );
}

import { StyleSheet, View } from 'react-native';
import Copy from '../../common/Copy.js';
import Line from '../../common/Line.js';
import Tag from '../../common/Tag.js';
import { PERMIT_TAGS, streetAndCity } from '../wording.js';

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
  const tag = PERMIT_TAGS[permitStatus];
  return (
    <View style={styles.heading}>
      <Copy kind="subtitle">{business.tradeName}</Copy>
      <Copy kind="caption">{`${streetAndCity(business)}\nPermit ${permitNumber}`}</Copy>
      <Line>
        {children}
        {tag && <Tag {...tag} text={`Permit ${tag.text.toLowerCase()}`} />}
      </Line>
    </View>
  );
}

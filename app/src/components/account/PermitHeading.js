import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../../rules/licensedNames.js';
import BodyText from '../../common/BodyText.js';
import Tag from '../../common/Tag.js';
import WrappingRow from '../../common/WrappingRow.js';
import { formatDay, joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { expiresSoon } from '../../stores/account/linkLists.js';
import { permitTag } from '../statusTags.js';
import { streetAndCity } from '../wording.js';

const styles = StyleSheet.create({
  heading: { flexShrink: 1, gap: 4 },
});

/** The premises that a permit is for. Children are further tags. */
export default function PermitHeading({
  business,
  children,
  kind = 'subtitle',
  permitClass,
  permitExpiresAt,
  permitNumber,
  permitStatus,
}) {
  const tag = permitTag(permitStatus);
  const isSoon = expiresSoon({ permitExpiresAt, permitStatus });
  const date = permitExpiresAt && formatDay(permitExpiresAt);
  const permit = joined(
    [
      t('links.permit', { number: joined([permitClass, permitNumber], ' ') }),
      date && !isSoon && t('links.expiry', { date }),
    ],
    ' · ',
  );
  return (
    <View style={styles.heading}>
      <BodyText kind={kind}>{displayName(business.tradeName)}</BodyText>
      <BodyText kind="caption">{`${streetAndCity(business)}\n${permit}`}</BodyText>
      <WrappingRow>
        {children}
        {tag && <Tag {...tag} text={t(`links.permitIs.${permitStatus}`)} />}
        {isSoon && <Tag text={t('links.expires', { date })} tone="warning" />}
      </WrappingRow>
    </View>
  );
}

/** A permit from the directory, in the terms of a link. */
export const asHeading = (permit) => ({
  business: permit.business,
  permitClass: permit.class,
  permitExpiresAt: permit.expiresAt,
  permitNumber: permit.number,
  permitStatus: permit.status,
});

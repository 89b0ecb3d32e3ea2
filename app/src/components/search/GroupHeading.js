import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../../rules/licensedNames.js';
import BodyText from '../../common/BodyText.js';
import { t } from '../../i18n.js';
import { SIZE } from '../../theme.js';
import { formatDistance } from '../wording.js';

const styles = StyleSheet.create({
  heading: {
    gap: 8,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: SIZE.gap,
  },
});

/** In a list by distance, the area that is all we know of where a business is. */
export function areaOf({
  city,
  closeMatch,
  distanceKm,
  locationPrecision,
  zip,
}) {
  if (distanceKm == null || closeMatch) return undefined;
  if (locationPrecision === 'zip')
    return t('search.area.zip', { zip: zip.slice(0, 5) });
  if (locationPrecision === 'city')
    return t('search.area.city', { city: displayName(city) });
  return undefined;
}

const Heading = ({ children, text, title }) => (
  <View style={styles.heading}>
    <View>
      <BodyText heading={2} kind="label">
        {title}
      </BodyText>
      {text && <BodyText kind="caption">{text}</BodyText>}
    </View>
    {children}
  </View>
);

/** Stands above the first row of a group. Children go under that of the close matches. */
export default function GroupHeading({
  business,
  byArea,
  children,
  previous = {},
}) {
  if (business.closeMatch) {
    return previous.closeMatch ? null : (
      <Heading text={t('search.close.text')} title={t('search.close.title')}>
        {children}
      </Heading>
    );
  }
  const area = areaOf(business);
  if (!byArea || area === areaOf(previous)) return null;
  return area ? (
    <Heading
      text={t('search.area.away', { distance: formatDistance(business) })}
      title={area}
    />
  ) : (
    <Heading title={t('search.area.address')} />
  );
}

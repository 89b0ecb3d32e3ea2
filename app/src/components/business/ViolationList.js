import BodyText from '../../common/BodyText.js';
import Panel from '../../common/Panel.js';
import StaticRow from '../../common/StaticRow.js';
import Tag from '../../common/Tag.js';
import { formatDay, joined } from '../../formats.js';
import { t } from '../../i18n.js';

function whyNone(violations, asOf) {
  if (!violations) return 'business.cases.needConnection';
  return asOf ? 'business.cases.none' : 'business.cases.notLoaded';
}

/** A row or a pin, which is all there may be offline, has no `violations`. */
export default function ViolationList({ violations, violationsAsOf }) {
  return (
    <Panel flush title={t('business.cases.title')}>
      {violations?.map(({ category, date, formerHolder, id, outcome }) => (
        <StaticRow key={id}>
          <BodyText kind="label">{category}</BodyText>
          <BodyText kind="note">
            {joined([formatDay(date), outcome], ' · ')}
          </BodyText>
          {formerHolder && (
            <Tag
              icon="history"
              text={t('business.cases.formerHolder')}
              tone="info"
            />
          )}
        </StaticRow>
      ))}
      <StaticRow>
        {!violations?.length && (
          <BodyText>{t(whyNone(violations, violationsAsOf))}</BodyText>
        )}
        <BodyText kind="caption">
          {joined(
            [
              violationsAsOf &&
                t('business.cases.asOf', { day: formatDay(violationsAsOf) }),
              t('business.cases.neverReports'),
            ],
            ' ',
          )}
        </BodyText>
      </StaticRow>
    </Panel>
  );
}

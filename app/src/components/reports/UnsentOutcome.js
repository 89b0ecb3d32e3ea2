import { observer } from 'mobx-react';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import Outcome from '../../common/Outcome.js';
import Tag from '../../common/Tag.js';
import WrappingRow from '../../common/WrappingRow.js';
import { t } from '../../i18n.js';
import { reportTag } from '../statusTags.js';
import useUnsent from './useUnsent.js';

/** The receipt of a complaint that the server does not have yet. */
export default observer(function UnsentOutcome({ entry }) {
  const { actions, ...outcome } = useUnsent(entry);
  return (
    <Outcome {...outcome}>
      <WrappingRow>
        <Tag {...reportTag(entry.status)} />
      </WrappingRow>
      {entry.keepNothing && (
        <BodyText kind="note">{t('myReports.privateWaiting')}</BodyText>
      )}
      <WrappingRow>
        {actions.map((action) => (
          <ActionButton key={action.title} look="outline" {...action} />
        ))}
      </WrappingRow>
    </Outcome>
  );
});

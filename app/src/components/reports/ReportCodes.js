import { observer } from 'mobx-react';
import { useState } from 'react';
import { formatFollowUpKey } from '../../../../rules/followUp.js';
import ActionButton from '../../common/ActionButton.js';
import BodyText from '../../common/BodyText.js';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import ReferenceCode from '../ReferenceCode.js';

/** The reference code, and the follow-up key on request or when this is its only showing. */
export default observer(function ReportCodes({ entry }) {
  const { followUpKey, keepNothing, refCode } = entry;
  const { isBlocked } = useStores().storage;
  const [isAsked, setAsked] = useState(false);
  const showsKey = followUpKey && (isAsked || keepNothing || isBlocked);

  return (
    <>
      <ReferenceCode code={refCode} />
      {showsKey && (
        <ReferenceCode
          code={formatFollowUpKey(followUpKey)}
          kind="title"
          label={t('followUp.key')}
        />
      )}
      {keepNothing && (
        <Notice
          icon="visibility-off"
          text={t('followUp.shownOnce.text')}
          title={t('followUp.shownOnce.title')}
          tone="warning"
        />
      )}
      <BodyText kind="caption">
        {t(followUpKey ? 'followUp.whyWriteBoth' : 'followUp.whyWriteCode')}
      </BodyText>
      {followUpKey && !showsKey && (
        <ActionButton
          icon="key"
          look="text"
          onPress={() => setAsked(true)}
          title={t('followUp.showKey')}
        />
      )}
    </>
  );
});

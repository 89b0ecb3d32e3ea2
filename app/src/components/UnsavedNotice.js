import { observer } from 'mobx-react';
import { useEffect } from 'react';
import Notice from '../common/Notice.js';
import { askBeforeUnload } from '../device/tabs.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

/** Says when the device cannot save a Draft, and then has a browser ask before a reload. */
export default observer(function UnsavedNotice({ draft }) {
  const { isBlocked } = useStores().storage;
  const isUnsaved = isBlocked || Boolean(draft?.saveFailed);
  useEffect(
    () => askBeforeUnload(() => isUnsaved && draft?.started),
    [draft, isUnsaved],
  );
  if (!isUnsaved) return null;
  const cause = isBlocked ? 'blocked' : 'full';
  return (
    <Notice
      icon="phonelink-erase"
      live={!isBlocked}
      text={t(`safety.unsaved.${cause}.text`)}
      title={t(`safety.unsaved.${cause}.title`)}
      tone="warning"
    />
  );
});

import { useLayoutEffect, useState } from 'react';
import Outcome from '../../common/Outcome.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import ComplaintForm from './ComplaintForm.js';

/** The form on an unsent report, which is not sent while it is open. */
export default function MendingForm({ id }) {
  const { complaints } = useStores();
  const [opened, setOpened] = useState();
  useLayoutEffect(() => {
    setOpened({ draft: complaints.beginMending(id) });
    return () => complaints.endMending(id);
  }, [complaints, id]);

  if (!opened) return null;
  return opened.draft ? (
    <ComplaintForm draft={opened.draft} mendId={id} />
  ) : (
    <Outcome
      icon="info"
      text={t('complaint.noLongerUnsent.text')}
      title={t('complaint.noLongerUnsent.title')}
      tone="info"
    />
  );
}

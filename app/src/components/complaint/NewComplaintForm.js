import { useLayoutEffect, useState } from 'react';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import DiscardButton from '../DiscardButton.js';
import ComplaintForm from './ComplaintForm.js';
import UnsavedGuard from './UnsavedGuard.js';

/** The draft, which is asked about first if it holds a report on another place. */
export default function NewComplaintForm({ business, placeName }) {
  const { draft } = useStores().complaints;
  const [isAsking, setAsking] = useState(false);
  useLayoutEffect(() => {
    setAsking(!draft.begin({ business, placeName }));
  }, [business, draft, placeName]);

  function startOver() {
    draft.discard();
    draft.begin({ business, placeName });
    setAsking(false);
  }

  return (
    <>
      <ComplaintForm draft={draft}>
        <DiscardButton draft={draft} />
      </ComplaintForm>
      <UnsavedGuard draft={draft} />
      {isAsking && (
        <ConfirmDialog
          no={t('complaint.unfinished.no')}
          onNo={() => setAsking(false)}
          onYes={startOver}
          text={
            draft.placeName
              ? t('complaint.unfinished.about', { place: draft.placeName })
              : t('complaint.unfinished.noPlace')
          }
          title={t('complaint.unfinished.title')}
          yes={t('complaint.unfinished.yes')}
        />
      )}
    </>
  );
}

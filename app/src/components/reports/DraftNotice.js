import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';

/** Leads back to the draft, which may be a report that Edit has taken out of the outbox. */
export default observer(function DraftNotice() {
  const navigation = useNavigation();
  const { complaints, storage } = useStores();
  if (!complaints.draft.started || storage.keepsNothing) return null;
  return (
    <Notice
      actions={[
        {
          onPress: () => navigation.navigate('Complaint'),
          title: t('myReports.home.continue'),
        },
      ]}
      icon="edit-note"
      text={t('myReports.home.draftText')}
      title={t('myReports.home.draft')}
    />
  );
});

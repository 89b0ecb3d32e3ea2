import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import { useStores } from '../../stores/context.js';
import { counted } from '../wording.js';

/** Says so wherever a complaint has not reached the server. */
export default observer(function UnsentNotices() {
  const navigation = useNavigation();
  const { book, draft } = useStores().complaints;
  const { failed, queued } = book;

  return (
    <>
      {failed.length > 0 && (
        <Notice
          actions={[
            {
              onPress: () => navigation.navigate('MyReports'),
              title: 'See why',
            },
          ]}
          title={`${counted(failed.length, 'report')} could not be sent`}
          tone="bad"
        />
      )}
      {queued.length > 0 && (
        <Notice
          icon="schedule"
          title={`${counted(queued.length, 'report')} waiting to be sent`}
        />
      )}
      {draft.started && (
        <Notice
          actions={[
            {
              onPress: () => navigation.navigate('Complaint'),
              title: 'Continue it',
            },
          ]}
          icon="edit-note"
          title="You have an unfinished report"
        />
      )}
    </>
  );
});

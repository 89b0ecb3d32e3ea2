import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';

/** Home's notices, or why the rest of the app did not start. */
export default observer(function LaunchState({ launch }) {
  const { app, error } = launch;
  if (app) return <app.HomeNotices />;
  return (
    error && (
      <Notice
        actions={[{ onPress: launch.load, title: t('common.tryAgain') }]}
        text={t(error.message)}
        title={t('home.notStarted')}
        tone="bad"
      />
    )
  );
});

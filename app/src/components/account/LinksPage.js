import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import Page from '../../common/Page.js';
import Placeholder from '../../common/Placeholder.js';
import ScrollingColumn from '../../common/ScrollingColumn.js';
import { t } from '../../i18n.js';

/** A page of what the list of links holds, which says when that may be out of date. */
export default observer(function LinksPage({ children, list, note, title }) {
  const { error, load, value } = list;

  return (
    <Page
      action={{ icon: 'refresh', label: t('common.refresh'), onPress: load }}
      title={title}
    >
      <ScrollingColumn>
        {note}
        {error && (
          <Notice
            actions={[{ onPress: load, title: t('common.tryAgain') }]}
            text={t(error.message)}
            title={t('links.notUpdated')}
            tone="bad"
          />
        )}
        {!value && !error && <Placeholder rows={3} />}
        {children}
      </ScrollingColumn>
    </Page>
  );
});

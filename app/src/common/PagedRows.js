import { observer } from 'mobx-react';
import { useEffect, useRef } from 'react';
import LoadFailure from './LoadFailure.js';
import Notice from './Notice.js';
import Placeholder from './Placeholder.js';
import RowList from './RowList.js';
import { t } from '../i18n.js';

const Footer = observer(function Footer({ pages }) {
  if (pages.loadingMore)
    return <Placeholder label={t('common.loadingMore')} rows={1} />;
  if (!pages.moreError) return null;
  return (
    <Notice
      actions={[{ onPress: pages.loadMore, title: t('common.tryAgain') }]}
      text={t(pages.moreError.message)}
      title={t('common.moreFailed')}
      tone="bad"
    />
  );
});

const Empty = observer(function Empty({ children, failureTitle, pages }) {
  if (pages.loading) return <Placeholder rows={6} />;
  if (!pages.error) return children;
  return (
    <LoadFailure
      error={pages.error}
      onRetry={pages.load}
      title={failureTitle}
    />
  );
});

/** The rows of a `PagedList` store, with its loading, empty and error states. */
export default observer(function PagedRows({
  empty,
  failureTitle,
  header,
  pages,
  renderItem,
}) {
  const list = useRef(null);
  useEffect(() => {
    if (pages.loading) return;
    list.current?.scrollToOffset({ animated: false, offset: 0 });
  }, [pages.loading]);

  return (
    <RowList
      empty={
        <Empty failureTitle={failureTitle} pages={pages}>
          {empty}
        </Empty>
      }
      footer={<Footer pages={pages} />}
      header={header}
      items={pages.items}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={1}
      onRefresh={pages.load}
      ref={list}
      renderItem={renderItem}
    />
  );
});

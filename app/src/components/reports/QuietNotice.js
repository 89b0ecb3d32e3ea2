import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';

/** Shows when `error` is a load that the quiet time held back. */
export default function QuietNotice({ error, onRefresh }) {
  const { quiet } = useStores();
  if (!error?.held) return null;
  return (
    <Notice
      actions={[
        { onPress: () => quiet.ask(onRefresh), title: t('common.refresh') },
      ]}
      icon="shield"
      text={t(error.message)}
    />
  );
}

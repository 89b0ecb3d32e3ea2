import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import useUnsent from './useUnsent.js';

export default observer(function UnsentNotice({ entry }) {
  return <Notice {...useUnsent(entry)} />;
});

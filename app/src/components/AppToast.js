import { observer } from 'mobx-react';
import Toast from '../common/Toast.js';
import { useStores } from '../stores/context.js';

export default observer(function AppToast() {
  const { toast } = useStores();
  return toast.message && <Toast message={toast.message} onDone={toast.hide} />;
});

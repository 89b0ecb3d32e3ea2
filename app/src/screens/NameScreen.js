import { observer } from 'mobx-react';
import { useState } from 'react';
import FailureNotice from '../common/form/FailureNotice.js';
import FormBody from '../common/form/FormBody.js';
import Page from '../common/Page.js';
import Panel from '../common/Panel.js';
import NameInput from '../components/account/NameInput.js';
import SignedIn from '../components/account/SignedIn.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

const NameForm = observer(function NameForm({ onDone }) {
  const [form] = useState(useStores().session.newNameForm);
  return (
    <FormBody form={form} onDone={onDone} submitTitle={t('settings.saveName')}>
      <FailureNotice />
      <Panel>
        <NameInput hint={t('settings.nameHint')} submits />
      </Panel>
    </FormBody>
  );
});

export default function NameScreen({ navigation }) {
  const { toast } = useStores();

  function finish() {
    toast.show('settings.nameSaved');
    navigation.goBack();
  }

  return (
    <SignedIn>
      <Page title={t('settings.name')}>
        <NameForm onDone={finish} />
      </Page>
    </SignedIn>
  );
}

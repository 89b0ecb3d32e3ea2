import { useState } from 'react';
import BodyText from '../common/BodyText.js';
import FailureNotice from '../common/form/FailureNotice.js';
import FormBody from '../common/form/FormBody.js';
import FormSwitch from '../common/form/FormSwitch.js';
import FormTextInput, { CODE_KEYBOARD } from '../common/form/FormTextInput.js';
import useWhileShown from '../common/form/useWhileShown.js';
import Page from '../common/Page.js';
import Panel from '../common/Panel.js';
import ExitButton from '../components/safety/ExitButton.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

/** With an `id`, it asks for the key of a report that is here already. */
export default function AddByCodeScreen({ navigation, route }) {
  const { complaints } = useStores();
  const whileShown = useWhileShown();
  const known = complaints.saved.byId.get(route.params?.id);
  const [form] = useState(() =>
    complaints.filed.newCodeForm(
      known?.refCode ?? '',
      whileShown((report) =>
        complaints.filed.add(report, form.values.keepNothing),
      ),
    ),
  );

  // Leaving asks first if it would lose a key that the person did not type.
  function open(id) {
    const knowsCode =
      Boolean(form.values.followUpKey) ||
      !complaints.saved.byId.get(id).followUpKey;
    navigation.popTo('ComplaintRecord', { id, knowsCode });
  }

  return (
    <Page action={<ExitButton />} title={t('followUp.byCode.title')}>
      <FormBody
        form={form}
        onDone={open}
        submitTitle={t('followUp.byCode.submit')}
      >
        <FailureNotice />
        <Panel>
          <BodyText>{t('followUp.byCode.intro')}</BodyText>
          <FormTextInput
            {...CODE_KEYBOARD}
            autoComplete="off"
            label={t('common.referenceCode')}
            name="refCode"
            next="followUpKey"
          />
          <FormTextInput
            {...CODE_KEYBOARD}
            autoComplete="off"
            hint={t('followUp.byCode.keyHint')}
            label={t('followUp.key')}
            name="followUpKey"
            submits
          />
          {!known && (
            <FormSwitch
              hint={t('followUp.byCode.keepNothingHint')}
              label={t('safety.keepNothing.label')}
              name="keepNothing"
            />
          )}
        </Panel>
      </FormBody>
    </Page>
  );
}

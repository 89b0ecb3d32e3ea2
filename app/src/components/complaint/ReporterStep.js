import { observer } from 'mobx-react';
import { useForm } from '../../common/form/formContext.js';
import FormSwitch from '../../common/form/FormSwitch.js';
import FormTextInput, {
  EMAIL_KEYBOARD,
} from '../../common/form/FormTextInput.js';
import { t } from '../../i18n.js';

export default observer(function ReporterStep() {
  const { anonymous, keepNothing } = useForm().form.values;
  return (
    <>
      <FormSwitch
        hint={t(
          anonymous
            ? 'complaint.reporter.anonymousHint'
            : 'complaint.reporter.namedHint',
        )}
        label={t('complaint.reporter.anonymous')}
        name="anonymous"
      />
      {!anonymous && (
        <>
          <FormTextInput
            autoCapitalize="words"
            autoComplete="name"
            label={t('common.yourName')}
            name="reporterName"
            next="reporterEmail"
          />
          <FormTextInput
            {...EMAIL_KEYBOARD}
            label={t('common.email')}
            name="reporterEmail"
            next="reporterPhone"
          />
          <FormTextInput
            autoComplete="tel"
            inputMode="tel"
            label={t('complaint.reporter.phone')}
            name="reporterPhone"
          />
        </>
      )}
      <FormSwitch
        hint={t(
          keepNothing
            ? 'safety.keepNothing.onHint'
            : 'safety.keepNothing.offHint',
        )}
        label={t('safety.keepNothing.label')}
        name="keepNothing"
      />
    </>
  );
});

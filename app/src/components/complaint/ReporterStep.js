import { observer } from 'mobx-react';
import FormSwitch from '../../common/form/FormSwitch.js';
import FormTextInput, {
  EMAIL_KEYBOARD,
} from '../../common/form/FormTextInput.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';

export default observer(function ReporterStep({ draft }) {
  const { isBlocked, keepsNothing } = useStores().storage;
  const { anonymous } = draft.form.values;
  const offHint =
    isBlocked || draft.saveFailed
      ? 'safety.keepNothing.unsavedHint'
      : 'safety.keepNothing.offHint';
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
            hint={t(
              keepsNothing
                ? 'complaint.reporter.noMail'
                : 'complaint.reporter.mailComes',
            )}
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
        hint={t(keepsNothing ? 'safety.keepNothing.onHint' : offHint)}
        isOn={keepsNothing}
        label={t('safety.keepNothing.label')}
        name="keepNothing"
        onTurn={(isOn) => draft.keepNothing(isOn)}
      />
    </>
  );
});

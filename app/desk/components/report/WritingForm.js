import { observer } from 'mobx-react';
import { StyleSheet } from 'react-native';
import {
  FailureNotice,
  FormContext,
  FormTextInput,
  useFormContext,
} from '../../../src/shared.js';
import Button from '../../common/Button.js';

const styles = StyleSheet.create({
  box: { fontSize: 14, minHeight: 84, padding: 8 },
});

export default observer(function WritingForm({
  form,
  hint,
  label,
  onClose,
  submitTitle,
}) {
  const context = useFormContext(form, onClose);

  function onKey({ ctrlKey, key, metaKey }) {
    if (key === 'Escape') onClose();
    if (key === 'Enter' && (ctrlKey || metaKey)) context.submit();
  }

  return (
    <div className="stack" onKeyDownCapture={onKey}>
      <FormContext value={context}>
        <FailureNotice />
        <FormTextInput
          autoFocus
          hint={hint}
          label={label}
          multiline
          name="text"
          style={styles.box}
        />
      </FormContext>
      <div className="line">
        <Button
          aria-busy={form.submitting}
          look="solid"
          onClick={context.submit}
        >
          {submitTitle} <kbd aria-hidden>Ctrl ↵</kbd>
        </Button>
        <Button onClick={onClose}>Not now</Button>
      </div>
    </div>
  );
});

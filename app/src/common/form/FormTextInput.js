import { observer } from 'mobx-react';
import { useId } from 'react';
import InputBox from '../InputBox.js';
import FieldFrame from './FieldFrame.js';
import { enrolled, useForm } from './formContext.js';

export const EMAIL_KEYBOARD = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
};

export const CODE_KEYBOARD = {
  autoCapitalize: 'characters',
  autoCorrect: false,
};

/** A text field. Return moves to the field named `next`, or `submits` the form. */
export default observer(function FormTextInput({
  hint,
  label,
  name,
  next,
  submits,
  ...props
}) {
  const { form, inputProps, inputs, submit } = useForm();
  const errorId = useId();
  const invalid = Boolean(form.errors[name]);

  return (
    <FieldFrame errorId={errorId} hint={hint} label={label} name={name}>
      <InputBox
        aria-describedby={invalid ? errorId : undefined}
        invalid={invalid}
        label={label}
        onChangeText={(text) => form.set({ [name]: text })}
        ref={enrolled(inputs, name)}
        value={form.values[name]}
        {...(next && {
          blurOnSubmit: false,
          enterKeyHint: 'next',
          onSubmitEditing: () => inputs.get(next)?.focus(),
        })}
        {...(submits && { enterKeyHint: 'go', onSubmitEditing: submit })}
        {...props}
        {...inputProps}
      />
    </FieldFrame>
  );
});

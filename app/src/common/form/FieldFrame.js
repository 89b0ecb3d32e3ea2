import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import Copy from '../Copy.js';
import ErrorText from '../ErrorText.js';
import { enrolled, useForm } from './formContext.js';

const styles = StyleSheet.create({
  frame: { gap: 4 },
});

/** A field's label, hint and error, around its control. A tall one has its `errorFirst`. */
export default observer(function FieldFrame({
  children,
  errorFirst,
  errorId,
  hint,
  label,
  name,
}) {
  const { form, frames } = useForm();
  const error = <ErrorText id={errorId} text={form.errors[name]} />;
  return (
    <View collapsable={false} ref={enrolled(frames, name)} style={styles.frame}>
      {label && <Copy kind="label">{label}</Copy>}
      {errorFirst && error}
      {children}
      {!errorFirst && error}
      {hint && <Copy kind="caption">{hint}</Copy>}
    </View>
  );
});

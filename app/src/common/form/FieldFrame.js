import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import BodyText from '../BodyText.js';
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
  const { errors, form, frames } = useForm();
  const error = form.errors[name] && (
    <View accessible ref={enrolled(errors, name)}>
      <ErrorText id={errorId} message={form.errors[name]} />
    </View>
  );
  return (
    <View collapsable={false} ref={enrolled(frames, name)} style={styles.frame}>
      {label && <BodyText kind="label">{label}</BodyText>}
      {errorFirst && error}
      {children}
      {!errorFirst && error}
      {hint && <BodyText kind="caption">{hint}</BodyText>}
    </View>
  );
});

import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import { COLUMN, PALETTE, RAISED, SIZE } from '../../theme.js';
import BodyText from '../BodyText.js';
import ScrollingColumn from '../ScrollingColumn.js';
import { FormContext } from './formContext.js';
import SubmitButton from './SubmitButton.js';
import useFormContext from './useFormContext.js';

const styles = StyleSheet.create({
  bar: { ...RAISED, backgroundColor: PALETTE.surface },
  barContent: {
    ...COLUMN,
    gap: 8,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: SIZE.gap,
  },
});

/**
 * A form that fills the screen, with its submit button at the bottom.
 * `blockedBy` says why it cannot be submitted now. Every text field gets `inputProps`.
 * A `footer` takes the button's place.
 */
export default observer(function FormBody({
  blockedBy,
  children,
  footer,
  form,
  inputProps,
  onDone,
  submitTitle,
}) {
  const context = useFormContext(form, onDone);
  const { column, scroll } = context;

  return (
    <FormContext value={{ ...context, inputProps }}>
      <ScrollingColumn columnRef={column} ref={scroll}>
        {children}
      </ScrollingColumn>
      <View style={styles.bar}>
        <View style={styles.barContent}>
          {blockedBy && <BodyText kind="note">{blockedBy}</BodyText>}
          {footer || (
            <SubmitButton disabled={Boolean(blockedBy)} title={submitTitle} />
          )}
        </View>
      </View>
    </FormContext>
  );
});

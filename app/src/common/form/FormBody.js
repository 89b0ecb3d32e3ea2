import { observer } from 'mobx-react';
import { useEffect, useRef } from 'react';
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

const topWithin = (column, view) =>
  new Promise((resolve) => view.measureLayout(column, (x, y) => resolve(y)));

/**
 * A form that fills the screen, with its submit button at the bottom. A refused
 * submit brings the first wrong field into view, or else the top of the form,
 * where its failure belongs. `blockedBy` says why it cannot be submitted now.
 */
export default observer(function FormBody({
  blockedBy,
  children,
  form,
  onDone,
  submitTitle,
}) {
  const context = useFormContext(form, onDone);
  const column = useRef(null);
  const scroll = useRef(null);
  const { frames } = context;

  useEffect(() => {
    const wrong = Object.keys(form.errors).filter((name) => frames.has(name));
    if (wrong.length === 0 && !form.failure) return;
    Promise.all(
      wrong.map((name) => topWithin(column.current, frames.get(name))),
    ).then((tops) => {
      const top = tops.length > 0 ? Math.min(...tops) : 0;
      scroll.current?.scrollTo({ y: Math.max(0, top - SIZE.header) });
    });
  }, [form, form.refusals, frames]);

  return (
    <FormContext value={context}>
      <ScrollingColumn columnRef={column} ref={scroll}>
        {children}
      </ScrollingColumn>
      <View style={styles.bar}>
        <View style={styles.barContent}>
          {blockedBy && <BodyText kind="note">{blockedBy}</BodyText>}
          <SubmitButton disabled={Boolean(blockedBy)} title={submitTitle} />
        </View>
      </View>
    </FormContext>
  );
});

import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { moveFocus } from '../../device/focus.js';
import { SIZE } from '../../theme.js';
import useWhileShown from './useWhileShown.js';

/** The name under which a failure that no field is to blame for is enrolled. */
export const WHOLE_FORM = '';

const topWithin = (column, view) =>
  new Promise((resolve) => {
    if (column) view.measureLayout(column, (x, y) => resolve(y));
    else resolve(0);
  });

/**
 * Brings the topmost wrong field into view, or else the form's failure. Focus
 * goes to its text input if it has one, and otherwise to its message.
 */
async function showFirstError(form, views) {
  const { column, errors, frames, inputs, scroll } = views;
  const wrong = Object.keys(form.errors).filter((name) => frames.has(name));
  if (wrong.length === 0 && !form.failure) return;

  const tops = await Promise.all(
    wrong.map((name) => topWithin(column.current, frames.get(name))),
  );
  const top = wrong.length > 0 ? Math.min(...tops) : 0;
  const first = wrong[tops.indexOf(top)] ?? WHOLE_FORM;
  if (inputs.has(first)) inputs.get(first).focus();
  else if (errors.has(first)) moveFocus(errors.get(first));
  scroll.current?.scrollTo({ y: Math.max(0, top - SIZE.header) });
}

/**
 * The value of a FormContext, for an observer. `onDone` gets the result of a
 * submit that succeeded, unless the person has left the screen by then.
 */
export default function useFormContext(form, onDone) {
  const column = useRef(null);
  const scroll = useRef(null);
  const [views] = useState(() => ({
    column,
    errors: new Map(),
    frames: new Map(),
    inputs: new Map(),
    scroll,
  }));
  const whileShown = useWhileShown();

  useEffect(() => {
    showFirstError(form, views);
  }, [form, form.refusals, views]);

  async function submit() {
    Keyboard.dismiss();
    const result = await form.submit();
    if (result && onDone) whileShown(onDone)(result);
  }

  return { ...views, form, submit };
}

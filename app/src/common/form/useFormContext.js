import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import showFirstError from './showFirstError.js';
import useWhileShown from './useWhileShown.js';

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

import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The value of a FormContext. `onDone` gets the result of a submit that succeeded. */
export default function useFormContext(form, onDone) {
  const [views] = useState(() => ({ frames: new Map(), inputs: new Map() }));

  async function submit() {
    Keyboard.dismiss();
    const result = await form.submit();
    if (result) onDone?.(result);
  }

  return { ...views, form, submit };
}

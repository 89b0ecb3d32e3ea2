import { moveFocus } from '../../device/focus.js';
import { SIZE } from '../../theme.js';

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
export default async function showFirstError(form, views) {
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

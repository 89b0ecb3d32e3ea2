import { observer } from 'mobx-react';
import { useForm } from '../../src/shared.js';
import Button from './Button.js';

/**
 * Answers that submit the form at once. If they are `numbered`, a number moves
 * to one and Enter gives it. Each of `options` is `{ title, detail, value }`,
 * and one that `goesOn` to another question submits nothing yet.
 */
export const Choices = observer(function Choices({ name, numbered, options }) {
  const { form, submit } = useForm();

  function choose({ goesOn, value }) {
    if (form.submitting) return;
    form.set({ [name]: value });
    if (!goesOn) submit();
  }

  return (
    <div className="choices">
      {options.map((option, index) => {
        const { detail, title, value } = option;
        const key = numbered ? String(index + 1) : undefined;
        return (
          <Button
            aria-busy={form.submitting && form.values[name] === value}
            key={index}
            look="choice"
            onClick={() => choose(option)}
            shortcut={key}
          >
            <span>
              <strong>{title}</strong>
              {detail && <small>{detail}</small>}
            </span>
            {key && <kbd aria-hidden>{key}</kbd>}
          </Button>
        );
      })}
    </div>
  );
});

export const Checkbox = ({ checked, label, onChange }) => (
  <label className="line">
    <input
      checked={checked}
      onChange={({ target }) => onChange(target.checked)}
      type="checkbox"
    />
    <span>{label}</span>
  </label>
);

export const FormCheckbox = observer(function FormCheckbox({ label, name }) {
  const { form } = useForm();
  return (
    <Checkbox
      checked={form.values[name]}
      label={label}
      onChange={(isOn) => form.set({ [name]: isOn })}
    />
  );
});

/** The options for an object that maps values to their titles. */
export const optionsOf = (titles) =>
  Object.entries(titles).map(([value, title]) => ({ title, value }));

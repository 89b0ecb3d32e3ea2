import { observer } from 'mobx-react';
import { useForm } from '../../src/shared.js';
import Button from './Button.js';

/**
 * Answers that submit the form at once, by a click or, if `numbered`, by their
 * number. Each of `options` is `{ title, detail, value }`.
 */
export default observer(function Choices({ name, numbered = true, options }) {
  const { form, submit } = useForm();

  function choose(value) {
    if (form.submitting) return;
    form.set({ [name]: value });
    submit();
  }

  return (
    <div className="choices">
      {options.map(({ detail, title, value }, index) => {
        const key = numbered ? String(index + 1) : undefined;
        return (
          <Button
            aria-busy={form.submitting && form.values[name] === value}
            key={String(value)}
            look="choice"
            onClick={() => choose(value)}
            shortcut={key}
          >
            <span>
              <strong>{title}</strong> {detail && <small>{detail}</small>}
            </span>
            {key && <kbd aria-hidden>{key}</kbd>}
          </Button>
        );
      })}
    </div>
  );
});

import { observer } from 'mobx-react';
import { useId, useState } from 'react';

export const YES_OR_NO = { true: 'Yes', false: 'No' };

/**
 * One filter of a ListStore: a text or a date, or one of `options`, which maps
 * values to their names. `any` names the empty choice, if there is to be one. A
 * `whole` text means nothing half typed, so it counts on Enter or on leaving it.
 */
export default observer(function Filter({
  any = 'Any',
  label,
  labelHidden,
  list,
  name,
  onChange = list.filter,
  options,
  whole,
  ...props
}) {
  const id = useId();
  const [typed, setTyped] = useState(null);

  function apply(value) {
    if (value !== null) onChange({ [name]: value });
    setTyped(null);
  }

  const control = {
    id,
    onBlur: () => apply(typed),
    onChange: ({ target: { value } }) =>
      whole && value ? setTyped(value) : apply(value),
    onKeyDown: ({ key }) => key === 'Enter' && apply(typed),
    value: typed ?? list.filters[name] ?? '',
    ...props,
  };
  return (
    <div className="filter">
      <label
        className={labelHidden ? 'visually-hidden' : undefined}
        htmlFor={id}
      >
        {label}
      </label>
      {options ? (
        <select {...control}>
          {any && <option value="">{any}</option>}
          {Object.entries(options).map(([value, title]) => (
            <option key={value} value={value}>
              {title}
            </option>
          ))}
        </select>
      ) : (
        <input autoComplete="off" spellCheck={false} {...control} />
      )}
    </div>
  );
});

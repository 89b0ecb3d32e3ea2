import dayjs from 'dayjs';
import { useState } from 'react';
import { PALETTE, SIZE, TEXT } from '../theme.js';

const style = {
  backgroundColor: PALETTE.surface,
  border: `1px solid ${PALETTE.outline}`,
  borderRadius: SIZE.radius,
  boxSizing: 'border-box',
  color: TEXT.body.color,
  fontFamily: 'inherit',
  fontSize: TEXT.body.fontSize,
  minHeight: SIZE.touch,
  padding: `0 ${SIZE.gap}px`,
  width: '100%',
};

const toText = (date) => (date ? dayjs(date).format('YYYY-MM-DDTHH:mm') : '');

// On the way to 2026, the input reports the years 0002, 0020 and 0202.
const toDate = (text) => (/^[1-9]\d{3}-/.test(text) ? new Date(text) : null);

/** While a part is missing, its `value` is null. */
export default function DateTimeInput({
  label,
  maximumDate,
  minimumDate,
  onChange,
  value,
}) {
  // Writing to the input would restart the part that is being typed.
  const [typed, setTyped] = useState('');
  const isTyped = toText(toDate(typed)) === toText(value);

  function change({ target }) {
    setTyped(target.value);
    onChange(toDate(target.value));
  }

  return (
    <input
      aria-label={label}
      max={toText(maximumDate)}
      min={toText(minimumDate)}
      onChange={change}
      style={style}
      type="datetime-local"
      value={isTyped ? typed : toText(value)}
    />
  );
}

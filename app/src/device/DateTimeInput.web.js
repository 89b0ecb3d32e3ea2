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

const toText = (date) => date && dayjs(date).format('YYYY-MM-DDTHH:mm');

export default function DateTimeInput({
  label,
  maximumDate,
  minimumDate,
  onChange,
  value,
}) {
  // While a part is being retyped, the input has no value to report.
  const [isIncomplete, setIncomplete] = useState(false);

  const change = ({ target }) => {
    const date = new Date(target.value);
    const isDate = !Number.isNaN(date.getTime());
    setIncomplete(!isDate);
    if (isDate) onChange(date);
  };

  return (
    <input
      aria-label={label}
      max={toText(maximumDate)}
      min={toText(minimumDate)}
      onBlur={() => setIncomplete(false)}
      onChange={change}
      style={style}
      type="datetime-local"
      value={isIncomplete ? '' : toText(value)}
    />
  );
}

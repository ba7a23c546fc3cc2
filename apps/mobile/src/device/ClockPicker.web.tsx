import type { CSSProperties } from 'react';
import type { ClockPickerProps } from './ClockPicker';

export function ClockPicker({ mode, label, value, onChange, textStyle }: ClockPickerProps) {
  const [date = '', time = ''] = value.split('T');
  const style = {
    ...(textStyle as CSSProperties),
    flex: 1,
    minWidth: 0,
    border: 0,
    background: 'none',
    colorScheme: 'light dark',
  };
  return (
    <input
      type={mode}
      aria-label={label}
      required
      max={mode === 'date' ? '2999-12-31' : undefined}
      value={mode === 'date' ? date : time}
      // A field that is half typed has no value, and keeps the last whole one.
      onChange={({ target }) =>
        target.value && onChange(mode === 'date' ? `${target.value}T${time}` : `${date}T${target.value}`)
      }
      style={style}
    />
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text, type TextStyle } from 'react-native';
import { deviceLocale } from './locale';

export interface ClockPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** A wall-clock reading, as YYYY-MM-DDTHH:mm. It is no instant, so the pickers are run in UTC and never shift it. */
  value: string;
  onChange(value: string): void;
  textStyle: TextStyle;
}

export function ClockPicker({ mode, label, value, onChange, textStyle }: ClockPickerProps) {
  const picker = {
    mode,
    value: new Date(`${value}Z`),
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString().slice(0, 16)),
  };
  if (Platform.OS === 'ios') return <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />;
  const shown = picker.value.toLocaleString(deviceLocale.tag, {
    timeZone: 'UTC',
    [`${mode}Style`]: mode === 'date' ? 'medium' : 'short',
  });
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={{ flex: 1 }}
    >
      <Text style={textStyle}>{shown}</Text>
    </Pressable>
  );
}

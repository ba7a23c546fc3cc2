import { View } from 'react-native';
import { ClockPicker } from '@/device/ClockPicker';
import { Halves } from './layout';
import { FieldFrame, useInputStyles } from './TextField';
import { space, TYPE, useColors } from './theme';

export interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD for a date alone, and otherwise YYYY-MM-DDTHH:mm on the store's clock. */
  value: string;
  onChange(value: string): void;
  parts?: readonly ('date' | 'time')[];
  hint?: string;
  error?: string | undefined;
}

export function DateField({ label, value, onChange, parts = ['date', 'time'], hint, error }: DateFieldProps) {
  const styles = useInputStyles();
  const { fontFamily, fontSize } = TYPE.body;
  const textStyle = { fontFamily, fontSize, color: useColors().text, padding: space(3) };
  const isDateAlone = !value.includes('T');
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Halves>
        {(isDateAlone ? (['date'] as const) : parts).map((mode) => (
          <View key={mode} style={[styles.box, !!error && styles.invalid]}>
            <ClockPicker
              mode={mode}
              label={isDateAlone || parts.length === 1 ? label : `${label} ${mode}`}
              value={isDateAlone ? `${value}T00:00` : value}
              onChange={(picked) => onChange(isDateAlone ? picked.slice(0, 10) : picked)}
              textStyle={textStyle}
            />
          </View>
        ))}
      </Halves>
    </FieldFrame>
  );
}

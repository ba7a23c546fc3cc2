import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './Button';
import { useInputStyles } from './TextField';
import { SIZE, space } from './theme';

interface StepperProps extends Omit<TextInputProps, 'style'> {
  /** What is being counted, for screen readers. */
  of: string;
  onStep(step: 1 | -1): void;
}

export function Stepper({ of, onStep, ...input }: StepperProps) {
  const field = useInputStyles();
  return (
    <View style={[field.box, styles.stepper]}>
      <IconButton label={`One less ${of}`} icon={Minus} onPress={() => onStep(-1)} />
      <TextInput
        aria-label={`Quantity of ${of}`}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        {...input}
        style={[field.input, styles.count]}
      />
      <IconButton label={`One more ${of}`} icon={Plus} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { width: 2 * SIZE.target + space(14), minHeight: SIZE.target },
  count: { paddingHorizontal: 0, textAlign: 'center', fontVariant: ['tabular-nums'] },
});

import { View } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';
import { makeStyles, SIZE, space } from './theme';
import { Touch } from './Touch';

export interface ToggleProps {
  label: string;
  hint?: string | undefined;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is easy to hit. */
export function Toggle({ label, hint, value, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column grow>
        <Text ink={disabled ? 'muted' : 'text'}>{label}</Text>
        {hint !== undefined && (
          <Text type="caption" ink="muted">
            {hint}
          </Text>
        )}
      </Column>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Touch>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { minHeight: SIZE.target, flexDirection: 'row', alignItems: 'center', gap: space(3) },
  track: { width: space(12), padding: 3, borderRadius: space(4), backgroundColor: colors.outline },
  on: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
}));

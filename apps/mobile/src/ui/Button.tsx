import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Badge } from './Pill';
import { Text } from './Text';
import { makeStyles, RADIUS, SIZE, space, useColors, type Ink } from './theme';
import { Touch } from './Touch';

const INKS = {
  primary: 'onAccent',
  secondary: 'text',
  quiet: 'accent',
  danger: 'onAccent',
  quietDanger: 'danger',
} satisfies Record<string, Ink>;

export type ButtonKind = keyof typeof INKS;

interface ButtonProps {
  label: string;
  onPress(): unknown;
  kind?: ButtonKind;
  icon?: IconShape;
  /** Shows progress, and takes no more taps. */
  busy?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, kind = 'primary', icon, busy = false, disabled = false }: ButtonProps) {
  const [styles, colors] = [useStyles(), useColors()];
  const ink = disabled ? 'muted' : INKS[kind];
  const filled = kind === 'primary' || kind === 'danger';
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], disabled && filled && styles.disabled]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon of={icon} ink={ink} />}
      <Text type="strong" ink={ink} align="center">
        {label}
      </Text>
    </Touch>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconShape;
  onPress(): unknown;
  ink?: Ink;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({ label, icon, onPress, ink = 'text', badge = 0, disabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={badge > 0 ? `${label}, ${badge} new` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.icon}
    >
      <Icon of={icon} ink={ink} size="large" />
      <View style={styles.badge}>
        <Badge count={badge} />
      </View>
    </Touch>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(2),
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    borderRadius: RADIUS,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  quiet: {},
  danger: { backgroundColor: colors.danger },
  quietDanger: {},
  disabled: { backgroundColor: colors.sunken },
  icon: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  badge: { position: 'absolute', top: 2, right: 0 },
}));

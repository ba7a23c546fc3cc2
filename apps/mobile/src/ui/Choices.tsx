import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { makeStyles, RADIUS, SIZE, space, useIsWide } from './theme';
import { Touch } from './Touch';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoicesProps<Value> {
  /** Two to a row, for labels too long to share one. */
  inPairs?: boolean;
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** Switches what a screen shows. It belongs at the foot of the band. */
export function Tabs<Value extends string>({ label, choices, value, onChange }: ChoicesProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {choices.map((choice) => {
        const current = choice.value === value;
        return (
          <Touch
            key={choice.value}
            role="tab"
            aria-selected={current}
            onPress={() => onChange(choice.value)}
            style={[styles.tab, current && styles.currentTab]}
          >
            <Text type="label" ink={current ? 'text' : 'muted'} align="center">
              {choice.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

/** One of a few, all in sight. */
export function Choices<Value extends string>({
  label,
  choices,
  value,
  onChange,
  unlabelled,
  inPairs,
}: ChoicesProps<Value> & { unlabelled?: boolean }) {
  const styles = useStyles();
  return (
    <Column gap={1.5}>
      {!unlabelled && <Text type="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map((choice) => {
          const chosen = choice.value === value;
          return (
            <Touch
              key={choice.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(choice.value)}
              style={[styles.chip, styles.choice, inPairs && styles.half, chosen && styles.chosen]}
            >
              <Text type="label" ink={chosen ? 'accent' : 'text'}>
                {choice.label}
              </Text>
            </Touch>
          );
        })}
      </View>
    </Column>
  );
}

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes it a filter that is on or off. */
  on?: boolean;
  icon?: IconShape;
  /** A tap takes it out. */
  removable?: boolean;
  /** Shares its row's spare room. */
  grow?: boolean;
}

export function Chip({ label, onPress, on, icon, removable, grow }: ChipProps) {
  const styles = useStyles();
  return (
    <Touch
      role={on === undefined ? 'button' : 'checkbox'}
      aria-checked={on}
      aria-label={removable ? `Remove ${label}` : label}
      onPress={onPress}
      style={[styles.chip, grow && styles.choice, on && styles.chosen]}
    >
      {icon && <Icon of={icon} ink={on ? 'accent' : 'muted'} size="small" />}
      <Text type="label" ink={on ? 'accent' : 'text'} numberOfLines={1}>
        {label}
      </Text>
      {removable && <Icon of={X} size="small" />}
    </Touch>
  );
}

/** Ready answers for the field above. */
export function Suggestions({ of, onPick }: { of: readonly string[]; onPick(suggestion: string): void }) {
  const styles = useStyles();
  if (of.length === 0) return null;
  return (
    <View style={styles.choices}>
      {of.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onPick(suggestion)} />
      ))}
    </View>
  );
}

/** Filters above a list. They scroll sideways on a phone, and wrap where there may be only a mouse. */
export function FilterBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  if (useIsWide()) return <View style={[styles.filterBar, styles.filters, styles.choices]}>{children}</View>;
  return (
    <View style={styles.filterBar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.filters}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tabs: { flexDirection: 'row', paddingHorizontal: space(2) },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.target,
    justifyContent: 'center',
    paddingHorizontal: space(2),
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  currentTab: { borderColor: colors.accent },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space(2) },
  choice: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space(2) },
  half: { flexBasis: '40%' },
  chip: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: SIZE.tile * 1.5,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1.5),
    paddingHorizontal: space(3),
    backgroundColor: colors.surface,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  chosen: { backgroundColor: colors.accentFill, borderColor: colors.accent },
  filterBar: { borderBottomWidth: 1, borderColor: colors.rule },
  filters: { gap: space(2), paddingHorizontal: space(4), paddingVertical: space(2) },
}));

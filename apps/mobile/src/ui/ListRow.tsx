import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { makeStyles, space } from './theme';
import { Touch } from './Touch';

interface ListRowProps {
  title: string;
  subtitle?: string | undefined;
  /** An icon makes it a menu row, with a chevron. */
  icon?: IconShape;
  leading?: ReactNode;
  /** A figure at the right edge, with `trailing` under it. */
  value?: string;
  trailing?: ReactNode;
  /** Stands under the subtitle. */
  children?: ReactNode;
  selected?: boolean;
  /** Makes it a checkbox, in place of its `leading`. */
  checked?: boolean | undefined;
  onPress?: (() => unknown) | undefined;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  children,
  selected,
  checked,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {checked !== undefined && (
        <Icon of={checked ? SquareCheck : Square} ink={checked ? 'accent' : 'muted'} size="large" />
      )}
      {checked === undefined && (icon ? <Icon of={icon} ink="accent" /> : leading)}
      <Column grow gap={0.5}>
        <Text type="strong" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text type="caption" ink="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      <Column align="flex-end" gap={1}>
        {value !== undefined && (
          <Text type="strong" figure>
            {value}
          </Text>
        )}
        {trailing}
      </Column>
      {icon && onPress && <Icon of={ChevronRight} size="small" />}
    </>
  );
  const style = [styles.row, (checked ?? selected) && styles.selected];
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touch
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touch>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: space(14),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    paddingHorizontal: space(4),
    paddingVertical: space(2.5),
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  selected: { backgroundColor: colors.accentFill },
}));

import { memoize } from '@retail-merchant/core/collections';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { Text } from './Text';
import { makeStyles, RADIUS, space } from './theme';

interface FlexProps extends Omit<ViewProps, 'style'> {
  /** In steps of the grid, like `pad`. */
  gap?: number;
  pad?: number;
  /** Takes an equal share of the room that is left. */
  grow?: boolean;
  wrap?: boolean;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
}

/** There are few different ones, and the web would otherwise work each out again for every element. */
const compiled = memoize((style: string) => StyleSheet.create({ flex: JSON.parse(style) as FlexStyle }).flex);

function Flex({
  gap = 0,
  pad = 0,
  grow,
  wrap,
  align,
  justify,
  direction,
  ...props
}: FlexProps & { direction: 'row' | 'column' }) {
  const style: FlexStyle = {
    flexDirection: direction,
    gap: space(gap),
    padding: space(pad),
    alignItems: align,
    justifyContent: justify,
    ...(grow && { flex: 1, minWidth: 0 }),
    ...(wrap && { flexWrap: 'wrap' }),
  };
  return <View style={compiled(JSON.stringify(style))} {...props} />;
}

export const Column = (props: FlexProps) => <Flex direction="column" {...props} />;
export const Row = (props: FlexProps) => <Flex direction="row" align="center" {...props} />;

/** Fields or buttons side by side, in equal widths. */
export function Halves({ children }: { children: ReactNode }) {
  return (
    <Row gap={3} align="flex-start">
      {Children.map(children, (child) => child && <Column grow>{child}</Column>)}
    </Row>
  );
}

interface SectionProps {
  title?: string;
  /** A line under the title. */
  hint?: string;
  /** A button at the end of the title's line. */
  action?: ReactNode;
  /** For rows, which bring their own padding and rules. */
  rows?: boolean;
  children: ReactNode;
}

/** A ruled sheet on the ground, with its title above it. */
export function Section({ title, hint, action, rows, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Column gap={2}>
      {title !== undefined && (
        <Row justify="space-between" gap={2}>
          <Heading>{title}</Heading>
          {!!action && <View style={styles.action}>{action}</View>}
        </Row>
      )}
      {hint !== undefined && (
        <Text type="caption" ink="muted">
          {hint}
        </Text>
      )}
      <View style={styles.sheet}>
        <View style={rows ? styles.rows : styles.padded}>{children}</View>
      </View>
    </Column>
  );
}

export function Heading({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} type="label" ink="muted">
      {children}
    </Text>
  );
}

/** A label with its figure at the right edge, as on a receipt. */
export function Figure({ label, value, strong }: { label: string; value: string; strong?: boolean }) {
  return (
    <Row justify="space-between" gap={3}>
      <Text type={strong ? 'strong' : 'body'} ink={strong ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text type={strong ? 'title' : 'body'} figure>
        {value}
      </Text>
    </Row>
  );
}

export function Rule() {
  return <View style={useStyles().rule} />;
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    backgroundColor: colors.surface,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  // A full-size target that does not make the title's line taller.
  action: { marginVertical: -space(3) },
  padded: { padding: space(4), gap: space(4) },
  // Hides the last row's rule under the sheet's own edge.
  rows: { marginBottom: -1 },
  rule: { height: 1, backgroundColor: colors.rule },
}));

import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';
import { makeStyles, SIZE, space } from './theme';

interface Point {
  label: string;
  value: number;
}

/** The next 1, 2 or 5 times a power of ten, so that the axis ends on a figure that is easy to read. */
function axisTop(highest: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(highest, 2)));
  return magnitude * ([1, 2, 5].find((step) => step * magnitude >= highest) ?? 10);
}

/** A bar for each day. A touch or a drag shows one day's value. */
export function TrendChart({ name, points, show }: { name: string; points: Point[]; show(value: number): string }) {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [touched, setTouched] = useState<number>();
  const top = axisTop(Math.max(...points.map(({ value }) => value)));
  const shownAt = Math.max(0, Math.min(touched ?? Infinity, points.length - 1));
  const shown = points[shownAt];
  const touch = ({ nativeEvent }: GestureResponderEvent) =>
    setTouched(Math.floor((nativeEvent.locationX / width) * points.length));
  if (!shown) return null;
  const tick = (text: string | undefined) => (
    <Text type="caption" ink="muted" figure>
      {text}
    </Text>
  );
  return (
    <Column gap={5}>
      <Row justify="space-between" gap={2}>
        <Text ink="muted">{shown.label}</Text>
        <Text type="strong" figure>
          {show(shown.value)}
        </Text>
      </Row>
      <Row gap={2} align="flex-start">
        <View style={styles.axis}>
          {tick(show(top))}
          {tick(show(0))}
        </View>
        <Column grow gap={1}>
          <View
            role="img"
            aria-label={`${name}: ${
              points
                .filter(({ value }) => value > 0)
                .slice(-31)
                .map(({ label, value }) => `${label} ${show(value)}`)
                .join(', ') || 'none'
            }`}
            style={styles.plot}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={touch}
            onResponderMove={touch}
          >
            {points.map(({ value }, at) => (
              <View key={at} style={styles.slot}>
                <View style={[styles.bar, at === shownAt && styles.shownBar, { height: `${(100 * value) / top}%` }]} />
              </View>
            ))}
          </View>
          <Row justify={points.length > 1 ? 'space-between' : 'center'}>
            {tick(points[0]?.label)}
            {points.length > 1 && tick(points.at(-1)?.label)}
          </Row>
        </Column>
      </Row>
    </Column>
  );
}

/** Things side by side, each with its figure. A bar is as long as its share of the largest. */
export function RankChart({ rows }: { rows: (Point & { figure: string; note?: string })[] }) {
  const styles = useStyles();
  const largest = Math.max(...rows.map(({ value }) => value)) || 1;
  return rows.map(({ label, value, figure, note }, at) => (
    <Column key={at} gap={1}>
      <Row justify="space-between" gap={3}>
        <Column grow>
          <Text numberOfLines={2}>{label}</Text>
        </Column>
        <Text type="strong" figure>
          {figure}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * value) / largest}%` }]} />
      </View>
      {note !== undefined && (
        <Text type="caption" ink="muted">
          {note}
        </Text>
      )}
    </Column>
  ));
}

const useStyles = makeStyles((colors) => ({
  axis: {
    height: SIZE.chart + space(4),
    marginTop: -space(2),
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  plot: { height: SIZE.chart, flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.rule },
  slot: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'none' },
  bar: { width: '70%', maxWidth: space(10), backgroundColor: colors.accent, opacity: 0.55 },
  shownBar: { opacity: 1, minHeight: 2 },
  track: { height: space(2), borderRadius: 2, backgroundColor: colors.sunken },
  fill: { height: '100%', borderRadius: 2, backgroundColor: colors.accent },
}));

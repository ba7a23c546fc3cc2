import { View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';
import { inkOf, makeStyles, space, useColors, type Tone } from './theme';

export interface TimelineStep {
  title: string;
  detail: string;
  tone: Tone;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const [styles, colors] = [useStyles(), useColors()];
  return (
    <View role="list">
      {steps.map(({ title, detail, tone }, at) => (
        <Row key={at} role="listitem" gap={3} align="stretch">
          <Column align="center">
            <View
              style={[
                styles.dot,
                { borderColor: colors[inkOf(tone)] },
                tone !== 'neutral' && { backgroundColor: colors[inkOf(tone)] },
              ]}
            />
            {at < steps.length - 1 && <View style={styles.thread} />}
          </Column>
          <View style={[styles.words, at < steps.length - 1 && styles.spaced]}>
            <Text type="strong">{title}</Text>
            <Text type="caption" ink="muted">
              {detail}
            </Text>
          </View>
        </Row>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  dot: { width: space(3), height: space(3), marginTop: 5, borderRadius: space(2), borderWidth: 2 },
  thread: { flex: 1, width: 2, marginTop: space(1), backgroundColor: colors.rule },
  words: { flex: 1 },
  spaced: { paddingBottom: space(3) },
}));

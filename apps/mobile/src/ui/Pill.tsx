import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { fillOf, inkOf, space, useColors, type Tone } from './theme';

export interface PillProps {
  label: string;
  tone?: Tone;
}

/** A status: always a word, never a colour alone. */
export function Pill({ label, tone = 'neutral' }: PillProps) {
  return (
    <View style={[styles.pill, { backgroundColor: fillOf(useColors(), tone) }]}>
      <Text type="tag" ink={inkOf(tone)} figure>
        {label}
      </Text>
    </View>
  );
}

/** A count on an icon or a tile. Nothing is drawn for zero. */
export function Badge({ count, upTo = 99 }: { count: number; upTo?: number }) {
  const backgroundColor = useColors().accent;
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text type="tag" ink="onAccent" figure maxFontSizeMultiplier={1.3}>
        {count > upTo ? `${upTo}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space(2), paddingVertical: 2, borderRadius: space(3) },
  badge: {
    minWidth: space(5),
    paddingHorizontal: space(1),
    paddingVertical: 2,
    borderRadius: space(3),
    alignItems: 'center',
  },
});

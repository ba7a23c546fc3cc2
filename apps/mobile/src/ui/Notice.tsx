import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { fillOf, inkOf, RADIUS, space, useColors, type Tone } from './theme';

const ICONS = { neutral: Info, accent: Info, success: CircleCheck, warning: CircleAlert, danger: CircleAlert };

interface NoticeProps {
  tone?: Tone;
  icon?: IconShape;
  /** Runs from edge to edge, under the band. */
  banner?: boolean;
  /** With nothing to say, nothing is drawn. */
  children: ReactNode;
}

export function Notice({ tone = 'danger', icon = ICONS[tone], banner, children }: NoticeProps) {
  const backgroundColor = fillOf(useColors(), tone);
  if (!children) return null;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, banner && styles.banner, { backgroundColor }]}
    >
      <Icon of={icon} ink={inkOf(tone)} />
      <Text type="label" ink={inkOf(tone)}>
        {children}
      </Text>
    </View>
  );
}

export function Progress({ label, done, of }: { label: string; done: number; of: number }) {
  const colors = useColors();
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={done} aria-valuemax={of} style={styles.progress}>
      <Text type="label">{label}</Text>
      <View style={[styles.track, { backgroundColor: colors.sunken }]}>
        <View style={[styles.track, { backgroundColor: colors.accent, width: `${(100 * done) / of}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space(2), padding: space(3), borderRadius: RADIUS },
  banner: { borderRadius: 0, paddingHorizontal: space(4), paddingVertical: space(2) },
  progress: { gap: space(2) },
  track: { height: space(1.5), borderRadius: RADIUS },
});

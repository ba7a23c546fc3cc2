import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconShape } from './Icon';
import { Column } from './layout';
import { Badge } from './Pill';
import { Text } from './Text';
import { makeStyles, OnBand, RADIUS, SIZE, space } from './theme';
import { Touch } from './Touch';

export interface Destination {
  label: string;
  icon: IconShape;
  current: boolean;
  badge?: number;
  onPress(): void;
}

export function TabBar({ tabs }: { tabs: Destination[] }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {tabs.map(({ label, icon, current, onPress }) => (
        <Touch
          key={label}
          role="tab"
          aria-label={label}
          aria-selected={current}
          onPress={onPress}
          style={[styles.tab, current && styles.currentTab]}
        >
          <Icon of={icon} ink={current ? 'accent' : 'muted'} size="large" />
          <Text type="tag" ink={current ? 'accent' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

interface SideBarProps {
  title: string;
  subtitle: string;
  tabs: Destination[];
  actions: ReactNode;
}

export function SideBar({ title, subtitle, tabs, actions }: SideBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.sideBar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <OnBand value>
        <Column pad={4}>
          <Text type="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text type="caption" ink="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        </Column>
        <ScrollView>
          <Column role="tablist" gap={1} pad={2}>
            {tabs.map((tab) => (
              <SideTab key={tab.label} {...tab} />
            ))}
          </Column>
        </ScrollView>
        <View style={styles.sideActions}>{actions}</View>
      </OnBand>
    </View>
  );
}

function SideTab({ label, icon, current, badge = 0, onPress }: Destination) {
  const styles = useStyles();
  return (
    <Touch
      role="tab"
      aria-label={label}
      aria-selected={current}
      onPress={onPress}
      style={[styles.sideTab, current && styles.currentSideTab]}
    >
      <Icon of={icon} ink={current ? 'accent' : 'muted'} />
      <Column grow>
        <Text type="strong" ink={current ? 'text' : 'muted'}>
          {label}
        </Text>
      </Column>
      <Badge count={badge} />
    </Touch>
  );
}

const useStyles = makeStyles((colors) => ({
  tabBar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.rule },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space(1.5),
    marginTop: -1,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  currentTab: { borderColor: colors.accent },
  sideBar: { width: SIZE.sideBar, backgroundColor: colors.band, borderRightWidth: 1, borderColor: colors.scrim },
  sideTab: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    paddingHorizontal: space(3),
    borderRadius: RADIUS,
  },
  currentSideTab: { backgroundColor: colors.surface },
  sideActions: { flexDirection: 'row', padding: space(2) },
}));

import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { fillOf, makeStyles, RADIUS, SIZE, space, useColors } from './theme';
import { Touch } from './Touch';

const ICONS = { success: CircleCheck, danger: CircleAlert, accent: Bell };
const SHOWN_MS = 4000;

interface Toast {
  title: string;
  body?: string;
  tone?: keyof typeof ICONS;
  onPress?(): void;
}

const useToast = create<{ shown?: Toast }>(() => ({}));
const dismiss = (toast: Toast) => useToast.setState(({ shown }) => ({ shown: shown === toast ? undefined : shown }));

/** A passing word at the top of the screen, clear of the main action. A newer one takes its place. */
export function toast(shown: Toast) {
  useToast.setState({ shown });
  AccessibilityInfo.announceForAccessibility(shown.title);
  setTimeout(() => dismiss(shown), SHOWN_MS);
}

export const toastFailure = (error: unknown) => toast({ tone: 'danger', title: (error as Error).message });

export function ToastHost() {
  const [styles, colors] = [useStyles(), useColors()];
  const { shown } = useToast();
  const top = useSafeAreaInsets().top + space(1.5);
  const tone = shown?.tone ?? 'success';
  return (
    <View role="status" style={[styles.host, { top }]}>
      {shown && (
        <Touch
          onPress={() => {
            dismiss(shown);
            shown.onPress?.();
          }}
          style={[styles.toast, { backgroundColor: fillOf(colors, tone), borderColor: colors[tone] }]}
        >
          <Icon of={ICONS[tone]} ink={tone} />
          <Column grow>
            <Text type="label" numberOfLines={3}>
              {shown.title}
            </Text>
            {!!shown.body && <Text type="caption">{shown.body}</Text>}
          </Column>
        </Touch>
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  // Leaves Back and the band's actions within reach.
  host: { position: 'absolute', left: space(13), right: space(24), alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: SIZE.pane,
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    paddingHorizontal: space(3),
    paddingVertical: space(1),
    borderWidth: 1,
    borderRadius: RADIUS,
  },
}));

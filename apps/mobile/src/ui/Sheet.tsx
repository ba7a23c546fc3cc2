import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePresentation } from '@/device/open-sheets';
import { IconButton } from './Button';
import { Column } from './layout';
import { Text } from './Text';
import { makeStyles, OnBand, RADIUS, SIZE, space, useIsWide } from './theme';

interface SheetProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Takes most of the screen and leaves scrolling to its content, such as a list. */
  tall?: boolean;
  children: ReactNode;
}

/** What has to be seen whichever sheet is open, and so is drawn inside the one in front. */
export const InFront = createContext<ReactNode>(null);

/** Left out, a sheet would turn an iPhone that is held sideways upright. */
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;

/** Rises from the bottom of a phone, and stands in the middle of a wide screen. It is open while it is rendered. */
export function Sheet(props: SheetProps) {
  const { isDue, isInFront } = usePresentation();
  const inFront = use(InFront);
  if (!isDue) return null;
  return (
    <Modal
      supportedOrientations={[...ORIENTATIONS]}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <OnBand value={false}>
        <Panel {...props} />
        {isInFront && inFront}
      </OnBand>
    </Modal>
  );
}

/** The same, laid over its parent. It needs no presenting, so iOS can show it while a sheet is up. */
export function SheetInPlace(props: SheetProps) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View aria-modal aria-label={props.title} onAccessibilityEscape={props.onClose} style={StyleSheet.absoluteFill}>
      <Panel {...props} />
    </View>
  );
}

function Panel({ title, onClose, footer, tall, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, isWide && styles.centred, { paddingTop: insets.top + space(6) }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.panel, isWide && styles.dialog, tall && styles.tall, { paddingBottom: insets.bottom }]}>
        <View style={styles.titleBar}>
          <Column grow>
            <Text role="heading" aria-level={2} type="title">
              {title}
            </Text>
          </Column>
          <IconButton label="Close" icon={X} ink="muted" onPress={onClose} />
        </View>
        {tall ? (
          <Column grow>{children}</Column>
        ) : (
          <ScrollView
            contentContainerStyle={[styles.content, !footer && styles.last]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        )}
        {!!footer && (
          <Column pad={4} gap={2}>
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS * 2,
    borderTopRightRadius: RADIUS * 2,
  },
  dialog: { width: SIZE.dialog, borderRadius: RADIUS * 2, marginBottom: space(6) },
  tall: { height: SIZE.column },
  titleBar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space(4), padding: space(2) },
  last: { paddingBottom: space(4) },
  content: { paddingHorizontal: space(4), paddingBottom: space(2), gap: space(4) },
}));

import { router, useIsFocused, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowTitle } from '@/device/window-title';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';
import { IsDark, makeStyles, OnBand, SIZE, space, useIsWide } from './theme';

/** What the app adds to screens without their asking: a banner on all of them, and actions on the main ones. */
export const ScreenExtras = createContext<{ banner?: ReactNode; mainActions?: ReactNode }>({});

/** True for the detail that stands beside its list, which needs no way back. */
export const InDetailPane = createContext(false);

export const goBack = (fallback: Href) => (router.canGoBack() ? router.back() : router.replace(fallback));

interface ScreenProps {
  title: string;
  subtitle?: string | undefined;
  /** Where Back leads if the screen was opened by its URL. A main screen has none. */
  back?: Href;
  actions?: ReactNode;
  /** Search, tabs or a headline figure, inside the band. */
  band?: ReactNode;
  /** The main action, in thumb reach. */
  footer?: ReactNode;
  /** Uses all of a wide window, where other screens keep to a readable column. */
  full?: boolean;
  children: ReactNode;
}

export function Screen({ title, subtitle, back, actions, band, footer, full, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { banner, mainActions } = use(ScreenExtras);
  const inPane = use(InDetailPane);
  const isWide = useIsWide();
  const isMain = back === undefined;
  useWindowTitle(useIsFocused() && !inPane ? title : undefined);
  const column = [styles.column, !full && styles.readable];
  // On a phone's main screens the tab bar takes the bottom inset.
  const paddingBottom = isMain && mainActions && !isWide ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.band, { paddingTop: insets.top }]}>
        <OnBand value>
          <View style={column}>
            <View style={[styles.titleBar, (isMain || inPane) && styles.flush]}>
              {!isMain && !inPane && <IconButton label="Back" icon={ArrowLeft} onPress={() => goBack(back)} />}
              <Column grow>
                <Text role="heading" aria-level={inPane ? 2 : 1} type="title" numberOfLines={1}>
                  {title}
                </Text>
                {!!subtitle && (
                  <Text type="caption" ink="muted" numberOfLines={1}>
                    {subtitle}
                  </Text>
                )}
              </Column>
              <Row>
                {actions}
                {isMain && !isWide && mainActions}
              </Row>
            </View>
            {band}
          </View>
        </OnBand>
      </View>
      {!inPane && banner}
      <View style={[column, styles.body, !footer && { paddingBottom }]}>{children}</View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom }]}>
          <View style={[column, styles.actions]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** The ground under everything, so that nothing white shows between screens in the dark. */
export function Backdrop({ children }: { children: ReactNode }) {
  return (
    <IsDark value={useColorScheme() === 'dark'}>
      <Ground>{children}</Ground>
    </IsDark>
  );
}

function Ground({ children }: { children: ReactNode }) {
  // A phone that is held sideways has its notch or its buttons at a side.
  const { left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  return <View style={[useStyles().screen, { paddingLeft, paddingRight }]}>{children}</View>;
}

/** Hides whatever is beneath it. */
export function Cover({ children }: { children: ReactNode }) {
  return <View style={[useStyles().screen, StyleSheet.absoluteFill]}>{children}</View>;
}

// On the web a stack would hide a screen with `display: none`. Every row of its list would then measure nothing, and the
// list would draw them all and fetch more. So screens are laid over each other, and `asLayer` hides them.
const STACKED = Platform.select({ web: { presentation: 'transparentModal' } as const });

/** Screens draw their own band, so a stack draws none. */
export const useStackOptions = () => ({ headerShown: false, contentStyle: useStyles().screen, ...STACKED });

/** A page with nothing to press on it could not otherwise be scrolled without a mouse. */
const KEYBOARD_SCROLLS = Platform.select({ web: 0 as const });

/** A screen's scrolling content: sections, with the standard margins between them. */
export function Page({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={KEYBOARD_SCROLLS}
      contentContainerStyle={useStyles().page}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

/** The standard margins for what a screen puts in its band. */
export function BandContent({ children }: { children: ReactNode }) {
  return <View style={useStyles().bandContent}>{children}</View>;
}

/** The footer of one pane of a screen. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.footer, styles.actions]}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  band: { backgroundColor: colors.band },
  bandContent: { paddingHorizontal: space(4), paddingBottom: space(3), gap: space(2) },
  column: { width: '100%', alignSelf: 'center' },
  readable: { maxWidth: SIZE.column },
  titleBar: {
    minHeight: space(15),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(1),
    paddingHorizontal: space(1.5),
  },
  flush: { paddingLeft: space(4) },
  body: { flex: 1 },
  page: { flexGrow: 1, padding: space(4), gap: space(5) },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.rule },
  actions: { paddingHorizontal: space(4), paddingVertical: space(3), gap: space(2) },
}));

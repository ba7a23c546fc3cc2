import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowTitle } from '@/device/window-title';
import { Column, Row } from './layout';
import { Logo } from './Picture';
import { Text } from './Text';
import { makeStyles, OnBand, RADIUS, SIZE, space, useIsWide } from './theme';

/** The frame of the screens that come before any store. */
export function Welcome({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  useWindowTitle(title);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      style={[styles.screen, isWide && styles.centred, { paddingTop: insets.top }]}
    >
      <View style={isWide ? styles.narrow : styles.whole}>
        <OnBand value>
          <View style={styles.masthead}>
            <Row gap={2}>
              <Logo />
              <Column grow>
                <Text type="strong">Retail Merchant</Text>
                <Text type="caption" ink="muted">
                  Stock, sales and orders in one hand
                </Text>
              </Column>
            </Row>
            <Text role="heading" aria-level={1} type="display" maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </View>
        </OnBand>
        <View style={[styles.sheet, isWide ? styles.rounded : styles.whole, { paddingBottom: insets.bottom }]}>
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.band },
  centred: { alignItems: 'center', justifyContent: 'center' },
  narrow: { width: SIZE.dialog, flexShrink: 1, paddingBottom: space(12) },
  whole: { flex: 1 },
  masthead: { padding: space(4), paddingTop: space(6), gap: space(6) },
  sheet: { backgroundColor: colors.surface, paddingTop: space(2) },
  rounded: { flexShrink: 1, borderRadius: RADIUS * 2, paddingHorizontal: space(2) },
}));

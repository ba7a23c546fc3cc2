import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { makeStyles, space } from './theme';

const REVEALED = space(28);
const STARTS_AFTER = space(3);

interface SwipeRowProps {
  label: string;
  icon: IconShape;
  /** Must ask before it does harm. It must also be offered somewhere that needs no gesture. */
  onSwipe(): unknown;
  children: ReactNode;
}

/** A row that is pulled to the left to act on it. React Native's own gestures do, and keep Reanimated off the web. */
export function SwipeRow({ label, icon, onSwipe, children }: SwipeRowProps) {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [phase, setPhase] = useState<'resting' | 'pulling' | 'swiped'>('resting');
  const [gesture] = useState(() => {
    function release(isSwiped: boolean) {
      setPhase(isSwiped ? 'swiped' : 'resting');
      Animated.spring(offset, { toValue: 0, bounciness: 0, useNativeDriver: Platform.OS !== 'web' }).start();
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => dx < -STARTS_AFTER && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderGrant: () => setPhase('pulling'),
      onPanResponderMove: (_, { dx }) => offset.setValue(Math.max(-REVEALED, Math.min(0, dx))),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: () => release(false),
      onPanResponderRelease: (_, { dx }) => release(dx < -REVEALED / 2),
    });
  });
  // The gesture is made once, while a list reuses this row for other items.
  const act = useEffectEvent(onSwipe);
  useEffect(() => {
    if (phase === 'swiped') act();
  }, [phase]);

  return (
    <View style={styles.behind}>
      <View aria-hidden style={styles.action}>
        <Icon of={icon} ink="onAccent" />
        <Text type="label" ink="onAccent">
          {label}
        </Text>
      </View>
      <Animated.View {...gesture.panHandlers} style={{ transform: [{ translateX: offset }] }}>
        {children}
        {phase === 'pulling' && <View style={styles.shield} />}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  behind: { overflow: 'hidden', userSelect: 'none' },
  // A browser would otherwise end the drag with a click on the row.
  shield: { position: 'absolute', inset: 0 },
  action: {
    position: 'absolute',
    top: 0,
    bottom: 1,
    right: 0,
    width: REVEALED,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1),
    backgroundColor: colors.danger,
  },
}));

import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from './theme';

export interface TouchProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Under everything that can be tapped, so that all of it answers a press in the same way. */
export function Touch({ style, children, disabled, ...props }: TouchProps) {
  const backgroundColor = useColors().pressed;
  return (
    <Pressable role="button" disabled={disabled} style={[styles.clipped, style]} {...props}>
      {({ pressed, hovered }) => (
        <>
          {children}
          {!disabled && (pressed || hovered) && (
            <View style={[styles.veil, { backgroundColor, opacity: pressed ? 1 : 0.5 }]} />
          )}
        </>
      )}
    </Pressable>
  );
}

/** Makes a picture or a figure a button. One that shows words is named by them. */
export function Tappable({ label, onPress, children }: { label?: string; onPress(): unknown; children: ReactNode }) {
  return (
    <Touch aria-label={label} onPress={() => onPress()}>
      {children}
    </Touch>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  veil: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

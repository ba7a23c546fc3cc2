import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Stays laid out while something covers it, so it is back at once. Meanwhile a screen reader passes it by. */
export function Beneath({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

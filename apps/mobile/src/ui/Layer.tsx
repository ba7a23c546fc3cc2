import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Beneath } from './Beneath';

function Layer({ children }: { children: ReactNode }) {
  return <Beneath isCovered={!useIsFocused()}>{children}</Beneath>;
}

/** For a navigator's `screenLayout`. */
export const asLayer = ({ children }: { children: ReactNode }) => <Layer>{children}</Layer>;

import type { ReactNode } from 'react';

/** In a browser, what is covered must also be out of the keyboard's reach. */
export function Beneath({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return <div style={{ display: 'contents', visibility: isCovered ? 'hidden' : undefined }}>{children}</div>;
}

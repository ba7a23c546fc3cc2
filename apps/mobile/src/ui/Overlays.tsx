import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useOpenSheets } from '@/device/open-sheets';
import { DialogHost } from './dialogs';
import { InFront } from './Sheet';
import { ToastHost } from './toasts';

// Elsewhere a question is a sheet of its own, which can open over any other.
const QUESTIONS_FOLLOW = Platform.OS === 'ios';

const FOLLOWERS = (
  <>
    {QUESTIONS_FOLLOW && <DialogHost />}
    <ToastHost />
  </>
);

/** Draws questions and toasts over the app, or in the sheet that is in front of it. */
export function Overlays({ children }: { children: ReactNode }) {
  const hasSheet = useOpenSheets((ids) => ids.length > 0);
  return (
    <InFront value={FOLLOWERS}>
      {children}
      {!QUESTIONS_FOLLOW && <DialogHost />}
      {!hasSheet && FOLLOWERS}
    </InFront>
  );
}

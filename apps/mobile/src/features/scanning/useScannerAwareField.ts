import { useRef, useState } from 'react';
import { MIN_CODE_LENGTH, SCANNER_GAP_MS } from '@/device/scanner-timing';

const PAUSE_MS = 15;

interface Handlers {
  /** What a person has typed, given once the keys have paused. */
  onTyped(text: string): void;
  /** The text so far, a moment after each key, for what is harmless to show too early. */
  onPause?(text: string): void;
  onScan(code: string): void;
  onEnter?(text: string): void;
}

/**
 * A keyboard-type scanner types into whichever field has the focus. This tells its burst of keys, ended by Enter,
 * from a person's typing, and takes it back out. The field shows `draft` while there is one, and otherwise its value.
 */
export function useScannerAwareField({ onTyped, onPause, onScan, onEnter }: Handlers) {
  const [draft, setDraft] = useState<string>();
  const burst = useRef<{ start: number; text: string; timers: ReturnType<typeof setTimeout>[] }>(undefined);

  function endBurst() {
    const ended = burst.current;
    ended?.timers.forEach(clearTimeout);
    burst.current = undefined;
    return ended;
  }

  function settle() {
    const ended = endBurst();
    if (ended) onTyped(ended.text);
  }

  return {
    draft,
    forgetDraft: () => setDraft(undefined),
    props: {
      // Kept focused after Enter, so that the next scan is heard too.
      submitBehavior: 'submit' as const,
      blurOnSubmit: false,
      onChangeText(text: string) {
        // A burst starts where its first key landed, whether that key was added or replaced a selection.
        const start = endBurst()?.start ?? Math.max(0, text.length - 1);
        const timers = [setTimeout(() => onPause?.(text), PAUSE_MS), setTimeout(settle, SCANNER_GAP_MS)];
        burst.current = { start, text, timers };
        setDraft(text);
      },
      onSubmitEditing() {
        const code = burst.current?.text.slice(burst.current.start).trim() ?? '';
        setDraft(undefined);
        if (code.length >= MIN_CODE_LENGTH) {
          const scanned = endBurst();
          onPause?.(scanned?.text.slice(0, scanned.start) ?? '');
          return onScan(code);
        }
        const text = burst.current?.text ?? draft;
        settle();
        if (text) onEnter?.(text);
      },
      onBlur() {
        settle();
        setDraft(undefined);
      },
    },
  };
}

import { useEffect, useEffectEvent } from 'react';
import { MIN_CODE_LENGTH, SCANNER_GAP_MS } from './scanner-timing';

/** Hears a scanner's burst of keys while no text field has the focus. */
export function KeyboardScanner({ onScan }: { onScan(code: string): void }) {
  const scanned = useEffectEvent(onScan);
  useEffect(() => {
    let [code, lastKeyAt] = ['', 0];
    function hear(event: KeyboardEvent) {
      if (event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement) return;
      if (event.timeStamp - lastKeyAt > SCANNER_GAP_MS) code = '';
      lastKeyAt = event.timeStamp;
      if (event.key.length === 1) code += event.key;
      if (event.key !== 'Enter' || code.length < MIN_CODE_LENGTH) return;
      // The scanner's Enter must not also press the button that has the focus, which may be Cash.
      event.preventDefault();
      event.stopPropagation();
      scanned(code);
      code = '';
    }
    window.addEventListener('keydown', hear, { capture: true });
    return () => window.removeEventListener('keydown', hear, { capture: true });
  }, []);
  return null;
}

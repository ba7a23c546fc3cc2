import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** False for a moment after the value changes, so that the second half of a double tap cannot press the next step. */
export function useIsSettled(value: unknown): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled === value;
}

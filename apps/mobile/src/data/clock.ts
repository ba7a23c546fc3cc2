import { useSyncExternalStore } from 'react';
import { useFormat } from './format';

const MINUTE_MS = 60_000;
const TICK_MS = 10_000;

const lastTick = () => Math.floor(Date.now() / TICK_MS) * TICK_MS;

// One timer for all, so that a list's rows are drawn again together.
const watchers = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function onTick(redraw: () => void) {
  if (watchers.size === 0) timer = setInterval(() => watchers.forEach((watcher) => watcher()), TICK_MS);
  watchers.add(redraw);
  return () => {
    watchers.delete(redraw);
    if (watchers.size === 0) clearInterval(timer);
  };
}

/** For words that change as time passes. Reading `Date.now()` while drawing would leave them as they first were. */
export function useClock() {
  const { date } = useFormat();
  const nowMs = useSyncExternalStore(onTick, lastTick);
  return {
    hasPassed: (instant: string) => Date.parse(instant) < nowMs,
    age(instant: string) {
      const minutes = Math.floor((nowMs - Date.parse(instant)) / MINUTE_MS);
      if (minutes < 1) return 'Just now';
      if (minutes < 60) return `${minutes} min ago`;
      if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
      return minutes < 7 * 24 * 60 ? `${Math.floor(minutes / (24 * 60))} d ago` : date(instant);
    },
  };
}

/** The store's date, drawn again when it changes. */
export const useToday = () => useSyncExternalStore(onTick, useFormat().today);

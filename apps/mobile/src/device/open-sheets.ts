import { useEffect, useId, useState } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** iOS ignores a sheet that is presented while another is still being taken down. */
const HANDOVER_MS = 100;

/** A phone puts each sheet over everything else that the app draws. These are the open ones, back to front. */
export const useOpenSheets = create<string[]>(() => []);

/** Counts a sheet as open while it is rendered, and says when it may be presented. */
export function usePresentation() {
  const id = useId();
  const [isDue, setDue] = useState(() => Platform.OS !== 'ios' || useOpenSheets.getState().length === 0);
  useEffect(() => {
    if (Platform.OS === 'web') return;
    useOpenSheets.setState((ids) => [...ids, id], true);
    const timer = setTimeout(() => setDue(true), HANDOVER_MS);
    return () => {
      clearTimeout(timer);
      setTimeout(
        () => useOpenSheets.setState((ids) => ids.filter((_, at) => at !== ids.indexOf(id)), true),
        HANDOVER_MS,
      );
    };
  }, [id]);
  return { isDue, isInFront: useOpenSheets((ids) => ids.at(-1) === id) };
}

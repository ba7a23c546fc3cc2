import { useEffect, useEffectEvent } from 'react';

let holdBack: ((event: PopStateEvent) => unknown) | undefined;
window.addEventListener('popstate', (event) => holdBack?.(event));

/** Guards the ways out that the navigator cannot refuse: closing or reloading the page, and the browser's Back. */
export function useBrowserExitGuard(isOn: boolean, mayLeave: () => Promise<boolean>) {
  const ask = useEffectEvent(mayLeave);
  useEffect(() => {
    if (!isOn) return;
    const here = { state: history.state as unknown, url: location.href };
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    function standDown() {
      holdBack = undefined;
      window.removeEventListener('beforeunload', warn);
    }
    window.addEventListener('beforeunload', warn);
    holdBack = async (event) => {
      // The browser has moved already. The navigator is kept from hearing it, and the entry is put back.
      event.stopImmediatePropagation();
      history.pushState(here.state, '', here.url);
      if (!(await ask())) return;
      standDown();
      history.back();
    };
    return standDown;
  }, [isOn]);
}

/** On a phone every way out of a screen passes through the navigator. */
export function useBrowserExitGuard(_isOn: boolean, _mayLeave: () => Promise<boolean>) {}

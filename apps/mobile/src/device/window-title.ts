/** A phone has no window to name. */
export function useWindowTitle(_title: string | undefined) {}

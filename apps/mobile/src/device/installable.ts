/** A phone's app is installed already, and its store updates it. */
export function makeInstallable(_onNewVersion: (restart: () => void) => void) {}

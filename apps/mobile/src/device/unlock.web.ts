export const canUnlock = async () => false;
export const unlock = async () => false;

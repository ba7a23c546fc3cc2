export const AppleButton = () => null;

export const DEVICE_NAME = `Browser on ${/iPhone|iPad|Android|Windows|Mac|Linux/.exec(navigator.userAgent.replace('Linux; ', ''))?.[0] ?? 'a computer'}`;

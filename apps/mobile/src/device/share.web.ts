// Closing the browser's share sheet rejects, and is no failure.
export const shareText =
  'share' in navigator ? (text: string) => navigator.share({ text }).catch(() => undefined) : null;

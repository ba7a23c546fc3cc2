/** A decoder misses some frames of a label that is still there, so it counts as gone only after this long. */
const GONE_AFTER_MS = 1200;

/** Says whether a sighting is a new showing of its label, or just another frame of the same one. */
export function createLabelCounter() {
  const lastSeenAt = new Map<string, number>();
  return function isNewShowing(label: string, now: number): boolean {
    const isNew = now - (lastSeenAt.get(label) ?? -Infinity) > GONE_AFTER_MS;
    lastSeenAt.set(label, now);
    return isNew;
  };
}

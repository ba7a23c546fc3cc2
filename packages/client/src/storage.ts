/** Text that outlives the app. A write that cannot be kept must reject. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export const keysUnder = async (storage: DeviceStorage, prefix: string) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();

/** The values under a prefix, in the order of their keys. */
export async function readAll<Value>(storage: DeviceStorage, prefix: string): Promise<[key: string, value: Value][]> {
  const keys = await keysUnder(storage, prefix);
  const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
  return keys.flatMap((key, at) => (texts[at] ? [[key, JSON.parse(texts[at]) as Value] as [string, Value]] : []));
}

/** Runs tasks one after another, whether they succeed or not. */
export function takingTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const turn = last.then(task);
    last = turn.catch(() => undefined);
    return turn;
  };
}

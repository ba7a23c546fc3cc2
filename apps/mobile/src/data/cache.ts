import { contract, Refusal, type CallName, type CallSpec, type Topic } from '@retail-merchant/core';
import { DAY_MS } from '@retail-merchant/core/time';
import { focusManager, QueryClient, type Query } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useSession } from './session';

const REFRESH_PAUSE_MS = 250;
export const KEPT_MS = 7 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    // "Offline" means that our server cannot be reached, which the device's idea of its network does not tell.
    queries: {
      networkMode: 'always',
      staleTime: 60_000,
      retry: (failures, error) => failures < 1 && !(error instanceof Refusal),
    },
    mutations: { networkMode: 'always' },
  },
});

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

const specOf = ({ queryKey }: Query): CallSpec => contract[queryKey[0] as CallName];

useSession.subscribe((session, before) => {
  if (session.account !== before.account) queryClient.clear();
});

export const forgetStoreData = () =>
  queryClient.resetQueries({ predicate: (query) => specOf(query).scope === 'store' });

/** When the oldest answer on screen was fetched. */
export function oldestShownAt(): Date | undefined {
  const times = queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .flatMap(({ state }) => state.dataUpdatedAt || []);
  return times.length > 0 ? new Date(Math.min(...times)) : undefined;
}

const followers = new Set<{ topics: Topic[]; catchUp(): Promise<void> }>();

/** Keeps something that is no query current in the same rounds. Gives a function to stop. */
export function onRefresh(topics: Topic[], catchUp: () => Promise<void>) {
  const follower = { topics, catchUp };
  followers.add(follower);
  return () => void followers.delete(follower);
}

let changed: Set<Topic | 'everything'> = new Set();
let isRefreshing = false;

/** Refetches what is on screen and marks the rest stale. A burst of changes makes a few rounds a second at most. */
export function refresh(...topics: (Topic | 'everything')[]) {
  for (const topic of topics) changed.add(topic);
  if (!isRefreshing) void refreshUntilQuiet();
}

async function refreshUntilQuiet() {
  isRefreshing = true;
  while (changed.size > 0) {
    const topics = changed;
    changed = new Set();
    const isAffected = (query: Query) => {
      const spec = specOf(query);
      return topics.has('everything') || (spec.kind === 'query' && spec.topics.some((topic) => topics.has(topic)));
    };
    const told = [...followers].filter(
      (follower) => topics.has('everything') || follower.topics.some((topic) => topics.has(topic)),
    );
    await Promise.all([
      queryClient.invalidateQueries({ predicate: isAffected }),
      ...told.map(({ catchUp }) => catchUp()),
    ]);
    await new Promise((resolve) => setTimeout(resolve, REFRESH_PAUSE_MS));
  }
  isRefreshing = false;
}

import { call, Unreachable, type CallOptions, type Request } from '@retail-merchant/client';
import {
  contract,
  Refusal,
  type CallName,
  type CommandName,
  type Input,
  type Output,
  type Page,
  type QueryName,
} from '@retail-merchant/core';
import { keepPreviousData, useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId, useRef, useState } from 'react';
import { create } from 'zustand';
import { newId } from '@/device/ids';
import { KEPT_MS, queryClient } from './cache';
import { currentConnection, endSession, useSession } from './session';

/** False from a call that got no answer until one that gets any. */
export const useIsOnline = create<boolean>(() => true);

/** One call as the signed-in person, outside the cache. */
export async function callServer<Name extends CallName>(name: Name, request: Request<Name>, options?: CallOptions) {
  const connection = currentConnection();
  try {
    const answer = await call(connection, name, request, options);
    useIsOnline.setState(true);
    return answer;
  } catch (error) {
    if (!options?.signal?.aborted) useIsOnline.setState(!(error instanceof Unreachable));
    if (isRefusal(error, 'SIGNED_OUT') && connection.token === currentConnection().token) endSession();
    throw error;
  }
}

export const isRefusal = (error: unknown, code: string): error is Refusal =>
  error instanceof Refusal && error.code === code;

interface QueryOptions {
  enabled?: boolean;
  /** Goes on showing the last answer while the input changes, as in a search. */
  keepPrevious?: boolean;
}

function useQueryOptions(
  name: QueryName,
  input: unknown,
  { enabled = true, keepPrevious }: QueryOptions,
  form: 'one' | 'pages',
) {
  const { scope } = contract[name];
  const owner = useSession((session) =>
    scope === 'store' ? session.storeId : scope === 'user' && session.account?.userId,
  );
  // A screen under another stays mounted. It stops listening, and catches up when it is shown again.
  const subscribed = useIsFocused();
  // What a search found is not worth keeping for a day with no connection.
  const isKept = scope !== 'public' && !(input as { search?: string }).search;
  return {
    queryKey: [name, owner, input, form],
    enabled,
    subscribed,
    ...(isKept && { gcTime: KEPT_MS, meta: { isKept } }),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** A query's answer, kept current by the topics that the contract gives it. */
export function useAnswer<Name extends QueryName>(name: Name, input: Input<Name>, options: QueryOptions = {}) {
  return useQuery<Output<Name>>({
    ...useQueryOptions(name, input, options, 'one'),
    queryFn: ({ signal }) => callServer(name, input as Request<Name>, { signal }),
  });
}

/** The server's answer as of now, which then stays as it is: a form must not change under the person's hands. */
export function useSnapshot<Name extends QueryName>(name: Name, input: Input<Name>) {
  return useQuery<Output<Name>>({
    queryKey: [name, input, useId()],
    queryFn: ({ signal }) => callServer(name, input as Request<Name>, { signal }),
    staleTime: 'static',
    gcTime: 0,
  });
}

type ListName = { [Name in QueryName]: Output<Name> extends Page<unknown> ? Name : never }[QueryName];
type ItemOf<Name extends ListName> = Output<Name> extends Page<infer Item> ? Item : never;

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap((page) => page.items);

/** A list that is fetched a page at a time, in the shape that `PagedList` takes. */
export function useList<Name extends ListName>(name: Name, input: Input<Name>, options: QueryOptions = {}) {
  const query = useInfiniteQuery({
    ...useQueryOptions(name, input, options, 'pages'),
    queryFn: ({ signal, pageParam }) =>
      callServer(name, { ...input, cursor: pageParam } as Request<Name>, { signal }) as Promise<Page<ItemOf<Name>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<ItemOf<Name>>) => page.nextCursor,
    select: allItems<ItemOf<Name>>,
  });
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = query;
  // Only a Retry button shows it, and reading it makes every refetch draw the screen twice.
  const isFetching = !!error && query.isFetching;
  const loadMore = () => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  return { data, error, isFetching, refetch, loadMore, isLoadingMore: isFetchingNextPage };
}

/**
 * Runs a command at most once. A second tap joins the first, and trying again after a lost answer sends the same id.
 * `run` rejects with what went wrong, and `failure` holds its message until the next try.
 */
export function useCommand<Name extends CommandName>(name: Name) {
  const [state, setState] = useState<{ isRunning: boolean; failure?: string }>({ isRunning: false });
  const open = useRef<{ request: unknown; commandId: string; answer?: Promise<Output<Name>> }>(undefined);

  function run(request: Request<Name>): Promise<Output<Name>> {
    const identity = request instanceof FormData ? request : JSON.stringify(request);
    const attempt = open.current?.request === identity ? open.current : { request: identity, commandId: newId() };
    open.current = attempt;
    if (attempt.answer) return attempt.answer;
    setState({ isRunning: true });
    attempt.answer = callServer(name, request, { commandId: attempt.commandId }).then(
      (answer) => {
        open.current = undefined;
        setState({ isRunning: false });
        // At once, without the pause between live refreshes: this is the change that the person is waiting to see.
        void queryClient.invalidateQueries();
        return answer;
      },
      (error: Error) => {
        attempt.answer = undefined;
        setState({ isRunning: false, failure: error.message });
        throw error;
      },
    );
    return attempt.answer;
  }

  return { run, ...state };
}

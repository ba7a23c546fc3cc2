import { CommandQueue, DeviceCatalog, type QueueableName, type QueueEntry } from '@retail-merchant/client';
import type { Input } from '@retail-merchant/core';
import { can } from '@retail-merchant/core/access';
import type { Membership } from '@retail-merchant/core/stores';
import { createContext, use, useEffect, useMemo, useRef, useState } from 'react';
import { create, createStore, useStore } from 'zustand';
import { newId } from '@/device/ids';
import { deviceStorage } from '@/device/storage';
import { otherTabs } from '@/device/tabs';
import { onRefresh, queryClient } from './cache';
import { callServer, useIsOnline } from './calls';
import { afterQueued, viewOf, type CatalogView } from './catalog-view';
import { useSession } from './session';

/** How long a person is kept waiting for the server before a command is left to the queue. */
const PATIENCE_MS = 3000;
const FRAME_MS = 16;
const RESEND_MS = 5000;
const CATALOG_KEEPERS = ['orders', 'stock'] as const;

function openDevice(storeId: string, user: { userId: string; memberName: string }, keepsCatalog: boolean) {
  const useEntries = create<QueueEntry[]>(() => []);
  const isOpen = () =>
    useSession.getState().storeId === storeId && useSession.getState().account?.userId === user.userId;
  // A call takes the session as it is at that moment, which must still be this one.
  const call: typeof callServer = (...request) =>
    isOpen() ? callServer(...request) : Promise.reject(new Error('Another store is open'));

  const catalog = new DeviceCatalog(deviceStorage, storeId, (after) => call('catalog.changes', { after }));
  const queue = new CommandQueue({
    storage: deviceStorage,
    storeId,
    user,
    newId,
    now: () => new Date().toISOString(),
    send: ({ name, input }, commandId) => call(name, input, { commandId }),
    exclusively: otherTabs.exclusively,
    onChange(entries) {
      useEntries.setState(entries, true);
      otherTabs.tell();
    },
  });
  const view = createStore(() => viewOf(catalog, [], null));
  const redraw = (failure: Error | null = null) => view.setState(viewOf(catalog, useEntries.getState(), failure));
  useEntries.subscribe(() => redraw(view.getState().failure));
  const waiting = () =>
    useEntries.getState().filter(({ state, userId }) => state === 'waiting' && userId === user.userId);
  const reread = () => queue.entries().then((entries) => useEntries.setState(entries, true), redraw);
  const loaded = Promise.all([reread(), keepsCatalog && catalog.load().then(() => redraw(), redraw)]);

  /** Sends first, and fetches only once nothing is in doubt, so that no sale is in both the catalog and the queue. */
  async function sync() {
    await loaded;
    if (waiting().length > 0) {
      await queue.drain();
      if (waiting().length > 0) return;
      void queryClient.invalidateQueries();
    }
    const sent = useEntries.getState().filter(({ state }) => state === 'sent');
    try {
      if (keepsCatalog) await catalog.pull();
      useEntries.setState((entries) => entries.filter(({ id }) => !sent.some((each) => each.id === id)), true);
      redraw();
      if (sent.length > 0) await queue.remove(sent);
    } catch (error) {
      redraw(error as Error);
    }
  }

  return { user, queue, catalog: view, sync, reread, waiting, useEntries };
}

export const CurrentDevice = createContext<ReturnType<typeof openDevice> | undefined>(undefined);

/** This device's queue and catalog for the open store, kept in step with the server while it is open. */
export function useOpenDevice({ store, member }: Membership) {
  const userId = useSession((session) => session.account?.userId ?? '');
  const keepsCatalog = can(member, CATALOG_KEEPERS);
  const device = useMemo(
    () => openDevice(store.id, { userId, memberName: member.name }, keepsCatalog),
    [store.id, userId, member.name, keepsCatalog],
  );
  useEffect(() => {
    void device.sync();
    const resend = setInterval(() => device.waiting().length > 0 && device.sync(), RESEND_MS);
    const stops = [
      onRefresh(['catalog', 'stock'], device.sync),
      otherTabs.listen(device.reread),
      () => clearInterval(resend),
    ];
    return () => stops.forEach((stop) => stop());
  }, [device]);
  return device;
}

export function useDevice() {
  const device = use(CurrentDevice);
  if (!device) throw new Error('This screen needs an open store');
  return device;
}

/** What the server does not have yet: everyone's who has used this device. */
export function useUnsent(): QueueEntry[] {
  const { useEntries } = useDevice();
  const entries = useEntries();
  return useMemo(() => entries.filter(({ state }) => state !== 'sent'), [entries]);
}

/** The waiting commands that act on an order, a delivery or a return. */
export const useWaitingFor = (id: string) =>
  useUnsent().filter(({ state, input }) => state === 'waiting' && 'id' in input && input.id === id);

/** Takes what is still queued off a variant that came from the server. */
export function useQueuedStock() {
  const waiting = useUnsent().filter(({ state }) => state === 'waiting');
  return <Variant extends { id: string; stock: number }>(variant: Variant) => afterQueued(waiting, variant);
}

/** A sale changes the catalog several times on its way, so a screen picks out no more than it shows. */
export const useDeviceCatalog = <Picked>(pick: (catalog: CatalogView) => Picked) => useStore(useDevice().catalog, pick);

/** Like `useCommand`, but saved on the device first. `run` resolves to undefined where it is left to be sent later. */
export function useQueuedCommand<Name extends QueueableName>(name: Name) {
  const { queue, sync } = useDevice();
  const [isRunning, setRunning] = useState(false);
  const running = useRef<ReturnType<typeof queue.submit<Name>>>(undefined);

  function run(input: Input<Name>, label: string) {
    setRunning(true);
    running.current ??= queue.submit(name, input, label, useIsOnline.getState() ? PATIENCE_MS : 0).finally(() => {
      running.current = undefined;
      setRunning(false);
      if (!useIsOnline.getState()) return;
      // A frame later, so that the person sees the outcome before the app goes to catch up.
      setTimeout(() => void Promise.all([queryClient.invalidateQueries(), sync()]), FRAME_MS);
    });
    return running.current;
  }

  return { run, isRunning };
}

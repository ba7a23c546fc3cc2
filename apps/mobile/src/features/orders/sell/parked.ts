import { NotSaved, readAll } from '@retail-merchant/client';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useSession } from '@/data';
import { newId } from '@/device/ids';
import { deviceStorage } from '@/device/storage';
import { toast } from '@/ui';
import type { Sale } from '../usePricing';
import { clearCart, currentSale, loadSale, useCart } from './cart';

/** It waits on this device, for anyone who sells there, and holds no stock. */
export interface Parked {
  key: string;
  parkedAt: string;
  sale: Sale;
}

const useShelf = create<Parked[]>(() => []);
const prefix = () => `parked/${useSession.getState().storeId}/`;

async function reread() {
  const saved = await readAll<Parked>(deviceStorage, prefix());
  useShelf.setState(
    saved.map(([, parked]) => parked),
    true,
  );
}

export function useParked() {
  useEffect(() => void reread().catch(() => undefined), []);
  return useShelf();
}

export async function park() {
  const parked: Parked = { key: prefix() + newId(), parkedAt: new Date().toISOString(), sale: currentSale() };
  await deviceStorage
    .setItem(parked.key, JSON.stringify(parked))
    .catch((error: unknown) => Promise.reject(new NotSaved(error)));
  clearCart();
  toast({ title: 'The cart is parked' });
  await reread();
}

export async function discardParked({ key }: Parked) {
  await deviceStorage.removeItem(key);
  await reread();
}

/** A cart that is in use is parked in its place. */
export async function resume(parked: Parked) {
  if (useCart.getState().length > 0) await park();
  await discardParked(parked);
  loadSale(parked.sale);
}

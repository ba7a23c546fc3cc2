import { create } from 'zustand';

/** A message on its way to becoming an order. It is handed over in memory, to keep a customer's words out of the URL. */
export const useHandedText = create<string>(() => '');

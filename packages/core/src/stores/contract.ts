import { z } from 'zod';
import { PERMISSIONS } from '../access/index';
import {
  amount,
  command,
  id,
  LIMITS,
  nothing,
  optionalText,
  page,
  pageInput,
  query,
  text,
  wholeNumber,
} from '../calls/index';
import { isCurrency } from '../money/index';
import { isTimeZone } from '../time/index';

export const NEW_STORE_SETTINGS = {
  defaultThreshold: 5,
  returnWindowDays: 30,
  taxId: '',
  receiptFooter: '',
  pointValueCents: 0,
  shiftCount: 0,
};

const taxPercent = z
  .number('Enter the rate as a percent.')
  .min(0, 'A tax rate cannot be negative.')
  .max(100, 'A tax rate can be at most 100%.')
  .refine((percent) => Number(percent.toFixed(4)) === percent, 'A tax rate can have at most 4 decimals.');
export const taxRate = z.object({ name: text('The rate’s name', 40), percent: taxPercent });

export const taxSettings = z.object({
  pricesIncludeTax: z.boolean(),
  /** Empty while tax is off. A product has the first rate unless it picks another. */
  rates: z.array(taxRate.extend({ id })).max(20),
});
export type TaxSettings = z.infer<typeof taxSettings>;

export const store = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  timezone: z.string(),
  address: z.string(),
  /** ISO 3166 code, for reading phone numbers. Null where the time zone names no country. */
  country: z.string().nullable(),
  defaultThreshold: z.int(),
  returnWindowDays: z.int(),
  tax: taxSettings,
  taxId: z.string(),
  receiptFooter: z.string(),
  /** What one loyalty point takes off an order. At 0 points cannot be spent. */
  pointValueCents: z.int(),
  /** How many shifts have been opened. A store that has had none pays nothing for cash-up. */
  shiftCount: z.int(),
  hasChannelKey: z.boolean(),
  createdAt: z.string(),
});
export type Store = z.infer<typeof store>;

/** A person in a store, with the rights that their role gives them now. */
const actingMember = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  roleName: z.string(),
  isOwner: z.boolean(),
  permissions: z.array(z.enum(PERMISSIONS)),
});
export type ActingMember = z.infer<typeof actingMember>;

const membership = z.object({ store, member: actingMember });
export type Membership = z.infer<typeof membership>;

const storeProfile = z.object({
  name: text('The store’s name', 120),
  currency: z.string().toUpperCase().refine(isCurrency, 'Pick a currency from the ISO 4217 list, such as USD.'),
  timezone: z.string().max(100).refine(isTimeZone, 'Pick a time zone, such as Europe/London.'),
  address: optionalText('The address', 500),
  country: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'A country is a two-letter code, such as GB.')
    .nullish(),
});

export const storeSettings = storeProfile.extend({
  defaultThreshold: wholeNumber('The low-stock level', 0, LIMITS.stockUnits),
  returnWindowDays: wholeNumber('The return window', 0, 3650),
  taxId: optionalText('The tax id', 60),
  receiptFooter: optionalText('The footer', 500),
  pointValueCents: amount('A point’s value'),
});

export const storeCalls = {
  'stores.create': command({
    scope: 'user',
    queueable: false,
    input: storeProfile,
    output: store,
  }),
  'stores.mine': query({ scope: 'user', topics: ['access', 'store'], input: pageInput, output: page(membership) }),
  'stores.update': command({
    scope: 'store',
    permission: 'owner',
    queueable: false,
    input: storeSettings.partial(),
    output: store,
  }),
  'stores.rotateChannelKey': command({
    scope: 'store',
    permission: 'owner',
    queueable: false,
    input: nothing,
    output: z.object({ key: z.string() }),
  }),
  'stores.setTax': command({
    scope: 'store',
    permission: 'owner',
    queueable: false,
    input: z.object({
      pricesIncludeTax: z.boolean(),
      /** A rate keeps its products if it comes with its id, or keeps its name. */
      rates: z.array(taxRate.extend({ id: id.optional() })).max(20),
    }),
    output: store,
  }),
};

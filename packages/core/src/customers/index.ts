import { z } from 'zod';
import { command, email, id, optionalText, page, pageInput, query, text } from '../calls/index';
import { CUSTOMER_READERS } from '../access/index';

export const customer = z.object({
  id: z.string(),
  storeId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  loyaltyPoints: z.int(),
  acceptsOffers: z.boolean(),
  /** They have replied STOP. Only their own START undoes it. */
  textsStopped: z.boolean(),
});
export type Customer = z.infer<typeof customer>;

export const customerDetails = z.object({
  name: text('The customer’s name', 120),
  phone: optionalText('The phone number', 40).nullish(),
  email: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(email.nullable())
    .nullish(),
});
export type CustomerDetails = z.output<typeof customerDetails>;

const pointEntry = z.object({
  id: z.string(),
  points: z.int(),
  orderId: z.string(),
  orderNumber: z.int(),
  at: z.string(),
});

const customerQuery = { scope: 'store', permission: CUSTOMER_READERS, topics: ['customers'] } as const;

export const customerCalls = {
  'customers.list': query({
    ...customerQuery,
    input: pageInput.extend({ search: optionalText('The search', 200).nullish() }),
    output: page(customer),
  }),
  'customers.get': query({ ...customerQuery, input: z.object({ id }), output: customer }),
  'customers.points': query({ ...customerQuery, input: pageInput.extend({ id }), output: page(pointEntry) }),
  'customers.setConsent': command({
    scope: 'store',
    permission: ['orders', 'chat', 'promotions'],
    queueable: false,
    input: z.object({ id, acceptsOffers: z.boolean() }),
    output: customer,
  }),
  /** Adds a customer, or with an id, replaces one's details. */
  'customers.save': command({
    scope: 'store',
    permission: ['orders', 'chat'],
    queueable: false,
    input: customerDetails.extend({ id: id.optional() }),
    output: customer,
  }),
};

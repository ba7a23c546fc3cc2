import { z } from 'zod';
import { email, optionalText, text } from '../calls/index';

export const customer = z.object({
  id: z.string(),
  storeId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  loyaltyPoints: z.int(),
});
export type Customer = z.infer<typeof customer>;

export const customerDetails = z.object({
  name: text('The customer’s name', 120),
  phone: optionalText('The phone number', 40).nullish(),
  email: z.literal('').or(email).nullish(),
});
export type CustomerDetails = z.output<typeof customerDetails>;

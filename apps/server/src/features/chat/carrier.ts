import type { FileContent } from '@retail-merchant/core';
import type { Customer } from '@retail-merchant/core/customers';
import type { Mailer } from '../../platform/index';

export interface Parcel {
  to: Pick<Customer, 'phone' | 'email'>;
  storeName: string;
  text: string;
  /** For a carrier that can take a picture. */
  image?: FileContent | undefined;
}

/** Why a parcel did not go. The reason is shown to staff. */
export interface Setback {
  reason: string;
  /** Only where it is known not to have gone, or a repeat does no harm. */
  isWorthRetrying: boolean;
  hasOptedOut?: boolean;
}

/** Resolves to null once the parcel is handed over. It never rejects. */
export type Carrier = (parcel: Parcel) => Promise<Setback | null>;

export const emailCarrier =
  (mailer: Mailer): Carrier =>
  ({ to, storeName, text, image }) =>
    mailer.send({ to: to.email ?? '', subject: `A message from ${storeName}`, text, attachment: image }).then(
      () => null,
      // In SMTP a 5xx is final, and a 4xx or no answer is not.
      ({ responseCode = 0 }: { responseCode?: number }) => ({
        reason: responseCode
          ? `The mail server refused it (${responseCode}).`
          : 'The mail server could not be reached.',
        isWorthRetrying: responseCode < 500,
      }),
    );

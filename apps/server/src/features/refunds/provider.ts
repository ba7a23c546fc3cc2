import { newId, type JobContext } from '../../platform/index';

export interface RefundRequest {
  paymentRef: string;
  amountCents: number;
  /** The same for every attempt at one refund. A provider must pay once for each key. */
  idempotencyKey: string;
}

export interface RefundProvider {
  /** How long to wait for an answer. It must stay under a job's lease of a minute. */
  timeoutMs?: number;
  refund(request: RefundRequest): Promise<{ id: string; amountCents: number; status: 'succeeded' | 'failed' }>;
}

/** Moves no money. It writes the refund down, and the app tells staff what to hand back. */
export function ledgerProvider(write: JobContext['write']): RefundProvider {
  return {
    refund: (request) =>
      write(async (db) => {
        await db
          .insertInto('refundLedger')
          .values({ ...request, id: `re_${newId()}` })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        const entry = await db
          .selectFrom('refundLedger')
          .select(['id', 'amountCents'])
          .where('idempotencyKey', '=', request.idempotencyKey)
          .executeTakeFirstOrThrow();
        return { ...entry, status: 'succeeded' };
      }),
  };
}

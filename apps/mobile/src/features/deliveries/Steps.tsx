import {
  DELIVERY_STATUS_NAMES,
  stepsBetween,
  type Delivery,
  type DeliveryStatus,
} from '@retail-merchant/core/deliveries';
import { useState } from 'react';
import { z } from 'zod';
import { useQueuedCommand, useFormat, useWaitingFor } from '@/data';
import {
  Button,
  Choices,
  FormSheet,
  FormText,
  Halves,
  Suggestions,
  toastFailure,
  useIsSettled,
  useSavingForm,
} from '@/ui';
import { WaitingNotice } from '../offline';
import { describeSettlement, SETTLEMENTS, settlementInput, type Settlement } from '../payments';

/** The next step as one large button, with Delivered always one tap away. */
export function Steps({ delivery }: { delivery: Delivery }) {
  const { id, orderNumber, collectCents } = delivery;
  const lastQueued = useWaitingFor(id).at(-1);
  const status = lastQueued?.name === 'deliveries.advance' ? lastQueued.input.status : delivery.status;
  const { money } = useFormat();
  const advance = useQueuedCommand('deliveries.advance');
  const [settlement, setSettlement] = useState<Settlement>('cash');
  const [isFailing, setFailing] = useState(false);
  const isBusy = !useIsSettled(status) || advance.isRunning;
  const [next] = stepsBetween(status, 'delivered') ?? [];
  if (!next) return <WaitingNotice id={id} />;

  const moveTo = (to: DeliveryStatus) =>
    advance
      .run({ id, status: to, ...settlementInput(settlement) }, `Order #${orderNumber}: ${DELIVERY_STATUS_NAMES[to]}`)
      .catch(toastFailure);
  const delivered = collectCents > 0 ? `Delivered ${describeSettlement(settlement, money(collectCents))}` : 'Delivered';
  const failed = <Button kind="quietDanger" label="Failed" onPress={() => setFailing(true)} />;
  return (
    <>
      {collectCents > 0 && (
        <Choices unlabelled label="Paid by" choices={SETTLEMENTS} value={settlement} onChange={setSettlement} />
      )}
      <Button
        label={next === 'delivered' ? delivered : DELIVERY_STATUS_NAMES[next]}
        busy={isBusy}
        onPress={() => moveTo(next)}
      />
      {next === 'delivered' ? (
        failed
      ) : (
        <Halves>
          {failed}
          <Button kind="secondary" label={delivered} disabled={isBusy} onPress={() => moveTo('delivered')} />
        </Halves>
      )}
      {isFailing && <FailureSheet delivery={delivery} onClose={() => setFailing(false)} />}
    </>
  );
}

function FailureSheet({ delivery: { id, orderNumber }, onClose }: { delivery: Delivery; onClose(): void }) {
  const advance = useQueuedCommand('deliveries.advance');
  const saving = useSavingForm({
    schema: z.object({ note: z.string().trim().min(1, 'Say why it could not be delivered.') }),
    initial: { note: '' },
    save: ({ note }) => advance.run({ id, status: 'failed', note }, `Order #${orderNumber}: Failed`).then(onClose),
  });
  const { form, control } = saving;
  return (
    <FormSheet title="What went wrong?" action="Mark as failed" danger of={saving} onClose={onClose}>
      <FormText control={control} name="note" label="Note" />
      <Suggestions
        of={['Nobody home', 'Wrong address', 'Refused']}
        onPick={(note) => form.setValue('note', note, { shouldValidate: true })}
      />
    </FormSheet>
  );
}

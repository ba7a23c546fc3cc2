import type { Return } from '@retail-merchant/core/returns';
import { useState } from 'react';
import { z } from 'zod';
import { requireUnlock, useCan, useCommand, useQueuedCommand, useWaitingFor } from '@/data';
import { Button, FormSheet, FormText, Halves, Notice, toastFailure, useSavingForm } from '@/ui';
import { WaitingNotice } from '../offline';

export function Decision({ id }: { id: string }) {
  const approve = useCommand('returns.approve');
  const [isRejecting, setRejecting] = useState(false);
  const mayApprove = useCan()('refunds');
  return (
    <>
      <Notice tone="neutral">{!mayApprove && 'Someone with the “refunds” permission must approve this.'}</Notice>
      <Halves>
        <Button kind="secondary" label="Reject" onPress={() => setRejecting(true)} />
        {mayApprove && (
          <Button
            label="Approve"
            busy={approve.isRunning}
            onPress={() =>
              requireUnlock('Unlock to approve a refund')
                .then(() => approve.run({ id }))
                .catch(toastFailure)
            }
          />
        )}
      </Halves>
      {isRejecting && <RejectSheet id={id} onClose={() => setRejecting(false)} />}
    </>
  );
}

function RejectSheet({ id, onClose }: { id: string; onClose(): void }) {
  const reject = useCommand('returns.reject');
  const form = useSavingForm({
    schema: z.object({ note: z.string() }),
    initial: { note: '' },
    save: ({ note }) => reject.run({ id, note }).then(onClose),
  });
  return (
    <FormSheet title="Reject this return?" action="Reject it" danger of={form} onClose={onClose}>
      <FormText control={form.control} name="note" label="Why, for the customer" />
    </FormSheet>
  );
}

export function Receive({
  of: { id, orderNumber },
  damagedVariantIds,
  isSettled,
}: {
  of: Return;
  damagedVariantIds: string[];
  isSettled: boolean;
}) {
  const receive = useQueuedCommand('returns.receive');
  const markReceived = () =>
    requireUnlock('Unlock to give a refund').then(() =>
      receive.run({ id, damagedVariantIds }, `Receive the return of order #${orderNumber}`),
    );
  if (useWaitingFor(id).length > 0 && !receive.isRunning) return <WaitingNotice id={id} />;
  return (
    <Button
      label="Mark received"
      busy={receive.isRunning || !isSettled}
      onPress={() => markReceived().catch(toastFailure)}
    />
  );
}

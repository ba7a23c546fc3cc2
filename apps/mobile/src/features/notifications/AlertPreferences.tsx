import { NOTIFICATION_ACCESS, NOTIFICATION_KINDS, type NotificationKind } from '@retail-merchant/core/notifications';
import { useState } from 'react';
import { useAnswer, useCan, useCommand } from '@/data';
import { Loaded, Section, toastFailure, Toggle } from '@/ui';
import { KINDS } from './kinds';

export function AlertPreferences() {
  const can = useCan();
  const saved = useAnswer('notifications.preferences', {});
  const save = useCommand('notifications.setPreferences');
  const [chosen, setChosen] = useState<NotificationKind[]>();
  const kinds = NOTIFICATION_KINDS.filter((kind) => can(NOTIFICATION_ACCESS[kind]));

  function mute(mutedKinds: NotificationKind[]) {
    setChosen(mutedKinds);
    save.run({ mutedKinds }).catch((error: unknown) => {
      setChosen(undefined);
      toastFailure(error);
    });
  }

  return (
    <Section title="Your alerts" hint="These are saved as you switch them, and are for you alone.">
      <Loaded from={saved}>
        {({ mutedKinds }) => {
          const muted = chosen ?? mutedKinds;
          return kinds.map((kind) => (
            <Toggle
              key={kind}
              label={KINDS[kind].label}
              value={!muted.includes(kind)}
              onChange={(on) => mute(on ? muted.filter((other) => other !== kind) : [...muted, kind])}
            />
          ));
        }}
      </Loaded>
    </Section>
  );
}

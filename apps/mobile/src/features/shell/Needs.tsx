import { describeMissing, type Access } from '@retail-merchant/core/access';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactNode } from 'react';
import { requireUnlock, useCan, useSession } from '@/data';
import { Button, Empty, Screen } from '@/ui';

/** Stands in for a screen that was opened by its URL, or that the member has lost the right to while it was open. */
export function Needs({ access, unlock, children }: { access: Access; unlock?: boolean; children: ReactNode }) {
  if (useCan()(access)) return unlock ? <Unlocked>{children}</Unlocked> : children;
  return (
    <Screen title="Not for your role" back="/">
      <Empty icon={Lock} title="You cannot open this" hint={describeMissing(access)} />
    </Screen>
  );
}

function Unlocked({ children }: { children: ReactNode }) {
  const [isOpen, setOpen] = useState(!useSession.getState().asksToUnlock);
  const [tries, setTries] = useState(0);
  useEffect(() => {
    requireUnlock('Unlock to open this screen').then(
      () => setOpen(true),
      () => setOpen(false),
    );
  }, [tries]);
  if (isOpen) return children;
  return (
    <Screen title="Locked" back="/more">
      <Empty icon={Lock} title="This screen is locked">
        <Button label="Unlock" onPress={() => setTries(tries + 1)} />
      </Empty>
    </Screen>
  );
}

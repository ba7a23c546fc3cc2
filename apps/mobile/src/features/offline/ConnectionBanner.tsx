import { countOf } from '@retail-merchant/core/text';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';
import { oldestShownAt, useClock, useDevice, useIsOnline, useUnsent } from '@/data';
import { Notice, Tappable, useIsSettled } from '@/ui';

const AGE_TICK_MS = 5000;

function useDataAge() {
  const { age } = useClock();
  const [fetchedAt, setFetchedAt] = useState(oldestShownAt);
  useEffect(() => {
    const timer = setInterval(() => setFetchedAt(oldestShownAt()), AGE_TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return fetchedAt && age(fetchedAt.toISOString()).replace('Just', 'just');
}

function Offline({ waiting }: { waiting: number }) {
  const age = useDataAge();
  return (
    <Notice banner tone="warning" icon={CloudOff}>
      {['Offline', age && `data from ${age}`, waiting > 0 && `${waiting} waiting to be sent`]
        .filter(Boolean)
        .join(' · ')}
    </Notice>
  );
}

export function ConnectionBanner() {
  const { userId } = useDevice().user;
  const [unsent, isOnline] = [useUnsent(), useIsOnline()];
  const waiting = unsent.filter((entry) => entry.state === 'waiting' && entry.userId === userId).length;
  const stuck = unsent.length - waiting;
  // Online, every command passes through the queue for a moment, which must not shake the screen.
  const isLasting = useIsSettled(unsent.map(({ id, state }) => id + state).join());
  const banners = (
    <>
      {!isOnline && <Offline waiting={waiting} />}
      <Notice banner tone="accent" icon={CloudUpload}>
        {isOnline && isLasting && waiting > 0 && `${waiting} waiting to be sent`}
      </Notice>
      <Notice banner>{isLasting && stuck > 0 && `Needs attention: ${countOf(stuck, 'item')}`}</Notice>
    </>
  );
  if (unsent.length === 0) return banners;
  return <Tappable onPress={() => router.navigate('/unsent')}>{banners}</Tappable>;
}

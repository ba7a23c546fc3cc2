import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useWaitingFor } from '@/data';
import { Notice } from '@/ui';

/** Says what has been done to an order, a delivery or a return that the server does not know of yet. */
export function WaitingNotice({ id }: { id: string }) {
  const labels = useWaitingFor(id).map(({ label }) => label);
  return (
    <Notice tone="accent" icon={CloudUpload}>
      {labels.length > 0 && `Waiting to be sent: ${labels.join('. ')}.`}
    </Notice>
  );
}

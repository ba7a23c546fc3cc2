import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { callNumber, openInMaps, writeEmail } from '@/device/links';
import { ListRow, Section, toastFailure } from '@/ui';

type Contact = string | null | undefined;

/** Each opens the phone's own app for it. */
export function ContactRows({ phone, email, address }: { phone?: Contact; email?: Contact; address?: Contact }) {
  if (!phone && !email && !address) return null;
  return (
    <Section rows>
      {!!phone && <ListRow icon={Phone} title={phone} onPress={() => callNumber(phone).catch(toastFailure)} />}
      {!!email && <ListRow icon={Mail} title={email} onPress={() => writeEmail(email).catch(toastFailure)} />}
      {!!address && <ListRow icon={MapPin} title={address} onPress={() => openInMaps(address).catch(toastFailure)} />}
    </Section>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { ReturnScreen } from '@/features/returns/ReturnScreen';

export default function Route() {
  return <ReturnScreen id={useLocalSearchParams<{ id: string }>().id} />;
}

import { useLocalSearchParams } from 'expo-router';
import { ThreadScreen } from '@/features/chat/ThreadScreen';

export default function Route() {
  return <ThreadScreen id={useLocalSearchParams<{ id: string }>().id} />;
}

import { ANY_FLAG } from '@retail-merchant/core/access';
import { useCan } from '@/data';
import { TasksScreen } from '@/features/deliveries/TasksScreen';
import { HomeScreen } from '@/features/reports/HomeScreen';

export default function Route() {
  return useCan()(ANY_FLAG) ? <HomeScreen /> : <TasksScreen isHome />;
}

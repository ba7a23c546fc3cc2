export { TasksScreen as default } from '@/features/deliveries/TasksScreen';

export { HomeScreen as default } from '@/features/reports/HomeScreen';

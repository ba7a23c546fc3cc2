export { AlertsScreen as default } from '@/features/notifications/AlertsScreen';

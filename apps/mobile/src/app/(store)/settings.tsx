export { SettingsScreen as default } from '@/features/stores/SettingsScreen';

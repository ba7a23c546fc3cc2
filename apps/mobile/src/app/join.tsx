export { JoinScreen as default } from '@/features/stores/JoinScreen';

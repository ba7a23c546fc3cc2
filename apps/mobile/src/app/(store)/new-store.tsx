export { CreateStoreScreen as default } from '@/features/stores/CreateStoreScreen';

export { ReviewScreen as default } from '@/features/offline/ReviewScreen';

export { ReturnsScreen as default } from '@/features/returns/ReturnsScreen';

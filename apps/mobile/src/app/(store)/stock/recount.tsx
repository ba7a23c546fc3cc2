export { RecountScreen as default } from '@/features/stock/RecountScreen';

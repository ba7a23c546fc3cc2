export { SellScreen as default } from '@/features/orders/sell/SellScreen';

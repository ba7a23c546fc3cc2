export { FindStockScreen as default } from '@/features/stock/FindStockScreen';

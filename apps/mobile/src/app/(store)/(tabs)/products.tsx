export { ProductsScreen as default } from '@/features/catalog/ProductsScreen';

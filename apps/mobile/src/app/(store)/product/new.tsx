export { ProductEditor as default } from '@/features/catalog/editor/ProductEditor';

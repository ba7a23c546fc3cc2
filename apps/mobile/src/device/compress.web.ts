export { resizePhoto as compressPhoto } from './resize';

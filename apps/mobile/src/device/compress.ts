import { isRunningInExpoGo } from 'expo';
import { JPEG_QUALITY, resizePhoto, type Photo } from './resize';

export async function compressPhoto(photo: Photo, longestSide: number): Promise<string> {
  // Expo Go does not carry the compressor's native code, and importing it there throws.
  if (isRunningInExpoGo()) return resizePhoto(photo, longestSide);
  const { Image } = await import('react-native-compressor');
  const limits = { maxWidth: longestSide, maxHeight: longestSide, quality: JPEG_QUALITY };
  return Image.compress(photo.uri, { compressionMethod: 'manual', output: 'jpg', ...limits });
}

import { invalid, LIMITS, Refusal } from '@retail-merchant/core';
import { PHOTO_SIZES, type PhotoSize } from '@retail-merchant/core/photos';

const FORMATS = ['jpeg', 'png', 'webp', 'gif'];

/** Draws the picture anew in each size. Nothing but its pixels is carried over, so no location data is. */
export async function encodePhoto(bytes: Uint8Array): Promise<Record<PhotoSize, Uint8Array>> {
  // Loaded at first use, as it adds some 30 MB to an idle server.
  const { default: sharp } = await import('sharp');
  const resized = (source: Uint8Array, size: PhotoSize) =>
    sharp(source, { autoOrient: true })
      .resize(PHOTO_SIZES[size], PHOTO_SIZES[size], { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer();
  try {
    const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (!FORMATS.includes(format)) throw new Error(`Unsupported format ${format}`);
    if (width * height > LIMITS.photoPixels) {
      throw invalid(`That photo is over the limit of ${LIMITS.photoPixels / 1_000_000} megapixels.`, 'file');
    }
    const full = await resized(bytes, 'full');
    return { full, thumb: await resized(full, 'thumb') };
  } catch (error) {
    throw error instanceof Refusal ? error : invalid('That file is not a JPEG, PNG, WebP or GIF picture.', 'file');
  }
}

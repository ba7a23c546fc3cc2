// Kept, because the decoder starts over whenever it is given other overrides.
const overrides = { locateFile: () => '/zxing_reader.wasm' };

/** Points the browser's decoder at our own copy. It would otherwise ask a CDN, and fail silently without one. */
export async function prepareDecoder() {
  (await import('barcode-detector')).prepareZXingModule({ overrides });
}

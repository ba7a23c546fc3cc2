import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.85;

/** A JPEG no larger than `longestSide`, by Expo's own module. Gives its URI. */
export async function resizePhoto({ uri, width, height }: Photo, longestSide: number): Promise<string> {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide)
    image.resize(width > height ? { width: longestSide } : { height: longestSide });
  return (await (await image.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

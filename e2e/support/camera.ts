import { writeFile } from 'node:fs/promises';
import bwip from 'bwip-js/node';
import sharp from 'sharp';

const [WIDTH, HEIGHT, FRAMES_PER_SECOND] = [640, 480, 10];

export const barcode = (bcid, text) => bwip.toBuffer({ bcid, text, scale: 3, backgroundcolor: 'ffffff' });

async function frameOf(picture) {
  const blank = sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' } });
  const scene = await (picture ? blank.composite([{ input: picture }]) : blank).png().toBuffer();
  const brightness = await sharp(scene).extractChannel('green').raw().toBuffer();
  return Buffer.concat([Buffer.from('FRAME\n'), brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

/** Writes what Chromium's fake camera will show, over and over: each picture, or null for none, for so many frames. */
export async function writeCameraFilm(file, scenes) {
  const parts = [Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`)];
  for (const [picture, frames] of scenes) parts.push(...Array(frames).fill(await frameOf(picture)));
  await writeFile(file, parts);
  return [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-video-capture=${file}`,
  ];
}

// Product pictures, drawn here because the project ships no photographs.
import sharp from 'sharp';

/** On a square of 100. `body` is filled with the product's colour, and `lines` are stroked in a darker one. */
const SHAPES = {
  mug: { body: 'M26 30h40v36q0 10-10 10H36q-10 0-10-10z', lines: 'M66 40h5q9 0 9 10t-9 10h-5M26 38h40' },
  bowl: { body: 'M16 44h68q-2 26-26 30H42q-24-4-26-30z', lines: 'M19 52h62M41 75h18' },
  vase: { body: 'M42 18h16q-3 16 8 28q10 14-4 36H38q-14-22-4-36q11-12 8-28z', lines: 'M32 56h36M33 64h34' },
  candle: { body: 'M32 44h36v36H32zM50 18q9 11 0 18q-9-7 0-18z', lines: 'M50 36v8M40 58h20v12H40z' },
  plant: {
    body: 'M36 58h28l-4 24H40zM50 50q-22-4-22-24q22 2 22 24zM50 44q0-24 22-26q0 22-22 26z',
    lines: 'M50 58V42M37 64h26',
  },
  cloth: { body: 'M24 24h52v52H24z', lines: 'M24 62h52M24 68h52M34 24v52M26 81h48' },
  book: { body: 'M28 18h44v64H28z', lines: 'M36 18v64M45 34h18M45 41h12' },
  bag: { body: 'M26 38h48l3 44H23z', lines: 'M38 46V30q0-12 12-12t12 12v16' },
  jar: { body: 'M34 22h32v10q6 3 6 10v38H28V42q0-7 6-10z', lines: 'M34 31h32M38 50h24v18H38z' },
  bottle: { body: 'M44 16h12v18q10 5 10 16v34H34V50q0-11 10-16z', lines: 'M44 23h12M34 56h32M34 72h32' },
  shirt: { body: 'M38 22q12 9 24 0l22 13l-8 14l-8-4v35H32V45l-8 4l-8-14z', lines: 'M32 56h36M32 64h36M32 72h36' },
  hat: {
    body: 'M26 62q0-32 24-32t24 32v14H26zM44 24a6 6 0 1 0 12 0a6 6 0 1 0-12 0z',
    lines: 'M26 62h48M38 62v14M50 62v14M62 62v14',
  },
};
export type Shape = keyof typeof SHAPES;

export function drawPicture(shape: Shape, hue: number) {
  const { body, lines } = SHAPES[shape];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="600" height="600">
    <rect width="100" height="100" fill="hsl(${hue},30%,92%)"/>
    <path d="${body}" fill="hsl(${hue},36%,56%)"/>
    <path d="${lines}" fill="none" stroke="hsl(${hue},36%,30%)" stroke-width="2.5" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

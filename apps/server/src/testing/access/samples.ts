import sharp from 'sharp';

export const CSV = 'sku,name,price\nPEN,Pen,1';
export const CUSTOMERS_CSV = 'name,phone\nBen,+13125550143';
export const PLAN = { address: 'Here', windowStart: '2027-01-01T10:00:00Z', windowEnd: '2027-01-01T11:00:00Z' };
export const picture = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

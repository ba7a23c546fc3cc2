import { upload, type Caller } from '../bench/caller';
import type { Chance } from '../bench/chance';
import { drawPicture, type Shape } from './pictures';

interface Range {
  shape: Shape;
  category: string;
  supplier: string;
  options?: Record<string, string[]>;
  /** In dollars, by name. */
  prices: Record<string, number>;
}

const CERAMICS = { category: 'Ceramics', supplier: 'Lakeside Pottery' };
const HOME = { category: 'Home', supplier: 'Northfield Wholesale' };
const CLOTHING = { category: 'Clothing', supplier: 'Millrace Textiles' };
const PANTRY = { category: 'Pantry', supplier: 'Orchard Lane Foods' };

// prettier-ignore
const RANGES: Range[] = [
  { ...CERAMICS, shape: 'mug', options: { Glaze: ['Oat', 'Moss'] }, prices: { 'Stoneware mug': 18, 'Espresso cup': 12, 'Speckled mug': 22, 'Enamel camp mug': 14, 'Tall latte mug': 20 } },
  { ...CERAMICS, shape: 'bowl', prices: { 'Ramen bowl': 26, 'Cereal bowl': 16, 'Serving bowl': 48, 'Pinch pot': 8, 'Berry colander': 32 } },
  { ...CERAMICS, shape: 'vase', prices: { 'Bud vase': 15, 'Ribbed vase': 38, 'Floor vase': 120, 'Bottle vase': 28, 'Terracotta jug': 44 } },
  { ...HOME, shape: 'candle', options: { Size: ['Small', 'Large'] }, prices: { 'Cedar candle': 16, 'Fig candle': 16, 'Sea salt candle': 18, 'Beeswax pillar': 12, 'Amber candle': 19 } },
  { ...HOME, shape: 'plant', prices: { 'Pothos in a pot': 24, 'Snake plant': 32, 'Kitchen basil': 7.5, 'Rubber plant': 45, 'Jade plant': 19 } },
  { ...HOME, shape: 'cloth', prices: { 'Linen tea towel': 14, 'Waffle hand towel': 21, 'Wool throw': 110, 'Napkins, set of four': 30, 'Picnic blanket': 68 } },
  { ...HOME, shape: 'book', category: 'Paper', prices: { 'Dot-grid notebook': 13.5, 'Pocket sketchbook': 9, 'Weekly planner': 24, 'Recipe journal': 22, 'Birthday card': 4.5 } },
  { ...CLOTHING, shape: 'bag', prices: { 'Canvas tote': 25, 'Market basket': 42, 'Waxed lunch bag': 29, 'String bag': 11, 'Weekend bag': 135 } },
  { ...CLOTHING, shape: 'shirt', options: { Size: ['S', 'M', 'L'], Color: ['Navy', 'Ecru'] }, prices: { 'Breton shirt': 54, 'Heavy cotton tee': 32, 'Linen work shirt': 78, 'Pocket tee': 28, 'Lambswool sweater': 98 } },
  { ...CLOTHING, shape: 'hat', prices: { 'Ribbed beanie': 27, 'Bobble hat': 31, 'Watch cap': 24, 'Merino beanie': 39, 'Child’s beanie': 18 } },
  { ...PANTRY, shape: 'jar', prices: { 'Wildflower honey': 11, 'Seville marmalade': 8.5, 'Chili crisp': 12.5, 'Flaky sea salt': 7, 'Breakfast tea': 9.75 } },
  { ...PANTRY, shape: 'bottle', prices: { 'Olive oil': 21, 'Maple syrup': 15, 'Cider vinegar': 8, 'Elderflower cordial': 10.5, 'Hot sauce': 9.25 } },
];

const HUES = [18, 38, 95, 160, 195, 215, 345];

const combinations = (options: string[][]) =>
  options.reduce<string[][]>((made, values) => made.flatMap((start) => values.map((value) => [...start, value])), [[]]);

/** In the range that EAN-13 keeps for a shop's own use. */
function barcodeOf(serial: number) {
  const digits = String(200_000_000_000 + serial);
  const sum = [...digits].reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 3 : 1), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

export async function stockTheShelves(owner: Caller, { below, pick }: Chance) {
  const supplierIds = new Map<string, string>();
  for (const name of new Set(RANGES.map(({ supplier }) => supplier)))
    supplierIds.set(name, (await owner.call('suppliers.save', { name })).id);

  let serial = 0;
  for (const { shape, category, supplier, options = {}, prices } of RANGES) {
    for (const [at, [name, dollars]] of Object.entries(prices).entries()) {
      const photo = await owner.call('photos.upload', upload(await drawPicture(shape, pick(HUES))));
      const { variants } = await owner.call('products.create', {
        name,
        category,
        photoIds: [photo.id],
        optionNames: Object.keys(options),
        variants: combinations(Object.values(options)).map((optionValues) => {
          const priceCents = 100 * (optionValues.includes('Large') ? dollars + 10 : dollars);
          return {
            sku: [shape, at + 1, ...optionValues].join('-').toUpperCase(),
            optionValues,
            priceCents,
            costCents: Math.round(priceCents * 0.45),
            barcode: barcodeOf(++serial),
            stock: 8 + below(22),
            lowStockThreshold: dollars > 50 ? 1 : 3,
          };
        }),
      });
      for (const { id } of variants)
        await owner.call('suppliers.assign', { id: supplierIds.get(supplier) ?? '', variantId: id });
    }
  }
}

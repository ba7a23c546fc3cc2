import { variantName, type ListedVariant } from '@retail-merchant/core/stock';
import { A4, markup, printout, qrCode } from './printout';

/** In millimetres. The two sheets are those that most makers sell, Avery as L7159 and 5160. */
export const LABEL_STOCK = {
  a4: { label: 'A4, 3 × 8', paper: A4, columns: 3, rows: 8, width: 63.5, height: 33.9, gap: 2.5 },
  letter: {
    label: 'Letter, 3 × 10',
    paper: { widthMm: 215.9, heightMm: 279.4 },
    columns: 3,
    rows: 10,
    width: 66.7,
    height: 25.4,
    gap: 3.2,
  },
  roll: {
    label: 'Roll, 57 × 32',
    paper: { widthMm: 57, heightMm: 32 },
    columns: 1,
    rows: 1,
    width: 57,
    height: 31,
    gap: 0,
  },
};
export type LabelStock = keyof typeof LABEL_STOCK;

export const codeOf = ({ barcode, sku }: ListedVariant) => barcode ?? sku;

const STYLE = `
  .page { display: grid; place-content: center; overflow: hidden; break-inside: avoid }
  .page + .page { break-before: page }
  .label { display: flex; flex-direction: column; gap: 0.5mm; padding: 2mm 4mm; overflow: hidden; font-size: 8pt; line-height: 1.15 }
  .words { display: flex; justify-content: space-between; gap: 2mm }
  .words p { max-height: 2.3em; overflow: hidden }
  .words b { font-size: 11pt; white-space: nowrap }
  .mark { display: flex; flex: 1; justify-content: center; min-height: 0 }
  .mark svg, .qr { flex: none; width: 100%; height: 100% }
  .label > p { font-size: 7pt; text-align: center; white-space: nowrap }`;

/** The thinnest bar, in millimetres. These are three and two dots of a label printer, and finer ones do not scan. */
const BAR_WIDTHS = [0.375, 0.25];
const QUIET_BARS = 10;

function barsThatFit(widths: readonly number[] | undefined, stock: LabelStock) {
  if (!widths) return undefined;
  // Filled shapes, since a browser prints a thin stroke as a hairline.
  let [length, path] = [0, ''];
  for (const [at, width] of widths.entries()) {
    if (at % 2 === 0) path += `M${length} 0h${width}v1h-${width}z`;
    length += width;
  }
  const barMm = BAR_WIDTHS.find((mm) => (length + 2 * QUIET_BARS) * mm <= LABEL_STOCK[stock].width - 2);
  if (!barMm) return undefined;
  return markup`<svg viewBox="0 0 ${length} 1" preserveAspectRatio="none" style="width: ${length * barMm}mm"><path d="${path}"/></svg>`;
}

/** A code that has no bars, or too many for the label, is printed as a QR code. */
export function labelPages(
  variants: readonly ListedVariant[],
  bars: ReadonlyMap<string, number[]>,
  stock: LabelStock,
  money: (cents: number) => string,
) {
  const { paper, columns, rows, width, height, gap } = LABEL_STOCK[stock];
  const labels = variants.map((variant) => {
    const code = codeOf(variant);
    return markup`<div class="label">
      <div class="words"><p>${variantName(variant)}</p><b>${money(variant.priceCents)}</b></div>
      <div class="mark">${barsThatFit(bars.get(code), stock) ?? qrCode(code)}</div>
      <p>${code}</p>
    </div>`;
  });
  const pages = [];
  while (labels.length > 0) pages.push(markup`<div class="page">${labels.splice(0, columns * rows)}</div>`);
  // A little short of the paper, or rounding would push a blank page after each.
  const grid = `.page { width: ${paper.widthMm - 0.5}mm; height: ${paper.heightMm - 0.5}mm; column-gap: ${gap}mm;
    grid-template: repeat(${rows}, ${height}mm) / repeat(${columns}, ${width}mm) }`;
  return printout('Labels', paper, STYLE + grid, markup`${pages}`);
}

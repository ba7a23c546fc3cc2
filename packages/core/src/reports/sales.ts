import { z } from 'zod';
import { csvFile, id, nothing, page, pageInput, period, query, wholeNumber } from '../calls/index';
import { scaleHalfUp } from '../money/index';

const dates = { from: z.string(), to: z.string() };

const headline = z.object({
  ...dates,
  revenueCents: z.int(),
  refundsCents: z.int(),
  netCents: z.int(),
  orderCount: z.int(),
  averageOrderValueCents: z.int(),
});
export type Headline = z.infer<typeof headline>;

/** Of the goods whose cost was known at the sale, without tax, and less those that came back. Null if there were none. */
const margin = z.object({ salesCents: z.int(), costCents: z.int(), marginCents: z.int() }).nullable();
export type Margin = z.infer<typeof margin>;

const sold = { units: z.int(), revenueCents: z.int() };
const variantSales = z.object({
  variantId: z.string(),
  productId: z.string(),
  name: z.string(),
  sku: z.string(),
  ...sold,
});
export type VariantSales = z.infer<typeof variantSales>;

const orderSplit = z.array(z.object({ name: z.string(), orderCount: z.int(), revenueCents: z.int() }));

const salesReport = headline.extend({
  /** As many days, ending the day before. */
  previous: headline,
  discountCents: z.int(),
  /** Charged on the period's sales. `byTaxRate` also has what went back. */
  taxCents: z.int(),
  margin,
  topVariants: z.array(variantSales),
  days: z.array(z.object({ date: z.string(), revenueCents: z.int() })),
  byCategory: z.array(z.object({ name: z.string(), ...sold, margin })),
  byChannel: orderSplit,
  byStaff: orderSplit,
  /** Money by the day that it changed hands, which for an order paid ahead or late is not the day of its revenue. */
  byTender: z.array(z.object({ name: z.string(), takenCents: z.int(), refundsCents: z.int(), netCents: z.int() })),
  byTaxRate: z.array(
    z.object({
      name: z.string(),
      percent: z.number(),
      /** Without the tax. */
      salesCents: z.int(),
      taxCents: z.int(),
      returnedCents: z.int(),
      returnedTaxCents: z.int(),
      netTaxCents: z.int(),
    }),
  ),
});
export type SalesReport = z.infer<typeof salesReport>;

const productFigures = { ...sold, returnedUnits: z.int(), margin };
const productReport = z.object({
  name: z.string(),
  ...productFigures,
  previous: z.object({ ...dates, ...sold }),
  days: z.array(z.object({ date: z.string(), ...sold })),
  variants: z.array(variantSales.extend(productFigures)),
});
export type ProductReport = z.infer<typeof productReport>;

// Stock times price can pass the largest exact integer, so these are plain numbers.
const stockValue = z.object({
  units: z.number(),
  retailCents: z.number(),
  /** Leaves out the units that have no cost. */
  costCents: z.number(),
  uncostedUnits: z.number(),
});
const stockReport = stockValue.extend({ byCategory: z.array(stockValue.extend({ name: z.string() })) });
export type StockReport = z.infer<typeof stockReport>;

const unsoldVariant = variantSales
  .omit({ units: true, revenueCents: true })
  .extend({ stock: z.int(), retailCents: z.number(), lastSoldAt: z.string().nullable() });
export type UnsoldVariant = z.infer<typeof unsoldVariant>;

const rankBy = z.enum(['units', 'revenue']).default('units');
export type Ranking = z.infer<typeof rankBy>;

export const SALES_TABLES = ['summary', 'days', 'variants', 'category', 'channel', 'staff', 'tender', 'tax'] as const;
export type SalesTable = (typeof SALES_TABLES)[number];

const idleDays = wholeNumber('The number of days', 28, 3650).default(30);
const report = { scope: 'store', permission: 'reports', topics: ['orders'] } as const;
const stockTopics = { ...report, topics: ['stock', 'catalog'] } as const;

export const salesReportCalls = {
  'reports.sales': query({ ...report, input: period.safeExtend({ rankBy }), output: salesReport }),
  'reports.product': query({ ...report, input: period.safeExtend({ id }), output: productReport }),
  'reports.stock': query({ ...stockTopics, input: nothing, output: stockReport }),
  /** Stock that has not sold for so many days, the most valuable first. */
  'reports.unsold': query({ ...stockTopics, input: pageInput.extend({ idleDays }), output: page(unsoldVariant) }),
  /** `variants` has every variant that sold, not only the top ten. */
  'reports.exportSales': query({
    ...report,
    input: period.safeExtend({ table: z.enum(SALES_TABLES), rankBy }),
    output: csvFile,
  }),
  'reports.exportProduct': query({
    ...report,
    input: period.safeExtend({ id, table: z.enum(['days', 'variants']) }),
    output: csvFile,
  }),
  'reports.exportStock': query({
    ...stockTopics,
    input: z.object({ table: z.enum(['value', 'unsold']), idleDays }),
    output: csvFile,
  }),
};

export const averageOrderValue = (revenueCents: number, orderCount: number) =>
  orderCount === 0 ? 0 : scaleHalfUp(revenueCents, 1, orderCount);

/** As a fraction of the figure before. Null where there is nothing to compare with. */
export const changeFrom = (before: number, now: number) => (before > 0 ? (now - before) / before : null);

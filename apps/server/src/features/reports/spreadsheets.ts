import { EVERY_ROW } from '@retail-merchant/core';
import type { Headline, Margin, SalesReport, SalesTable } from '@retail-merchant/core/reports';
import { localDate } from '@retail-merchant/core/time';
import { csvAnswer, handle, mapInTurns, money, type Cell, type Feature } from '../../platform/index';
import { productFigures } from './product';
import { salesFigures } from './sales';
import { stockFigures, unsoldVariants } from './stock';
import { rankVariants } from './top-variants';

type Amount = (cents: number | null) => Cell;
type Table = (report: Omit<SalesReport, 'topVariants'>, amount: Amount) => Cell[][];

const MARGIN_HEADER = ['Sales with a known cost', 'Cost', 'Margin'];
const marginCells = (margin: Margin, amount: Amount) =>
  [margin?.salesCents, margin?.costCents, margin?.marginCents].map((cents) => amount(cents ?? null));

const headlineCells = (span: Headline, amount: Amount) => [
  span.from,
  span.to,
  ...[span.revenueCents, span.refundsCents, span.netCents].map(amount),
  span.orderCount,
  amount(span.averageOrderValueCents),
];

const ordersBy =
  (title: string, split: 'byChannel' | 'byStaff'): Table =>
  (report, amount) => [
    [title, 'Orders', 'Revenue'],
    ...report[split].map((row) => [row.name, row.orderCount, amount(row.revenueCents)]),
  ];

const TABLES: Record<Exclude<SalesTable, 'variants'>, Table> = {
  summary: (report, amount) => [
    ['From', 'To', 'Revenue', 'Refunds', 'Net', 'Orders', 'Average order'],
    ...[report, report.previous].map((span) => headlineCells(span, amount)),
  ],
  days: ({ days }, amount) => [['Date', 'Revenue'], ...days.map((day) => [day.date, amount(day.revenueCents)])],
  category: ({ byCategory }, amount) => [
    ['Category', 'Units', 'Revenue', ...MARGIN_HEADER],
    ...byCategory.map((row) => [row.name, row.units, amount(row.revenueCents), ...marginCells(row.margin, amount)]),
  ],
  channel: ordersBy('Channel', 'byChannel'),
  staff: ordersBy('Staff member', 'byStaff'),
  tender: ({ byTender }, amount) => [
    ['Tender', 'Taken', 'Refunded', 'Net'],
    ...byTender.map((row) => [row.name, ...[row.takenCents, row.refundsCents, row.netCents].map(amount)]),
  ],
  tax: ({ byTaxRate }, amount) => [
    ['Rate', 'Percent', 'Sales without tax', 'Tax charged', 'Returns without tax', 'Tax given back', 'Net tax'],
    ...byTaxRate.map((row) => [
      row.name,
      row.percent,
      ...[row.salesCents, row.taxCents, row.returnedCents, row.returnedTaxCents, row.netTaxCents].map(amount),
    ]),
  ],
};

const amountsIn =
  (currency: string): Amount =>
  (cents) =>
    money(cents, currency);

export const spreadsheets: Feature = [
  handle('reports.exportSales', async (context, { table, rankBy, ...period }) => {
    const [name, amount] = [`sales-${table}-${period.from}-to-${period.to}`, amountsIn(context.store.currency)];
    if (table !== 'variants') return csvAnswer(name, TABLES[table](await salesFigures(context, period), amount));
    const variants = await rankVariants(context, period, rankBy);
    return csvAnswer(name, [
      ['SKU', 'Name', 'Units', 'Revenue'],
      ...(await mapInTurns(variants, (row) => [row.sku, row.name, row.units, amount(row.revenueCents)])),
    ]);
  }),

  handle('reports.exportProduct', async (context, { id, table, ...period }) => {
    const [name, amount] = [`product-${table}-${period.from}-to-${period.to}`, amountsIn(context.store.currency)];
    const { days, variants } = await productFigures(context, id, period);
    if (table === 'days')
      return csvAnswer(name, [
        ['Date', 'Units', 'Revenue'],
        ...days.map((day) => [day.date, day.units, amount(day.revenueCents)]),
      ]);
    return csvAnswer(name, [
      ['SKU', 'Name', 'Units', 'Revenue', 'Units returned', ...MARGIN_HEADER],
      ...variants.map((row) => [
        row.sku,
        row.name,
        row.units,
        amount(row.revenueCents),
        row.returnedUnits,
        ...marginCells(row.margin, amount),
      ]),
    ]);
  }),

  handle('reports.exportStock', async (context, { table, idleDays }) => {
    const { currency, timezone } = context.store;
    const [name, amount] = [`stock-${table}-${localDate(context.now, timezone)}`, amountsIn(currency)];
    if (table === 'value') {
      const { byCategory } = await stockFigures(context);
      return csvAnswer(name, [
        ['Category', 'Units', 'At selling prices', 'At cost', 'Units with no cost'],
        ...byCategory.map((row) => [
          row.name,
          row.units,
          amount(row.retailCents),
          amount(row.costCents),
          row.uncostedUnits,
        ]),
      ]);
    }
    const { items } = await unsoldVariants(context, idleDays, EVERY_ROW);
    return csvAnswer(name, [
      ['SKU', 'Name', 'Stock', 'At selling prices', 'Last sold'],
      ...(await mapInTurns(items, (row) => [
        row.sku,
        row.name,
        row.stock,
        amount(row.retailCents),
        row.lastSoldAt && localDate(row.lastSoldAt, timezone),
      ])),
    ]);
  }),
];

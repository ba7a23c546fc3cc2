const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  orderLines: 2_000,
  customItems: 20,
  unitsPerLine: 100_000,
  stockUnits: 1_000_000_000,
  /** Leaves room to add up thousands of the largest amounts and stay an exact JavaScript integer. */
  amountCents: 999_999_999_999,
  optionsPerProduct: 3,
  variantsPerProduct: 100,
  photosPerProduct: 8,
  photoBytes: 15 * MEGABYTE,
  photoPixels: 50_000_000,
  fileBytes: 20 * MEGABYTE,
  fileRows: 50_000,
  fileColumns: 1_000,
  /** Blank ones included. A spreadsheet can save this many. */
  sheetRows: 1_048_576,
  sheetCells: 10_000_000,
  workbookBytes: 64 * MEGABYTE,
  importRows: 2_000,
  productsPerChange: 200,
  messageCharacters: 4_000,
  draftLines: 100,
  periodDays: 1_100,
  changesPerCall: 1_000,
  pageRows: 200,
  bodyBytes: MEGABYTE,
} as const;

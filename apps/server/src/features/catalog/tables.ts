import type { Flag, Json } from '../../platform/index';

export interface ProductRow {
  storeId: string;
  id: string;
  name: string;
  description: string;
  category: string;
  taxRateId: string | null;
  photoIds: Json<string[]>;
  optionNames: Json<string[]>;
  archived: Flag;
  revision: number;
  sortName: string;
  /** The name, category, options, SKUs and barcodes, folded. */
  searchText: string;
  createdAt: string;
}

export interface CatalogVariantRow {
  storeId: string;
  id: string;
  productId: string;
  position: number;
  sku: string;
  skuKey: string;
  originalSku: string | null;
  barcode: string | null;
  barcodeKey: string | null;
  optionValues: Json<string[]>;
  priceCents: number;
  costCents: number | null;
  /** Taken out of its product by an edit. It stays for its orders and its history. */
  retired: Flag;
}

declare module '../../platform/database/tables' {
  interface Tables {
    products: ProductRow;
    variants: CatalogVariantRow;
  }
}

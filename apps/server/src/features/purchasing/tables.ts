export {};
declare module '../../platform/database/tables' {
  interface Tables {
    demand: { storeId: string; variantId: string; units: number };
  }
}

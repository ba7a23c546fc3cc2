import { LIMITS } from '@retail-merchant/core';
import { optionsKey, skuKey } from '@retail-merchant/core/catalog';
import { groupBy, indexBy } from '@retail-merchant/core/collections';
import type { ProductPreviewRow } from '@retail-merchant/core/imports';
import { fold } from '@retail-merchant/core/text';
import type { Cell, StoreReading, StoreWriting } from '../../../platform/index';
import {
  applyEdits,
  describeTakenSku,
  editOf,
  insertProducts,
  loadProducts,
  productIdsNamed,
} from '../../catalog/index';
import type { NewProduct, NewVariant } from '../../catalog/index';
import { findVariants, type ListedVariantRow } from '../../stock/index';
import { shortened } from '../files/cells';
import { updateVariant, type Target } from './changes';
import type { FileProduct, FileRow, ProductPart } from './file-product';
import { errorLine } from './lines';

type Verdict = Pick<ProductPreviewRow, 'outcome'> & Partial<Pick<ProductPreviewRow, 'changes' | 'deletedProductId'>>;
type RatedProduct = FileProduct & { taxRateId: string | null };

const isSound = (row: FileRow) => !row.isSkipped && row.errors.length === 0;

/** Sets a part's rows against the store. The preview and the commit both go by this, so they agree. */
export async function planProducts(context: StoreReading, part: ProductPart) {
  const keys = part.products.flatMap(({ rows }) => rows.filter(isSound).map(({ sku }) => skuKey(sku)));
  const names = part.products.filter((one) => one.joinsByName && one.optionNames.length > 0 && one.rows.some(isSound));
  const holders = await findVariants(context, 'skuKey', keys);
  const namesakes = await productIdsNamed(
    context,
    names.map(({ name }) => name),
  );
  const saved = await loadProducts(context, [...namesakes, ...[...holders.values()].map(({ productId }) => productId)]);
  const targets = saved.map((product) => ({ saved: product, edit: editOf(product), isEdited: false }));

  const planner = new Planner(context, part, holders, targets);
  const rows = part.products.flatMap((product) => planner.add(product));
  const count = (wanted: Verdict['outcome']) => rows.filter(({ outcome }) => outcome === wanted).length;
  return {
    rows,
    errorLines: () =>
      part.products.flatMap((product) =>
        product.rows
          .filter(({ errors, isSkipped }) => errors.length > 0 && !isSkipped)
          .map((row): [number, ...Cell[]] => [
            row.row,
            row.errors.join(' '),
            ...errorLine(
              product,
              { ...row, tracked: row.tracked ?? (planner.tracks(row) ? null : false) },
              context.store.currency,
            ),
          ]),
      ),
    async apply(tx: StoreWriting) {
      await applyEdits(
        tx,
        targets.filter(({ isEdited }) => isEdited).map(({ edit }) => edit),
      );
      const created = await insertProducts(tx, planner.created);
      return { productsCreated: created.length, variantsCreated: count('create'), variantsUpdated: count('update') };
    },
  };
}

class Planner {
  readonly created: NewProduct[] = [];
  private readonly byId;
  private readonly byName;

  constructor(
    private readonly context: StoreReading,
    private readonly part: ProductPart,
    private readonly holders: Map<string, ListedVariantRow>,
    targets: Target[],
  ) {
    this.byId = indexBy(targets, ({ saved }) => saved.id);
    this.byName = groupBy(targets, ({ saved }) => fold(saved.name));
  }

  tracks = ({ tracked, stock, unread }: FileRow) =>
    tracked ?? (stock !== null || unread.stock !== undefined || !this.part.blankStockIsUntracked);

  add(written: FileProduct): ProductPreviewRow[] {
    const product = this.withTaxRate(written);
    const held = product.rows.filter(isSound).map((row) => this.holders.get(skuKey(row.sku)));
    const verdicts = new Map(product.rows.map((row) => [row, this.judge(product, row)]));
    this.create(
      product,
      product.rows.filter((row) => verdicts.get(row)?.outcome === 'create'),
      held.flatMap((holder) => (holder && this.byId.get(holder.productId)) ?? []),
    );
    return [...verdicts].map(([row, verdict]) => this.present(product, row, verdict));
  }

  private withTaxRate(product: FileProduct): RatedProduct {
    const rate =
      product.taxRate && this.context.store.tax.rates.find(({ name }) => fold(name) === fold(product.taxRate));
    if (rate === undefined) {
      const problem = `The store has no tax rate named “${shortened(product.taxRate)}”. Add it in Settings, or clear the cell.`;
      for (const { errors } of product.rows) errors.push(problem);
    }
    return { taxRateId: rate ? rate.id : null, ...product };
  }

  private judge(product: RatedProduct, row: FileRow): Verdict {
    if (row.isSkipped) return { outcome: 'skip' };
    const holder = row.errors.length === 0 ? this.holders.get(skuKey(row.sku)) : undefined;
    const target = holder && this.byId.get(holder.productId);
    if (holder && target) return this.judgeKnown(product, row, holder, target);
    if (row.errors.length === 0 || !this.part.choices.updateExisting) {
      if (product.name === '') row.errors.push(this.describeMissing('name'));
      if (row.priceCents === null && !row.unread.price) row.errors.push(this.describeMissing('price'));
    }
    return { outcome: row.errors.length > 0 ? 'error' : 'create' };
  }

  private describeMissing(field: 'name' | 'price') {
    return this.part.fields.includes(field) ? `The ${field} is missing.` : `No column was found for the ${field}.`;
  }

  private judgeKnown(product: RatedProduct, row: FileRow, holder: ListedVariantRow, target: Target): Verdict {
    const { updateExisting, setStock } = this.part.choices;
    const isListed = target.saved.variants.some(({ id }) => id === holder.id);
    // An old file must not bring back what has been deleted since.
    const isDeleted = isListed && target.saved.archived && !product.archived;
    if (!updateExisting || !isListed || isDeleted) {
      row.errors.push(describeTakenSku(holder));
      return { outcome: 'error', deletedProductId: isDeleted ? holder.productId : null };
    }
    const changes = updateVariant(target, holder.id, { product, row, setStock }, this.context.store);
    return { outcome: row.errors.length > 0 ? 'error' : changes.length > 0 ? 'update' : 'unchanged', changes };
  }

  /** New rows join the product that has their siblings, or their name, if it has room for them. */
  private create(product: RatedProduct, rows: FileRow[], ofSiblings: Target[]) {
    if (rows.length === 0) return;
    const { name, description, category, taxRateId, archived, optionNames } = product;
    const variants = rows.map((row) => this.variantOf(row));
    const wanted = new Set(rows.map(({ optionValues }) => optionsKey(optionValues)));
    const candidates = [...ofSiblings, ...((product.joinsByName && this.byName.get(fold(name))) || [])];
    const home = candidates.find(
      ({ edit }) =>
        optionNames.length > 0 &&
        optionNames.length === edit.optionNames.length &&
        fold(edit.name) === fold(name) &&
        edit.archived === (archived ?? false) &&
        edit.variants.length + rows.length <= LIMITS.variantsPerProduct &&
        !edit.variants.some(({ optionValues }) => wanted.has(optionsKey(optionValues))),
    );
    for (const row of rows) {
      if (home) row.notes.push(`It is added to ${home.edit.name}, which the store has already.`);
      if (archived) row.notes.push('It was not on sale, so it comes in under Deleted.');
      if (row.stock !== null || row.tracked === false) continue;
      row.notes.push(`No stock is given, so it ${this.tracks(row) ? 'starts at 0' : 'is not tracked'}.`);
    }
    if (home) {
      home.edit.variants.push(...variants);
      home.isEdited = true;
      return;
    }
    this.created.push({
      name,
      description,
      category,
      taxRateId,
      variants,
      archived: archived ?? false,
      photoIds: [],
      optionNames: optionNames.map((optionName, at) => optionName || `Option ${at + 1}`),
    });
  }

  private variantOf(row: FileRow): NewVariant {
    const { sku, originalSku, barcode, optionValues, costCents, needsRecount } = row;
    return {
      sku,
      originalSku,
      barcode,
      optionValues,
      costCents,
      needsRecount,
      priceCents: row.priceCents ?? 0,
      stock: row.stock ?? 0,
      lowStockThreshold: row.lowStockThreshold ?? undefined,
      tracked: this.tracks(row),
    };
  }

  private present({ name, category }: FileProduct, source: FileRow, verdict: Verdict): ProductPreviewRow {
    const { row, sku, barcode, optionValues, priceCents, costCents, stock, lowStockThreshold, errors, notes } = source;
    return {
      row,
      outcome: verdict.outcome,
      name,
      sku,
      barcode,
      category,
      optionValues,
      priceCents,
      costCents,
      stock,
      lowStockThreshold,
      tracked: this.tracks(source),
      changes: verdict.changes ?? [],
      deletedProductId: verdict.deletedProductId ?? null,
      errors: source.isSkipped ? [] : errors,
      notes,
    };
  }
}

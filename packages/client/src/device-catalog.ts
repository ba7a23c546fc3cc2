import type { Output } from '@retail-merchant/core';
import { barcodeKey, skuKey } from '@retail-merchant/core/catalog';
import type { ListedVariant } from '@retail-merchant/core/stock';
import { foldLoosely, searchWords } from '@retail-merchant/core/text';
import { keysUnder, takingTurns, type DeviceStorage } from './storage';

type Changes = Output<'catalog.changes'>;

/** Past this many saved changes they are folded into one. */
const COMPACT_AFTER = 300;

interface Entry {
  variant: ListedVariant;
  text: string;
  codes: string[];
}

function entryOf(variant: ListedVariant): Entry {
  const { productName, optionValues, category, sku, originalSku, barcode } = variant;
  // Many shops use the UPC as the SKU, so that is read as a barcode too.
  const codes = [skuKey(sku), barcodeKey(sku), ...(barcode ? [barcodeKey(barcode)] : [])];
  return {
    variant,
    codes,
    text: foldLoosely([productName, ...optionValues, category, sku, originalSku, barcode].join(' ')),
  };
}

/**
 * All that a store sells, in memory, so that the till never waits for the network. It is stored as a log of the server's
 * changes, each under a key of its own, so two tabs cannot overwrite each other's and a crash leaves it whole.
 */
export class DeviceCatalog {
  /** True once it has caught up with the server at least once. */
  isComplete = false;
  private readonly entries = new Map<string, Entry>();
  private readonly byCode = new Map<string, Entry[]>();
  private readonly inTurn = takingTurns();
  private readonly prefix: string;
  private cursor: string | null = null;
  private isSaving = true;
  private savedKeys: string[] = [];

  constructor(
    private readonly storage: DeviceStorage,
    storeId: string,
    private readonly fetchChanges: (after: string | null) => Promise<Changes>,
  ) {
    this.prefix = `catalog/${storeId}/`;
  }

  /** A piece at a time, so that the app answers touches meanwhile. */
  load() {
    return this.inTurn(async () => {
      let isComplete = false;
      this.savedKeys = await keysUnder(this.storage, this.prefix);
      for (const key of this.savedKeys) {
        const text = await this.storage.getItem(key);
        if (!text) continue;
        const changes = JSON.parse(text) as Changes & { isWhole: boolean };
        // Older keys may have outlived a crash or another tab, and must not bring back what was deleted since.
        if (changes.isWhole) for (const id of this.entries.keys()) this.remove(id);
        this.apply(changes);
        isComplete ||= !changes.hasMore;
      }
      this.isComplete = isComplete;
    });
  }

  /** Fetches what has changed since last time. */
  pull() {
    return this.inTurn(async () => {
      for (let hasMore = true; hasMore;) {
        const changes = await this.fetchChanges(this.cursor);
        this.apply(changes);
        ({ hasMore } = changes);
        this.isComplete ||= !hasMore;
        if (changes.variants.length > 0) await this.save(changes);
      }
    });
  }

  get(id: string): ListedVariant | undefined {
    return this.entries.get(id)?.variant;
  }

  /** By name. Every word must be in it. */
  search(typed: string, limit: number): ListedVariant[] {
    const words = searchWords(typed);
    const best: Entry[] = [];
    const keepBest = () => best.sort((a, b) => (a.text < b.text ? -1 : 1)).splice(limit);
    let worst: string | undefined;
    for (const entry of this.entries.values()) {
      if ((worst !== undefined && entry.text > worst) || !words.every((word) => entry.text.includes(word))) continue;
      if (best.push(entry) < 2 * limit) continue;
      keepBest();
      worst = best.at(-1)?.text;
    }
    keepBest();
    return best.map(({ variant }) => variant);
  }

  lookUp(code: string): ListedVariant[] {
    const found = [skuKey(code), barcodeKey(code)].flatMap((key) => this.byCode.get(key) ?? []);
    return [...new Set(found)].map(({ variant }) => variant);
  }

  private apply({ variants, cursor }: Changes) {
    for (const variant of variants) {
      this.remove(variant.id);
      if (!variant.archived) this.add(entryOf(variant));
    }
    this.cursor = cursor;
  }

  private add(entry: Entry) {
    this.entries.set(entry.variant.id, entry);
    for (const code of entry.codes) {
      const sharing = this.byCode.get(code);
      if (sharing) sharing.push(entry);
      else this.byCode.set(code, [entry]);
    }
  }

  private remove(id: string) {
    const entry = this.entries.get(id);
    if (!entry) return;
    this.entries.delete(id);
    for (const code of entry.codes)
      this.byCode.set(code, this.byCode.get(code)?.filter((other) => other !== entry) ?? []);
  }

  /** If the device is full, the till goes on from memory. Nothing more is saved then, so the log has no gap. */
  private async save(changes: Changes) {
    if (!this.isSaving) return;
    const key = `${this.prefix}${String(changes.through).padStart(15, '0')}/${changes.variants.at(-1)?.id}`;
    const superseded = this.savedKeys.length >= COMPACT_AFTER && !changes.hasMore ? this.savedKeys.splice(0) : [];
    const variants =
      superseded.length > 0 ? [...this.entries.values()].map(({ variant }) => variant) : changes.variants;
    try {
      await this.storage.setItem(key, JSON.stringify({ ...changes, variants, isWhole: superseded.length > 0 }));
      this.savedKeys.push(key);
      for (const old of superseded) await this.storage.removeItem(old);
    } catch {
      this.isSaving = false;
    }
  }
}

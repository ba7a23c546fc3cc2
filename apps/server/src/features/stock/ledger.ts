import { isLow, type MovementReason } from '@retail-merchant/core/stock';
import { flag, insertRows, prepared, upsertRows, type StoreWriting } from '../../platform/index';
import type { StockLevelRow, StockMovementRow } from './tables';

/** A variant's level as loaded in this transaction. The ledger changes it in place. */
export type Level = { id: string } & Omit<StockLevelRow, 'storeId' | 'variantId' | 'changeNumber'>;

interface Movement {
  delta: number;
  reason: MovementReason;
  orderId?: string;
  note?: string;
  at?: string;
}

interface LevelSettings {
  lowStockThreshold?: number | undefined;
  tracked?: boolean;
  onSale?: boolean;
}

/**
 * The only writer of stock. It gathers one command's changes and saves them together, so every movement has its
 * level, and each alert is decided once, on where the level ends up.
 */
export class StockLedger {
  private readonly changed = new Set<Level>();
  /** A variant that comes on sale already low counts as low, but is no news. */
  private readonly quiet = new Set<Level>();
  private readonly movements: StockMovementRow[] = [];

  constructor(private readonly tx: StoreWriting) {}

  /** Starts the level of a new variant, off sale and empty until it is configured. */
  open(variantId: string): Level {
    const level: Level = {
      id: variantId,
      stock: 0,
      heldForOrders: 0,
      lowStockThreshold: this.tx.store.defaultThreshold,
      tracked: 1,
      onSale: 0,
      lowAlerted: 0,
      needsRecount: 0,
      movementCount: 0,
    };
    this.changed.add(level);
    return level;
  }

  configure(level: Level, { lowStockThreshold, tracked, onSale }: LevelSettings) {
    if (onSale && !level.onSale) this.quiet.add(level);
    if (onSale !== undefined) level.onSale = flag(onSale);
    if (tracked !== undefined) level.tracked = flag(tracked);
    level.lowStockThreshold = lowStockThreshold ?? level.lowStockThreshold;
    this.changed.add(level);
  }

  move(level: Level, { delta, reason, orderId, note = '', at = this.tx.now }: Movement) {
    level.stock += delta;
    level.movementCount += 1;
    if (reason === 'count') level.needsRecount = 0;
    this.changed.add(level);
    this.movements.push({
      storeId: this.tx.store.id,
      variantId: level.id,
      number: level.movementCount,
      delta,
      stockAfter: level.stock,
      reason,
      note,
      orderId: orderId ?? null,
      memberId: this.tx.member?.id ?? null,
      at,
    });
  }

  /** Notes units that a pending order has taken, or with a negative number, that it no longer holds. */
  hold(level: Level, units: number) {
    level.heldForOrders += units;
    this.changed.add(level);
  }

  askForRecount(level: Level) {
    level.needsRecount = 1;
    this.changed.add(level);
  }

  /** Where more than `mostAlerts` variants turn low at once, they count as low, but raise none. */
  async save({ mostAlerts = Infinity } = {}) {
    const { db, store, emit, announce } = this.tx;
    const levels = [...this.changed];
    if (levels.length === 0) return;
    const newlyLow = levels.filter((level) => this.reconsiderAlert(level));
    const [latest] = await latestChange(db, { storeId: store.id });
    const rows = levels.map((level) => rowOf(store.id, level, (latest?.changeNumber ?? 0) + 1));
    await upsertRows(db, 'stockLevels', rows, { key: ['storeId', 'variantId'], replace: LEVEL_COLUMNS });
    await insertRows(db, 'stockMovements', this.movements);
    announce('stock');
    if (newlyLow.length === 0 || newlyLow.length > mostAlerts) return;
    await emit(
      'stock.low',
      newlyLow.map(({ id, stock }) => ({ variantId: id, stock })),
    );
  }

  /** Says whether an alert is due. */
  private reconsiderAlert(level: Level): boolean {
    const wasLow = level.lowAlerted;
    level.lowAlerted = flag(isLow({ ...level, tracked: level.tracked === 1 && level.onSale === 1 }));
    return level.lowAlerted > wasLow && !this.quiet.has(level);
  }
}

const latestChange = prepared((db, { storeId }: { storeId: string }) =>
  db
    .selectFrom('stockLevels')
    .select('changeNumber')
    .where('storeId', '=', storeId)
    .orderBy('changeNumber', 'desc')
    .limit(1),
);

const LEVEL_COLUMNS = [
  'stock',
  'heldForOrders',
  'lowStockThreshold',
  'tracked',
  'onSale',
  'lowAlerted',
  'needsRecount',
  'movementCount',
  'changeNumber',
] as const;

function rowOf(storeId: string, level: Level, changeNumber: number): StockLevelRow {
  const { stock, heldForOrders, lowStockThreshold, tracked, onSale, lowAlerted, needsRecount, movementCount } = level;
  const columns = { stock, heldForOrders, lowStockThreshold, tracked, onSale, lowAlerted, needsRecount, movementCount };
  return { storeId, variantId: level.id, changeNumber, ...columns };
}

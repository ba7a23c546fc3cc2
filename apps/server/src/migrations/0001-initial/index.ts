import type { Migration } from '../../platform/database/schema';
import { accountTables } from './accounts';
import { catalogTables } from './catalog';
import { chatTables } from './chat';
import { customerTables } from './customers';
import { deliveryTables } from './deliveries';
import { importTables } from './imports';
import { notificationTables } from './notifications';
import { orderTables } from './orders';
import { platformTables } from './platform';
import { promotionTables } from './promotions';
import { refundTables } from './refunds';
import { reportTables } from './reports';
import { returnTables } from './returns';
import { stockTables } from './stock';
import { tillTables } from './till';
import { stocktakeTables } from './stocktake';
import { purchasingTables } from './purchasing';
import { storeTables } from './stores';

const parts = [
  platformTables,
  accountTables,
  storeTables,
  customerTables,
  catalogTables,
  stockTables,
  importTables,
  promotionTables,
  orderTables,
  refundTables,
  deliveryTables,
  returnTables,
  tillTables,
  stocktakeTables,
  purchasingTables,
  chatTables,
  notificationTables,
  reportTables,
];

export const initial: Migration = {
  name: '0001-initial',
  async up(schema) {
    for (const createTables of parts) await createTables(schema);
  },
};

import { Refusal } from '@retail-merchant/core';
import type { Refused } from '../../platform/index';
import { readCustomers, type CustomerFile } from './customers/read';
import { readProducts, type ProductFile } from './products/read';

export type FileTask = ({ kind: 'products' } & ProductFile) | ({ kind: 'customers' } & CustomerFile);

export default async function readFile(task: FileTask) {
  try {
    return await (task.kind === 'products' ? readProducts(task) : readCustomers(task));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refused: { status: error.status, ...error.toJSON() } } satisfies Refused;
  }
}

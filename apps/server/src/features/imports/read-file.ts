import { readCustomers, type CustomerFile } from './customers/read';
import { readProducts, type ProductFile } from './products/read';

export type FileTask = ({ kind: 'products' } & ProductFile) | ({ kind: 'customers' } & CustomerFile);

export const readFile = (task: FileTask) => (task.kind === 'products' ? readProducts(task) : readCustomers(task));

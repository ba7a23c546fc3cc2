import { handle, type Feature } from '../../platform/index';
import { customersCsv, productsCsv, type CsvPieces } from './lists';
import { storeArchive } from './store-archive';

async function whole(fileName: string, pieces: CsvPieces) {
  let csv = '';
  for await (const piece of pieces) csv += piece;
  return { fileName, csv };
}

export const dataExports: Feature = [
  handle('exports.products', (context) => whole('products.csv', productsCsv(context))),
  handle('exports.customers', (context) => whole('customers.csv', customersCsv(context))),
  handle('exports.store', async (context) => ({
    name: 'store-data.zip',
    type: 'application/zip',
    chunks: storeArchive(context),
  })),
];

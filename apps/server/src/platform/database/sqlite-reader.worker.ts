import { chunksOf } from '@retail-merchant/core/collections';
import Sqlite from 'better-sqlite3';
import { workerData } from 'piscina';
import { statementsOn, type Statement } from './sqlite-statements';

const ROWS_PER_CHUNK = 1000;

const run = statementsOn(new Sqlite(workerData as string, { readonly: true }));

/** Rows go back as chunks of JSON, because the main thread would have to take in objects all at once. */
export default (statement: Statement) =>
  chunksOf(run(statement).rows, ROWS_PER_CHUNK).map((rows) => JSON.stringify(rows));

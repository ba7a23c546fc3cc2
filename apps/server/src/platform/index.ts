export { cursorAfter, everyPage, paginate, wholeList } from './database/paging';
export { prepared } from './database/prepared';
export { containsText, startingFrom, insertRows, upsertRows } from './database/statements';
export { storeTables } from './database/store-tables';
export { flag, fromJson, toJson, type Db, type Flag, type Json, type Tables } from './database/tables';
export { newId, newSecret, sha256 } from './ids';
export type * from './pipeline/context';
export { requireAccess } from './pipeline/gate';
export {
  answeredOnce,
  handle,
  job,
  listen,
  nightly,
  socket,
  webhook,
  type Feature,
  type Recall,
} from './pipeline/feature';
export { StartError, type Settings } from './settings';
export { csvAnswer, csvLines, money, toCsv, yesNo, type Cell } from './csv';
export { mapInTurns } from './turns';
export { workerPool, type Refused } from './workers';
export type { FileStore } from './files/file-store';
export type { Mailer } from './mail';

import Sqlite from 'better-sqlite3';
import { workerData } from 'piscina';
import { statementsOn } from './sqlite-statements';

export default statementsOn(new Sqlite(workerData as string, { readonly: true }));

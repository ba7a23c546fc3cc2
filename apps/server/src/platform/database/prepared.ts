import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

class Slot {
  constructor(readonly name: string | number) {}
}

/**
 * A statement that is built once, for those on the path of every call, where building costs more than running.
 * `build` is given stand-ins for the values, so it must only pass them on, never look at them.
 */
export function prepared<Values extends object, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  const slots = new Proxy({} as Values, {
    get: (_, name) => new Slot(/^\d/.test(String(name)) ? Number(name) : String(name)),
  });
  const byEngine = new WeakMap<object, CompiledQuery<Row>>();
  return async (db: Db, values: Values): Promise<Row[]> => {
    const engine = db.getExecutor().adapter;
    const compiled = byEngine.get(engine) ?? build(db, slots).compile();
    byEngine.set(engine, compiled);
    const parameters = compiled.parameters.map((one) => (one instanceof Slot ? values[one.name as keyof Values] : one));
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}

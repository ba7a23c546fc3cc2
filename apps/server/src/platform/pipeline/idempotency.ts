import { conflict, invalid, type CallName } from '@retail-merchant/core';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';
import { sha256 } from '../ids';
import type { Reading } from './context';
import type { Recall } from './feature';

type CommandRow = Tables['commands'];
export type CommandKey = Omit<CommandRow, 'kept'>;

const findCommand = prepared((db, { ownerId, id }: CommandKey) =>
  db.selectFrom('commands').select(['inputHash', 'kept']).where('ownerId', '=', ownerId).where('id', '=', id),
);

const saveCommand = prepared((db, { ownerId, id, inputHash, kept }: CommandRow) =>
  db.insertInto('commands').values({ ownerId, id, inputHash, kept }),
);

const keepWhole: Recall<Reading, unknown> = {
  keep: (answer) => JSON.stringify(answer),
  answer: async (_, kept) => JSON.parse(kept) as unknown,
};

function hashBytes(_key: string, value: unknown) {
  return value instanceof Object && 'bytes' in value && value.bytes instanceof Uint8Array ? sha256(value.bytes) : value;
}

export function commandKey(ownerId: string, id: string, name: CallName, input: unknown): CommandKey {
  if (!/^[ -~]{1,200}$/.test(id)) throw invalid('An Idempotency-Key is 1 to 200 ASCII characters.');
  // Parsing has put the fields in the contract's order, so equal inputs give equal text.
  return { ownerId, id, inputHash: sha256(name + JSON.stringify(input, hashBytes)) };
}

/** Runs a command unless its id has been seen. A refusal rolls back with its transaction, so it is never kept. */
export async function runOnce(tx: Reading, key: CommandKey, run: () => Promise<unknown>, recall = keepWhole) {
  const [earlier] = await findCommand(tx.db, key);
  if (!earlier) {
    const answer = await run();
    await saveCommand(tx.db, { ...key, kept: recall.keep(answer) });
    return answer;
  }
  if (earlier.inputHash === key.inputHash) return recall.answer(tx, earlier.kept);
  throw conflict('KEY_REUSED', 'This Idempotency-Key was already used for a different request.');
}

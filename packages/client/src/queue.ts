import {
  Refusal,
  type CommandName,
  type Contract,
  type Input,
  type Output,
  type RefusalData,
} from '@retail-merchant/core';
import { readAll, takingTurns, type DeviceStorage } from './storage';

export type QueueableName = {
  [Name in CommandName]: Contract[Name]['queueable'] extends true ? Name : never;
}[CommandName];
export type Command = { [Name in QueueableName]: { name: Name; input: Input<Name> } }[QueueableName];

type Progress =
  | { state: 'waiting' }
  /** Kept until the device's catalog has caught up with it, so that its stock is counted exactly once. */
  | { state: 'sent'; answer?: unknown }
  | { state: 'refused'; refusal: { status: number; code: string; message: string; data?: RefusalData | undefined } };

/** This is stored on devices, so a later version must go on reading it. */
export type QueueEntry = Command & {
  /** The command's id, which makes a resend harmless. */
  id: string;
  /** The order of sending. Not a time, since a device's clock may jump. */
  position: number;
  userId: string;
  memberName: string;
  /** What it is, in the shopkeeper's words. */
  label: string;
  madeAt: string;
} & Progress;

export interface QueueOptions {
  storage: DeviceStorage;
  storeId: string;
  user: { userId: string; memberName: string };
  send(command: Command, commandId: string): Promise<unknown>;
  newId(): string;
  now(): string;
  onChange?(entries: QueueEntry[]): void;
  /** Keeps other tabs out while one sends. */
  exclusively?<Result>(task: () => Promise<Result>): Promise<Result>;
}

export class NotSaved extends Error {
  constructor(cause: unknown) {
    super('This device could not save it, so it was not done. Its storage may be full.', { cause });
  }
}

/** The server has said nothing about the command itself. */
const isNoVerdict = (error: unknown) =>
  !(error instanceof Refusal) || [401, 429].includes(error.status) || error.code === 'REMOVED';

/**
 * One store's commands on one device. Each is saved, under a key of its own, before it is first sent. None is dropped
 * until the server has it or a person discards it, and none that is refused holds up the rest.
 */
export class CommandQueue {
  private readonly prefix: string;
  private readonly inTurn = takingTurns();
  private readonly adding = takingTurns();

  constructor(private readonly options: QueueOptions) {
    this.prefix = `queue/${options.storeId}/`;
  }

  /** Everyone's who has used this device, oldest first. Read afresh, since another tab may have changed them. */
  async entries(): Promise<QueueEntry[]> {
    const entries = (await readAll<QueueEntry>(this.options.storage, this.prefix)).map(([, entry]) => entry);
    return entries.sort((a, b) => a.position - b.position);
  }

  /** Saves a command, or rejects with `NotSaved`. */
  add(command: Command, label: string): Promise<QueueEntry> {
    const { user, newId, now } = this.options;
    return this.adding(async () => {
      try {
        const position = ((await this.entries()).at(-1)?.position ?? 0) + 1;
        return await this.save({ ...command, ...user, id: newId(), position, label, madeAt: now(), state: 'waiting' });
      } catch (error) {
        throw new NotSaved(error);
      }
    });
  }

  /**
   * Saves a command and waits a little for the server. A refusal in that time is thrown to the person, who is still
   * there to mend it. Otherwise it resolves to the answer, or to undefined if the command is left waiting.
   */
  async submit<Name extends QueueableName>(
    name: Name,
    input: Input<Name>,
    label: string,
    patienceMs: number,
  ): Promise<Output<Name> | undefined> {
    const { id } = await this.add({ name, input } as Command, label);
    let timer: ReturnType<typeof setTimeout> | undefined;
    await Promise.race([this.drain(), new Promise((resolve) => (timer = setTimeout(resolve, patienceMs)))]);
    clearTimeout(timer);
    const entry = (await this.entries()).find((each) => each.id === id);
    if (entry?.state !== 'refused') return entry?.state === 'sent' ? (entry.answer as Output<Name>) : undefined;
    await this.remove([entry]);
    throw new Refusal(entry.refusal.status, entry.refusal.code, entry.refusal.message, entry.refusal.data);
  }

  /** Sends this person's waiting commands in order, until the server stops answering. It never rejects. */
  drain(): Promise<void> {
    const { exclusively = (task) => task(), user } = this.options;
    const sendAll = async () => {
      for (const entry of await this.entries()) {
        if (entry.state === 'waiting' && entry.userId === user.userId && !(await this.send(entry))) return;
      }
    };
    // If an outcome cannot be saved the command stays waiting, and its id makes the next try harmless.
    return this.inTurn(() => exclusively(sendAll)).catch(() => undefined);
  }

  /** Puts a refused or stranded command back in line as this person's, mended if a change is given. */
  async retry(entry: QueueEntry, change: object = {}) {
    await this.save({
      ...entry,
      input: { ...entry.input, ...change },
      userId: this.options.user.userId,
      state: 'waiting',
    } as QueueEntry);
    await this.drain();
  }

  async remove(entries: readonly QueueEntry[]) {
    for (const { id } of entries) await this.options.storage.removeItem(this.prefix + id);
    await this.announce();
  }

  async announce() {
    this.options.onChange?.(await this.entries());
  }

  /** Says whether to go on to the next. */
  private async send(entry: QueueEntry): Promise<boolean> {
    let outcome: Progress;
    try {
      outcome = { state: 'sent', answer: await this.options.send(entry, entry.id) };
    } catch (error) {
      if (isNoVerdict(error)) return false;
      const refusal = error as Refusal;
      // The server stumbled on this one. It waits for the next round, and the others go now.
      if (refusal.status >= 500) return true;
      // The id is taken only if an earlier form of this very command went through.
      const wentThrough = ['KEY_REUSED', 'ORDER_EXISTS'].includes(refusal.code);
      outcome = wentThrough
        ? { state: 'sent' }
        : { state: 'refused', refusal: { status: refusal.status, ...refusal.toJSON() } };
    }
    await this.save({ ...entry, ...outcome } as QueueEntry);
    return true;
  }

  private async save(entry: QueueEntry) {
    await this.options.storage.setItem(this.prefix + entry.id, JSON.stringify(entry));
    await this.announce().catch(() => undefined);
    return entry;
  }
}

import { Refusal, type RefusalData } from '@retail-merchant/core';
import type { Piscina } from 'piscina';

const IDLE_MS = 60_000;

/** What a worker answers in place of throwing a refusal, which would lose its class between threads. */
export interface Refused {
  refused: { status: number; code: string; message: string; data?: RefusalData | undefined };
}

/**
 * Runs the default export of a `*.worker.ts` file off the main thread. Give it `import.meta.url` and the name of the
 * file beside the caller. No thread is started before the first task, and an idle one ends.
 */
export function workerPool<Task, Answer>(callerUrl: string, name: string, options: Partial<Piscina['options']> = {}) {
  // The build puts each worker at the top of its folder, and the caller in a chunk or beside it.
  const isSource = callerUrl.endsWith('.ts');
  const file = isSource ? `./${name}.worker.ts` : `${callerUrl.includes('/chunks/') ? '..' : '.'}/${name}.worker.js`;
  let pool: Promise<Piscina<Task, Answer | Refused>> | undefined;
  return {
    async run(task: Task): Promise<Answer> {
      pool ??= import('piscina').then(
        ({ Piscina }) =>
          new Piscina({
            filename: new URL(file, callerUrl).href,
            execArgv: isSource ? ['--import', new URL('./typescript-in-workers.js', import.meta.url).href] : [],
            minThreads: 0,
            maxThreads: 2,
            idleTimeout: IDLE_MS,
            ...options,
          }),
      );
      const answer = await (await pool).run(task);
      if (!(answer instanceof Object && 'refused' in answer)) return answer;
      const { status, code, message, data } = answer.refused;
      throw new Refusal(status, code, message, data);
    },
    close: async () => (await pool)?.destroy(),
  };
}

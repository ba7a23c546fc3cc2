import { LIMITS, type Output } from '@retail-merchant/core';
import type { FileLayout } from '@retail-merchant/core/imports';
import { useState } from 'react';
import { callServer, offerCsv, useCommand } from '@/data';
import { pickFile } from '@/device/pickers';
import { toastFailure } from '@/ui';

export type ImportCalls =
  | { preview: 'imports.preview'; commit: 'imports.commit'; errors: 'imports.errors' }
  | { preview: 'imports.previewCustomers'; commit: 'imports.commitCustomers'; errors: 'imports.customerErrors' };

export interface Choices {
  mapping?: FileLayout['mapping'];
  location?: string;
  updateExisting?: boolean;
  setStock?: boolean;
}

type PickedFile = NonNullable<Awaited<ReturnType<typeof pickFile>>>;

export interface Reading<Calls extends ImportCalls> {
  file: PickedFile;
  choices: Choices;
  preview: Output<Calls['preview']>;
}

function formOf({ blob }: PickedFile, choices: Choices) {
  const form = new FormData();
  for (const [name, value] of Object.entries(choices)) {
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', blob);
  return form;
}

/** Pick, preview, then commit a part at a time. After a failure, committing again goes on from the part that failed. */
export function useImport<Calls extends ImportCalls>(calls: Calls) {
  const [reading, setReading] = useState<Reading<Calls>>();
  const [isMatching, setMatching] = useState(false);
  const [committed, setCommitted] = useState<Output<Calls['commit']>[]>([]);
  const [busyWith, setBusyWith] = useState<'reading' | 'importing'>();
  const [failure, setFailure] = useState<string>();
  const commitPart = useCommand<ImportCalls['commit']>(calls.commit);

  async function attempt(doing: typeof busyWith, work: () => Promise<void>) {
    setBusyWith(doing);
    setFailure(undefined);
    await work().catch((error: Error) => setFailure(error.message));
    setBusyWith(undefined);
  }

  const read = (file: PickedFile, choices: Choices) =>
    attempt('reading', async () => {
      if (file.bytes > LIMITS.fileBytes) {
        throw new Error(`${file.name} is over the limit of ${LIMITS.fileBytes / 1024 / 1024} MB.`);
      }
      const preview = await callServer<ImportCalls['preview']>(calls.preview, formOf(file, choices));
      setReading({ file, choices, preview: preview as Output<Calls['preview']> });
      setMatching(preview.format === null && !choices.mapping);
      setCommitted([]);
    });

  const commit = () =>
    attempt('importing', async () => {
      for (let part = committed.length + 1; reading && part <= reading.preview.parts; part++) {
        const summary = (await commitPart.run({ id: reading.preview.id, part })) as Output<Calls['commit']>;
        setCommitted((earlier) => [...earlier.slice(0, part - 1), summary]);
      }
    });

  return {
    reading,
    committed,
    busyWith,
    failure,
    isMatching,
    setMatching,
    commit,
    async pick() {
      const file = await pickFile();
      if (file) await read(file, {});
    },
    /** Reads the same file again, against the store as it is now. */
    choose: async (choices: Choices) => reading && read(reading.file, { ...reading.choices, ...choices }),
    offerErrors: async () =>
      reading && offerCsv<ImportCalls['errors']>(calls.errors, { id: reading.preview.id }).catch(toastFailure),
  };
}

export type Flow<Calls extends ImportCalls> = ReturnType<typeof useImport<Calls>>;

import { LIMITS, type Output } from '@retail-merchant/core';
import type { ImportSummary } from '@retail-merchant/core/imports';
import { useState } from 'react';
import { callServer, useCommand } from '@/data';
import { pickFile } from '@/device/pickers';

export type Preview = Output<'imports.preview'> & { fileName: string };

/** Pick, preview, then commit a part at a time. After a failure, committing again goes on from the part that failed. */
export function useImport() {
  const [preview, setPreview] = useState<Preview>();
  const [committed, setCommitted] = useState<ImportSummary[]>([]);
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const commitPart = useCommand('imports.commit');

  async function attempt(work: () => Promise<void>) {
    setBusy(true);
    setFailure(undefined);
    await work().catch((error: Error) => setFailure(error.message));
    setBusy(false);
  }

  async function pick() {
    const file = await pickFile();
    if (!file) return;
    await attempt(async () => {
      if (file.bytes > LIMITS.fileBytes)
        throw new Error(`${file.name} is over the limit of ${LIMITS.fileBytes / 1024 / 1024} MB.`);
      setPreview({ ...(await callServer('imports.preview', file.upload)), fileName: file.name });
      setCommitted([]);
    });
  }

  const commit = ({ id, parts }: Preview) =>
    attempt(async () => {
      for (let part = committed.length + 1; part <= parts; part++) {
        const summary = await commitPart.run({ id, part });
        setCommitted((earlier) => [...earlier.slice(0, part - 1), summary]);
      }
    });

  return { preview, committed, isDone: committed.length === preview?.parts, isBusy, failure, pick, commit };
}

import { headersOf } from '@retail-merchant/client';
import { useMemo } from 'react';
import { currentConnection } from './session';

export function requestFor(url: string) {
  const connection = currentConnection();
  return { uri: connection.serverUrl + url, headers: headersOf(connection) };
}

/** The server's pictures are private, so they are fetched with the session's headers. */
export function useImageSource(url: string | null | undefined) {
  return useMemo(() => (url ? requestFor(url) : undefined), [url]);
}

/** For a printout, which cannot send those headers. */
export async function fetchDataUrl(url: string): Promise<string> {
  const { uri, headers } = requestFor(url);
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error('The picture could not be fetched.');
  const bytes = new Uint8Array(await response.arrayBuffer());
  return `data:${response.headers.get('content-type')};base64,${btoa(String.fromCharCode(...bytes))}`;
}

import {
  contract,
  pathOf,
  Refusal,
  type CallName,
  type CallSpec,
  type Contract,
  type Input,
  type Output,
  type RefusalData,
} from '@retail-merchant/core';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export interface Connection {
  serverUrl: string;
  token?: string | undefined;
  storeId?: string | undefined;
}

/** A call that takes a file is given form data. */
export type Request<Name extends CallName> = Contract[Name] extends { upload: object } ? FormData : Input<Name>;

export interface CallOptions {
  /** Send the same id again after a lost answer, and the command is applied once. */
  commandId?: string;
  signal?: AbortSignal;
}

/** No verdict came from our server, so a command may or may not have been applied. */
export class Unreachable extends Error {
  constructor(cause?: unknown) {
    super('This needs a connection, and the server cannot be reached. Check your connection and try again.', { cause });
  }
}

export function headersOf({ token, storeId }: Connection): Record<string, string> {
  return { ...(token && { authorization: `Bearer ${token}` }), ...(storeId && { 'x-store-id': storeId }) };
}

/** Resolves to the call's answer, or rejects with a `Refusal` or `Unreachable`. */
export async function call<Name extends CallName>(
  connection: Connection,
  name: Name,
  request: Request<Name>,
  { commandId, signal }: CallOptions = {},
): Promise<Output<Name>> {
  const { path, headers, ...init } = encode(name, request);
  const abort = new AbortController();
  const giveUp = () => abort.abort();
  const timer = setTimeout(giveUp, request instanceof FormData ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
  signal?.addEventListener('abort', giveUp);
  let response: Response;
  let body: unknown;
  try {
    response = await fetch(connection.serverUrl + path, {
      ...init,
      headers: { ...headers, ...headersOf(connection), ...(commandId && { 'idempotency-key': commandId }) },
      signal: abort.signal,
    });
    body = await response.json();
  } catch (error) {
    throw new Unreachable(error);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', giveUp);
  }
  if (response.ok) return body as Output<Name>;
  const { code, message, data } = (body ?? {}) as { code?: string; message?: string; data?: RefusalData };
  // A proxy's or a captive portal's error is not our server's word.
  throw code && message ? new Refusal(response.status, code, message, data) : new Unreachable(body);
}

function encode(name: CallName, request: object): RequestInit & { path: string; headers?: Record<string, string> } {
  const spec: CallSpec = contract[name];
  const path = pathOf(name);
  if (request instanceof FormData) return { path, method: 'POST', body: request };
  if (spec.kind === 'query' && spec.method === 'GET') {
    const given = Object.entries(request).filter(([, value]) => value !== undefined && value !== null);
    return { path: `${path}?${new URLSearchParams(given.map(([key, value]) => [key, String(value)]))}` };
  }
  return { path, method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(request) };
}

/** Whether a Retail Merchant server answers at this address. */
export async function isServer(serverUrl: string): Promise<boolean> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  try {
    const health = (await (await fetch(`${serverUrl}/health`, { signal: abort.signal })).json()) as {
      product?: string;
    };
    return health.product === 'retail-merchant';
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

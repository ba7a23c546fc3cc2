import { readFile } from 'node:fs/promises';
import { headersOf } from '@retail-merchant/client';
import { contract, pathOf } from '@retail-merchant/core';
import { groupBy } from '@retail-merchant/core/collections';
import { expect, test } from 'vitest';
import { CHANNEL_CALLS, forStore, furnishedStore, STORE_CALLS } from '../apps/server/src/testing/access/store';
import { everyRow } from '../apps/server/src/testing/rows';
import { PASSWORD, signUp } from '../apps/server/src/testing/shop';
import { badInputs } from './support/bad-inputs';
import { install, isLong, usePostgres } from './support/installation';

const MEMORY_CAP_MEGABYTES = 512;
/** As Node sizes itself in a container with that cap. The test then holds the whole process's peak to the cap. */
const HEAP_UNDER_THE_CAP = `--max-old-space-size=${MEMORY_CAP_MEGABYTES / 2}`;
const HANG_MS = 20_000;
/** The short form sends one input in so many. A prime, so that every wrong value still gets its turn. */
const STRIDE = isLong ? 1 : 11;
const postgres = usePostgres();

/** Enough of a good input for the calls outside a store. Each ignores the fields that it does not take. */
const personalInput = ({ email }) => ({
  email,
  password: PASSWORD,
  currentPassword: PASSWORD,
  newPassword: PASSWORD,
  ...{ name: 'Shop', currency: 'USD', timezone: 'UTC', address: 'Here' },
});

async function goodCall(name, { shop, has }, server) {
  const { scope } = contract[name];
  if (scope === 'channel') return [shop.channel, forStore(shop.store.id, CHANNEL_CALLS[name](has))];
  if (scope !== 'store')
    return signUp(server).then((person) => [person, personalInput({ email: `new-${person.email}` })]);
  const [, input = {}] = STORE_CALLS[name];
  return [shop, typeof input === 'function' ? await input(has) : input];
}

/** A query string and a form carry only text, so there a wrong value goes as its text. */
const asText = (json) => (json.startsWith('"') ? JSON.parse(json) : json);

function requestOf(name, good, { place, value, json }) {
  if (good instanceof FormData) {
    const form = new FormData();
    for (const [field, content] of good) form.set(field, content);
    const text = asText(value);
    if (place === 'file') form.set('file', new Blob([text]), text.slice(0, 300));
    else if (place) form.set(place, text);
    return { method: 'POST', body: place ? form : value };
  }
  if (contract[name].method !== 'GET') return { method: 'POST', body: json(), type: 'application/json' };
  const query = new URLSearchParams(place ? { ...good, [place]: asText(value).slice(0, 2000) } : {});
  return { query: `?${query}` };
}

/** Says what was wrong with the answer, if anything. */
async function send(server, { name, caller, good }, input) {
  const { query = '', type, ...request } = requestOf(name, good, input);
  const headers = { ...headersOf(caller), ...(type && { 'content-type': type }) };
  const signal = AbortSignal.timeout(HANG_MS);
  try {
    const answer = await fetch(server.url + pathOf(name) + query, { ...request, headers, signal });
    const body = await answer.text();
    if (answer.ok || (answer.status < 500 && JSON.parse(body).message)) return undefined;
    return `${name}, ${input.label}: ${answer.status} ${body.slice(0, 200)}`;
  } catch (error) {
    return `${name}, ${input.label}: ${error.cause ?? error}`;
  }
}

const settledRows = (installation) =>
  installation.read(async (db) => {
    const underWay = db.selectFrom('jobs').select('kind').where('attempts', '>', 0);
    await expect.poll(() => underWay.execute(), { interval: 5 }).toEqual([]);
    return JSON.stringify(await everyRow(db));
  });

async function peakMegabytesOf({ pid }) {
  const [, kilobytes] = /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${pid}/status`, 'utf8'));
  return Math.round(kilobytes / 1024);
}

test.each(['SQLite', 'PostgreSQL'])('on %s, bad input gives no 5xx, no hang and no change', async (engine) => {
  const installation = await install({ ...(await postgres.settingsFor(engine)), NODE_OPTIONS: HEAP_UNDER_THE_CAP });
  const server = await installation.serve();
  const people = await Promise.all(Array.from({ length: 5 }, () => signUp(server)));
  const names = Object.keys(contract);
  const faults = [];
  let [turn, sent] = [0, 0];

  async function sendAll(call, inputs = []) {
    for (const input of inputs) faults.push(await send(server, call, input));
    sent += inputs.length;
  }

  for (const [group, members] of groupBy(names, (name) => name.split('.')[0])) {
    const store = await furnishedStore(server, people);
    const calls = [];
    for (const name of members) {
      const [caller, good] = await goodCall(name, store, server);
      const inputs = badInputs(contract[name].input, good).filter(() => turn++ % STRIDE === 0);
      calls.push({ name, caller, good, byRightness: groupBy(inputs, ({ isRight }) => isRight) });
    }
    const before = await settledRows(installation);
    await Promise.all(calls.map((call) => sendAll(call, call.byRightness.get(false))));
    if ((await settledRows(installation)) !== before) faults.push(`Bad input to ${group}.* changed the data`);
    // What the contract allows may change things, so it goes last. It must not break the server either.
    for (const call of calls) await sendAll(call, call.byRightness.get(true));
  }

  expect(faults.filter(Boolean)).toEqual([]);
  await installation.succeed(['check']);
  const peak = await peakMegabytesOf(server);
  expect(peak).toBeLessThan(MEMORY_CAP_MEGABYTES);
  console.log(`${engine}: ${sent} inputs to ${names.length} calls, in at most ${peak} MB`);
});

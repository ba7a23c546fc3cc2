import { test as base, expect, type Page } from '@playwright/test';
import { openShop, type Shop } from '../../apps/server/src/testing/shop';
import { writeCameraFilm } from './camera';
import { launchServer } from '../../scripts/launch-server';

export { expect };
export { barcode } from './camera';
export const WIDE = { width: 1280, height: 800 };

/** Has the page start signed in, as any caller from `openShop`, and opens a path. */
export async function openAs(page: Page, { token, userId, storeId }, path = '/') {
  const session = JSON.stringify({ version: 1, state: { account: { token, userId }, storeId } });
  await page.addInitScript(
    (value) => localStorage.getItem('session') ?? localStorage.setItem('session', value),
    session,
  );
  await page.goto(path);
}

// Screens beneath the current one stay in the page, hidden.
export const button = (page: Page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page: Page, name) => page.getByRole('tab', { name, exact: true });
export const field = (page: Page, name) => page.getByRole('textbox', { name, exact: true });
export const shown = (page: Page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

/** Taps a button that opens the file picker, and picks. */
export async function pickFiles(page: Page, name, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(files);
}

/** A scanner sends its keys at once. `keyboard.type` waits for the page after each, and on a busy machine reads as a person. */
export async function scanWithKeyboard(page, code) {
  const browser = await page.context().newCDPSession(page);
  const keys = [
    ...[...code].map((key) => ({ key, text: key })),
    { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 },
  ];
  await Promise.all(
    keys.flatMap((key) => ['keyDown', 'keyUp'].map((type) => browser.send('Input.dispatchKeyEvent', { type, ...key }))),
  );
}

interface Fixtures {
  shop: Shop;
  /** Opens a page in a browser whose camera shows these scenes. */
  withCamera(scenes: [Buffer | null, number][]): Promise<Page>;
  watchdog: undefined;
}

export const test = base.extend<Fixtures, { server: Awaited<ReturnType<typeof launchServer>> }>({
  server: [
    async ({}, use) => {
      const server = await launchServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  shop: async ({ server }, use) => use(await openShop(server)),

  async withCamera({ playwright, launchOptions }, use, testInfo) {
    const browsers = [];
    await use(async (scenes) => {
      const args = await writeCameraFilm(testInfo.outputPath('camera.y4m'), scenes);
      browsers.push(await playwright.chromium.launch({ ...launchOptions, args }));
      return browsers.at(-1).newPage();
    });
    for (const browser of browsers) await browser.close();
  },

  // No test may see the app throw, or ask another host for anything.
  watchdog: [
    async ({ page, server }, use) => {
      const faults = [];
      page.on('pageerror', (error) => faults.push(error.message));
      page.on('request', (request) => {
        if (/^http/.test(request.url()) && !request.url().startsWith(server.url)) faults.push(request.url());
      });
      await use(undefined);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

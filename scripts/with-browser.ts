// Runs a command with BROWSER_PATH set to a Chrome or Chromium, installing one first if there is none.
import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { Launcher } from 'chrome-launcher';
import { aptInstall, fail, run } from './run';

function findBrowser(): string | undefined {
  const known = [process.env.BROWSER_PATH, chromium.executablePath()].find((file) => file && existsSync(file));
  try {
    return known ?? Launcher.getFirstInstallation();
  } catch {
    // On Linux, finding none is reported by throwing.
    return undefined;
  }
}

async function installBrowser(): Promise<string> {
  console.error('No Chrome or Chromium was found, so one is being installed.');
  await run(['playwright', 'install', '--no-shell', 'chromium']).catch(() => aptInstall('chromium'));
  const browser = findBrowser();
  if (!browser) throw new Error('No browser could be installed. Install Chrome or Chromium, or set BROWSER_PATH.');
  return browser;
}

async function main(command: string[]) {
  await run(command, { env: { BROWSER_PATH: findBrowser() ?? (await installBrowser()) } });
}

await main(process.argv.slice(2)).catch(fail);

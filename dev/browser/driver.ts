import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type Page } from 'playwright-core';

import type { Scenario } from '../scenario';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export interface PageOptions extends Partial<Scenario> {
  url?: string;
  width?: number;
  height?: number;
}

/** Uses CHROMIUM_PATH, or the first Chromium on PATH. */
export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => BROWSER_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  return chromium.launch({ executablePath });
}

/** Opens the dev entry with empty storage. `errors` collects console errors and exceptions. */
export async function openApp(
  browser: Browser,
  baseUrl: string,
  { url = '/', width = 390, height = 844, ...options }: PageOptions = {},
): Promise<{ page: Page; errors: string[]; requestUrls: string[] }> {
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
  });
  page.setDefaultNavigationTimeout(300_000);
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  // A dev server must not reload the page during a journey.
  await page.routeWebSocket(/.*/, () => undefined);

  const scenario = { time: '2027-06-04T09:05:00+02:00', ...options };
  await page.addInitScript(`globalThis.halftideScenario = ${JSON.stringify(scenario)}`);
  await page.goto(baseUrl + url);
  await page
    .getByRole('button')
    .first()
    .waitFor({ timeout: 90_000 })
    .catch((error) => {
      throw new Error(`The app did not start: ${errors.join('\n')}`, { cause: error });
    });
  return { page, errors, requestUrls };
}

import path from 'node:path';
import type { Page } from 'playwright-core';

import { PROJECT_DIRECTORY } from '../../scripts/projectPaths';
import { launchBrowser, openApp, type PageOptions } from './driver';
import { startPreviewServer } from './previewServer';

const IMAGE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs/images');
/** Long enough for the chart's windows and any opening animation. */
const SETTLE_MS = 1500;

const SCREENS: Record<string, PageOptions & { prepare?(page: Page): Promise<void> }> = {
  chart: {},
  harbour: { url: '/harbour/dahouet' },
  tides: { url: '/tides?point=fr-saint-malo', theme: 'dark' },
  passage: {
    url: '/passage?from=dahouet&to=saint-malo-sablons',
    time: '2027-06-05T04:30+02:00',
    theme: 'dark',
    async prepare(page) {
      await page.getByRole('button', { name: 'Distance' }).click();
      await page.getByRole('textbox', { name: 'Distance' }).fill('24');
      await page.getByRole('button', { name: 'Done' }).click();
    },
  },
};

async function takeScreenshots(): Promise<void> {
  const preview = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    for (const [name, { prepare, ...options }] of Object.entries(SCREENS)) {
      const { page } = await openApp(browser, preview.url, options);
      await prepare?.(page);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: path.join(IMAGE_DIRECTORY, `${name}.png`) });
    }
  } finally {
    await browser.close();
    preview.stop();
  }
}

void takeScreenshots();

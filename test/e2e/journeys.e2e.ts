import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { launchBrowser, openApp } from '../../dev/browser/driver';
import { startPreviewServer } from '../../dev/browser/previewServer';

let browser;
let preview;

before(async () => {
  preview = await startPreviewServer();
  browser = await launchBrowser();
});

after(async () => {
  await browser?.close();
  preview?.stop();
});

/** Every journey also fails on a console error, or on a request that leaves the preview's host. */
function testJourney(title, options, runJourney) {
  test(title, async () => {
    const { page, errors, requestUrls } = await openApp(browser, preview.url, options);
    await runJourney(page);
    await page.close();
    assert.deepEqual(errors, []);
    assert.deepEqual(
      requestUrls.filter((url) => !url.startsWith(preview.url)),
      [],
    );
  });
}

function press(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function openHarbour(page, query, name) {
  await press(page, 'Harbours');
  await page.getByRole('searchbox').fill(query);
  await press(page, name);
}

testJourney(
  'a cruising skipper goes from first launch to a window and a passage',
  { isOnboarded: false },
  async (page) => {
    await press(page, 'I understand');
    await page.getByRole('textbox', { name: 'Keel draught' }).fill('1,5');
    await press(page, 'Continue');
    await press(page, 'Start free trial');

    await openHarbour(page, 'dahouet', /^Dahouët/);
    await waitForText(page, 'Open until 09:51');
    await waitForText(page, /17:05\s–\s22:17/);

    await press(page, /^Plan a passage/);
    await press(page, 'To, Choose');
    await page.getByRole('dialog').getByRole('searchbox').fill('sablons');
    await press(page, /Les Sablons,|Les Sablons\),/);
    await press(page, 'Distance, Enter');
    await page.getByRole('textbox', { name: 'Distance' }).fill('24');
    await press(page, 'Done');
    await waitForText(page, /Leave 05:35\s– 08:06/);
  },
);

testJourney(
  'a skipper at anchor saves a sounding and finds it again after a reload',
  {},
  async (page) => {
    await press(page, 'Anchorages');
    await press(page, 'Add an anchorage');
    await page.getByRole('textbox', { name: 'Name' }).fill('Rohein');
    await press(page, 'Use GPS');
    await page.getByRole('textbox', { name: 'Measured depth' }).fill('6');
    await press(page, 'Save');
    await waitForText(page, /4\.5\sm under the keel/);
    await waitForText(page, /^Touches in/);

    await page.goto(`${preview.url}/anchorages`);

    await waitForText(page, 'Rohein');
  },
);

testJourney(
  'a skipper on the move sees a favourite’s widget change when the sill closes',
  { url: '/harbour/dahouet' },
  async (page) => {
    await press(page, /favourites/);
    await press(page, 'Back');
    await press(page, 'Settings');
    await press(page, /^Widgets/);
    await page
      .getByLabel(/Dahouët.*until.*09:51/i)
      .last()
      .waitFor();

    await page.evaluate(`halftideServices.clock.setTimeMs(Date.parse('2027-06-04T09:52+02:00'))`);

    await page
      .getByLabel(/Dahouët.*opens.*17:05/i)
      .last()
      .waitFor();
  },
);

testJourney(
  'a lapsed subscriber keeps the level and number, and gets times back by subscribing',
  { entitlement: 'expired' },
  async (page) => {
    await openHarbour(page, 'victoria', /^(St Peter Port.*)?Victoria Marina/);
    await waitForText(page, 'Subscribe to see times');
    await waitForText(page, /Sill 4\.2\sm/);
    await waitForText(page, /\+44\s1481\s725987/);

    await press(page, 'Subscribe for a year');
    await press(page, /^Subscribe for .* a year/);
    await press(page, /^(Done|Close)$/);

    await waitForText(page, /^Open until/);
  },
);

import { chromium, expect } from '@playwright/test';

import { SAMPLE_ACCOUNTS } from '../dev/sampleAccounts';
import { LAUNCH_OPTIONS, PHONE_CONTEXT } from '../test/support/chromium';
import { FakeEndpoint } from '../test/support/FakeEndpoint';
import { loadScene } from '../test/support/fixtures';
import { startWebApp } from '../test/support/webApp';

const SCREENSHOTS = [
  { tabName: 'watchlist', colorScheme: 'light' },
  { tabName: 'overview', colorScheme: 'light' },
  { tabName: 'borrow', colorScheme: 'dark' },
  { tabName: 'risk', colorScheme: 'dark' },
] as const;

/** Lets the theme change and press feedback finish. */
const SETTLE_MS = 500;

async function captureScreenshots(): Promise<void> {
  const webApp = await startWebApp(new FakeEndpoint(loadScene('everyday')));
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage({ ...PHONE_CONTEXT, deviceScaleFactor: 2 });
  await webApp.openApp(page, SAMPLE_ACCOUNTS);
  await expect(page.getByTestId('watch-row').last()).toContainText('Updated');

  for (const { tabName, colorScheme } of SCREENSHOTS) {
    await page.emulateMedia({ colorScheme });
    await page.getByTestId(`tab-${tabName}`).tap();
    if (tabName === 'risk') await page.getByTestId('shock-down').click({ clickCount: 8 });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/screenshots/${tabName}.png` });
  }
  await browser.close();
  await webApp.close();
}

void captureScreenshots();

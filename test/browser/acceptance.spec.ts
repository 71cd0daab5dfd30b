import { dragByTouch } from '../support/gestures';
import { expect, test } from './fixtures';

test('check 1: empty start', async ({ app, page }) => {
  await page.goto(app.webApp.appUrl);
  await expect(page.getByText('Add an Ethereum address to start')).toBeVisible();
  await expect(page.getByTestId('add-address')).toBeVisible();
  for (const tabName of ['overview', 'supply', 'borrow', 'risk']) {
    await app.openTab(tabName);
    await expect(page.getByRole('heading', { name: 'Select an address' })).toBeVisible();
  }
});

test('check 2: bad address', async ({ app, page }) => {
  await app.launchApp('acceptance');
  await page.getByTestId('add-address').click();
  await page.getByTestId('address-input').fill('0x123');
  await expect(page.getByRole('alert')).toContainText('40 hex characters');
  await expect(page.getByTestId('save-address')).toBeDisabled();
});

test('check 3: duplicate address', async ({ app, page }) => {
  await app.launchApp('acceptance', ['check-4']);
  await page.getByTestId('add-address').click();
  await page.getByTestId('address-input').fill(app.getAddress('check-4').toUpperCase());
  await page.keyboard.press('Enter');
  await expect(page.getByText('Already in watchlist')).toBeVisible();
  await page.reload();
  await expect(app.getRows()).toHaveCount(1);
});

test('check 4: add and fetch', async ({ app, page }) => {
  await app.launchApp('acceptance');
  await app.addAddress(app.getAddress('check-4'));
  await app.getRows().click();
  await expect(page.getByTestId('total-supplied')).toHaveText('1,000.00');
  await expect(page.getByTestId('borrow-limit')).toHaveText('800.00');
  await expect(page.getByTestId('health-factor')).toHaveText('∞');
});

test('check 5: health factor', async ({ app, page }) => {
  await app.launchApp('acceptance', ['check-5-6']);
  await app.openTab('overview');
  await expect(page.getByTestId('health-factor')).toHaveText('1.50');
  await expect(page.getByTestId('health-band')).toHaveText('Caution');
  await expect(page.getByTestId('health-band').locator('..')).toHaveCSS(
    'background-color',
    'rgb(180, 83, 9)',
  );
  await expect(page.getByTestId('utilization')).toHaveText('66.7%');
  await expect(page.getByText('Block 19,000,124 · under a minute ago')).toBeVisible();
  await expect(page.getByText('Figures match the Comptroller')).toBeVisible();
});

test('check 6: stress simulation', async ({ app, page }) => {
  await app.launchApp('acceptance', ['check-5-6']);
  await app.openTab('risk');
  await app.stepShock('shock-down', 8);
  await expect(page.getByTestId('simulated-health-factor')).toHaveText('0.90');
  await expect(page.getByTestId('simulated-band')).toHaveText('Liquidatable');
  await expect(page.getByTestId('simulated-borrow-limit')).toHaveText('9,000.00');
  await expect(page.getByTestId('liquidation-shock')).toHaveText('−33.3%');
  await page.getByTestId('shock-reset').click();
  await expect(page.getByTestId('simulated-health-factor')).toHaveText('1.50');
});

test('check 7: APY formula', async ({ app, page }) => {
  await app.launchApp('acceptance', ['check-7']);
  await app.openTab('supply');
  await expect(page.getByTestId('holding-row')).toContainText('APY 2.66%');
});

test('check 8: offline cache', async ({ app, page }) => {
  await app.launchApp('acceptance', ['check-5-6']);
  await page.route(`${app.webApp.rpcServer.url}/`, (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));

  await page.reload();

  await app.openTab('overview');
  await expect(page.getByRole('status')).toContainText('Offline — showing data from');
  await expect(page.getByTestId('health-factor')).toHaveText('1.50');
});

test('check 9: RPC failure', async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp('acceptance', ['check-5-6']);
  await app.openTab('settings');
  await page.getByRole('radio', { name: 'Off' }).click();
  await app.openTab('watchlist');
  Object.assign(app.endpoint, { isSilent: true, payloads: [] });

  await dragByTouch(app.getRows(), { deltaY: 200 });
  for (const attemptCount of [1, 2, 3]) {
    await expect.poll(() => app.endpoint.payloads.length).toBe(attemptCount);
    await expect(page.getByTestId('toast')).toBeHidden();
    await page.clock.fastForward(15_000);
  }

  await expect(page.getByTestId('toast')).toContainText('took too long');
  expect(app.endpoint.payloads).toHaveLength(3);
  await expect(app.getRows()).toContainText('1.50');
});

test('check 10: rename, reorder, delete', async ({ app, page }) => {
  await app.launchApp('acceptance', ['check-4', 'check-5-6']);
  async function expectRowsToPersist(expectedTexts) {
    await expect(app.getRows()).toHaveText(expectedTexts);
    await page.reload();
    await expect(app.getRows()).toHaveText(expectedTexts);
  }

  await app.swipeRow(0, 'Rename');
  await page.getByTestId('label-input').fill('Savings');
  await page.getByTestId('save-address').click();
  await expectRowsToPersist([/Savings/, /check-5-6/]);

  await dragByTouch(page.getByTestId('drag-handle').first(), { deltaY: 190, holdMs: 300 });
  await expectRowsToPersist([/check-5-6/, /Savings/]);

  await app.swipeRow(1, 'Delete');
  await app.confirmDialog('Delete');
  await expectRowsToPersist([/check-5-6/]);
});

test('check 11: custom RPC endpoint', async ({ app, page }) => {
  await app.launchApp('acceptance');
  await app.testEndpoint('not a url');
  await expect(page.getByText('Endpoint unreachable')).toBeVisible();
  await page.reload();
  await app.openTab('settings');
  await expect(page.getByTestId('endpoint-input')).toHaveValue(app.webApp.rpcServer.url);
});

test('check 12: clear all data', async ({ app, page }) => {
  await app.launchApp('acceptance', ['check-4', 'check-5-6']);
  await app.openTab('settings');
  await app.getButton('Clear all data').click();
  await app.confirmDialog('Clear');
  await expect(
    page.getByRole('heading', { name: 'Add an Ethereum address to start' }),
  ).toBeVisible();
  expect(await app.readStorage()).toEqual({});
});

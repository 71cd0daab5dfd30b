import { loadScene } from '../support/fixtures';
import { dragByTouch } from '../support/gestures';
import { expect, test } from './fixtures';

test('a tapped allocation slice shows its value and dims the others', async ({ app, page }) => {
  await app.launchApp('everyday', ['amber']);
  await app.openTab('overview');
  // The first slice starts at the top and covers the right-hand side of the ring.
  await page
    .getByTestId('allocation-chart')
    .locator('svg')
    .tap({ position: { x: 214, y: 116 } });
  await expect(page.getByTestId('donut-center')).toHaveText('WBTC54,040.65USD');
  await expect(page.getByTestId('slice-ETH')).toHaveAttribute('fill-opacity', '0.3');
});

test('a ring with a single debt answers a tap', async ({ app, page }) => {
  await app.launchApp('acceptance', ['check-5-6']);
  await app.openTab('borrow');
  await page
    .getByTestId('composition-chart')
    .locator('svg')
    .tap({ position: { x: 18, y: 116 } });
  await expect(page.getByTestId('donut-center')).toHaveText('USDC10,000.00USD');
});

for (const [chartId, expectedText] of [
  ['apy-chart', 'Earns 26.63 USD a year'],
  ['utilization-chart', 'Cash left: 1,000 DAI'],
]) {
  test(`${chartId} answers a tap`, async ({ app, page }) => {
    await app.launchApp('acceptance', ['check-7']);
    await app.openTab('supply');
    await page.getByTestId(chartId).getByRole('button').tap();
    await expect(page.getByTestId(chartId)).toContainText(expectedText);
  });
}

test('Market Detail shows the market’s figures', async ({ app, page }) => {
  await app.launchApp('acceptance', ['check-5-6']);
  await app.openTab('borrow');
  await page.getByTestId('holding-row').click();
  await expect(page.getByTestId('market-price')).toHaveText('1.00 USD');
  await expect(page.getByTestId('market-holdings')).toContainText('Borrowed10,000 USDC');
  await expect(page.getByTestId('market-figures')).toContainText(
    'Supply APY1.46%Borrow APY3.17%Market utilization50.0%Collateral factor80.0%',
  );
});

test('the two WBTC markets have different names', async ({ app, page }) => {
  await app.launchApp('edges', ['both-wbtc']);
  await app.openTab('supply');
  await expect(page.getByTestId('holding-row').getByText('WBTC', { exact: true })).toHaveCount(1);
  await expect(page.getByTestId('holding-row').getByText('WBTC (legacy)')).toHaveCount(1);
});

test('a debt in a retired market is explained wherever it matters', async ({ app, page }) => {
  await app.launchApp('wind-down', ['owes-deprecated-usdt']);
  await expect(app.getRows()).toContainText(/3\.01Liquidatable.*USDT is a retired market/);
  await app.openTab('borrow');
  await expect(page.getByTestId('holding-row')).toContainText('USDT is a retired market');
  await app.openTab('risk');
  await expect(page.getByTestId('health-band')).toHaveText('Liquidatable');
  await expect(page.getByTestId('simulated-band')).toHaveText('Liquidatable');
  await expect(page.getByTestId('liquidation-shock')).toHaveText('Already liquidatable');
});

test('a debt with no price never looks like no debt', async ({ app, page }) => {
  await app.launchApp('troubled', ['price-reverts-debt']);
  await app.openTab('overview');
  await expect(page.getByRole('status')).toContainText('Some markets unavailable');
  await expect(page.getByTestId('health-factor')).toHaveText('Incomplete');
  await expect(page.getByTestId('health-band')).toBeHidden();
  await expect(page.getByTestId('total-borrowed')).toHaveText('—');
  await app.openTab('borrow');
  await expect(page.getByTestId('holding-row')).toContainText('SUSHI');
  await app.openTab('risk');
  await expect(page.getByText('The simulator is off')).toBeVisible();
});

test('an address with no positions shows zeros and no band', async ({ app, page }) => {
  await app.launchApp('everyday', ['empty']);
  await expect(app.getRows()).toContainText('No positions');
  await app.openTab('overview');
  await expect(page.getByText('This address has no Compound v2 positions')).toBeVisible();
  await expect(page.getByTestId('total-supplied')).toHaveText('0.00');
  await expect(page.getByTestId('health-band')).toBeHidden();
});

test.describe('the simulator', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp('acceptance', ['check-5-6', 'check-4']);
    await app.openTab('risk');
  });

  test('follows a drag of the slider to its end', async ({ page }) => {
    await dragByTouch(page.getByRole('slider'), { deltaX: -150 });
    await expect(page.getByTestId('shock-value')).toHaveText('−90%');
    await expect(page.getByTestId('simulated-health-factor')).toHaveText('0.15');
  });

  test('lets an override replace the slider for one asset', async ({ app, page }) => {
    await page.getByRole('button', { name: 'Per-asset overrides' }).click();
    await page.getByRole('checkbox', { name: 'Override ETH' }).click();
    await app.stepShock('override-ETH-down', 4);
    await app.stepShock('shock-down', 8);
    await expect(page.getByTestId('simulated-borrow-limit')).toHaveText('12,000.00');
    await expect(page.getByText('ignores the slider and the overrides')).toBeVisible();
  });

  test('sends no request and saves nothing', async ({ app, page }) => {
    const before = [app.endpoint.payloads.length, await app.readStorage()];
    await app.stepShock('shock-up', 4);
    await expect(page.getByTestId('simulated-health-factor')).toHaveText('1.80');
    expect([app.endpoint.payloads.length, await app.readStorage()]).toEqual(before);
  });

  test('clears its shocks when another address is selected', async ({ app, page }) => {
    await app.stepShock('shock-down', 2);
    await app.openTab('watchlist');
    await app.getRows().nth(1).click();
    await app.openTab('risk');
    await expect(page.getByTestId('shock-value')).toHaveText('0%');
  });
});

test('"None" comes with the nearest single-asset move', async ({ app, page }) => {
  await app.launchApp('everyday', ['comp-farmer']);
  await app.openTab('risk');
  await expect(page.getByTestId('liquidation-shock')).toHaveText('None');
  await expect(page.getByText(/doesn’t mean safe: \w+ alone moving/)).toBeVisible();
});

test('deleting the selected address brings back the prompt', async ({ app, page }) => {
  await app.launchApp('acceptance', ['check-4', 'check-7']);
  await app.swipeRow(0, 'Delete');
  await app.confirmDialog('Delete');
  await app.openTab('overview');
  await expect(page.getByRole('heading', { name: 'Select an address' })).toBeVisible();
});

test('a row still opens after a swipe that was too short', async ({ app, page }) => {
  await app.launchApp('acceptance', ['check-5-6']);
  await dragByTouch(app.getRows(), { deltaX: -40 });
  await app.getRows().click();
  await expect(page.getByTestId('health-factor')).toHaveText('1.50');
});

test('a long watchlist scrolls by touch to its last row', async ({ app, page }) => {
  await app.launchApp('everyday', loadScene('everyday').accounts);
  for (let swipeIndex = 0; swipeIndex < 4; swipeIndex++) {
    await dragByTouch(page.getByTestId('watchlist'), { deltaY: -350 });
  }
  await expect(app.getRows().last()).toBeInViewport({ ratio: 1 });
});

test('the selection survives a relaunch', async ({ app, page }) => {
  await app.launchApp('acceptance', ['check-4', 'check-5-6']);
  await app.getRows().nth(1).click();
  await page.reload();
  await app.openTab('overview');
  await expect(page.getByTestId('health-factor')).toHaveText('1.50');
});

test('an endpoint on another chain is refused with its reason', async ({ app, page }) => {
  await app.launchApp('acceptance');
  app.endpoint.chainId = 137;
  await app.testEndpoint(`${app.webApp.rpcServer.url}/polygon`);
  await expect(page.getByRole('status')).toContainText('Endpoint unreachableNot Ethereum mainnet');
});

test('Use default restores the default endpoint', async ({ app, page }) => {
  await app.launchApp('acceptance');
  await app.openTab('settings');
  await app.getButton('Use default').click();
  await page.reload();
  await app.openTab('settings');
  await expect(page.getByTestId('endpoint-input')).toHaveValue(
    'https://ethereum-rpc.publicnode.com',
  );
});

test('the 201st address is refused', async ({ app, page }) => {
  const accounts = Array.from({ length: 200 }, (_, index) => ({
    name: `account-${index}`,
    address: `0x${String(index).padStart(40, '0')}`,
  }));
  await app.launchApp('acceptance', accounts);
  await page.getByTestId('add-address').click();
  await expect(page.getByTestId('toast')).toContainText('at most 200 addresses');
});

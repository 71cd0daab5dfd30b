import { buildError } from '../support/FakeEndpoint';
import { FAKE_PHRASE_WORDS, FAKE_PRIVATE_KEY } from '../support/testValues';
import { expect, test } from './fixtures';

const DEFAULT_URL = 'https://ethereum-rpc.publicnode.com/';
const BROWSER_HEADERS =
  /^(accept(-encoding|-language)?|connection|content-(length|type)|host|origin|referer|sec-.*|user-agent)$/;

/** Written out here, so that this check does not depend on the gate. */
const ALLOWED_REQUEST = new RegExp(
  '^{"jsonrpc":"2.0","id":\\d+,"method":(' +
    '"eth_(blockNumber|chainId)","params":\\[\\]|' +
    '"eth_getBlockByNumber","params":\\["0x[0-9a-f]+",false\\]|' +
    '"eth_call","params":\\[{"to":"0x[0-9a-f]{40}","data":"0x(' +
    '7dc0d1d0|182df0f5|ae9d70b0|f8f9da28|3b1d21a2|47bd3718|8f840ddd|6c540baf|' +
    '(abfceffc|8e8f294b|cc7ebdc4|5ec88c79|94543c15|70a08231|95dd9193|fc57d4df)0{24}[0-9a-f]{40}' +
    ')"},"0x[0-9a-f]+"\\])}$',
);

async function visitEveryScreen(app, page) {
  await app.addAddress(app.getAddress('check-5-6'), 'Private label');
  await app.getRows().click();
  await expect(page.getByTestId('health-factor')).toHaveText('1.50');
  await page.getByTestId('refresh').click();
  for (const tabName of ['supply', 'borrow']) {
    await app.openTab(tabName);
    await page.getByRole('button', { name: /USD, APY/ }).click();
    await app.getButton('Back').click();
  }
  await app.openTab('risk');
  await app.stepShock('shock-down', 2);
  await app.openTab('settings');
  await app.getButton('Test').click();
  await expect(page.getByText('Connected and saved')).toBeVisible();
  for (const documentTitle of ['Privacy policy', 'Support']) {
    await app.getButton(documentTitle).click();
    await app.getButton('Back').click();
  }
  await app.openTab('watchlist');
  await app.swipeRow(0, 'Rename');
  await app.getButton('Close').click();
  await app.openTab('settings');
  await app.getButton('Clear all data').click();
  await app.confirmDialog('Clear');
}

test('a tour of the app sends only allowed reads, all to the configured endpoint', async ({
  app,
  page,
  context,
}) => {
  const destinations = new Set();
  context.on('request', (request) => {
    const isAppFile =
      request.method() === 'GET' && request.url().startsWith(`${app.webApp.appUrl}/`);
    if (!isAppFile) destinations.add(`${request.method()} ${request.url()}`);
  });
  page.on('websocket', (socket) => destinations.add(socket.url()));
  await app.launchApp('acceptance');

  await visitEveryScreen(app, page);

  const { url, requestHeaders } = app.webApp.rpcServer;
  const requests = app.endpoint.payloads.flat().map((request) => JSON.stringify(request));
  expect([...destinations]).toEqual([`POST ${url}/`]);
  expect(requests.filter((request) => !ALLOWED_REQUEST.test(request))).toEqual([]);
  expect(requestHeaders.flatMap(Object.keys).filter((name) => !BROWSER_HEADERS.test(name))).toEqual(
    [],
  );
  expect(await context.cookies()).toEqual([]);
});

test('a fresh install reads from the default endpoint', async ({ app, page }) => {
  await page.route(DEFAULT_URL, async (route) =>
    route.fulfill(await app.endpoint.handlePayload(route.request().postDataJSON())),
  );
  await page.goto(app.webApp.appUrl);
  await app.addAddress(app.getAddress('check-5-6'));
  await expect(app.getRows()).toContainText('1.50');
});

test('a failing endpoint gets no fallback, and its text is not shown', async ({ app, page }) => {
  await app.launchApp('acceptance', ['check-5-6']);
  const requestedUrls = new Set();
  page.on('request', (request) => requestedUrls.add(request.url()));
  app.endpoint.overrideReply = (request) => buildError(request, 'enter your recovery phrase');

  await page.getByTestId('refresh').click();

  await expect(page.getByTestId('toast')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('recovery phrase');
  expect([...requestedUrls]).toEqual([`${app.webApp.rpcServer.url}/`]);
});

for (const fieldId of ['address-input', 'label-input', 'endpoint-input']) {
  test(`a secret put into ${fieldId} is cleared`, async ({ app, page }) => {
    await app.launchApp('acceptance');
    await page.getByTestId(fieldId === 'endpoint-input' ? 'tab-settings' : 'add-address').click();
    const storedRecords = await app.readStorage();

    for (const secret of [FAKE_PRIVATE_KEY, FAKE_PHRASE_WORDS.join('\n')]) {
      await page.getByTestId(fieldId).press('End');
      await page.keyboard.insertText(secret);
      await expect(page.getByTestId(fieldId)).toHaveValue('');
      await expect(page.getByRole('alert')).toContainText('Plimsoll never needs one');
    }
    expect([await app.readStorage(), app.endpoint.payloads]).toEqual([storedRecords, []]);
  });
}

test('an endpoint URL with an API key of 64 hex digits works', async ({ app, page }) => {
  await app.launchApp('acceptance');
  await app.testEndpoint(`${app.webApp.rpcServer.url}/eth/${FAKE_PRIVATE_KEY}`);
  await expect(page.getByText('Connected and saved')).toBeVisible();
});

import path from 'node:path';

import sirv from 'sirv';

import { serveEndpoint, startLoopbackServer } from './loopbackServer';
import { buildStoredRecords } from './storedRecords';

const WEB_BUILD_DIRECTORY = path.join(__dirname, '../../dist/web');

/** Serves the release web build and `endpoint`, each on its own loopback port. */
export async function startWebApp(endpoint) {
  const rpcServer = await serveEndpoint(endpoint);
  const appServer = await startLoopbackServer(sirv(WEB_BUILD_DIRECTORY));

  return {
    rpcServer,
    appUrl: appServer.url,
    /** Stores `accounts` and the loopback endpoint before the first load only. */
    async openApp(page, accounts = [], extraRecords = {}) {
      const settings = { rpcUrl: rpcServer.url, refreshMinutes: 1 };
      await page.addInitScript(
        (records) => {
          if (sessionStorage.getItem('isSeeded')) return;
          sessionStorage.setItem('isSeeded', 'true');
          Object.entries(records).forEach(([key, value]) => localStorage.setItem(key, value));
        },
        { ...buildStoredRecords(accounts, settings), ...extraRecords },
      );
      await page.goto(appServer.url);
    },
    close: () => Promise.all([rpcServer.close(), appServer.close()]),
  };
}

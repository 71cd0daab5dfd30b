import { test as base, expect } from '@playwright/test';

import { FakeEndpoint } from '../support/FakeEndpoint';
import { loadScene } from '../support/fixtures';
import { dragByTouch } from '../support/gestures';
import { getAccount } from '../support/sceneReplies';
import { startWebApp } from '../support/webApp';

/** Drives the release web build against a loopback endpoint. */
class AppDriver {
  constructor(page, endpoint, webApp) {
    Object.assign(this, { page, endpoint, webApp });
  }

  async launchApp(sceneName, accounts = [], extraRecords = {}) {
    const scene = loadScene(sceneName);
    this.endpoint.scenes = [scene];
    const entries = accounts.map((account) =>
      typeof account === 'string' ? getAccount(scene, account) : account,
    );
    await this.webApp.openApp(this.page, entries, extraRecords);
    await this.page.getByTestId('add-address').waitFor();
    if (entries.length > 0) await this.waitForRefresh();
  }

  getAddress(accountName) {
    return getAccount(this.endpoint.scenes[0], accountName).address;
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRows() {
    return this.page.getByTestId('watch-row');
  }

  async waitForRefresh() {
    await expect(this.getRows().first()).toContainText('Updated');
    await expect(this.page.getByTestId('refresh')).toHaveAttribute('aria-busy', 'false');
  }

  async openTab(name) {
    await this.page.getByTestId(`tab-${name}`).click();
  }

  async addAddress(address, label = '') {
    await this.page.getByTestId('add-address').click();
    await this.page.getByTestId('address-input').fill(address);
    await this.page.getByTestId('label-input').fill(label);
    await this.page.getByTestId('save-address').click();
  }

  async swipeRow(rowIndex, actionName) {
    await dragByTouch(this.getRows().nth(rowIndex), { deltaX: -170 });
    await this.getButton(actionName).click();
  }

  async confirmDialog(buttonName) {
    await this.page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
    await this.page.getByRole('alertdialog').waitFor({ state: 'hidden' });
  }

  async testEndpoint(url) {
    await this.openTab('settings');
    await this.page.getByTestId('endpoint-input').fill(url);
    await this.getButton('Test').click();
  }

  async stepShock(testId, stepCount) {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      await this.page.getByTestId(testId).click();
    }
  }

  readStorage() {
    return this.page.evaluate(() => ({ ...localStorage }));
  }
}

export const test = base.extend({
  /** Also fails the test on any console error other than a request that the test made fail. */
  app: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        errors.push(message.text());
      }
    });

    const endpoint = new FakeEndpoint(loadScene('acceptance'));
    const webApp = await startWebApp(endpoint);
    await runTest(new AppDriver(page, endpoint, webApp));
    await webApp.close();
    expect(errors).toEqual([]);
  },
});

export { expect };

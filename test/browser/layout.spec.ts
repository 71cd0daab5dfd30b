import { loadScene } from '../support/fixtures';
import { getAccount } from '../support/sceneReplies';
import { expect, test } from './fixtures';

const WIDEST_LABEL = 'W'.repeat(32);
const ACCOUNT_NAMES_BY_SCENE = {
  everyday: ['whale', 'empty'],
  edges: ['ten-billion', 'all-20-markets', 'dust-supply', 'dust-debt', 'debt-zero-limit'],
  troubled: ['unbundled-debt', 'zero-denominator-rates-revert', 'over-utilized'],
  'wind-down': ['owes-a-little-deprecated', 'saver'],
};

/** Runs in the page. */
function findLayoutProblems() {
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const problems = [];

  for (const element of [...document.querySelectorAll('[dir=auto]:not(input)')].filter(isShown)) {
    const text = element.textContent;
    const { left, right } = element.getBoundingClientRect();
    if (/NaN|Infinity|undefined|null|\de[+-]\d|[−-]0\.0+(?!\d)/.test(text))
      problems.push(`bad figure: ${text}`);
    if (left < 0 || right > window.innerWidth) problems.push(`off screen: ${text}`);
    if (element.scrollWidth > element.clientWidth + 1) problems.push(`clipped: ${text}`);
    if (right > element.parentElement.getBoundingClientRect().right + 1)
      problems.push(`overflows: ${text}`);
  }

  const controlSelector =
    'input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=slider]';
  for (const control of [...document.querySelectorAll(controlSelector)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (!control.ariaLabel) problems.push(`no label: ${control.outerHTML}`);
    if (Math.min(width, height) < 44) problems.push(`under 44 px: ${control.ariaLabel}`);
  }
  return problems;
}

for (const width of [320, 390, 768, 1024]) {
  for (const [sceneName, accountNames] of Object.entries(ACCOUNT_NAMES_BY_SCENE)) {
    test(`scene ${sceneName} fits at width ${width}`, async ({ app, page }) => {
      const scene = loadScene(sceneName);
      const expectCleanLayout = async () =>
        expect(await page.evaluate(findLayoutProblems)).toEqual([]);
      await page.setViewportSize({ width, height: 800 });
      await app.launchApp(
        sceneName,
        accountNames.map((name) => ({ ...getAccount(scene, name), label: WIDEST_LABEL })),
      );

      for (const rowIndex of accountNames.keys()) {
        await app.getRows().nth(rowIndex).click();
        for (const tabName of ['overview', 'supply', 'borrow', 'risk', 'settings', 'watchlist']) {
          await app.openTab(tabName);
          await expectCleanLayout();

          const [firstHolding] = await page.getByRole('button', { name: /, APY / }).all();
          if (!firstHolding) continue;
          await firstHolding.click();
          await expectCleanLayout();
          await app.getButton('Back').click();
        }
      }
    });
  }
}

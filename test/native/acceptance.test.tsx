import { fireEvent, screen } from '@testing-library/react-native';

import { setConnected } from '../support/networkMock';
import { enterText, getAddress, launchApp, pressTestId, pullToRefresh, renderApp } from './helpers';

test('check 4: add and fetch', async () => {
  await launchApp();
  await pressTestId('add-address');
  await enterText('address-input', getAddress('check-4'));
  await pressTestId('save-address');
  await pressTestId('watch-row');
  expect(screen.getByTestId('total-supplied')).toHaveTextContent('1,000.00');
  expect(screen.getByTestId('borrow-limit')).toHaveTextContent('800.00');
  expect(screen.getByTestId('health-factor')).toHaveTextContent('∞');
});

test('check 5: health factor', async () => {
  await launchApp(['check-5-6']);
  await pressTestId('tab-overview');
  expect(screen.getByTestId('health-factor')).toHaveTextContent('1.50');
  expect(screen.getByTestId('health-band')).toHaveTextContent('Caution');
  expect(screen.getByTestId('utilization')).toHaveTextContent('66.7%');
});

test('check 6: stress simulation', async () => {
  await launchApp(['check-5-6']);
  await pressTestId('tab-risk');
  fireEvent(screen.getByTestId('shock-slider'), 'valueChange', 59.999998);
  expect(screen.getByTestId('shock-value')).toHaveTextContent('−40%');
  expect(screen.getByTestId('simulated-health-factor')).toHaveTextContent('0.90');
  expect(screen.getByTestId('simulated-band')).toHaveTextContent('Liquidatable');
  expect(screen.getByTestId('liquidation-shock')).toHaveTextContent('−33.3%');
  await pressTestId('shock-reset');
  expect(screen.getByTestId('simulated-health-factor')).toHaveTextContent('1.50');
});

test('check 7: APY formula', async () => {
  await launchApp(['check-7']);
  await pressTestId('tab-supply');
  expect(screen.getByText('APY 2.66%')).toBeOnTheScreen();
});

test('check 8: offline cache', async () => {
  const app = await launchApp(['check-5-6']);
  screen.unmount();
  setConnected(false);
  app.chain.failureKind = 'unreachable';

  await renderApp(app);

  expect(screen.getByText(/^Offline — showing data from/)).toBeOnTheScreen();
  expect(screen.getByText('1.50')).toBeOnTheScreen();
});

test('check 9: RPC failure', async () => {
  const { chain } = await launchApp(['check-5-6']);
  chain.failureKind = 'timeout';
  await pullToRefresh();
  expect(screen.getByTestId('toast')).toHaveTextContent(/took too long/);
  expect(screen.getByText('1.50')).toBeOnTheScreen();
});

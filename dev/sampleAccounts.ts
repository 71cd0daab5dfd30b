import everydayScene from '../test/fixtures/scenes/everyday.json';
import { getAccount } from '../test/support/sceneReplies';

const LABELS_BY_ACCOUNT_NAME = {
  amber: 'Main loan',
  'safe-borrower': 'Long-term ETH',
  red: 'UNI leverage',
  liquidatable: 'LINK loan',
  whale: 'Treasury',
  saver: 'Savings',
  'eth-short': 'ETH short',
  'not-entered': 'WBTC reserve',
  'comp-farmer': 'COMP farming',
};

export const SAMPLE_ACCOUNTS = Object.entries(LABELS_BY_ACCOUNT_NAME).map(([name, label]) => ({
  ...getAccount(everydayScene, name),
  label,
}));

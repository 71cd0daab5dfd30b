import { ESLint } from 'eslint';

import eslintConfig from '../../../eslint.config';

const eslint = new ESLint({ overrideConfigFile: true, baseConfig: eslintConfig });

async function listBrokenRules(filePath, code) {
  const [result] = await eslint.lintText(code, { filePath });
  return result.messages.filter(({ severity }) => severity === 2).map(({ ruleId }) => ruleId);
}

test.each([
  ["import axios from 'axios';", 'no-restricted-imports'],
  ["export * from 'axios';", 'no-restricted-imports'],
  ["import axios from '../../node_modules/axios';", 'no-restricted-imports'],
  ["import { fetch } from 'expo/fetch';", 'no-restricted-imports'],
  ["import { createWalletClient } from 'viem';", 'no-restricted-imports'],
  ["import { openURL } from 'expo-linking';", 'no-restricted-imports'],
  ["import { Linking } from 'react-native';", 'no-restricted-imports'],
  ["import * as Native from 'react-native';", 'no-restricted-imports'],
  ["import { getIpAddressAsync } from 'expo-network';", 'no-restricted-imports'],
  ["import { getStringAsync } from 'expo-clipboard';", 'no-restricted-imports'],
  ["import { SvgUri } from 'react-native-svg';", 'no-restricted-imports'],
  ["require('axios');", 'no-restricted-globals'],
  ["fetch('/');", 'no-restricted-globals'],
  ["globalThis['fetch']('/');", 'no-restricted-globals'],
  ['new XMLHttpRequest();', 'no-restricted-globals'],
  ["new WebSocket('/');", 'no-restricted-globals'],
  ["new EventSource('/');", 'no-restricted-globals'],
  ["navigator.sendBeacon('/');", 'no-restricted-globals'],
  ["window.open('/');", 'no-restricted-globals'],
  ["/* eslint-disable */ fetch('/');", 'no-restricted-globals'],
  ["import('axios');", 'no-restricted-syntax'],
  ['export const link = <a href="/" />;', 'no-restricted-syntax'],
  ["eval('1');", 'no-eval'],
  ["console.log('address');", 'no-console'],
])('rejects %s in shipped code', async (code, expectedRule) => {
  expect(await listBrokenRules('src/components/Card.tsx', code)).toContain(expectedRule);
});

test.each(['App.tsx', 'index.ts', 'src/rpc/violation.js', 'src/gate/violation.ts'])(
  'rejects axios in %s',
  async (filePath) => {
    expect(await listBrokenRules(filePath, "import 'axios';")).toContain('no-restricted-imports');
  },
);

test('accepts axios in the gate', async () => {
  expect(await listBrokenRules('src/gate/sendRequest.ts', "import 'axios';")).toEqual([]);
});

test('rejects an unconfigured link even in the link module', async () => {
  const code = "import { openURL } from 'expo-linking'; openURL('https://other.example');";
  expect(await listBrokenRules('src/services/publisherLinks.ts', code)).toContain(
    'no-restricted-syntax',
  );
});

test.each([
  ['src/rpc/violation.ts', '../compound/abi'],
  ['src/risk/violation.ts', '../rpc/CallQueue'],
  ['src/services/violation.ts', '../store/createAppStore'],
  ['src/screens/violation.ts', '../../test/support/FakeChain'],
  ['App.tsx', './dev/createSampleStore'],
])('rejects an import in %s of %s', async (filePath, importPath) => {
  expect(await listBrokenRules(filePath, `import '${importPath}';`)).toContain(
    'import/no-restricted-paths',
  );
});
